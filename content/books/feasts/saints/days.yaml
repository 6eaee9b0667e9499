feasts/saints/st-michael:
  title: { de: "Erzengel Michael", ar: "رئيس الملائكة ميخائيل", en: "Archangel Michael" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/12, key: day-03-12 }
    - { link: katameros/days/10/12, key: day-10-12 }
    - { include: euchologion/incense/cymbals/st-michael, key: cymbals }
    - include: psalmody/doxologies/michael
    - include: feasts/saints/st-michael/hiten
    - include: feasts/saints/st-michael/acts-response
    - include: feasts/saints/st-michael/gospel-response
    - { include: euchologion/fractions/st-mary-and-the-angels, key: fraction }

feasts/saints/st-gabriel:
  title: { de: "Erzengel Gabriel", ar: "رئيس الملائكة غبريال", en: "Archangel Gabriel" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/04/22, key: day-04-22 }
    - { link: katameros/days/07/30, key: day-07-30 }
    - { link: katameros/days/10/13, key: day-10-13 }
    - { include: euchologion/incense/cymbals/st-gabriel, key: cymbals }
    - include: psalmody/doxologies/gabriel
    - include: feasts/saints/st-gabriel/hiten
    - include: feasts/saints/st-gabriel/acts-response
    - include: feasts/saints/st-gabriel/gospel-response
    - { include: euchologion/fractions/st-mary-and-the-angels, key: fraction }

feasts/saints/st-raphael:
  title: { de: "Erzengel Raphael", ar: "رئيس الملائكة رافائيل", en: "Archangel Raphael" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/04/13, key: day-04-13 }
    - { link: katameros/days/13/03, key: day-13-03 }
    - { include: euchologion/incense/cymbals/st-raphael, key: cymbals }
    - include: psalmody/doxologies/raphael
    - include: feasts/saints/st-raphael/hiten
    - include: feasts/saints/st-raphael/acts-response
    - include: feasts/saints/st-raphael/gospel-response
    - { include: euchologion/fractions/st-mary-and-the-angels, key: fraction }

feasts/saints/four-creatures:
  title: { de: "Die vier körperlosen Wesen", ar: "الأربعة الحيوانات غير المتجسدين", en: "The four bodiless creatures" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/08, key: day-03-08 }
    - { include: euchologion/incense/cymbals/four-creatures, key: cymbals }
    - include: psalmody/doxologies/four-creatures
    - include: feasts/saints/four-creatures/hiten
    - include: feasts/saints/four-creatures/acts-response
    - include: feasts/saints/four-creatures/gospel-response
    - { include: euchologion/fractions/st-mary-and-the-angels, key: fraction }

feasts/saints/twenty-four-priests:
  title: { de: "Die vierundzwanzig Priester", ar: "الأربعة والعشرون قسيسًا", en: "The twenty-four priests" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/24, key: day-03-24 }
    - { include: euchologion/incense/cymbals/twenty-four-priests, key: cymbals }
    - include: psalmody/doxologies/twenty-four-priests
    - include: feasts/saints/twenty-four-priests/hiten
    - include: feasts/saints/twenty-four-priests/acts-response
    - include: feasts/saints/twenty-four-priests/gospel-response
    - { include: euchologion/fractions/st-mary-and-the-angels, key: fraction }

feasts/saints/st-john-the-baptist:
  title: { de: "Johannes der Täufer", ar: "يوحنا المعمدان", en: "St John the Baptist" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/01/02, key: day-01-02 }
    - { link: katameros/days/01/26, key: day-01-26 }
    - { link: katameros/days/06/30, key: day-06-30 }
    - { link: katameros/days/10/02, key: day-10-02 }
    - { link: katameros/days/10/30, key: day-10-30 }
    - { include: euchologion/incense/cymbals/st-john-the-baptist, key: cymbals }
    - include: psalmody/doxologies/st-john-the-baptist
    - include: psalmody/doxologies/st-john-the-baptist-2
    - include: feasts/saints/st-john-the-baptist/hiten
    - include: feasts/saints/st-john-the-baptist/acts-response
    - include: feasts/theophany/liturgy/ouran-enshoushou
    - include: feasts/saints/st-john-the-baptist/gospel-response
    - { include: euchologion/fractions/st-john-the-baptist, key: fraction }

feasts/saints/st-john-the-beloved:
  title: { de: "Johannes der Evangelist", ar: "يوحنا الحبيب", en: "St John the Beloved" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/05/04, key: day-05-04 }
    - { include: euchologion/incense/cymbals/st-john-the-beloved, key: cymbals }
    - include: psalmody/doxologies/st-john-the-beloved
    - include: feasts/saints/st-john-the-beloved/hiten
    - include: feasts/saints/st-john-the-beloved/acts-response
    - include: feasts/saints/st-john-the-beloved/gospel-response

feasts/saints/st-mark:
  title: { de: "Heiliger Markus", ar: "مار مرقس", en: "St Mark" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/02/30, key: day-02-30 }
    - { link: katameros/days/08/30, key: day-08-30 }
    - { link: katameros/days/10/17, key: day-10-17 }
    - { include: euchologion/incense/cymbals/st-mark, key: cymbals }
    - include: psalmody/doxologies/st-mark
    - include: feasts/saints/st-mark/hiten
    - include: feasts/saints/st-mark/acts-response
    - include: feasts/saints/st-mark/gospel-response

feasts/saints/st-stephen:
  title: { de: "Heiliger Stephanus", ar: "القديس إسطفانوس", en: "St Stephen" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/05/01, key: day-05-01 }
    - { include: euchologion/incense/cymbals/st-stephen, key: cymbals }
    - include: psalmody/doxologies/st-stephen
    - include: feasts/saints/st-stephen/hiten
    - include: feasts/saints/st-stephen/acts-response
    - include: feasts/saints/st-stephen/gospel-response

feasts/saints/st-george:
  title: { de: "Heiliger Georg", ar: "مار جرجس", en: "St George" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/07, key: day-03-07 }
    - { link: katameros/days/08/23, key: day-08-23 }
    - { link: katameros/days/11/16, key: day-11-16 }
    - { include: euchologion/incense/cymbals/st-george, key: cymbals }
    - include: psalmody/doxologies/st-george
    - include: psalmody/doxologies/st-george-2
    - include: feasts/saints/st-george/hiten
    - include: feasts/saints/st-george/acts-response
    - include: feasts/saints/st-george/gospel-response

feasts/saints/st-theodore:
  title: { de: "Heiliger Theodor", ar: "الأمير تادرس", en: "St Theodore" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/05, key: day-03-05 }
    - { link: katameros/days/03/20, key: day-03-20 }
    - { link: katameros/days/11/20, key: day-11-20 }
    - { include: euchologion/incense/cymbals/st-theodore, key: cymbals }
    - include: psalmody/doxologies/st-theodore
    - include: feasts/saints/st-theodore/hiten
    - include: feasts/saints/st-theodore/acts-response
    - include: feasts/saints/st-theodore/gospel-response

feasts/saints/st-philopater:
  title: { de: "Philopater Merkurius", ar: "فيلوباتير مرقوريوس", en: "St Philopater Mercurius" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/25, key: day-03-25 }
    - { link: katameros/days/10/09, key: day-10-09 }
    - { link: katameros/days/11/25, key: day-11-25 }
    - { include: euchologion/incense/cymbals/st-philopater, key: cymbals }
    - include: psalmody/doxologies/st-philopater
    - include: feasts/saints/st-philopater/hiten
    - include: feasts/saints/st-philopater/acts-response
    - include: feasts/saints/st-philopater/gospel-response

feasts/saints/st-mina:
  title: { de: "Heiliger Mina", ar: "مار مينا", en: "St Mina" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/15, key: day-03-15 }
    - { link: katameros/days/10/15, key: day-10-15 }
    - { include: euchologion/incense/cymbals/st-mina, key: cymbals }
    - include: psalmody/doxologies/st-mina
    - include: feasts/saints/st-mina/hiten
    - include: feasts/saints/st-mina/acts-response
    - include: feasts/saints/st-mina/gospel-response

feasts/saints/st-abanoub:
  title: { de: "Heiliger Abanub", ar: "القديس أبانوب", en: "St Abanoub" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/11/24, key: day-11-24 }
    - { include: euchologion/incense/cymbals/st-abanoub, key: cymbals }
    - include: psalmody/doxologies/st-abanoub
    - include: feasts/saints/st-abanoub/hiten
    - include: feasts/saints/st-abanoub/acts-response
    - include: feasts/saints/st-abanoub/gospel-response

feasts/saints/sts-cosmas-and-damian:
  title: { de: "Kosmas und Damian", ar: "قزمان ودميان", en: "Sts Cosmas and Damian" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/03/22, key: day-03-22 }
    - { include: euchologion/incense/cymbals/sts-cosmas-and-damian, key: cymbals }
    - include: psalmody/doxologies/sts-cosmas-and-damian
    - include: feasts/saints/sts-cosmas-and-damian/hiten
    - include: feasts/saints/sts-cosmas-and-damian/acts-response
    - include: feasts/saints/sts-cosmas-and-damian/gospel-response

feasts/saints/sts-apakir-and-john:
  title: { de: "Apakir und Johannes", ar: "أباكير ويوحنا", en: "Sts Apakir and John" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/06/06, key: day-06-06 }
    - { include: euchologion/incense/cymbals/sts-apakir-and-john, key: cymbals }
    - include: psalmody/doxologies/sts-apakir-and-john
    - include: feasts/saints/sts-apakir-and-john/hiten
    - include: feasts/saints/sts-apakir-and-john/acts-response
    - include: feasts/saints/sts-apakir-and-john/gospel-response

feasts/saints/st-demiana:
  title: { de: "Heilige Demiana", ar: "القديسة دميانة", en: "St Demiana" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/05/13, key: day-05-13 }
    - { link: katameros/days/09/12, key: day-09-12 }
    - { include: euchologion/incense/cymbals/st-demiana, key: cymbals }
    - include: psalmody/doxologies/st-demiana
    - include: feasts/saints/st-demiana/hiten
    - include: feasts/saints/st-demiana/acts-response
    - include: feasts/saints/st-demiana/gospel-response

feasts/saints/st-marina:
  title: { de: "Heilige Marina", ar: "القديسة مارينا", en: "St Marina" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/11/23, key: day-11-23 }
    - { include: euchologion/incense/cymbals/st-marina, key: cymbals }
    - include: psalmody/doxologies/st-marina
    - include: feasts/saints/st-marina/hiten
    - include: feasts/saints/st-marina/acts-response
    - include: feasts/saints/st-marina/gospel-response

feasts/saints/st-barbara:
  title: { de: "Heilige Barbara", ar: "القديسة بربارة", en: "St Barbara" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/04/08, key: day-04-08 }
    - { include: euchologion/incense/cymbals/st-barbara, key: cymbals }
    - include: psalmody/doxologies/sts-barbara-and-juliana
    - include: feasts/saints/st-barbara/hiten
    - include: feasts/saints/st-barbara/acts-response
    - include: feasts/saints/st-barbara/gospel-response

feasts/saints/st-juliana:
  title: { de: "Heilige Juliana", ar: "القديسة يوليانة", en: "St Juliana" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/04/08, key: day-04-08 }
    - { include: euchologion/incense/cymbals/st-juliana, key: cymbals }
    - include: psalmody/doxologies/sts-barbara-and-juliana
    - include: feasts/saints/st-juliana/hiten
    - include: feasts/saints/st-juliana/acts-response
    - include: feasts/saints/st-juliana/gospel-response

feasts/saints/sts-anthony-and-paul:
  title: { de: "Anba Antonius und Anba Paul", ar: "الأنبا أنطونيوس والأنبا بولا", en: "Abba Anthony and Abba Paul" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/05/22, key: day-05-22 }
    - { link: katameros/days/06/02, key: day-06-02 }
    - { include: euchologion/incense/cymbals/sts-anthony-and-paul, key: cymbals }
    - include: psalmody/doxologies/st-anthony
    - include: psalmody/doxologies/st-paul-the-hermit
    - include: feasts/saints/sts-anthony-and-paul/hiten
    - include: feasts/saints/sts-anthony-and-paul/acts-response
    - include: feasts/saints/sts-anthony-and-paul/gospel-response

feasts/saints/st-macarius:
  title: { de: "Anba Makarius", ar: "الأنبا مقار", en: "Abba Macarius" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/07/27, key: day-07-27 }
    - { link: katameros/days/12/19, key: day-12-19 }
    - { include: euchologion/incense/cymbals/st-macarius, key: cymbals }
    - include: psalmody/doxologies/st-macarius
    - include: feasts/saints/st-macarius/hiten
    - include: feasts/saints/st-macarius/acts-response
    - include: feasts/saints/st-macarius/gospel-response

feasts/saints/sts-maximus-and-dometius:
  title: { de: "Maximus und Dometius", ar: "مكسيموس ودوماديوس", en: "Sts Maximus and Dometius" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/05/14, key: day-05-14 }
    - { link: katameros/days/05/17, key: day-05-17 }
    - { include: euchologion/incense/cymbals/sts-maximus-and-dometius, key: cymbals }
    - include: psalmody/doxologies/sts-maximus-and-dometius
    - include: feasts/saints/sts-maximus-and-dometius/hiten
    - include: feasts/saints/sts-maximus-and-dometius/acts-response
    - include: feasts/saints/sts-maximus-and-dometius/gospel-response

feasts/saints/st-athanasius:
  title: { de: "Athanasius der Apostolische", ar: "أثناسيوس الرسولي", en: "St Athanasius" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/01/30, key: day-01-30 }
    - { link: katameros/days/09/07, key: day-09-07 }
    - { include: euchologion/incense/cymbals/st-athanasius, key: cymbals }
    - include: psalmody/doxologies/st-athanasius
    - include: feasts/saints/st-athanasius/hiten
    - include: feasts/saints/st-athanasius/acts-response
    - include: feasts/saints/st-athanasius/gospel-response

feasts/saints/st-moses:
  title: { de: "Moses der Schwarze", ar: "الأنبا موسى الأسود", en: "Abba Moses the Black" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/10/24, key: day-10-24 }
    - { include: euchologion/incense/cymbals/st-moses, key: cymbals }
    - include: psalmody/doxologies/st-moses
    - include: feasts/saints/st-moses/hiten
    - include: feasts/saints/st-moses/acts-response
    - include: feasts/saints/st-moses/gospel-response

feasts/saints/st-bishoy:
  title: { de: "Anba Bischoi", ar: "الأنبا بيشوي", en: "Abba Bishoy" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/11/08, key: day-11-08 }
    - { include: euchologion/incense/cymbals/st-bishoy, key: cymbals }
    - include: psalmody/doxologies/st-bishoy
    - include: feasts/saints/st-bishoy/hiten
    - include: feasts/saints/st-bishoy/acts-response
    - include: feasts/saints/st-bishoy/gospel-response

feasts/saints/st-shenouda:
  title: { de: "Anba Schenuda der Archimandrit", ar: "الأنبا شنودة رئيس المتوحدين", en: "Abba Shenouda the Archimandrite" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/04/01, key: day-04-01 }
    - { link: katameros/days/11/07, key: day-11-07 }
    - { include: euchologion/incense/cymbals/st-shenouda, key: cymbals }
    - include: psalmody/doxologies/st-shenouda
    - include: feasts/saints/st-shenouda/hiten
    - include: feasts/saints/st-shenouda/acts-response
    - include: feasts/saints/st-shenouda/gospel-response

feasts/saints/st-pachomius:
  title: { de: "Anba Pachomius", ar: "الأنبا باخوميوس", en: "Abba Pachomius" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/09/14, key: day-09-14 }
    - { include: euchologion/incense/cymbals/st-pachomius, key: cymbals }
    - include: psalmody/doxologies/st-pachomius
    - include: feasts/saints/st-pachomius/hiten
    - include: feasts/saints/st-pachomius/acts-response
    - include: feasts/saints/st-pachomius/gospel-response

feasts/saints/st-samuel:
  title: { de: "Anba Samuel der Bekenner", ar: "الأنبا صموئيل المعترف", en: "Abba Samuel the Confessor" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/04/08, key: day-04-08 }
    - { include: euchologion/incense/cymbals/st-samuel, key: cymbals }
    - include: psalmody/doxologies/st-samuel
    - include: feasts/saints/st-samuel/hiten
    - include: feasts/saints/st-samuel/acts-response
    - include: feasts/saints/st-samuel/gospel-response

feasts/saints/st-reweis:
  title: { de: "Anba Reweis", ar: "الأنبا رويس", en: "Abba Reweis" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/02/21, key: day-02-21 }
    - { include: euchologion/incense/cymbals/st-reweis, key: cymbals }
    - include: psalmody/doxologies/st-reweis
    - include: feasts/saints/st-reweis/hiten
    - include: feasts/saints/st-reweis/acts-response
    - include: feasts/saints/st-reweis/gospel-response

feasts/saints/st-john-the-short:
  title: { de: "Anba Johannes der Kleine", ar: "الأنبا يوحنا القصير", en: "Abba John the Short" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/02/20, key: day-02-20 }
    - { link: katameros/days/12/29, key: day-12-29 }
    - { include: euchologion/incense/cymbals/st-john-the-short, key: cymbals }
    - include: psalmody/doxologies/st-john-the-short
    - include: feasts/saints/st-john-the-short/hiten
    - include: feasts/saints/st-john-the-short/acts-response
    - include: feasts/saints/st-john-the-short/gospel-response

feasts/saints/st-karas:
  title: { de: "Anba Karas", ar: "الأنبا كاراس", en: "Abba Karas" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/11/08, key: day-11-08 }
    - { include: euchologion/incense/cymbals/st-karas, key: cymbals }
    - include: psalmody/doxologies/st-karas
    - include: feasts/saints/st-karas/hiten
    - include: feasts/saints/st-karas/acts-response
    - include: feasts/saints/st-karas/gospel-response

feasts/saints/st-kyrillos-the-sixth:
  title: { de: "Papst Kyrillus VI.", ar: "البابا كيرلس السادس", en: "Pope Kyrillos VI" }
  rows:
    - include: feasts/saints/readings-note
    - { link: katameros/days/06/30, key: day-06-30 }
    - { include: euchologion/incense/cymbals/st-kyrillos-the-sixth, key: cymbals }
    - include: psalmody/doxologies/st-kyrillos-the-sixth
    - include: feasts/saints/st-kyrillos-the-sixth/hiten
    - include: feasts/saints/st-kyrillos-the-sixth/acts-response
    - include: feasts/saints/st-kyrillos-the-sixth/gospel-response

feasts/saints/readings-note:
  rows:
    - { rubric: { de: "Die Lesungen der Gedenktage. An Sonntagen, in der Großen Fastenzeit und in den Heiligen Fünfzig Tagen gelten stattdessen die des Tages.", en: "The readings of the days of commemoration. On Sundays, in Great Lent and in the Holy Fifty, the day’s own are read instead.", ar: "قراءات أيام التذكار، وتُقرأ بدلًا منها قراءات اليوم في الآحاد والصوم الكبير والخماسين المقدسة." } }
