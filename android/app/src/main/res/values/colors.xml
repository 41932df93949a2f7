<resources>
    <color name="bootsplash_background">#d20236</color>
    <color name="brand">#d20236</color>
</resources>
