feasts/saints/st-mary/hiten:
  title: { de: "Hiten: Heilige Maria", ar: "الهيتنية: القديسة مريم", en: "Hiten: St Mary" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/02-hiten-ne-epresvia"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden." }

feasts/saints/apostles/hiten:
  title: { de: "Hiten: Die Apostel", ar: "الهيتنية: الآباء الرسل", en: "Hiten: The apostles" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/02-hiten-ne-epresvia"
  rows:
    - { speaker: people, from: 4, de: "Durch die Gebete meiner Herren und Väter, der Apostel, und der übrigen Jünger, o Herr, schenke uns die Vergebung unserer Sünden." }

feasts/saints/st-michael/hiten:
  title: { de: "Hiten: Erzengel Michael", ar: "الهيتنية: رئيس الملائكة ميخائيل", en: "Hiten: Archangel Michael" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/ArchangelMichael"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache des heiligen Erzengels Michael, des Fürsten der Himmlischen, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" }, ar: { "السمائين.يا": "السمائيين، يا" } } }

feasts/saints/st-gabriel/hiten:
  title: { de: "Hiten: Erzengel Gabriel", ar: "الهيتنية: رئيس الملائكة غبريال", en: "Hiten: Archangel Gabriel" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/ArchangelGabriel"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache des heiligen Erzengels Gabriel, des Freudenboten, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-raphael/hiten:
  title: { de: "Hiten: Erzengel Raphael", ar: "الهيتنية: رئيس الملائكة رافائيل", en: "Hiten: Archangel Raphael" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/ArchangelRaphael"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache des heiligen Erzengels Raphael, der Freude der Herzen, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/four-creatures/hiten:
  title: { de: "Hiten: Die vier körperlosen Wesen", ar: "الهيتنية: الأربعة الحيوانات غير المتجسدين", en: "Hiten: The four bodiless creatures" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/FourIncorporealCreatures"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache der vier körperlosen Wesen, der feuerflammenden Diener, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/twenty-four-priests/hiten:
  title: { de: "Hiten: Die vierundzwanzig Priester", ar: "الهيتنية: الأربعة والعشرون قسيسًا", en: "Hiten: The twenty-four priests" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/TwentyFourPriests"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache der Priester der Wahrheit, der vierundzwanzig Ältesten, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" }, ar: { "ال24": "الأربعة والعشرين" } } }

feasts/saints/st-john-the-baptist/hiten:
  title: { de: "Hiten: Johannes der Täufer", ar: "الهيتنية: يوحنا المعمدان", en: "Hiten: St John the Baptist" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StJohntheBaptist"
  rows:
    - { speaker: people, from: 1, de: "Auf die Fürsprache des Vorläufers und Täufers, Johannes des Täufers, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲣⲉϥⲧⲱⲙⲥ": "ⲣⲉϥϯⲱⲙⲥ" } } }

feasts/saints/st-john-the-beloved/hiten:
  title: { de: "Hiten: Johannes der Evangelist", ar: "الهيتنية: يوحنا الحبيب", en: "Hiten: St John the Beloved" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StJohntheBeloved"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des jungfräulichen Evangelisten, des Apostels Johannes, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" }, ar: { "االبتول": "البتول" } } }

feasts/saints/st-mark/hiten:
  title: { de: "Hiten: Heiliger Markus", ar: "الهيتنية: مار مرقس", en: "Hiten: St Mark" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/02-hiten-ne-epresvia"
  rows:
    - { speaker: people, from: 5, de: "Durch die Gebete des Gottesschauers und Evangelisten, des Apostels Markus, o Herr, schenke uns die Vergebung unserer Sünden." }

feasts/saints/st-stephen/hiten:
  title: { de: "Hiten: Heiliger Stephanus", ar: "الهيتنية: القديس إسطفانوس", en: "Hiten: St Stephen" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StStephen"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des gesegneten Erzdiakons Stephanus, des ersten Märtyrers, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲙⲁⲣⲟⲱⲩⲧ": "ⲙⲁⲣⲱⲟⲩⲧ" } } }

feasts/saints/st-george/hiten:
  title: { de: "Hiten: Heiliger Georg", ar: "الهيتنية: مار جرجس", en: "Hiten: St George" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StGeorge"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des Kämpfers und Märtyrers, meines Herrn, des Königs Georg, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-theodore/hiten:
  title: { de: "Hiten: Heiliger Theodor", ar: "الهيتنية: الأمير تادرس", en: "Hiten: St Theodore" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StTheodoreShatpi"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des Kämpfers und Märtyrers Theodor, des Heerführers, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-philopater/hiten:
  title: { de: "Hiten: Philopater Merkurius", ar: "الهيتنية: فيلوباتير مرقوريوس", en: "Hiten: St Philopater Mercurius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StPhilopater"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des Kämpfers und Märtyrers Philopater Merkurius, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-mina/hiten:
  title: { de: "Hiten: Heiliger Mina", ar: "الهيتنية: مار مينا", en: "Hiten: St Mina" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StMina"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des Kämpfers und Märtyrers Abba Mina von Nifaiat, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-abanoub/hiten:
  title: { de: "Hiten: Heiliger Abanub", ar: "الهيتنية: القديس أبانوب", en: "Hiten: St Abanoub" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StAbanoub"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete des Kämpfers und Märtyrers, des heiligen Herrn Abanub, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" }, ar: { "سيدي الملكِ جاورجيوس": "القديس أبانوب" } } }

feasts/saints/sts-cosmas-and-damian/hiten:
  title: { de: "Hiten: Kosmas und Damian", ar: "الهيتنية: قزمان ودميان", en: "Hiten: Sts Cosmas and Damian" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/CosmanAndDemian"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der Kämpfer und Märtyrer Kosmas, seiner Brüder und ihrer Mutter, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲑⲗⲟⲩⲟⲣⲟⲥ": "ⲑⲗⲟⲫⲟⲣⲟⲥ" } } }

feasts/saints/sts-apakir-and-john/hiten:
  title: { de: "Hiten: Apakir und Johannes", ar: "الهيتنية: أباكير ويوحنا", en: "Hiten: Sts Apakir and John" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/ApakirAndJohn"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der Kämpfer und Märtyrer Apakir und Johannes, seines Bruders, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲑⲗⲟⲩⲟⲣⲟⲥ": "ⲑⲗⲟⲫⲟⲣⲟⲥ" } } }

feasts/saints/st-demiana/hiten:
  title: { de: "Hiten: Heilige Demiana", ar: "الهيتنية: القديسة دميانة", en: "Hiten: St Demiana" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StDemiana"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der Braut Christi, der wahrhaft heiligen Demiana, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ϯⲓϣⲉⲗⲉⲧ": "ϯϣⲉⲗⲉⲧ" } } }

feasts/saints/st-marina/hiten:
  title: { de: "Hiten: Heilige Marina", ar: "الهيتنية: القديسة مارينا", en: "Hiten: St Marina" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StMarina"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der Braut Christi, der wahrhaft heiligen Marina, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ϯⲓϣⲉⲗⲉⲧ": "ϯϣⲉⲗⲉⲧ", "Ⲙⲁⲓⲛⲁ": "Ⲙⲁⲣⲓⲛⲁ" } } }

feasts/saints/st-barbara/hiten:
  title: { de: "Hiten: Heilige Barbara", ar: "الهيتنية: القديسة بربارة", en: "Hiten: St Barbara" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StBarbara"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der Braut Christi, der wahrhaft heiligen Barbara, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ϯⲓϣⲉⲗⲉⲧ": "ϯϣⲉⲗⲉⲧ" } } }

feasts/saints/st-juliana/hiten:
  title: { de: "Hiten: Heilige Juliana", ar: "الهيتنية: القديسة يوليانة", en: "Hiten: St Juliana" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StJuliana"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete der Braut Christi, der wahrhaft heiligen Juliana, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ϯⲓϣⲉⲗⲉⲧ": "ϯϣⲉⲗⲉⲧ" } } }

feasts/saints/sts-anthony-and-paul/hiten:
  title: { de: "Hiten: Anba Antonius und Anba Paul", ar: "الهيتنية: الأنبا أنطونيوس والأنبا بولا", en: "Hiten: Abba Anthony and Abba Paul" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StAnthony"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete meiner Herren und Väter, die ihre Kinder lieben, Anba Antonius und Anba Paul, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "̅Ϩⲓⲧⲉⲛ": "Ϩⲓⲧⲉⲛ" } } }

feasts/saints/st-macarius/hiten:
  title: { de: "Hiten: Anba Makarius", ar: "الهيتنية: الأنبا مقار", en: "Hiten: Abba Macarius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StMacariusGreat"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete meines Herrn und Vaters Anba Makarius und seiner Kinder, der Kreuzträger, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/sts-maximus-and-dometius/hiten:
  title: { de: "Hiten: Maximus und Dometius", ar: "الهيتنية: مكسيموس ودوماديوس", en: "Hiten: Sts Maximus and Dometius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/MaximusDometius"
  sources: { g: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/MaximusDometius", h: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/MaximusDometius" }
  rows:
    - { speaker: people, copFrom: 1, arFrom: "1@1,g:1@4-8,h:1@7-", de: "Durch die Gebete unserer heiligen römischen Väter Maximus und Dometius, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" }, ar: { "الروميين.": "الروميين", "ودوماديوس.": "ودوماديوس،" } } }

feasts/saints/st-athanasius/hiten:
  title: { de: "Hiten: Athanasius der Apostolische", ar: "الهيتنية: أثناسيوس الرسولي", en: "Hiten: St Athanasius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StAthanasius"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen Vaters und Patriarchen, Anba Athanasius des Apostolischen, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-moses/hiten:
  title: { de: "Hiten: Moses der Schwarze", ar: "الهيتنية: الأنبا موسى الأسود", en: "Hiten: Abba Moses the Black" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StMoses"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters, des heiligen Starken, Anba Moses, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-bishoy/hiten:
  title: { de: "Hiten: Anba Bischoi", ar: "الهيتنية: الأنبا بيشوي", en: "Hiten: Abba Bishoy" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StPishoi"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete meiner Herren und Väter, die ihre Kinder lieben, Anba Bischoi und Anba Paul, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "ⲁⲃⲃⲁ ⲁⲃⲃⲁ": "ⲁⲃⲃⲁ", "̅Ϩⲓⲧⲉⲛ": "Ϩⲓⲧⲉⲛ" } } }

feasts/saints/st-shenouda/hiten:
  title: { de: "Hiten: Anba Schenuda der Archimandrit", ar: "الهيتنية: الأنبا شنودة رئيس المتوحدين", en: "Hiten: Abba Shenouda the Archimandrite" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StShenoudaTheArchManadrite"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete meines Herrn und Vaters, des Asketen Anba Schenuda, des Archimandriten, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-pachomius/hiten:
  title: { de: "Hiten: Anba Pachomius", ar: "الهيتنية: الأنبا باخوميوس", en: "Hiten: Abba Pachomius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StPachomious"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters Anba Pachomius, des Vaters der Gemeinschaft, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-samuel/hiten:
  title: { de: "Hiten: Anba Samuel der Bekenner", ar: "الهيتنية: الأنبا صموئيل المعترف", en: "Hiten: Abba Samuel the Confessor" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/SamuelConfessor"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters Anba Samuel, des Bekenners, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-reweis/hiten:
  title: { de: "Hiten: Anba Reweis", ar: "الهيتنية: الأنبا رويس", en: "Hiten: Abba Reweis" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StRewis"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters Anba Tedschi, des Gottesschauers, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-john-the-short/hiten:
  title: { de: "Hiten: Anba Johannes der Kleine", ar: "الهيتنية: الأنبا يوحنا القصير", en: "Hiten: Abba John the Short" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StJohnTheShort"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters Anba Johannes des Kleinen, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-karas/hiten:
  title: { de: "Hiten: Anba Karas", ar: "الهيتنية: الأنبا كاراس", en: "Hiten: Abba Karas" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/StKaras"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen und gerechten Vaters Anba Karas, des Einsiedlers, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }

feasts/saints/st-kyrillos-the-sixth/hiten:
  title: { de: "Hiten: Papst Kyrillus VI.", ar: "الهيتنية: البابا كيرلس السادس", en: "Hiten: Pope Kyrillos VI" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/PopeKirollos"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete unseres heiligen Vaters und Patriarchen, Anba Kyrillus des Sechsten, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ", "Ⲡⲓⲙⲁϣ ": "Ⲡⲓⲙⲁϩ " } } }
