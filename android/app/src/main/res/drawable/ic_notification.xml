<!-- assets/brand/mark.svg in white; the status bar uses only the alpha channel. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="34"
    android:viewportHeight="34">
    <group
        android:translateX="-7"
        android:translateY="-7">
        <path
            android:pathData="M12.4 19.3A12.5 12.5 0 1 1 12.4 28.7M11.4 12.2v7.6h7.6"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
        <path
            android:pathData="M24 24.5l4.6-5"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.4" />
        <path
            android:fillColor="#FFFFFF"
            android:pathData="M21.3 24.5a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0 -5.4 0z" />
    </group>
</vector>
