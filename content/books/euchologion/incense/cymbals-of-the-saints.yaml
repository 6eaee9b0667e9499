euchologion/incense/cymbals/st-mary:
  title: { de: "Zimbelvers: Heilige Maria", ar: "ربع الناقوس: القديسة مريم", en: "Verse of the cymbals: St Mary" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 8, de: "Sei gegrüßt, Maria, du schöne Taube, die uns Gott, das Wort, geboren hat." }
    - { from: 9, de: "Sei gegrüßt, Maria, mit heiligem Gruß. Sei gegrüßt, Maria, du Mutter des Heiligen." }
    - { from: 10, de: "Sei gegrüßt, die du Gnade gefunden hast; der Herr ist mit dir. Sei gegrüßt, die du vom Engel die Freude der Welt empfangen hast.", when: tune:kiahk }

euchologion/incense/cymbals/st-michael:
  title: { de: "Zimbelvers: Erzengel Michael und Gabriel", ar: "ربع الناقوس: رئيسا الملائكة ميخائيل وغبريال", en: "Verse of the cymbals: Archangels Michael and Gabriel" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 11, de: "Sei gegrüßt, Michael, du großer Erzengel. Sei gegrüßt, Gabriel, du erwählter Bringer der frohen Botschaft." }

euchologion/incense/cymbals/st-michael-of-the-resurrection:
  title: { de: "Zimbelvers: Erzengel Michael, Bote der Auferstehung", ar: "ربع الناقوس: رئيس الملائكة ميخائيل مبشر القيامة", en: "Verse of the cymbals: Archangel Michael, herald of the Resurrection" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsResurrectionArchangelMicael
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Michael, du großer Erzengel, du Herold des Heils der Auferstehung.", fix: { cop: { "ⲟⲩⲅⲁⲓ": "ⲟⲩϫⲁⲓ" } } }

euchologion/incense/cymbals/st-gabriel:
  title: { de: "Zimbelvers: Erzengel Gabriel", ar: "ربع الناقوس: رئيس الملائكة غبريال", en: "Verse of the cymbals: Archangel Gabriel" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/archangelgabriel
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Gabriel, du großer Erzengel. Sei gegrüßt, der du Maria, der Jungfrau, die frohe Botschaft gebracht hast." }

euchologion/incense/cymbals/st-raphael:
  title: { de: "Zimbelvers: Erzengel Raphael", ar: "ربع الناقوس: رئيس الملائكة رافائيل", en: "Verse of the cymbals: Archangel Raphael" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/ArchangelRaphael
  rows:
    - { speaker: people, from: 1, de: "Lasst uns die heilige, wesensgleiche Dreifaltigkeit verherrlichen, damit sie uns vor den Versuchungen bewahre.", fix: { cop: { ":.": "." } } }

euchologion/incense/cymbals/four-creatures:
  title: { de: "Zimbelvers: Die vier körperlosen Wesen", ar: "ربع الناقوس: الأربعة الحيوانات غير المتجسدين", en: "Verse of the cymbals: The four bodiless creatures" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/FourIncorporealCreatures
  rows:
    - { speaker: people, from: 1, de: "Seid gegrüßt, ihr vier körperlosen Wesen, die ihr den Wagen Gottes tragt: ein Löwengesicht und ein Stiergesicht, ein Menschengesicht und ein Adlergesicht.", fix: { cop: { ":.": "." }, ar: { "لالاربعة": "للأربعة" } } }

euchologion/incense/cymbals/twenty-four-priests:
  title: { de: "Zimbelvers: Die vierundzwanzig Priester", ar: "ربع الناقوس: الأربعة والعشرون قسيسًا", en: "Verse of the cymbals: The twenty-four priests" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/TwentyFourPriests
  rows:
    - { speaker: people, from: 1, de: "Groß ist die Ehre der körperlosen Heiligen, der Priester der Wahrheit, der vierundzwanzig Ältesten.", fix: { cop: { ":.": "." } } }

euchologion/incense/cymbals/heavenly-orders:
  title: { de: "Zimbelvers: Die himmlischen Ordnungen", ar: "ربع الناقوس: الطغمات السمائية", en: "Verse of the cymbals: The heavenly orders" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 12, de: "Seid gegrüßt, ihr Cherubim. Seid gegrüßt, ihr Seraphim. Seid gegrüßt, all ihr himmlischen Ordnungen." }

euchologion/incense/cymbals/st-john-the-baptist:
  title: { de: "Zimbelvers: Johannes der Täufer", ar: "ربع الناقوس: يوحنا المعمدان", en: "Verse of the cymbals: St John the Baptist" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 13, de: "Sei gegrüßt, Johannes, du großer Vorläufer. Sei gegrüßt, du Priester, du Verwandter des Immanuel." }

euchologion/incense/cymbals/apostles:
  title: { de: "Zimbelvers: Die Apostel", ar: "ربع الناقوس: الآباء الرسل", en: "Verse of the cymbals: The apostles" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 14, de: "Seid gegrüßt, meine Herren und Väter, ihr Apostel. Seid gegrüßt, ihr Jünger unseres Herrn Jesus Christus." }

euchologion/incense/cymbals/st-john-the-beloved:
  title: { de: "Zimbelvers: Johannes der Evangelist", ar: "ربع الناقوس: يوحنا الحبيب", en: "Verse of the cymbals: St John the Beloved" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StJohntheBeloved
  rows:
    - { speaker: people, from: 1, de: "Selig bist du in Wahrheit, o Geliebter Christi, Johannes, du wahrhaft Erwählter, Sohn des Zebedäus.", fix: { cop: { "ⲃⲉⲗⲉⲟⲥ": "ⲃⲉⲇⲉⲟⲥ" } } }

euchologion/incense/cymbals/st-mark:
  title: { de: "Zimbelvers: Heiliger Markus", ar: "ربع الناقوس: مار مرقس", en: "Verse of the cymbals: St Mark" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 15, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du Evangelist. Sei gegrüßt, du Apostel, Anba Markus, du Gottesschauer." }

euchologion/incense/cymbals/st-stephen:
  title: { de: "Zimbelvers: Heiliger Stephanus", ar: "ربع الناقوس: القديس إسطفانوس", en: "Verse of the cymbals: St Stephen" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/ststephen
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Stephanus, du erster Märtyrer. Sei gegrüßt, du gesegneter Erzdiakon." }

euchologion/incense/cymbals/martyrs:
  title: { de: "Zimbelvers: Die Märtyrer", ar: "ربع الناقوس: الشهداء", en: "Verse of the cymbals: The martyrs" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 16, de: "Seid gegrüßt, o Märtyrer. Seid gegrüßt, ihr edlen Helden. Seid gegrüßt, ihr Kämpfer, mein Herr, König Georg, Theodor der Heerführer, Philopater Merkurius und Abba Mina von Niphaiat." }

euchologion/incense/cymbals/st-george:
  title: { de: "Zimbelvers: Heiliger Georg", ar: "ربع الناقوس: مار جرجس", en: "Verse of the cymbals: St George" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stgeorge
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, mein Herr, König Georg." }

euchologion/incense/cymbals/st-theodore:
  title: { de: "Zimbelvers: Heiliger Theodor", ar: "ربع الناقوس: الأمير تادرس", en: "Verse of the cymbals: St Theodore" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StTheodoreShatpi
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, Theodor der Heerführer." }

euchologion/incense/cymbals/st-philopater:
  title: { de: "Zimbelvers: Philopater Merkurius", ar: "ربع الناقوس: فيلوباتير مرقوريوس", en: "Verse of the cymbals: St Philopater Mercurius" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stphilopatir
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, Philopater Merkurius.", fix: { cop: { "ⲕⲟⲩϩⲃⲣⲓⲟⲥ": "ⲕⲟⲩⲣⲓⲟⲥ" } } }

euchologion/incense/cymbals/st-mina:
  title: { de: "Zimbelvers: Heiliger Mina", ar: "ربع الناقوس: مار مينا", en: "Verse of the cymbals: St Mina" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stmina
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, heiliger Abba Mina." }

euchologion/incense/cymbals/st-abanoub:
  title: { de: "Zimbelvers: Heiliger Abanub", ar: "ربع الناقوس: القديس أبانوب", en: "Verse of the cymbals: St Abanoub" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stabanoub
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, heiliger Herr Abanub." }

euchologion/incense/cymbals/sts-apakir-and-john:
  title: { de: "Zimbelvers: Apakir und Johannes", ar: "ربع الناقوس: أباكير ويوحنا", en: "Verse of the cymbals: Sts Apakir and John" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/ApakirAndJohn
  rows:
    - { speaker: people, from: 1, de: "Seid gegrüßt, o Märtyrer. Seid gegrüßt, ihr edlen Helden. Seid gegrüßt, ihr Kämpfer, Apakir und Johannes, sein Bruder.", fix: { ar: { "للشجاعان": "للشجعان" } } }

euchologion/incense/cymbals/sts-cosmas-and-damian:
  title: { de: "Zimbelvers: Kosmas und Damian", ar: "ربع الناقوس: قزمان ودميان", en: "Verse of the cymbals: Sts Cosmas and Damian" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/CosmanAndDemian
  rows:
    - { speaker: people, from: 1, de: "Seid gegrüßt, o Märtyrer. Seid gegrüßt, ihr edlen Helden. Seid gegrüßt, ihr Kämpfer, Kosmas, seine Brüder und ihre Mutter.", fix: { ar: { "للشجاعان": "للشجعان" } } }

euchologion/incense/cymbals/st-demiana:
  title: { de: "Zimbelvers: Heilige Demiana", ar: "ربع الناقوس: القديسة دميانة", en: "Verse of the cymbals: St Demiana" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stdemiana
  rows:
    - { speaker: people, from: 1, de: "Das kluge, jungfräuliche Mädchen, die Erwählte, die wahre Herrin, die Braut Christi: die heilige Demiana." }

euchologion/incense/cymbals/st-marina:
  title: { de: "Zimbelvers: Heilige Marina", ar: "ربع الناقوس: القديسة مارينا", en: "Verse of the cymbals: St Marina" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stmarina
  rows:
    - { speaker: people, from: 1, de: "Das kluge, jungfräuliche Mädchen, die Erwählte, die wahre Herrin, die Braut Christi: die heilige Marina." }

euchologion/incense/cymbals/st-barbara:
  title: { de: "Zimbelvers: Heilige Barbara", ar: "ربع الناقوس: القديسة بربارة", en: "Verse of the cymbals: St Barbara" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StBarbara
  rows:
    - { speaker: people, from: 1, de: "Das kluge, jungfräuliche Mädchen, die Erwählte, die wahre Herrin, die Braut Christi: die heilige Barbara." }

euchologion/incense/cymbals/st-juliana:
  title: { de: "Zimbelvers: Heilige Juliana", ar: "ربع الناقوس: القديسة يوليانة", en: "Verse of the cymbals: St Juliana" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StJuliana
  rows:
    - { speaker: people, from: 1, de: "Das kluge, jungfräuliche Mädchen, die Erwählte, die wahre Herrin, die Braut Christi: die heilige Juliana." }

euchologion/incense/cymbals/sts-anthony-and-paul:
  title: { de: "Zimbelvers: Anba Antonius und Anba Paul", ar: "ربع الناقوس: الأنبا أنطونيوس والأنبا بولا", en: "Verse of the cymbals: Abba Anthony and Abba Paul" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stanthony
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, unser Vater Anba Antonius, du Leuchte des Mönchtums. Sei gegrüßt, unser Vater Anba Paul, du Geliebter Christi." }

euchologion/incense/cymbals/st-macarius:
  title: { de: "Zimbelvers: Anba Makarius", ar: "ربع الناقوس: الأنبا مقار", en: "Verse of the cymbals: Abba Macarius" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StMacariusGreat
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, großer Anba Makarius, du Leuchte des Mönchtums, mit deinen Söhnen, den Kreuzträgern, den Geliebten Christi." }

euchologion/incense/cymbals/st-athanasius:
  title: { de: "Zimbelvers: Athanasius der Apostolische", ar: "ربع الناقوس: أثناسيوس الرسولي", en: "Verse of the cymbals: St Athanasius" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StAthanasius
  rows:
    - { speaker: people, from: 1, de: "Selig bist du in Wahrheit, unser heiliger Vater und Patriarch, Anba Athanasius der Apostolische, du Geliebter Christi." }

euchologion/incense/cymbals/sts-maximus-and-dometius:
  title: { de: "Zimbelvers: Maximus und Dometius", ar: "ربع الناقوس: مكسيموس ودوماديوس", en: "Verse of the cymbals: Sts Maximus and Dometius" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/MaximusDometius
  rows:
    - { speaker: people, from: 1, de: "Seid gegrüßt, o Gerechte. Seid gegrüßt, ihr Geistträger. Seid gegrüßt, unsere heiligen römischen Väter Maximus und Dometius." }

euchologion/incense/cymbals/st-moses:
  title: { de: "Zimbelvers: Moses der Schwarze", ar: "ربع الناقوس: الأنبا موسى الأسود", en: "Verse of the cymbals: Abba Moses the Black" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stmoses
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, unser Vater Anba Moses, mit Isidor, dem Priester, und euren Söhnen, den Kreuzträgern, den Geliebten Christi.", fix: { cop: { "ⲛⲉⲛϣⲏⲣⲓ": "ⲛⲟⲩϣⲏⲣⲓ" }, ar: { "احباه": "أحباء" } } }

euchologion/incense/cymbals/st-bishoy:
  title: { de: "Zimbelvers: Anba Bischoi", ar: "ربع الناقوس: الأنبا بيشوي", en: "Verse of the cymbals: Abba Bishoy" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/05-verses-of-the-cymbals
  rows:
    - { speaker: people, from: 17, de: "Sei gegrüßt, unser Vater Anba Bischoi, du Gerechter, du vollkommener Mensch. Sei gegrüßt, unser Vater Anba Paul, du Geliebter Christi." }

euchologion/incense/cymbals/st-shenouda:
  title: { de: "Zimbelvers: Anba Schenuda der Archimandrit", ar: "ربع الناقوس: الأنبا شنودة رئيس المتوحدين", en: "Verse of the cymbals: Abba Shenouda the Archimandrite" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StShenoudaTheArchManadrite
  rows:
    - { speaker: people, from: 1, de: "Selig bist du, o Gerechter, Anba Schenuda, du Archimandrit, denn du hast mit Christus geredet wie Mose, der Gesetzgeber." }

euchologion/incense/cymbals/st-pachomius:
  title: { de: "Zimbelvers: Anba Pachomius", ar: "ربع الناقوس: الأنبا باخوميوس", en: "Verse of the cymbals: Abba Pachomius" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/StPachomious
  rows:
    - { speaker: people, from: 1, de: "Seid gegrüßt, heilige Väter, Anba Pachomius, Vater des gemeinsamen Lebens, und Theodor, sein Jünger, ihr Geliebten Christi." }

euchologion/incense/cymbals/st-samuel:
  title: { de: "Zimbelvers: Anba Samuel der Bekenner", ar: "ربع الناقوس: الأنبا صموئيل المعترف", en: "Verse of the cymbals: Abba Samuel the Confessor" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/SamuelConfessor
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, unser Vater Anba Samuel, der du sehr groß geworden bist im Himmel und auf Erden, vor Gott und den Menschen." }

euchologion/incense/cymbals/st-reweis:
  title: { de: "Zimbelvers: Anba Reweis", ar: "ربع الناقوس: الأنبا رويس", en: "Verse of the cymbals: Abba Reweis" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/strewis
  rows:
    - { speaker: people, from: 1, de: "Selig bist du in Wahrheit, unser heiliger und guter Vater Anba Tedschi, du Gottesschauer, du Geliebter Christi." }

euchologion/incense/cymbals/st-john-the-short:
  title: { de: "Zimbelvers: Anba Johannes der Kleine", ar: "ربع الناقوس: الأنبا يوحنا القصير", en: "Verse of the cymbals: Abba John the Short" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stjohntheshort
  rows:
    - { speaker: people, from: 1, de: "Selig bist du in Wahrheit, unser heiliger und gerechter Vater Anba Johannes der Kleine, du Geliebter Christi." }

euchologion/incense/cymbals/st-karas:
  title: { de: "Zimbelvers: Anba Karas", ar: "ربع الناقوس: الأنبا كاراس", en: "Verse of the cymbals: Abba Karas" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stkaras
  rows:
    - { speaker: people, from: 1, de: "Selig bist du in Wahrheit, unser heiliger und gerechter Vater Anba Karas der Einsiedler, du Geliebter Christi." }

euchologion/incense/cymbals/st-kyrillos-the-sixth:
  title: { de: "Zimbelvers: Papst Kyrillus VI.", ar: "ربع الناقوس: البابا كيرلس السادس", en: "Verse of the cymbals: Pope Kyrillos VI" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/SaintsVersesOfCymbals/stkirollos
  rows:
    - { speaker: people, from: 1, de: "Selig bist du in Wahrheit, unser heiliger und gerechter Vater Papst Anba Kyrillus der Sechste, du Geliebter Christi." }

euchologion/incense/cymbals/saints:
  rows:
    - { include: euchologion/incense/cymbals/st-mary, inline: true }
    - { include: euchologion/incense/cymbals/st-michael, when: not holy-fifty, inline: true }
    - { include: euchologion/incense/cymbals/st-michael-of-the-resurrection, when: holy-fifty, inline: true }
    - { include: euchologion/incense/cymbals/st-gabriel, open: st-gabriel or tune:kiahk or annunciation }
    - { include: euchologion/incense/cymbals/st-raphael, open: st-raphael }
    - { include: euchologion/incense/cymbals/four-creatures, open: four-creatures }
    - { include: euchologion/incense/cymbals/twenty-four-priests, open: twenty-four-priests }
    - { include: euchologion/incense/cymbals/heavenly-orders, inline: true }
    - { include: euchologion/incense/cymbals/st-john-the-baptist, open: st-john-the-baptist or theophany-paramoun }
    - { include: euchologion/incense/cymbals/apostles, inline: true }
    - { include: euchologion/incense/cymbals/st-john-the-beloved, open: st-john-the-beloved }
    - { include: euchologion/incense/cymbals/st-mark, inline: true }
    - { include: euchologion/incense/cymbals/st-stephen, open: st-stephen }
    - { include: euchologion/incense/cymbals/martyrs, open: never }
    - { include: euchologion/incense/cymbals/st-george, open: st-george }
    - { include: euchologion/incense/cymbals/st-theodore, open: st-theodore }
    - { include: euchologion/incense/cymbals/st-philopater, open: st-philopater }
    - { include: euchologion/incense/cymbals/st-mina, open: st-mina }
    - { include: euchologion/incense/cymbals/st-abanoub, open: st-abanoub }
    - { include: euchologion/incense/cymbals/sts-apakir-and-john, open: sts-apakir-and-john }
    - { include: euchologion/incense/cymbals/sts-cosmas-and-damian, open: sts-cosmas-and-damian }
    - { include: euchologion/incense/cymbals/st-demiana, open: st-demiana }
    - { include: euchologion/incense/cymbals/st-marina, open: st-marina }
    - { include: euchologion/incense/cymbals/st-barbara, open: sts-barbara-and-juliana }
    - { include: euchologion/incense/cymbals/st-juliana, open: sts-barbara-and-juliana }
    - { include: euchologion/incense/cymbals/sts-anthony-and-paul, open: st-anthony or st-paul-the-hermit }
    - { include: euchologion/incense/cymbals/st-macarius, open: st-macarius }
    - { include: euchologion/incense/cymbals/st-athanasius, open: st-athanasius }
    - { include: euchologion/incense/cymbals/sts-maximus-and-dometius, open: sts-maximus-and-dometius }
    - { include: euchologion/incense/cymbals/st-moses, open: st-moses }
    - { include: euchologion/incense/cymbals/st-bishoy, open: st-bishoy }
    - { include: euchologion/incense/cymbals/st-shenouda, open: st-shenouda }
    - { include: euchologion/incense/cymbals/st-pachomius, open: st-pachomius }
    - { include: euchologion/incense/cymbals/st-samuel, open: st-samuel }
    - { include: euchologion/incense/cymbals/st-reweis, open: st-reweis }
    - { include: euchologion/incense/cymbals/st-john-the-short, open: st-john-the-short }
    - { include: euchologion/incense/cymbals/st-karas, open: st-karas }
    - { include: euchologion/incense/cymbals/st-kyrillos-the-sixth, open: st-kyrillos-the-sixth }
