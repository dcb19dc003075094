<!-- The path of assets/icon.svg, centred in the 108 dp adaptive icon canvas. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
  android:width="108dp"
  android:height="108dp"
  android:viewportWidth="108"
  android:viewportHeight="108">
  <group android:translateX="18" android:translateY="19">
    <path
      android:fillColor="#000000"
      android:fillType="evenOdd"
      android:pathData="M18,16.5H54A2,2 0 0 1 56,18.5V37.7A2,2 0 0 1 55.4,39.1L37.4,57.9A2,2 0 0 1 34.6,57.9L16.6,39.1A2,2 0 0 1 16,37.7V18.5A2,2 0 0 1 18,16.5Z M25.5,33.5A2.4,2.4 0 0 1 30.3,33.5V38A2.4,2.4 0 0 1 25.5,38Z M33.6,29A2.4,2.4 0 0 1 38.4,29V38A2.4,2.4 0 0 1 33.6,38Z M41.7,24.5A2.4,2.4 0 0 1 46.5,24.5V38A2.4,2.4 0 0 1 41.7,38Z"/>
  </group>
</vector>
