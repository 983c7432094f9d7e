<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="24"
    android:viewportHeight="24">
    <group
        android:scaleX="0.32"
        android:scaleY="0.32"
        android:translateX="-2.7"
        android:translateY="-3.9">
        <path
            android:fillColor="#FFFFFF"
            android:fillType="evenOdd"
            android:pathData="@string/logo_fill_path" />
        <path
            android:pathData="@string/logo_stroke_path"
            android:strokeColor="#FFFFFF"
            android:strokeLineCap="round"
            android:strokeWidth="5" />
    </group>
</vector>
