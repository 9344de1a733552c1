<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.75"
        android:scaleY="0.75"
        android:translateX="-4.5"
        android:translateY="-4.5">
        <path
            android:fillColor="#ffffff"
            android:pathData="@string/logo_pole_path" />
        <path
            android:fillColor="#ffffff"
            android:pathData="@string/logo_flag_path" />
    </group>
</vector>
