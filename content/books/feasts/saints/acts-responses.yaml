feasts/saints/st-mary/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heilige Maria", ar: "مرد الإبركسيس: القديسة مريم", en: "Acts response: St Mary" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/05-praxis-response"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Maria, du schöne Taube, die uns Gott, das Wort, geboren hat." }

feasts/saints/apostles/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Die Apostel", ar: "مرد الإبركسيس: الآباء الرسل", en: "Acts response: The apostles" }
  rows:
    - { include: euchologion/incense/cymbals/apostles, inline: true }

feasts/saints/heavenly-orders/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Die himmlischen Ordnungen", ar: "مرد الإبركسيس: الطغمات السمائية", en: "Acts response: The heavenly orders" }
  rows:
    - { include: euchologion/incense/cymbals/heavenly-orders, inline: true }

feasts/saints/st-michael/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Erzengel Michael", ar: "مرد الإبركسيس: رئيس الملائكة ميخائيل", en: "Acts response: Archangel Michael" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/05-praxis-response"
  rows:
    - { speaker: people, from: 2, de: "Sei gegrüßt, Michael, du großer Erzengel. Sei gegrüßt, du Heerführer der Macht der Himmel.", fix: { ar: { "جندالس": "جند الس" } } }

feasts/saints/st-gabriel/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Erzengel Gabriel", ar: "مرد الإبركسيس: رئيس الملائكة غبريال", en: "Acts response: Archangel Gabriel" }
  rows:
    - { include: euchologion/incense/cymbals/st-gabriel, inline: true }

feasts/saints/st-raphael/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Erzengel Raphael", ar: "مرد الإبركسيس: رئيس الملائكة رافائيل", en: "Acts response: Archangel Raphael" }
  rows:
    - { include: euchologion/incense/cymbals/st-raphael, inline: true }

feasts/saints/four-creatures/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Die vier körperlosen Wesen", ar: "مرد الإبركسيس: الأربعة الحيوانات غير المتجسدين", en: "Acts response: The four bodiless creatures" }
  rows:
    - { include: euchologion/incense/cymbals/four-creatures, inline: true }

feasts/saints/twenty-four-priests/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Die vierundzwanzig Priester", ar: "مرد الإبركسيس: الأربعة والعشرون قسيسًا", en: "Acts response: The twenty-four priests" }
  rows:
    - { include: euchologion/incense/cymbals/twenty-four-priests, inline: true }

feasts/saints/st-john-the-baptist/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Johannes der Täufer", ar: "مرد الإبركسيس: يوحنا المعمدان", en: "Acts response: St John the Baptist" }
  rows:
    - { include: euchologion/incense/cymbals/st-john-the-baptist, inline: true }

feasts/saints/st-john-the-beloved/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Johannes der Evangelist", ar: "مرد الإبركسيس: يوحنا الحبيب", en: "Acts response: St John the Beloved" }
  rows:
    - { include: euchologion/incense/cymbals/st-john-the-beloved, inline: true }

feasts/saints/st-mark/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heiliger Markus", ar: "مرد الإبركسيس: مار مرقس", en: "Acts response: St Mark" }
  rows:
    - { include: euchologion/incense/cymbals/st-mark, inline: true }

feasts/saints/st-stephen/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heiliger Stephanus", ar: "مرد الإبركسيس: القديس إسطفانوس", en: "Acts response: St Stephen" }
  rows:
    - { include: euchologion/incense/cymbals/st-stephen, inline: true }

feasts/saints/st-george/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heiliger Georg", ar: "مرد الإبركسيس: مار جرجس", en: "Acts response: St George" }
  rows:
    - { include: euchologion/incense/cymbals/st-george, inline: true }

feasts/saints/st-theodore/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heiliger Theodor", ar: "مرد الإبركسيس: الأمير تادرس", en: "Acts response: St Theodore" }
  rows:
    - { include: euchologion/incense/cymbals/st-theodore, inline: true }

feasts/saints/st-philopater/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Philopater Merkurius", ar: "مرد الإبركسيس: فيلوباتير مرقوريوس", en: "Acts response: St Philopater Mercurius" }
  rows:
    - { include: euchologion/incense/cymbals/st-philopater, inline: true }

feasts/saints/st-mina/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heiliger Mina", ar: "مرد الإبركسيس: مار مينا", en: "Acts response: St Mina" }
  rows:
    - { include: euchologion/incense/cymbals/st-mina, inline: true }

feasts/saints/st-abanoub/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heiliger Abanub", ar: "مرد الإبركسيس: القديس أبانوب", en: "Acts response: St Abanoub" }
  rows:
    - { include: euchologion/incense/cymbals/st-abanoub, inline: true }

feasts/saints/sts-cosmas-and-damian/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Kosmas und Damian", ar: "مرد الإبركسيس: قزمان ودميان", en: "Acts response: Sts Cosmas and Damian" }
  rows:
    - { include: euchologion/incense/cymbals/sts-cosmas-and-damian, inline: true }

feasts/saints/sts-apakir-and-john/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Apakir und Johannes", ar: "مرد الإبركسيس: أباكير ويوحنا", en: "Acts response: Sts Apakir and John" }
  rows:
    - { include: euchologion/incense/cymbals/sts-apakir-and-john, inline: true }

feasts/saints/st-demiana/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heilige Demiana", ar: "مرد الإبركسيس: القديسة دميانة", en: "Acts response: St Demiana" }
  rows:
    - { include: euchologion/incense/cymbals/st-demiana, inline: true }

feasts/saints/st-marina/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heilige Marina", ar: "مرد الإبركسيس: القديسة مارينا", en: "Acts response: St Marina" }
  rows:
    - { include: euchologion/incense/cymbals/st-marina, inline: true }

feasts/saints/st-barbara/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heilige Barbara", ar: "مرد الإبركسيس: القديسة بربارة", en: "Acts response: St Barbara" }
  rows:
    - { include: euchologion/incense/cymbals/st-barbara, inline: true }

feasts/saints/st-juliana/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Heilige Juliana", ar: "مرد الإبركسيس: القديسة يوليانة", en: "Acts response: St Juliana" }
  rows:
    - { include: euchologion/incense/cymbals/st-juliana, inline: true }

feasts/saints/sts-anthony-and-paul/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Antonius und Anba Paul", ar: "مرد الإبركسيس: الأنبا أنطونيوس والأنبا بولا", en: "Acts response: Abba Anthony and Abba Paul" }
  rows:
    - { include: euchologion/incense/cymbals/sts-anthony-and-paul, inline: true }

feasts/saints/st-macarius/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Makarius", ar: "مرد الإبركسيس: الأنبا مقار", en: "Acts response: Abba Macarius" }
  rows:
    - { include: euchologion/incense/cymbals/st-macarius, inline: true }

feasts/saints/sts-maximus-and-dometius/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Maximus und Dometius", ar: "مرد الإبركسيس: مكسيموس ودوماديوس", en: "Acts response: Sts Maximus and Dometius" }
  rows:
    - { include: euchologion/incense/cymbals/sts-maximus-and-dometius, inline: true }

feasts/saints/st-athanasius/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Athanasius der Apostolische", ar: "مرد الإبركسيس: أثناسيوس الرسولي", en: "Acts response: St Athanasius" }
  rows:
    - { include: euchologion/incense/cymbals/st-athanasius, inline: true }

feasts/saints/st-moses/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Moses der Schwarze", ar: "مرد الإبركسيس: الأنبا موسى الأسود", en: "Acts response: Abba Moses the Black" }
  rows:
    - { include: euchologion/incense/cymbals/st-moses, inline: true }

feasts/saints/st-bishoy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Bischoi", ar: "مرد الإبركسيس: الأنبا بيشوي", en: "Acts response: Abba Bishoy" }
  rows:
    - { include: euchologion/incense/cymbals/st-bishoy, inline: true }

feasts/saints/st-shenouda/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Schenuda der Archimandrit", ar: "مرد الإبركسيس: الأنبا شنودة رئيس المتوحدين", en: "Acts response: Abba Shenouda the Archimandrite" }
  rows:
    - { include: euchologion/incense/cymbals/st-shenouda, inline: true }

feasts/saints/st-pachomius/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Pachomius", ar: "مرد الإبركسيس: الأنبا باخوميوس", en: "Acts response: Abba Pachomius" }
  rows:
    - { include: euchologion/incense/cymbals/st-pachomius, inline: true }

feasts/saints/st-samuel/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Samuel der Bekenner", ar: "مرد الإبركسيس: الأنبا صموئيل المعترف", en: "Acts response: Abba Samuel the Confessor" }
  rows:
    - { include: euchologion/incense/cymbals/st-samuel, inline: true }

feasts/saints/st-reweis/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Reweis", ar: "مرد الإبركسيس: الأنبا رويس", en: "Acts response: Abba Reweis" }
  rows:
    - { include: euchologion/incense/cymbals/st-reweis, inline: true }

feasts/saints/st-john-the-short/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Johannes der Kleine", ar: "مرد الإبركسيس: الأنبا يوحنا القصير", en: "Acts response: Abba John the Short" }
  rows:
    - { include: euchologion/incense/cymbals/st-john-the-short, inline: true }

feasts/saints/st-karas/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Anba Karas", ar: "مرد الإبركسيس: الأنبا كاراس", en: "Acts response: Abba Karas" }
  rows:
    - { include: euchologion/incense/cymbals/st-karas, inline: true }

feasts/saints/st-kyrillos-the-sixth/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Papst Kyrillus VI.", ar: "مرد الإبركسيس: البابا كيرلس السادس", en: "Acts response: Pope Kyrillos VI" }
  rows:
    - { include: euchologion/incense/cymbals/st-kyrillos-the-sixth, inline: true }
