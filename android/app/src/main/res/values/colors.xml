<resources>
    <!-- The day and night colors repeat the tokens in src/theme. -->
    <color name="day_background">#F6F6F4</color>
    <color name="day_surface">#FFFFFF</color>
    <color name="day_text">#1F2937</color>
    <color name="day_accent_text">#B45309</color>
    <color name="night_background">#1D2530</color>
    <color name="night_surface">#27303D</color>
    <color name="night_text">#E5E7EB</color>
    <color name="night_accent_text">#FFA947</color>
    <color name="accent">#FF8800</color>
    <color name="resize_fill">#29FF8800</color>

    <color name="icon_background">#37404D</color>
    <color name="icon_paper">#FFF176</color>
    <color name="icon_paper_edge">#EEDF66</color>
    <color name="icon_paper_curl">#D6BF45</color>
    <color name="icon_mark">#1F2937</color>
</resources>
