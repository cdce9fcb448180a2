<resources>
  <color name="accent">#1763DC</color>
  <color name="background">#F3F5F8</color>
  <color name="icon_background">#121823</color>
</resources>
