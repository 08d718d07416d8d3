<!-- assets/brand/mark.svg as a 96 dp tile on the 288 dp splash screen canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="144"
    android:viewportHeight="144">
    <group
        android:translateX="48"
        android:translateY="48">
        <path
            android:fillColor="#12463A"
            android:pathData="M11 0h26a11 11 0 0 1 11 11v26a11 11 0 0 1 -11 11h-26a11 11 0 0 1 -11 -11v-26a11 11 0 0 1 11 -11z" />
        <path
            android:pathData="M12.4 19.3A12.5 12.5 0 1 1 12.4 28.7M11.4 12.2v7.6h7.6"
            android:strokeColor="#7FD1AE"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.6" />
        <path
            android:pathData="M24 24.5l4.6-5"
            android:strokeColor="#F4A62A"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3.4" />
        <path
            android:fillColor="#F4A62A"
            android:pathData="M21.3 24.5a2.7 2.7 0 1 0 5.4 0a2.7 2.7 0 1 0 -5.4 0z" />
    </group>
</vector>
