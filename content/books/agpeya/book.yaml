agpeya:
  title: { de: "Agpeya", ar: "الأجبية", en: "Agpeya", cop: "Ϯⲁϫⲡⲓⲁ" }
  folder:
    - agpeya/prime
    - agpeya/terce
    - agpeya/sext
    - agpeya/none
    - agpeya/vespers
    - agpeya/compline
    - agpeya/veil
    - agpeya/midnight

unused:
  "agpeya:lords_prayer": duplicate
  "agpeya:gloria": duplicate
  "agpeya:holy_god": duplicate
  "agpeya:hail_you": duplicate
  "agpeya:creed_strart": duplicate
  "agpeya:faith_creed": duplicate
  "agpeya:psalm_118_from_20": duplicate
  "7tunes:AgpeyaPrayers/*": duplicate
  "coptish:liturgy-st-basil/01-offering-of-the-lamb/08-holy-holy-holy": duplicate
