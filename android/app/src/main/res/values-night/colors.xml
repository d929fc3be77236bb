<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#0C1118</color>
    <color name="primary">#88C0D0</color>
</resources>
