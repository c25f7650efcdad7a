<resources>
  <color name="background">#F5F6F7</color>
  <color name="accent">#F7C645</color>
  <color name="accent_text">#846000</color>
</resources>
