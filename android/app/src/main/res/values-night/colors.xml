<resources>
    <color name="app_background">#16181b</color>
    <color name="app_accent">#a3a3f4</color>
    <color name="splash_tile">#2a2d33</color>
</resources>
