<resources>
    <!-- Equal to the colours of the same name in src/theme/tokens.ts. -->
    <color name="primary">#0B5FD0</color>
    <color name="background">#FFFFFF</color>
</resources>
