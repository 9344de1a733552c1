<!-- The logo's shapes, in a 44 x 44 viewport. -->
<resources>
    <string name="logo_tile_path" translatable="false">M13,0h18a13,13 0 0 1 13,13v18a13,13 0 0 1 -13,13h-18a13,13 0 0 1 -13,-13v-18a13,13 0 0 1 13,-13z</string>
    <string name="logo_pole_path" translatable="false">M10,10.65a1.65,1.65 0 0 1 3.3,0v23.7a1.65,1.65 0 0 1 -3.3,0z</string>
    <string name="logo_flag_path" translatable="false">M14.7,10.8a0.9,0.9 0 0 1 1.26,-0.82l19.4,8.4a0.9,0.9 0 0 1 0,1.64l-19.4,8.4a0.9,0.9 0 0 1 -1.26,-0.82z</string>
</resources>
