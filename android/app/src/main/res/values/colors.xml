<resources>
    <color name="primary">#2463EB</color>
    <color name="page">#FFFFFF</color>
</resources>
