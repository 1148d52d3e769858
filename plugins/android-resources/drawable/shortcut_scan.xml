<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="48dp" android:height="48dp" android:viewportWidth="48" android:viewportHeight="48">
  <path android:fillColor="#D5E6FA" android:pathData="M2,24a22,22 0 1 0 44,0a22,22 0 1 0 -44,0z" />
  <group android:translateX="12" android:translateY="12">
    <path android:fillColor="#0A60B8" android:fillType="evenOdd"
      android:pathData="M2,5h2v14H2zM5.5,5h1v14h-1zM8,5h3v14H8zM12.5,5h1v14h-1zM15,5h2v14h-2zM19,5h3v14h-3z" />
  </group>
</vector>
