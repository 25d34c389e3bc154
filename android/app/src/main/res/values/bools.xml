<resources>
    <bool name="is_background_light">true</bool>
</resources>
