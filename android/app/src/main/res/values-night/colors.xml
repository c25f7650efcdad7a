<resources>
  <color name="background">#0D0D0D</color>
  <color name="accent_text">#F7C645</color>
</resources>
