<resources>
    <color name="page">#11141D</color>
</resources>
