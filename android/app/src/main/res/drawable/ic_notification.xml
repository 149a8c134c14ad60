<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp"
    android:viewportWidth="44" android:viewportHeight="44">
    <group android:translateX="-10" android:translateY="-10">
        <path android:fillColor="#FFFFFF" android:fillType="evenOdd" android:pathData="M13,31 L32,14 L51,31 V50 H13 Z M22.2,37.8 L30.1,45.6 L42.8,31.7 L39.2,28.3 L29.9,38.4 L25.8,34.2 Z" />
    </group>
</vector>
