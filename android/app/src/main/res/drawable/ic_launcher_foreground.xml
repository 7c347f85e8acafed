<!-- The shapes of assets/mark.svg, inside the adaptive icon's safe zone. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="90"
    android:viewportHeight="90">
    <group android:translateX="27" android:translateY="27">
        <path
            android:pathData="M7.75,3.75h9.5a4,4 0,0 1,4 4v20.5a4,4 0,0 1,-4 4h-9.5a4,4 0,0 1,-4 -4v-20.5a4,4 0,0 1,4 -4z"
            android:strokeColor="#FFFFFF"
            android:strokeWidth="3.5" />
        <path
            android:fillColor="#FCC94D"
            android:pathData="M29.5,2h1a3.5,3.5 0,0 1,3.5 3.5v25a3.5,3.5 0,0 1,-3.5 3.5h-1a3.5,3.5 0,0 1,-3.5 -3.5v-25a3.5,3.5 0,0 1,3.5 -3.5z" />
    </group>
</vector>
