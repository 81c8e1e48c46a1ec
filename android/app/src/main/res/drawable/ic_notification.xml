<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="56" android:viewportHeight="56">
    <group android:translateX="-12" android:translateY="-12">
        <path android:pathData="M21,42L34,54L58,27" android:strokeColor="#FFFFFF" android:strokeWidth="4.5" />
        <path android:pathData="M15,42a6,6 0 1,0 12,0a6,6 0 1,0 -12,0 M28,54a6,6 0 1,0 12,0a6,6 0 1,0 -12,0 M52,27a6,6 0 1,0 12,0a6,6 0 1,0 -12,0" android:fillColor="#FFFFFF" />
    </group>
</vector>
