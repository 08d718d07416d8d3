<!-- Only JavaScript names this drawable, so resource shrinking would remove it. The React Native
     bundler writes its own raw/keep.xml, so this file has another name. -->
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/ic_notification" />
