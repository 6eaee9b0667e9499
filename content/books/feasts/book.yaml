feasts:
  title: { de: "Feste und Fastenzeiten", ar: "الأعياد والأصوام", en: "Feasts and fasts", cop: "Ⲛⲓϣⲁⲓ ⲛⲉⲙ ⲛⲓⲛⲏⲥⲧⲓⲁ" }
  folder:
    - feasts/nayrouz
    - feasts/cross
    - feasts/kiahk
    - feasts/nativity-paramoun
    - feasts/nativity
    - feasts/circumcision
    - feasts/theophany-paramoun
    - feasts/theophany
    - feasts/cana
    - feasts/presentation
    - feasts/jonah
    - feasts/lent
    - feasts/annunciation
    - feasts/lazarus-saturday
    - feasts/palm-sunday
    - feasts/holy-week
    - feasts/resurrection
    - feasts/ascension
    - feasts/pentecost
    - feasts/apostles
    - feasts/entry-egypt
    - feasts/st-mary
    - feasts/transfiguration
    - feasts/nasie
    - feasts/monthly-29th
    - feasts/saints
    - feasts/responses

feasts/saints:
  title: { de: "Engel und Heilige", ar: "الملائكة والقديسون", en: "Angels and saints" }
  folder:
    - feasts/saints/st-michael
    - feasts/saints/st-gabriel
    - feasts/saints/st-raphael
    - feasts/saints/four-creatures
    - feasts/saints/twenty-four-priests
    - feasts/saints/st-john-the-baptist
    - feasts/saints/st-john-the-beloved
    - feasts/saints/st-mark
    - feasts/saints/st-stephen
    - feasts/saints/st-george
    - feasts/saints/st-theodore
    - feasts/saints/st-philopater
    - feasts/saints/st-mina
    - feasts/saints/st-abanoub
    - feasts/saints/sts-cosmas-and-damian
    - feasts/saints/sts-apakir-and-john
    - feasts/saints/st-demiana
    - feasts/saints/st-marina
    - feasts/saints/st-barbara
    - feasts/saints/st-juliana
    - feasts/saints/sts-anthony-and-paul
    - feasts/saints/st-macarius
    - feasts/saints/sts-maximus-and-dometius
    - feasts/saints/st-athanasius
    - feasts/saints/st-moses
    - feasts/saints/st-bishoy
    - feasts/saints/st-shenouda
    - feasts/saints/st-pachomius
    - feasts/saints/st-samuel
    - feasts/saints/st-reweis
    - feasts/saints/st-john-the-short
    - feasts/saints/st-karas
    - feasts/saints/st-kyrillos-the-sixth
