<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <group android:translateX="14" android:translateY="14">
        <path android:pathData="M21,42L34,54L58,27" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" />
        <path android:pathData="M15,42a6,6 0 1,0 12,0a6,6 0 1,0 -12,0 M28,54a6,6 0 1,0 12,0a6,6 0 1,0 -12,0 M52,27a6,6 0 1,0 12,0a6,6 0 1,0 -12,0" android:fillColor="#FFFFFF" />
    </group>
</vector>
