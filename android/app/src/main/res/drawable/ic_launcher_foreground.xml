<!-- Generated from assets/icon.svg by scripts/icons.ts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="22" android:translateY="22">
    <path android:fillColor="#0D0D0D" android:pathData="M20 17H42A8 8 0 0 1 49.8 23.25H40A8.75 8.75 0 0 0 40 40.75H49.8A8 8 0 0 1 42 47H20A8 8 0 0 1 12 39V25A8 8 0 0 1 20 17Z M40 26.5H48A5.5 5.5 0 0 1 48 37.5H40A5.5 5.5 0 0 1 40 26.5Z M41 29A3 3 0 0 0 41 35A3 3 0 0 0 41 29Z" />
  </group>
</vector>
