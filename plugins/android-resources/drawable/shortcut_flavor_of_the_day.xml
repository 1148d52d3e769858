<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#D5E6FA" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="#0A60B8" android:fillType="evenOdd"
      android:pathData="M12,21L4,12.6A5.3,5.3 0 1 1 12,5.8A5.3,5.3 0 1 1 20,12.6z" />
  </group>
</vector>
