<!-- assets/brand/logo.svg with the check mark as a hole, because Android tints these icons. -->
<resources>
    <string name="logo_fill_path" translatable="false">M42,35.5 L78,35.5 A2.5,2.5 0 0 1 80.49,38.26 L76.49,76.26 A2.5,2.5 0 0 1 74,78.5 L33,78.5 A2.5,2.5 0 0 1 30.57,75.42 L39.57,37.42 A2.5,2.5 0 0 1 42,35.5 Z M47.9,55.37 L52.07,60.25 L63.17,48.3 A2.5,2.5 0 0 1 66.83,51.7 L53.83,65.7 A2.5,2.5 0 0 1 50.1,65.63 L44.1,58.63 A2.5,2.5 0 0 1 47.9,55.37 Z</string>
    <string name="logo_stroke_path" translatable="false">M51,36 c1,-17 20,-17 19,0 M19,47 h12 M14,57 h15 M20,67 h6</string>
</resources>
