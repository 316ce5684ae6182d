<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp"
    android:height="108dp"
    android:viewportWidth="108"
    android:viewportHeight="108">
    <group android:pivotX="54" android:pivotY="78" android:rotation="-15">
        <path android:fillColor="#3A3A40" android:pathData="M43,32h22a5,5 0,0 1,5 5v34a5,5 0,0 1,-5 5H43a5,5 0,0 1,-5 -5V37a5,5 0,0 1,5 -5z" />
    </group>
    <group android:pivotX="54" android:pivotY="78" android:rotation="8">
        <path android:fillColor="#FFCC00" android:pathData="M43,32h22a5,5 0,0 1,5 5v34a5,5 0,0 1,-5 5H43a5,5 0,0 1,-5 -5V37a5,5 0,0 1,5 -5z" />
        <path
            android:pathData="M44,56l6.5,-7.5 4.5,4.5 9,-10.5M57,42h7.5v7.5M44,64h20M44,69.5h12"
            android:strokeColor="#000000"
            android:strokeLineCap="round"
            android:strokeLineJoin="round"
            android:strokeWidth="3" />
    </group>
</vector>
