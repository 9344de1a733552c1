<resources>
    <color name="app_background">#f4f4f5</color>
    <color name="app_accent">#5454a9</color>
    <color name="logo_tile">#1b1d21</color>
    <color name="logo_pole">#a3a3f4</color>
    <color name="logo_flag">#bcdc64</color>
    <color name="splash_tile">@color/logo_tile</color>
</resources>
