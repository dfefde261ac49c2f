<resources>
  <color name="accent">#0A66E0</color>
</resources>
