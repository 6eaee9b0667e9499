psalmody/doxologies:
  title: { de: "Doxologien", ar: "الذكصولوجيات", en: "Doxologies" }
  folder:
    - psalmody/doxologies/introduction
    - psalmody/doxologies/seasons
    - psalmody/doxologies/st-mary-and-angels
    - psalmody/doxologies/baptist-and-apostles
    - psalmody/doxologies/martyrs
    - psalmody/doxologies/monks
    - psalmody/doxologies/patriarchs
    - psalmody/doxologies/madayeh
    - psalmody/doxologies/conclusion
    - psalmody/doxologies/adam-conclusion

psalmody/doxologies/seasons:
  title: { de: "Feste und Fastenzeiten", ar: "ذكصولوجيات الأعياد والأصوام", en: "Feasts and fasts" }
  hymn: true
  folder:
    - psalmody/doxologies/nayrouz
    - psalmody/doxologies/cross
    - psalmody/doxologies/kiahk-1
    - psalmody/doxologies/kiahk-2
    - psalmody/doxologies/kiahk-3
    - psalmody/doxologies/kiahk-4
    - psalmody/doxologies/kiahk-5
    - psalmody/doxologies/kiahk-6
    - psalmody/doxologies/nativity-paramoun
    - psalmody/doxologies/nativity
    - psalmody/doxologies/nativity-2
    - psalmody/doxologies/circumcision
    - psalmody/doxologies/theophany-paramoun
    - psalmody/doxologies/theophany
    - psalmody/doxologies/cana
    - psalmody/doxologies/presentation
    - psalmody/doxologies/jonah
    - psalmody/doxologies/lent-1
    - psalmody/doxologies/lent-2
    - psalmody/doxologies/lent-3
    - psalmody/doxologies/lent-4
    - psalmody/doxologies/lent-5
    - psalmody/doxologies/annunciation
    - psalmody/doxologies/lazarus-saturday
    - psalmody/doxologies/palm-sunday
    - psalmody/doxologies/resurrection
    - psalmody/doxologies/resurrection-2
    - psalmody/doxologies/thomas-sunday
    - psalmody/doxologies/ascension
    - psalmody/doxologies/pentecost
    - psalmody/doxologies/entry-egypt
    - psalmody/doxologies/transfiguration

psalmody/doxologies/st-mary-and-angels:
  title: { de: "Die Jungfrau und die Engel", ar: "ذكصولوجيات العذراء والملائكة", en: "St Mary and the angels" }
  hymn: true
  folder:
    - psalmody/doxologies/st-mary-vespers
    - psalmody/doxologies/st-mary-midnight
    - psalmody/doxologies/st-mary-matins
    - psalmody/doxologies/michael
    - psalmody/doxologies/michael-resurrection
    - psalmody/doxologies/gabriel
    - psalmody/doxologies/raphael
    - psalmody/doxologies/four-creatures
    - psalmody/doxologies/twenty-four-priests
    - psalmody/doxologies/heavenly-hosts

psalmody/doxologies/baptist-and-apostles:
  title: { de: "Der Täufer und die Apostel", ar: "ذكصولوجيات المعمدان والرسل", en: "The Baptist and the apostles" }
  hymn: true
  folder:
    - psalmody/doxologies/st-john-the-baptist
    - psalmody/doxologies/st-john-the-baptist-2
    - psalmody/doxologies/sts-peter-and-paul
    - psalmody/doxologies/apostles
    - psalmody/doxologies/st-john-the-beloved
    - psalmody/doxologies/st-mark

psalmody/doxologies/martyrs:
  title: { de: "Märtyrer", ar: "ذكصولوجيات الشهداء", en: "Martyrs" }
  hymn: true
  folder:
    - psalmody/doxologies/st-stephen
    - psalmody/doxologies/st-george
    - psalmody/doxologies/st-george-2
    - psalmody/doxologies/st-theodore
    - psalmody/doxologies/st-philopater
    - psalmody/doxologies/st-mina
    - psalmody/doxologies/st-abanoub
    - psalmody/doxologies/sts-cosmas-and-damian
    - psalmody/doxologies/sts-apakir-and-john
    - psalmody/doxologies/st-demiana
    - psalmody/doxologies/st-marina
    - psalmody/doxologies/sts-barbara-and-juliana

psalmody/doxologies/monks:
  title: { de: "Mönche und Einsiedler", ar: "ذكصولوجيات الرهبان والسواح", en: "Monks and hermits" }
  hymn: true
  folder:
    - psalmody/doxologies/st-anthony
    - psalmody/doxologies/st-paul-the-hermit
    - psalmody/doxologies/st-macarius
    - psalmody/doxologies/st-moses
    - psalmody/doxologies/sts-maximus-and-dometius
    - psalmody/doxologies/st-bishoy
    - psalmody/doxologies/st-john-the-short
    - psalmody/doxologies/st-shenouda
    - psalmody/doxologies/st-pachomius
    - psalmody/doxologies/st-samuel
    - psalmody/doxologies/st-karas
    - psalmody/doxologies/st-reweis

psalmody/doxologies/patriarchs:
  title: { de: "Patriarchen", ar: "ذكصولوجيات البطاركة", en: "Patriarchs" }
  hymn: true
  folder:
    - psalmody/doxologies/st-athanasius
    - psalmody/doxologies/st-kyrillos-the-sixth
    - psalmody/doxologies/patriarch

psalmody/doxologies/madayeh:
  title: { de: "Madayeh zu den Doxologien", ar: "مدائح الذكصولوجيات", en: "Madayeh of the doxologies" }
  hymn: first-line
  folder:
    - psalmody/doxologies/nativity-madih
    - psalmody/doxologies/theophany-madih
    - psalmody/doxologies/lent-madih
    - psalmody/doxologies/palm-sunday-madih
    - psalmody/doxologies/resurrection-madih
