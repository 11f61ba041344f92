<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="64" android:viewportHeight="64">
    <group android:translateX="0" android:translateY="0">
        <path android:fillColor="#FFFFFF" android:pathData="M32 6a9 9 0 1 0 0 18a9 9 0 0 0 0-18zM30.5 33.5C24.5 28.5 16 27 7 27.5Q5 27.6 5 29.5V50Q5 52 7 52C16 51.7 24.5 53.2 30.5 58zM33.5 33.5C39.5 28.5 48 27 57 27.5Q59 27.6 59 29.5V50Q59 52 57 52C48 51.7 39.5 53.2 33.5 58z" />
    </group>
</vector>
