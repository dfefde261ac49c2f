<resources>
  <string name="app_name">Handover</string>
  <string name="choose_photos">Choose Photos</string>
</resources>
