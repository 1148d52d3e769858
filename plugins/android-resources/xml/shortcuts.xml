<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
  <capability android:name="actions.intent.OPEN_APP_FEATURE" />

  <shortcut android:shortcutId="pick" android:icon="@drawable/shortcut_pick"
    android:shortcutShortLabel="@string/shortcut_pick">
    <intent android:action="android.intent.action.VIEW" android:data="sipdex://pick"
      android:targetPackage="app.sipdex" android:targetClass="app.sipdex.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_pick" />
    </capability-binding>
  </shortcut>

  <shortcut android:shortcutId="flavor_of_the_day" android:icon="@drawable/shortcut_flavor_of_the_day"
    android:shortcutShortLabel="@string/shortcut_flavor_of_the_day">
    <intent android:action="android.intent.action.VIEW" android:data="sipdex://flavor-of-the-day"
      android:targetPackage="app.sipdex" android:targetClass="app.sipdex.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_flavor_of_the_day" />
    </capability-binding>
  </shortcut>

  <shortcut android:shortcutId="scan" android:icon="@drawable/shortcut_scan"
    android:shortcutShortLabel="@string/shortcut_scan">
    <intent android:action="android.intent.action.VIEW" android:data="sipdex://scan"
      android:targetPackage="app.sipdex" android:targetClass="app.sipdex.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_scan" />
    </capability-binding>
  </shortcut>

  <shortcut android:shortcutId="wishlist" android:icon="@drawable/shortcut_wishlist"
    android:shortcutShortLabel="@string/shortcut_wishlist">
    <intent android:action="android.intent.action.VIEW" android:data="sipdex://collection/wishlist"
      android:targetPackage="app.sipdex" android:targetClass="app.sipdex.MainActivity" />
    <capability-binding android:key="actions.intent.OPEN_APP_FEATURE">
      <parameter-binding android:key="feature" android:value="@string/shortcut_wishlist" />
    </capability-binding>
  </shortcut>
</shortcuts>
