<resources>
    <color name="accent">#5FD6B8</color>
</resources>
