# The twelve stations that Palm Sunday and the feasts of the Cross share.

feasts/procession/stations:
  rows:
    - { rubric: { de: "Priester und Diakone ziehen mit Kreuzen und Zweigen durch die Kirche. An jeder der zwölf Stationen werden ein Psalm und ein Evangelium gelesen.", en: "The priests and deacons go round the church with crosses and branches. A psalm and a Gospel are read at each of the twelve stations.", ar: "يطوف الكهنة والشمامسة الكنيسة بالصلبان والأغصان، ويُقرأ مزمور وإنجيل في كل من المواضع الاثني عشر." } }
    - include: common/litany-of-the-gospel
    - include: feasts/procession/main-altar
    - include: feasts/procession/st-mary
    - include: feasts/procession/st-gabriel
    - include: feasts/procession/st-michael
    - include: feasts/procession/st-mark
    - include: feasts/procession/apostles
    - include: feasts/procession/st-george
    - include: feasts/procession/st-anthony
    - include: feasts/procession/north-door
    - include: feasts/procession/basin
    - include: feasts/procession/south-door
    - include: feasts/procession/st-john-the-baptist

feasts/procession/main-altar:
  title: { de: "Vor dem Hauptaltar", ar: "أمام الهيكل الكبير", en: "Before the main altar" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/MainAltar"
  skip: { scripture: "1-5" }
  rows:
    - { reading: "Ps.104.4,Ps.138.1-Ps.138.2", as: psalm }
    - { reading: John.1.43-John.1.51, as: gospel }
    - { speaker: people, from: 6, de: "Die vier körperlosen Wesen tragen den Wagen Gottes: ein Löwengesicht und ein Stiergesicht, ein Menschengesicht und ein Adlergesicht." }
    - include: feasts/procession/response

feasts/procession/st-mary:
  title: { de: "Vor der Ikone der heiligen Maria", ar: "أمام أيقونة السيدة العذراء", en: "Before the icon of St Mary" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/StMary"
  skip: { scripture: "1-6" }
  rows:
    - { reading: "Ps.87.3,Ps.87.5,Ps.87.7", as: psalm }
    - { reading: Luke.1.39-Luke.1.56, as: gospel }
    - { speaker: people, from: 7, de: "Wir erheben dich, wie es dir gebührt, mit Elisabeth, deiner Verwandten: „Gesegnet bist du unter den Frauen, und gesegnet ist die Frucht deines Leibes.“" }
    - include: feasts/procession/response

feasts/procession/st-gabriel:
  title: { de: "Vor der Ikone des Erzengels Gabriel", ar: "أمام أيقونة الملاك غبريال", en: "Before the icon of Archangel Gabriel" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/ArchangelGabriel"
  skip: { scripture: "1-18" }
  rows:
    - { reading: Ps.34.7-Ps.34.8, as: psalm }
    - { reading: Luke.1.26-Luke.1.38, as: gospel }
    - { speaker: people, from: 19, de: "Den Engel Gabriel sah Daniel, wie er auf seinen Füßen an den Ufern des Flusses stand." }
    - include: feasts/procession/response

feasts/procession/st-michael:
  title: { de: "Vor der Ikone des Erzengels Michael", ar: "أمام أيقونة الملاك ميخائيل", en: "Before the icon of Archangel Michael" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/ArchangelMichael"
  skip: { scripture: "1-6" }
  rows:
    - { reading: Ps.103.20-Ps.103.21, as: psalm }
    - { reading: Matt.13.44-Matt.13.52, as: gospel }
    - { speaker: people, from: 7, de: "Michael, der Fürst der Himmlischen, ist der Erste in den Rängen der Engel und dient vor dem Herrn." }
    - include: feasts/procession/response

feasts/procession/st-mark:
  title: { de: "Vor der Ikone des heiligen Markus", ar: "أمام أيقونة مار مرقس", en: "Before the icon of St Mark" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/StMark"
  skip: { scripture: "1-5" }
  rows:
    - { reading: Ps.68.11-Ps.68.12, as: psalm }
    - { reading: Luke.10.1-Luke.10.12, as: gospel }
    - { speaker: people, from: 6, de: "Markus, du Apostel und Evangelist, du Zeuge der Leiden des einziggeborenen Gottes." }
    - include: feasts/procession/response

feasts/procession/apostles:
  title: { de: "Vor der Ikone der Apostel", ar: "أمام أيقونة الرسل", en: "Before the icon of the Apostles" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/Apostles"
  skip: { scripture: "1-12" }
  rows:
    - { reading: Ps.19.3-Ps.19.4, as: psalm }
    - { reading: Matt.10.1-Matt.10.8, as: gospel }
    - { speaker: people, from: 13, de: "Jesus Christus hat euch gesandt, ihr zwölf Apostel, damit ihr unter den Völkern verkündet und sie zu Christen macht." }
    - include: feasts/procession/response

feasts/procession/st-george:
  title: { de: "Vor der Ikone des heiligen Georg oder eines anderen Märtyrers", ar: "أمام أيقونة مار جرجس أو أحد الشهداء", en: "Before the icon of St George or another martyr" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/StGeorge"
  skip: { scripture: "1-5" }
  rows:
    - { reading: Ps.97.11-Ps.97.12, as: psalm }
    - { reading: Luke.21.12-Luke.21.19, as: gospel }
    - { speaker: people, from: 6, de: "Sieben Jahre vollendete der heilige Georg, während die siebzig gesetzlosen Könige Tag für Tag über ihn zu Gericht saßen.", fix: { ar: { "وال7.": "والسبعون" } } }
    - { rubric: { de: "Für einen anderen Märtyrer:", en: "For another martyr:", ar: "لشهيد آخر:" } }
    - { from: 8, de: "Sei gegrüßt, o Märtyrer. Sei gegrüßt, du edler Held. Sei gegrüßt, du Kämpfer, N.", fix: { cop: { "N..": "N." }, ar: { "...": "N." } } }
    - include: feasts/procession/response

feasts/procession/st-anthony:
  title: { de: "Vor der Ikone des Anba Antonius", ar: "أمام أيقونة الأنبا أنطونيوس", en: "Before the icon of Abba Anthony" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/StAnthony"
  skip: { scripture: "1-5" }
  rows:
    - { reading: "Ps.68.35,Ps.68.3", as: psalm }
    - { reading: Matt.16.24-Matt.16.28, as: gospel }
    - { speaker: people, from: 6, de: "Löst aus euren Herzen die Gedanken der Bosheit und die trügerischen Vorstellungen, die den Geist verfinstern." }
    - include: feasts/procession/response

feasts/procession/north-door:
  title: { de: "An der Nordtür", ar: "أمام الباب البحري", en: "At the north door" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/NorthDoor"
  skip: { scripture: "1-5" }
  rows:
    - { reading: Ps.84.1-Ps.84.2, as: psalm }
    - { reading: Luke.13.22-Luke.13.30, as: gospel }
    - { speaker: people, from: 6, de: "Wenn du kommst bei deiner furchtbaren Wiederkunft, lass uns nicht mit Zittern hören: Ich kenne euch nicht." }
    - include: feasts/procession/response

feasts/procession/basin:
  title: { de: "Am Wasserbecken (Laqqan)", ar: "أمام اللقان", en: "At the basin (laqqan)" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/Baptismal"
  skip: { scripture: "1-5" }
  rows:
    - { reading: Ps.29.3-Ps.29.4, as: psalm }
    - { reading: Matt.3.13-Matt.3.17, as: gospel }
    - { speaker: people, from: 6, de: "Johannes hat in den vier Evangelien bezeugt: „Ich habe meinen Erlöser in den Wassern des Jordan getauft.“", fix: { ar: { "مياة": "مياه" } } }
    - include: feasts/procession/response

feasts/procession/south-door:
  title: { de: "An der Südtür", ar: "أمام الباب القبلي", en: "At the south door" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/SouthDoor"
  skip: { scripture: "1-5" }
  rows:
    - { reading: Ps.118.19-Ps.118.20, as: psalm }
    - { reading: Matt.21.1-Matt.21.11, as: gospel }
    - { speaker: people, from: 6, de: "Der auf den Cherubim sitzt, auf dem Thron seiner Herrlichkeit, zog in Jerusalem ein. Was ist das für eine große Demut!" }
    - include: feasts/procession/response

feasts/procession/st-john-the-baptist:
  title: { de: "Vor der Ikone Johannes des Täufers", ar: "أمام أيقونة يوحنا المعمدان", en: "Before the icon of St John the Baptist" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/JohnTheBaptist"
  skip: { scripture: "1-5" }
  rows:
    - { reading: Ps.52.8-Ps.52.9, as: psalm }
    - { reading: Luke.7.28-Luke.7.35, as: gospel }
    - { speaker: people, from: 6, de: "Unter den von Frauen Geborenen ist keiner erstanden, der dir gleicht. Du bist groß unter allen Heiligen, Johannes der Täufer." }
    - include: feasts/procession/response

feasts/procession/response:
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/PalmSundayResponse"
  sources: { cross: "7tunes:RaisingOfIncense/PalmSundayProcession/CrossResponse" }
  rows:
    - { speaker: people, from: 1, de: "Hosanna in den Höhen! Dieser ist der König Israels. Gepriesen sei, der da kommt im Namen des Herrn der Mächte.", fix: { cop: { "ⲛⲏⲉⲧϣⲟⲥⲓ": "ⲛⲏⲉⲧϭⲟⲥⲓ", "ⲫⲏⲉϧⲛⲏⲟⲩ": "ⲫⲏⲉⲑⲛⲏⲟⲩ" } }, when: not in:cross-procession }
    - { speaker: people, from: "cross:1", de: "Durch sein Kreuz und seine heilige Auferstehung hat er den Menschen wieder ins Paradies zurückgeführt.", fix: { ar: { "صليبة": "صليبه" } }, when: in:cross-procession }
