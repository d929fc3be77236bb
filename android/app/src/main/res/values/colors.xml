<?xml version="1.0" encoding="utf-8"?>
<!-- The tokens of src/theme that Android draws before JavaScript runs, or in its own dialogs. -->
<resources>
    <color name="background">#EEF1F6</color>
    <color name="primary">#2B6478</color>
    <color name="ic_launcher_background">#0C1118</color>
</resources>
