<?xml version="1.0" encoding="utf-8"?>
<lint>
    <!-- All of Media3's editing API is marked unstable. -->
    <issue id="UnsafeOptInUsageError">
        <option name="opt-in" value="androidx.media3.common.util.UnstableApi" />
    </issue>
</lint>
