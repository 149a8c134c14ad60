<!-- Replaces react-native-share's list, which leaves out the folder where job documents are kept. -->
<paths>
    <cache-path name="cache" path="." />
    <files-path name="files" path="." />
</paths>
