<!-- Generated from assets/icon.svg by "npm run icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp"
    android:height="24dp"
    android:viewportWidth="52"
    android:viewportHeight="52">
    <group
        android:translateX="-10"
        android:translateY="-10">
        <path
            android:fillColor="#FFC940"
            android:fillType="evenOdd"
            android:pathData="M36 14a22 22 0 0 1 22 22v18.5a3.5 3.5 0 0 1 -3.5 3.5H36a22 22 0 0 1 0 -44z M36 22.5l10.5 6.1L36 34.6l-10.5 -6z M24.3 30.6l10.5 6.1v12.1l-10.5 -6z M47.7 30.6v12.2l-10.5 6V36.7z" />
    </group>
</vector>
