feasts/responses/cymbals/nayrouz:
  title: { de: "Zimbelverse: Nairuz", ar: "أرباع الناقوس: النيروز", en: "Verses of the cymbals: Nayrouz" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesOfCymbalsNayrooz
  rows:
    - { speaker: people, from: 1, de: "Segne den Kranz des Jahres mit deiner Güte, o Herr, die Flüsse und die Quellen, die Saaten und die Früchte." }

feasts/responses/cymbals/cross:
  title: { de: "Zimbelverse: Kreuzfest", ar: "أرباع الناقوس: عيد الصليب", en: "Verses of the cymbals: Feast of the Cross" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesOfCymbalsCross
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Kreuz, an das mein Herr geschlagen wurde. Sei gegrüßt, Grab, in das man seinen Leib gelegt hat." }
    - { from: 2, de: "Das Kreuz ist unsere Waffe, das Kreuz ist unsere Hoffnung, das Kreuz ist unser Halt in unseren Bedrängnissen und Nöten." }

feasts/responses/cymbals/nativity-paramoun:
  title: { de: "Zimbelverse: Paramun der Geburt Christi", ar: "أرباع الناقوس: برامون الميلاد", en: "Verses of the cymbals: Paramoun of the Nativity" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsNativityParamoun
  rows:
    - { speaker: people, from: 1, de: "O göttliche und wunderbare Wehen der Gottesgebärerin Maria, die allezeit Jungfrau ist!" }

feasts/responses/cymbals/nativity:
  title: { de: "Zimbelverse: Geburt Christi", ar: "أرباع الناقوس: عيد الميلاد", en: "Verses of the cymbals: Nativity" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsNativity
  rows:
    - { speaker: people, from: 1, de: "Eine jungfräuliche Geburt und geistliche Wehen: ein unerhörtes Wunder, nach den Worten der Propheten." }
    - { from: 2, de: "Sei gegrüßt, Betlehem, du Stadt der Propheten, in der Christus geboren wurde, der zweite Adam." }

feasts/responses/cymbals/circumcision:
  title: { de: "Zimbelverse: Beschneidung", ar: "أرباع الناقوس: عيد الختان", en: "Verses of the cymbals: Circumcision" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsCircumcision
  rows:
    - { speaker: people, from: 1, de: "Am achten Tag nach seiner wunderbaren Geburt nahm er die Beschneidung auf sich, wie es das Gesetz verlangt.", fix: { cop: { "ⲇⲟϣⲟⲛ": "ⲇⲟⲝⲟⲛ" } } }

feasts/responses/cymbals/theophany-paramoun:
  title: { de: "Zimbelverse: Paramun der Theophanie", ar: "أرباع الناقوس: برامون الغطاس", en: "Verses of the cymbals: Paramoun of Theophany" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsTheophanyParamoun
  rows:
    - { speaker: people, copFrom: 1, de: "Der Mund Gottes hat für dich bezeugt, o Täufer, dass dir keiner gleicht unter denen, die von Frauen geboren sind.", ar: "فم الله شهد لك أيها المعمدان، أنه ليس من يشبهك في مواليد النساء.", note: "The source has the Arabic of another verse here, so this is our translation of the Coptic." }

feasts/responses/cymbals/theophany:
  title: { de: "Zimbelverse: Theophanie", ar: "أرباع الناقوس: عيد الغطاس", en: "Verses of the cymbals: Theophany" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsTheophany
  rows:
    - { speaker: people, from: 1, de: "„Dieser ist mein Sohn, mein Geliebter, an dem meine Seele Wohlgefallen hat, denn er hat meinen Willen getan. Hört auf ihn, denn er ist der Lebenspender.“" }
    - { from: 2, de: "Hüpfe vor Freude wie die Lämmer, o Jordan, mit deinem Uferland, denn zu dir ist das Lamm gekommen, das die Sünde der Welt hinwegnimmt." }
    - { from: 3, de: "Ein ruhmvoller Name ist dein Name, o Verwandter des Immanuel. Du bist groß unter allen Heiligen, Johannes der Täufer." }
    - { from: 4, de: "Sei gegrüßt, Johannes, du großer Vorläufer. Sei gegrüßt, du Priester, du Verwandter des Immanuel." }

feasts/responses/cymbals/cana:
  title: { de: "Zimbelverse: Hochzeit zu Kana", ar: "أرباع الناقوس: عرس قانا الجليل", en: "Verses of the cymbals: Wedding at Cana" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsWeddingCana
  rows:
    - { speaker: people, from: 1, de: "Sechs Krüge Wasser verwandelte er durch seine große Herrlichkeit in erlesenen Wein bei der Hochzeit zu Kana in Galiläa." }

feasts/responses/cymbals/presentation:
  title: { de: "Zimbelverse: Darstellung im Tempel", ar: "أرباع الناقوس: دخول السيد المسيح الهيكل", en: "Verses of the cymbals: Presentation in the Temple" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsPresentationTemple
  rows:
    - { speaker: people, from: 1, de: "Vierzig Tage nach seiner wunderbaren Geburt zog er in den Tempel ein.", fix: { cop: { "ⲇⲟⲍⲟⲛ": "ⲇⲟⲝⲟⲛ" }, ar: { " , ": " " } } }

feasts/responses/cymbals/annunciation:
  title: { de: "Zimbelverse: Verkündigung", ar: "أرباع الناقوس: عيد البشارة", en: "Verses of the cymbals: Annunciation" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesCymbalsAnnunciation
  rows:
    - { speaker: people, from: 1, de: "Er neigte die Himmel der Himmel und kam in den Schoß der Jungfrau. Er wurde Mensch wie wir, die Sünde allein ausgenommen." }
    - { from: 2, de: "Sei gegrüßt, die du Gnade gefunden hast; der Herr ist mit dir. Sei gegrüßt, die du vom Engel die Freude der Welt empfangen hast." }

feasts/responses/cymbals/lent:
  title: { de: "Zimbelverse: Große Fastenzeit", ar: "أرباع الناقوس: الصوم الكبير", en: "Verses of the cymbals: Great Lent" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/05-verses-of-the-cymbals
  skip: { duplicate: "2-6,10-16" }
  rows:
    - { speaker: people, from: 7, de: "Unser Herr Jesus Christus hat für uns gefastet, vierzig Tage und vierzig Nächte, um uns von unseren Sünden zu erlösen." }
    - { from: 8, de: "Lasst auch uns fasten in Reinheit und Gerechtigkeit, und lasst uns beten, rufen und sprechen:" }
    - { from: 9, de: "Vater unser, der du bist in den Himmeln, geheiligt werde dein Name. Dein Reich komme. Denn dein ist die Herrlichkeit in Ewigkeit." }

feasts/responses/cymbals/lazarus-saturday:
  title: { de: "Zimbelverse: Lazarussamstag", ar: "أرباع الناقوس: سبت لعازر", en: "Verses of the cymbals: Lazarus Saturday" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsLazarusSaturday
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Lazarus, den er nach vier Tagen auferweckt hat. Erwecke, mein Herr Jesus, mein Herz, das der Böse getötet hat." }

feasts/responses/cymbals/palm-sunday:
  title: { de: "Zimbelverse: Palmsonntag", ar: "أرباع الناقوس: أحد الشعانين", en: "Verses of the cymbals: Palm Sunday" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsPalmSunday
  rows:
    - { speaker: people, from: 1, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { ar: { " .مبارك": ". مبارك" } } }
    - { from: 2, de: "Der auf den Cherubim thront, setzte sich auf einen Esel und zog in Jerusalem ein. Was ist das für eine große Demut!" }

feasts/responses/cymbals/covenant-thursday:
  title: { de: "Zimbelverse: Gründonnerstag", ar: "أرباع الناقوس: خميس العهد", en: "Verses of the cymbals: Covenant Thursday" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsCovenantThursday
  rows:
    - { speaker: people, from: 1, de: "Dein Leib und dein Blut sind die Vergebung unserer Sünden und der neue Bund, den du deinen Jüngern gegeben hast." }

feasts/responses/cymbals/resurrection:
  title: { de: "Zimbelverse: Auferstehung", ar: "أرباع الناقوس: عيد القيامة", en: "Verses of the cymbals: Resurrection" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsResurrection
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, ist von den Toten auferstanden. Er ist der Erstling der Entschlafenen." }
    - { from: 2, de: "Gegrüßt sei seine Auferstehung: Er ist von den Toten auferstanden, um uns von unseren Sünden zu erlösen." }
    - { from: 3, de: "Dann legte man ihn ins Grab, nach den Worten der Propheten. Am dritten Tag ist Christus von den Toten auferstanden." }

feasts/responses/cymbals/entry-egypt:
  title: { de: "Zimbelverse: Einzug in Ägypten", ar: "أرباع الناقوس: دخول السيد المسيح أرض مصر", en: "Verses of the cymbals: Entry into Egypt" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsEntryEgypt
  rows:
    - { speaker: people, from: 1, de: "Freut euch und jubelt, ihr Bewohner Ägyptens, mit seinen Kindern und all seinen Gebieten, denn zu dir ist der Menschenliebende gekommen, der vor allen Zeiten ist." }

feasts/responses/cymbals/ascension:
  title: { de: "Zimbelverse: Himmelfahrt", ar: "أرباع الناقوس: عيد الصعود", en: "Verses of the cymbals: Ascension" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsAscension
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, ist von den Toten auferstanden, in die Himmel aufgefahren und hat sich zur Rechten seines Vaters gesetzt." }
    - { from: 2, de: "Gegrüßt sei seine Himmelfahrt: Er ist in die Himmel aufgefahren, in Herrlichkeit und Ehre, und hat sich zur Rechten seines Vaters gesetzt." }
    - { from: 3, de: "Er ist zum Himmel des Himmels aufgefahren, nach Osten hin, um uns den Tröster zu senden, den Geist der Wahrheit." }

feasts/responses/cymbals/pentecost:
  title: { de: "Zimbelverse: Pfingsten", ar: "أرباع الناقوس: عيد العنصرة", en: "Verses of the cymbals: Pentecost" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsPentecost
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, ist von den Toten auferstanden, in die Himmel aufgefahren und hat uns den Tröster gesandt." }
    - { from: 2, de: "Gegrüßt sei seine Himmelfahrt: Er ist in die Himmel aufgefahren und hat uns den Tröster gesandt, den Geist der Wahrheit." }
    - { from: 3, de: "Der Geist, der Tröster, der vom Himmel herabkam, breitete sich über einen jeden aus, und sie redeten in vielen Sprachen.", fix: { ar: { "بأسنة": "بألسنة" } } }

feasts/responses/cymbals/transfiguration:
  title: { de: "Zimbelverse: Verklärung", ar: "أرباع الناقوس: عيد التجلي", en: "Verses of the cymbals: Transfiguration" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsTransfiguration
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, unser Gott, nahm seine Jünger und führte sie hinauf auf den Berg Tabor." }
    - { from: 2, de: "Elija und Mose, der Starke, sahen seine Gewänder auf dem Tabor, während die Jünger in eine leuchtende Wolke eintraten." }

feasts/responses/cymbals/monthly-29th:
  title: { de: "Zimbelverse: 29. des Monats", ar: "أرباع الناقوس: التاسع والعشرون من الشهر", en: "Verses of the cymbals: 29th of the month" }
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesCymbals29thCopticMonth
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, die du Gnade gefunden hast; der Herr ist mit dir. Sei gegrüßt, die du vom Engel die Freude der Welt empfangen hast." }
    - { from: 2, de: "Sei gegrüßt, Betlehem, du Stadt der Propheten, in der Christus geboren wurde, der zweite Adam." }
    - { from: 3, de: "Gegrüßt sei seine Auferstehung: Er ist von den Toten auferstanden, um uns von unseren Sünden zu erlösen." }

feasts/responses/cymbals:
  title: { de: "Zimbelverse der Feste und Zeiten", ar: "أرباع الناقوس للأعياد والمواسم", en: "Verses of the cymbals for feasts and seasons" }
  folder:
    - feasts/responses/cymbals/nayrouz
    - feasts/responses/cymbals/cross
    - feasts/responses/cymbals/nativity-paramoun
    - feasts/responses/cymbals/nativity
    - feasts/responses/cymbals/circumcision
    - feasts/responses/cymbals/theophany-paramoun
    - feasts/responses/cymbals/theophany
    - feasts/responses/cymbals/cana
    - feasts/responses/cymbals/presentation
    - feasts/responses/cymbals/annunciation
    - feasts/responses/cymbals/lent
    - feasts/responses/cymbals/lazarus-saturday
    - feasts/responses/cymbals/palm-sunday
    - feasts/responses/cymbals/covenant-thursday
    - feasts/responses/cymbals/resurrection
    - feasts/responses/cymbals/entry-egypt
    - feasts/responses/cymbals/ascension
    - feasts/responses/cymbals/pentecost
    - feasts/responses/cymbals/transfiguration
    - feasts/responses/cymbals/monthly-29th
