<?xml version="1.0" encoding="utf-8"?>
<!-- Looked up by name, so the resource shrinker cannot see that they are used. -->
<resources xmlns:tools="http://schemas.android.com/tools"
    tools:keep="@drawable/ic_notification,@string/build_config_package" />
