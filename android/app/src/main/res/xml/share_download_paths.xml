<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides react-native-share's resource of this name, to share from the app's file store only. -->
<paths>
    <files-path name="files" path="files/" />
</paths>
