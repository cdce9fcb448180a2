<resources>
  <string name="app_name">Dashcam GPS</string>
</resources>