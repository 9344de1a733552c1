<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="288"
    android:viewportHeight="288">
    <group
        android:scaleX="2.25"
        android:scaleY="2.25"
        android:translateX="94.5"
        android:translateY="94.5">
        <path
            android:fillColor="@color/splash_tile"
            android:pathData="@string/logo_tile_path" />
        <path
            android:fillColor="@color/logo_pole"
            android:pathData="@string/logo_pole_path" />
        <path
            android:fillColor="@color/logo_flag"
            android:pathData="@string/logo_flag_path" />
    </group>
</vector>
