<?xml version="1.0" encoding="utf-8"?>
<!-- Replaces react-native-share's file of this name, so that finished files can be shared and nothing else. -->
<paths>
    <files-path name="outputs" path="cardstill/outputs/" />
    <files-path name="exports" path="cardstill/exports/" />
</paths>
