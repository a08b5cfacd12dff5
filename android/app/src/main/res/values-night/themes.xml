<resources>
    <style name="AppTheme" parent="NightTheme" />
</resources>
