<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp"
    android:viewportWidth="100" android:viewportHeight="100">
    <group android:translateX="18" android:translateY="18">
        <path android:fillColor="#F2A154" android:fillType="evenOdd" android:pathData="M13,31 L32,14 L51,31 V50 H13 Z M22.2,37.8 L30.1,45.6 L42.8,31.7 L39.2,28.3 L29.9,38.4 L25.8,34.2 Z" />
    </group>
</vector>
