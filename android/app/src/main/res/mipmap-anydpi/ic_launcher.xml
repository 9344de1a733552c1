<!-- Android 7 has no adaptive icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="48dp"
    android:height="48dp"
    android:viewportWidth="48"
    android:viewportHeight="48">
    <group
        android:scaleX="1"
        android:scaleY="1"
        android:translateX="2"
        android:translateY="2">
        <path
            android:fillColor="@color/logo_tile"
            android:pathData="@string/logo_tile_path" />
        <path
            android:fillColor="@color/logo_pole"
            android:pathData="@string/logo_pole_path" />
        <path
            android:fillColor="@color/logo_flag"
            android:pathData="@string/logo_flag_path" />
    </group>
</vector>
