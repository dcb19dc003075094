<resources>
  <color name="accent">#FFCC00</color>
  <color name="accent_text">#806000</color>
  <color name="background">#F5F7FA</color>
</resources>
