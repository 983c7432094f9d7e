<resources>
    <string name="app_name">Frischweg</string>
</resources>
