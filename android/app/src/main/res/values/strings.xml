<resources>
    <string name="app_name" translatable="false">Kifulight</string>
</resources>
