<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="180"
    android:viewportHeight="180">
    <group android:translateX="40" android:translateY="40">
        <path android:fillColor="#FFFFFF" android:pathData="@string/quail_path" />
    </group>
</vector>
