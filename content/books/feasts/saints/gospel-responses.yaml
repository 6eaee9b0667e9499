feasts/saints/st-mary/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heilige Maria", ar: "مرد الإنجيل: القديسة مريم", en: "Gospel response: St Mary" }
  source: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/01-gospel-response"
  rows:
    - { speaker: people, from: 2, de: "Tritt für uns ein, du unser aller Herrin, Gottesgebärerin Maria, Mutter unseres Erlösers, dass er uns unsere Sünden vergebe." }

feasts/saints/apostles/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Die Apostel", ar: "مرد الإنجيل: الآباء الرسل", en: "Gospel response: The apostles" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/apostles"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel und ihr zweiundsiebzig Jünger, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ" }, ar: { "أطلبوامن": "أطلبوا من" } } }

feasts/saints/st-michael/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Erzengel Michael", ar: "مرد الإنجيل: رئيس الملائكة ميخائيل", en: "Gospel response: Archangel Michael" }
  source: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/01-gospel-response"
  rows:
    - { speaker: people, from: 3, de: "Tritt für uns ein, o heiliger Erzengel Michael, Fürst der Himmlischen, dass er uns unsere Sünden vergebe." }

feasts/saints/st-gabriel/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Erzengel Gabriel", ar: "مرد الإنجيل: رئيس الملائكة غبريال", en: "Gospel response: Archangel Gabriel" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/archangelgabriel"
  rows:
    - { speaker: people, from: 1, de: "Tritt für uns ein, heiliger Erzengel Gabriel, du Freudenbote, dass er uns unsere Sünden vergebe.", fix: { ar: { ", ": "، " } } }

feasts/saints/st-raphael/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Erzengel Raphael", ar: "مرد الإنجيل: رئيس الملائكة رافائيل", en: "Gospel response: Archangel Raphael" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/ArchangelRaphael"
  rows:
    - { speaker: people, from: 1, de: "Tritt für uns ein, heiliger Erzengel Raphael, du Freude der Herzen, dass er uns unsere Sünden vergebe." }

feasts/saints/four-creatures/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Die vier körperlosen Wesen", ar: "مرد الإنجيل: الأربعة الحيوانات غير المتجسدين", en: "Gospel response: The four bodiless creatures" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/FourIncorporealCreatures"
  rows:
    - { speaker: people, from: 1, de: "Tretet für uns ein, ihr vier körperlosen Wesen, ihr feuerflammenden Diener, dass er uns unsere Sünden vergebe." }

feasts/saints/twenty-four-priests/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Die vierundzwanzig Priester", ar: "مرد الإنجيل: الأربعة والعشرون قسيسًا", en: "Gospel response: The twenty-four priests" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/TwentyFourPriests"
  rows:
    - { speaker: people, from: 1, de: "Tretet für uns ein, ihr Priester der Wahrheit, ihr vierundzwanzig Ältesten, dass er uns unsere Sünden vergebe.", fix: { ar: { "ال24": "الأربعة والعشرين" } } }

feasts/saints/st-john-the-baptist/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Johannes der Täufer", ar: "مرد الإنجيل: يوحنا المعمدان", en: "Gospel response: St John the Baptist" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/johnTheBaptist"
  rows:
    - { speaker: people, from: 1, de: "Tritt für uns ein, du Vorläufer und Täufer, Johannes der Täufer, dass er uns unsere Sünden vergebe." }

feasts/saints/st-john-the-beloved/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Johannes der Evangelist", ar: "مرد الإنجيل: يوحنا الحبيب", en: "Gospel response: St John the Beloved" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StJohntheBeloved"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du jungfräulicher Evangelist, Apostel Johannes, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/st-mark/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heiliger Markus", ar: "مرد الإنجيل: مار مرقس", en: "Gospel response: St Mark" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stmark"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Gottesschauer und Evangelist, Apostel Markus, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ", "ⲉ̀ϫⲱ:": "ⲉ̀ϫⲱⲛ:" } } }

feasts/saints/st-stephen/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heiliger Stephanus", ar: "مرد الإنجيل: القديس إسطفانوس", en: "Gospel response: St Stephen" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/ststephen"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, gesegneter Erzdiakon Stephanus, du erster Märtyrer, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ" } } }

feasts/saints/st-george/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heiliger Georg", ar: "مرد الإنجيل: مار جرجس", en: "Gospel response: St George" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stgeorge"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, mein Herr, König Georg, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ", " ̅:": ":" } } }

feasts/saints/st-theodore/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heiliger Theodor", ar: "مرد الإنجيل: الأمير تادرس", en: "Gospel response: St Theodore" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StTheodoreShatpi"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, Theodor, du Heerführer, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/st-philopater/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Philopater Merkurius", ar: "مرد الإنجيل: فيلوباتير مرقوريوس", en: "Gospel response: St Philopater Mercurius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stphilopatir"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, Philopater Merkurius, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ" } } }

feasts/saints/st-mina/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heiliger Mina", ar: "مرد الإنجيل: مار مينا", en: "Gospel response: St Mina" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stmina"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, heiliger Apa Mina, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲉⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ" } } }

feasts/saints/st-abanoub/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heiliger Abanub", ar: "مرد الإنجيل: القديس أبانوب", en: "Gospel response: St Abanoub" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stabanoub"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, Abanub von Nehisa, dass er uns unsere Sünden vergebe.", fix: { ar: { "خطيانا": "خطايانا" } } }

feasts/saints/sts-cosmas-and-damian/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Kosmas und Damian", ar: "مرد الإنجيل: قزمان ودميان", en: "Gospel response: Sts Cosmas and Damian" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/CosmanAndDemian"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Kosmas, seine Brüder und ihre Mutter, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲑⲗⲟⲩⲟⲣⲟⲥ": "ⲑⲗⲟⲫⲟⲣⲟⲥ", "ⲉ̀ϩ̀ⲣⲯⲓ ⲉ̀ⲅⲱⲛ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ", "ⲭ,ⲁ": "ⲭⲁ" }, ar: { "ليغفر...": "ليغفر لنا خطايانا." } } }

feasts/saints/sts-apakir-and-john/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Apakir und Johannes", ar: "مرد الإنجيل: أباكير ويوحنا", en: "Gospel response: Sts Apakir and John" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/ApakirAndJohn"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Apa Kir und Johannes, sein Bruder, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/st-demiana/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heilige Demiana", ar: "مرد الإنجيل: القديسة دميانة", en: "Gospel response: St Demiana" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stdemiana"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Braut Christi, heilige Demiana, dass er uns unsere Sünden vergebe." }

feasts/saints/st-marina/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heilige Marina", ar: "مرد الإنجيل: القديسة مارينا", en: "Gospel response: St Marina" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stmarina"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Braut Christi, heilige Marina, dass er uns unsere Sünden vergebe.", fix: { ar: { ", ": "، " } } }

feasts/saints/st-barbara/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heilige Barbara", ar: "مرد الإنجيل: القديسة بربارة", en: "Gospel response: St Barbara" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StBarbara"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Braut Christi, heilige Barbara, dass er uns unsere Sünden vergebe." }

feasts/saints/st-juliana/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Heilige Juliana", ar: "مرد الإنجيل: القديسة يوليانة", en: "Gospel response: St Juliana" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StJuliana"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, du Braut Christi, heilige Juliana, dass er uns unsere Sünden vergebe." }

feasts/saints/sts-anthony-and-paul/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Antonius und Anba Paul", ar: "مرد الإنجيل: الأنبا أنطونيوس والأنبا بولا", en: "Gospel response: Abba Anthony and Abba Paul" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stanthony"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, meine Herren und Väter, die ihr eure Kinder liebt, Antonius und Anba Paul, dass er uns unsere Sünden vergebe." }

feasts/saints/st-macarius/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Makarius", ar: "مرد الإنجيل: الأنبا مقار", en: "Gospel response: Abba Macarius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StMacariusGreat"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, mein Herr und Vater Anba Makarius, mit deinen Kindern, den Kreuzträgern, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/sts-maximus-and-dometius/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Maximus und Dometius", ar: "مرد الإنجيل: مكسيموس ودوماديوس", en: "Gospel response: Sts Maximus and Dometius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/MaximusDometius"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, unsere heiligen römischen Väter Maximus und Dometius, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/st-athanasius/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Athanasius der Apostolische", ar: "مرد الإنجيل: أثناسيوس الرسولي", en: "Gospel response: St Athanasius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StAthanasius"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, unser heiliger Vater und Patriarch, Anba Athanasius, du Apostolischer, dass er uns unsere Sünden vergebe." }

feasts/saints/st-moses/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Moses der Schwarze", ar: "مرد الإنجيل: الأنبا موسى الأسود", en: "Gospel response: Abba Moses the Black" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stmoses"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, mein Herr und Vater Anba Moses, mit deinen Kindern, den Kreuzträgern, dass er uns unsere Sünden vergebe.", fix: { ar: { ", ": "، " } } }

feasts/saints/st-bishoy/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Bischoi", ar: "مرد الإنجيل: الأنبا بيشوي", en: "Gospel response: Abba Bishoy" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stpishoy"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, meine Herren und Väter, die ihr eure Kinder liebt, Anba Bischoi und Anba Paul, dass er uns unsere Sünden vergebe.", fix: { ar: { ", ": "، " } } }

feasts/saints/st-shenouda/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Schenuda der Archimandrit", ar: "مرد الإنجيل: الأنبا شنودة رئيس المتوحدين", en: "Gospel response: Abba Shenouda the Archimandrite" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StShenoudaTheArchManadrite"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, mein Herr und Vater, du Asket, Anba Schenuda, du Archimandrit, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/st-pachomius/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Pachomius", ar: "مرد الإنجيل: الأنبا باخوميوس", en: "Gospel response: Abba Pachomius" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/StPachomious"
  rows:
    - { speaker: people, from: 1, de: "Bittet den Herrn für uns, Anba Pachomius, du Vater der Gemeinschaft, und Theodor, sein Jünger, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ⲧⲱⲡϩ": "Ⲧⲱⲃϩ" } } }

feasts/saints/st-samuel/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Samuel der Bekenner", ar: "مرد الإنجيل: الأنبا صموئيل المعترف", en: "Gospel response: Abba Samuel the Confessor" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/SamuelConfessor"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, unser heiliger Vater Anba Samuel, mit deinen Kindern, den Mönchen, dass er uns unsere Sünden vergebe.", fix: { cop: { ":.": "." } } }

feasts/saints/st-reweis/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Reweis", ar: "مرد الإنجيل: الأنبا رويس", en: "Gospel response: Abba Reweis" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/strewis"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, unser heiliger und gerechter Vater Anba Teji, du Gottesschauer, dass er uns unsere Sünden vergebe.", fix: { ar: { ", ": "، " } } }

feasts/saints/st-john-the-short/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Johannes der Kleine", ar: "مرد الإنجيل: الأنبا يوحنا القصير", en: "Gospel response: Abba John the Short" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stjohntheshort"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, mein Herr und Vater, Hegumen Anba Johannes der Kleine, dass er uns unsere Sünden vergebe." }

feasts/saints/st-karas/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Anba Karas", ar: "مرد الإنجيل: الأنبا كاراس", en: "Gospel response: Abba Karas" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stkaras"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, unser heiliger Vater und Asket, Anba Karas, du Einsiedler, dass er uns unsere Sünden vergebe." }

feasts/saints/st-kyrillos-the-sixth/gospel-response:
  title: { de: "Antwortgesang zum Evangelium: Papst Kyrillus VI.", ar: "مرد الإنجيل: البابا كيرلس السادس", en: "Gospel response: Pope Kyrillos VI" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/LiturgyGospelResponses/SaintsGospelResponses/stkirollos"
  rows:
    - { speaker: people, from: 1, de: "Bitte den Herrn für uns, unser heiliger Vater und Patriarch, Papst Anba Kyrillus der Sechste, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲠⲓⲙⲁϩⲬ": "Ⲡⲓⲙⲁϩⲥⲟⲟⲩ" } } }
