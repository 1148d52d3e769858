<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#D5E6FA" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="#0A60B8" android:fillType="evenOdd"
      android:pathData="M5,3h14a2,2 0 0 1 2,2v14a2,2 0 0 1 -2,2H5a2,2 0 0 1 -2,-2V5a2,2 0 0 1 2,-2zM6,7.8a1.8,1.8 0 1 0 3.6,0a1.8,1.8 0 1 0 -3.6,0zM10.2,12a1.8,1.8 0 1 0 3.6,0a1.8,1.8 0 1 0 -3.6,0zM14.4,16.2a1.8,1.8 0 1 0 3.6,0a1.8,1.8 0 1 0 -3.6,0z" />
  </group>
</vector>
