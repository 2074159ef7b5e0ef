<resources>
    <color name="ground">#1B1C1D</color>
</resources>
