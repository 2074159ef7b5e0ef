<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="108dp" android:height="108dp" android:viewportWidth="108" android:viewportHeight="108">
    <path android:fillColor="#FFFFFF" android:pathData="M39.4,36.6h3.6v3.6h-3.6z M45.8,34.9h3.6v7h-3.6z M52.2,31.9h3.6v13h-3.6z M58.6,35.9h3.6v5h-3.6z M65,36.6h3.6v3.6h-3.6z M33,52.2h3.6v3.6h-3.6z M39.4,51.5h3.6v5h-3.6z M45.8,50h3.6v8h-3.6z M52.2,47.5h3.6v13h-3.6z M58.6,49.5h3.6v9h-3.6z M65,51h3.6v6h-3.6z M71.4,52.2h3.6v3.6h-3.6z M39.4,67.8h3.6v3.6h-3.6z M45.8,67.1h3.6v5h-3.6z M52.2,63.1h3.6v13h-3.6z M58.6,65.6h3.6v8h-3.6z M65,67.8h3.6v3.6h-3.6z" />
</vector>
