<resources>
    <color name="icon_background">#1A1A2E</color>
    <color name="accent">#1F1E1D</color>
    <color name="background_top">#FFF176</color>
    <color name="background_middle">#FFF9C4</color>
    <color name="background_bottom">#FFFFFF</color>
</resources>
