<resources>
  <color name="accent">#5B9DFF</color>
  <color name="background">#0A0D12</color>
</resources>
