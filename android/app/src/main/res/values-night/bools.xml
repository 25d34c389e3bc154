<resources>
    <bool name="is_background_light">false</bool>
</resources>
