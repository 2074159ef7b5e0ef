<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="24dp" android:height="24dp" android:viewportWidth="48" android:viewportHeight="48">
    <path android:fillColor="#FFFFFF" android:pathData="M9.4,6.6h3.6v3.6h-3.6z M15.8,4.9h3.6v7h-3.6z M22.2,1.9h3.6v13h-3.6z M28.6,5.9h3.6v5h-3.6z M35,6.6h3.6v3.6h-3.6z M3,22.2h3.6v3.6h-3.6z M9.4,21.5h3.6v5h-3.6z M15.8,20h3.6v8h-3.6z M22.2,17.5h3.6v13h-3.6z M28.6,19.5h3.6v9h-3.6z M35,21h3.6v6h-3.6z M41.4,22.2h3.6v3.6h-3.6z M9.4,37.8h3.6v3.6h-3.6z M15.8,37.1h3.6v5h-3.6z M22.2,33.1h3.6v13h-3.6z M28.6,35.6h3.6v8h-3.6z M35,37.8h3.6v3.6h-3.6z" />
</vector>
