<resources>
  <string name="app_name">Cagework</string>
</resources>