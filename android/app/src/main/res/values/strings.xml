<resources>
    <string name="app_name">Life Organizer</string>
</resources>
