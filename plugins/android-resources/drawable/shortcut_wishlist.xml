<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#D5E6FA" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="#0A60B8" android:fillType="evenOdd"
      android:pathData="M7,3h10a2,2 0 0 1 2,2v16l-7,-3l-7,3V5a2,2 0 0 1 2,-2z" />
  </group>
</vector>
