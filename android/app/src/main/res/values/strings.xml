<resources>
    <string name="app_name">Deckhand</string>
</resources>
