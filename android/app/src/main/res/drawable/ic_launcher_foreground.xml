<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group
        android:scaleX="1.5"
        android:scaleY="1.5"
        android:translateX="21"
        android:translateY="21">
        <path
            android:fillColor="@color/logo_pole"
            android:pathData="@string/logo_pole_path" />
        <path
            android:fillColor="@color/logo_flag"
            android:pathData="@string/logo_flag_path" />
    </group>
</vector>
