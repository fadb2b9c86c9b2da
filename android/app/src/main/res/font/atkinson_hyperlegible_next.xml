<?xml version="1.0" encoding="utf-8"?>
<!-- The copyFonts task in app/build.gradle supplies both font files. -->
<font-family xmlns:app="http://schemas.android.com/apk/res-auto">
    <font
        app:font="@font/atkinson_hyperlegible_next_regular"
        app:fontStyle="normal"
        app:fontWeight="400" />
    <font
        app:font="@font/atkinson_hyperlegible_next_bold"
        app:fontStyle="normal"
        app:fontWeight="700" />
</font-family>
