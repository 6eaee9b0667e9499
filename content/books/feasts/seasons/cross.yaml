feasts/cross:
  title: { de: "Kreuzfest", ar: "عيد الصليب", en: "Feast of the Cross" }
  folder:
    - feasts/cross/readings
    - feasts/cross/praises
    - feasts/cross/incense
    - feasts/cross/procession
    - feasts/cross/liturgy

feasts/cross/readings:
  title: { de: "Kreuzfest: Lesungen", ar: "عيد الصليب: القراءات", en: "Feast of the Cross: Readings" }
  rows:
    - { link: katameros/feasts/cross, key: cross }
    - { link: katameros/days/01/18, key: day-01-18 }
    - { link: katameros/days/01/19, key: day-01-19 }

feasts/cross/praises:
  title: { de: "Kreuzfest: Psali und Doxologien", ar: "عيد الصليب: الإبصاليات والذكصولوجيات", en: "Feast of the Cross: Psalies and doxologies" }
  rows:
    - include: psalmody/psalies/cross-watos
    - include: psalmody/psalies/cross-adam
    - include: psalmody/doxologies/cross

feasts/cross/incense:
  title: { de: "Kreuzfest: Weihrauchgebet", ar: "عيد الصليب: رفع البخور", en: "Feast of the Cross: Incense" }
  rows:
    - { include: feasts/responses/cymbals/cross, key: cymbals-cross }
    - { link: feasts/cross/procession, key: procession }
    - { include: feasts/responses/psalm/cross, key: psalm-cross }
    - { include: feasts/responses/gospel/cross, key: gospel-cross }

feasts/cross/liturgy:
  title: { de: "Kreuzfest: Liturgie", ar: "عيد الصليب: القداس", en: "Feast of the Cross: Liturgy" }
  rows:
    - include: feasts/holy-week/prayers/he-who-offered-himself
    - include: feasts/cross/liturgy/hiten-constantine-and-helena
    - include: feasts/cross/liturgy/acts-response
    - include: feasts/cross/liturgy/etaven-ni-eskhai
    - include: feasts/cross/liturgy/paralex
    - include: feasts/cross/liturgy/agios
    - { include: feasts/responses/psalm/cross, key: psalm-cross }
    - { include: feasts/responses/gospel/cross, key: gospel-cross }
    - include: feasts/cross/liturgy/aspasmos-adam
    - include: feasts/cross/liturgy/aspasmos-watos
    - include: euchologion/fractions/syrian
    - include: feasts/cross/liturgy/refrain

feasts/cross/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Kreuzfest", ar: "مرد الإبركسيس: عيد الصليب", en: "Acts response: Feast of the Cross" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseCross"
  rows:
    - { speaker: people, from: 1, de: "Gegrüßt sei das Kreuz, an das mein Herr geschlagen wurde, um uns von unseren Sünden zu erlösen." }

feasts/cross/liturgy/agios:
  title: { de: "Agios: Kreuzfest", ar: "آجيوس: عيد الصليب", en: "Agios: Feast of the Cross" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Agios/AgiosCross"
  rows:
    - { speaker: people, from: 1, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 2, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 4, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/cross/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Kreuzfest", ar: "الأسبسمس الآدام: عيد الصليب", en: "Aspasmos Adam: Feast of the Cross" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Cross"
  rows:
    - { speaker: people, from: 1, de: "Sie deuteten den Stab Aarons auf das Holz des Kreuzes, an das mein Herr geschlagen wurde, um uns zu erlösen." }
    - include: common/aspasmos-adam/ending

feasts/cross/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Kreuzfest", ar: "الأسبسمس الواطس: عيد الصليب", en: "Aspasmos Watos: Feast of the Cross" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Cross"
  rows:
    - { speaker: people, from: 1, de: "Das Kreuz ist unsere Waffe, das Kreuz ist unsere Hoffnung, das Kreuz ist unser Heil, das Kreuz ist unser Ruhm." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Mein Herr Jesus Christus, der du ans Kreuz geschlagen wurdest, zermalme den Satan unter unseren Füßen." }
    - { from: 3, de: "Erlöse uns und erbarme dich unser." }

feasts/cross/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Kreuzfest", ar: "مرد التوزيع: عيد الصليب", en: "Refrain of Psalm 150: Feast of the Cross" }
  source: "7tunes:Liturgy/Distribution/Responses/Cross"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, der ans Kreuz geschlagen wurde.", fix: { ar: { "،.": "." } } }

feasts/cross/liturgy/paralex:
  title: { de: "Paralex: Kreuzfest", ar: "البرلكس: عيد الصليب", en: "Paralex: Feast of the Cross" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/SeasonalHymns/Cross/Parlex"
  rows:
    - { speaker: people, from: 1, de: "Mein Herr Jesus Christus, der du ans Kreuz geschlagen wurdest, zermalme den Satan unter unseren Füßen." }
    - { from: 2, de: "Die Cherubim und die Seraphim, die Engel und die Erzengel, die Heerscharen und die Gewalten, die Throne, die Herrschaften und die Mächte" }
    - { from: 3, de: "rufen und sprechen: Ehre sei Gott in den Höhen und Friede auf Erden und unter den Menschen Wohlgefallen.", fix: { ar: { "الإرض": "الأرض" } } }

feasts/cross/liturgy/etaven-ni-eskhai:
  title: { de: "Als die Friedensbriefe kamen", ar: "لما وردت مكاتبات السلام", en: "When the letters of peace arrived", cop: "Ⲉ̀ⲧⲁⲩⲉⲛ ⲛⲓⲥ̀ϧⲁⲓ" }
  hymn: true
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/EtavenNiEskhai"
  rows:
    - { speaker: people, from: 1, de: "Als man die Friedensbriefe Konstantins nach Alexandria brachte: „Schließt die Tür der Götzentempel, öffnet die Tür der Kirchen“,", fix: { cop: { " ⲱ̀ⲟⲩⲛ ": " ⲟⲩⲱⲛ " }, ar: { "قائلاَ أبواب": "قائلاً: أغلقوا أبواب" } } }
    - { from: 2, de: "da hörten es die Bischöfe und freuten sich, die Priester frohlockten, und die sieben Ordnungen der Kirche verherrlichten den Gott des Himmels.", fix: { ar: { "مجدوا السماء": "مجدوا إله السماء" } } }
    - { from: 3, de: "Welche leibliche Zunge vermag deinen großen Jubel auszusprechen, o gläubiges Volk in allen Kirchen," }
    - { from: 4, de: "in der Stunde, da man die Briefe des Königs Konstantin hörte: „Schließt die Tür der Götzentempel, öffnet die Tür der Kirchen!", fix: { ar: { "أبواب البراري": "أبواب البرابي" } } }
    - { from: 5, de: "Schließt die Häuser der Dämonen und öffnet die Häuser Gottes!“ Selig ist dieses Volk, dem dieser Befehl gegeben wurde." }
    - { from: 6, de: "Selig bist du, o Konstantin, denn du hast den Glauben belebt. Darum hat Gott dir Leben gegeben im Reich der Himmel." }
    - { from: 7, de: "Bittet den Herrn für uns, mein Herr, König Konstantin, und Königin Helena, dass er uns unsere Sünden vergebe." }

feasts/cross/procession/first-exposition:
  title: { de: "Erste Auslegung zum Kreuzfest", ar: "الطرح الأول لعيد الصليب", en: "First exposition of the Cross" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/CrossExposition1"
  rows:
    - { speaker: priest, from: 1, de: "Die Königin Helena sehnte sich danach, das Holz des heiligen Kreuzes zu sehen, an dem der Gebieter gekreuzigt wurde." }
    - { from: 2, de: "Sie wurde niemals müde, sondern suchte es mit Sehnsucht und Eifer, bis sie es um ihres Glaubens willen fand." }
    - { from: 3, de: "Heute ist Freude im Himmel und auf Erden, weil das lebenspendende Kreuz erschienen ist." }
    - { from: 4, de: "Wir verneigen uns vor dem Kreuz, dem unsterblichen Holz, an dem der Gebieter gekreuzigt wurde, um uns von unseren Sünden zu erlösen." }
    - { from: 5, de: "Die Königin Helena machte sich auf, nahm dreitausend Soldaten mit sich und zog nach Jerusalem, um das Kreuz zu suchen." }
    - { from: "6@1-15", de: "Da berieten sich die Juden untereinander und sprachen: „Und müssten wir alle sterben, wir zeigen das Kreuz nicht.“" }
    - { from: "6@16-", de: "Judas aber betete und sprach: „Herr, Gott, Allherrscher, Herr Zebaot, der du auf den Cherubim thronst, offenbare dich uns. Der du den Himmel mit deiner Spanne gemessen hast und die Erde mit deiner Hand, lass dein Kreuz erscheinen, damit dein heiliger Name verherrlicht werde.“" }
    - { from: 7, de: "In jener Stunde spaltete sich die Erde in drei Bahnen, und ein edler, überaus kostbarer Duft stieg auf. Als sie gruben, fanden sie drei Kreuze beieinander und wussten nicht, welches das Kreuz unseres Erlösers war. In jener Stunde trug man einen Toten vorüber, und Judas befahl, die Bahre des Toten auf die Erde zu stellen.", fix: { ar: { "وأعمق طيب": "وعبق طيب" } } }
    - { from: 8, de: "Als sie das erste und das zweite Kreuz auf ihn legten, stand er nicht auf. Da legten sie das dritte Kreuz auf ihn, und der Tote setzte sich auf. Die Königin Helena fiel nieder und verehrte es, und mit ihr das ganze Volk. Sie riefen und sprachen: „Gepriesen sei der Herr Jesus und sein lebenspendendes Kreuz, an dem er gekreuzigt wurde, um sein Volk zu erlösen.“", fix: { ar: { "\"": "" } } }

feasts/cross/procession/second-exposition:
  title: { de: "Zweite Auslegung zum Kreuzfest", ar: "الطرح الثاني لعيد الصليب", en: "Second exposition of the Cross" }
  source: "7tunes:RaisingOfIncense/PalmSundayProcession/CrossExposition2"
  rows:
    - { speaker: priest, from: 1, de: "Gegrüßt sei das Kreuz, das Zeichen des Sieges, das den Christen gegeben wurde, damit sie dadurch stark werden. Gegrüßt sei das Kreuz, der Baum im Paradies, dessen duftende Zweige jeden beleben. Gegrüßt sei das Kreuz, das Zeichen des Heils, das Konstantin mitten am Himmel leuchten sah." }
    - { from: 2, de: "Sei gegrüßt, o Kreuz, das die Königin Helena mit Eifer suchte, bis sie es mit den Nägeln fand. Gegrüßt sei das Kreuz, das in das bittere Wasser gelegt wurde, sodass es süß wurde und die Gläubigen davon tranken. Gegrüßt sei das Kreuz, an das Isaak der Samariter und alle, die bei ihm waren, zu glauben gewürdigt wurden." }
    - { from: 3, de: "Gegrüßt sei das Kreuz, der Ruhm der Christenheit, an dem der Herr gekreuzigt wurde, um sein Volk zu erlösen. Gegrüßt sei das Kreuz, der Leuchter aus lauterem Gold, auf dem die Lampe entzündet wurde, die Immanuel ist. Gegrüßt sei das Kreuz, der Stab aus Mandelholz, auf den das Blut des Lammes tropfte." }
    - { from: 4, de: "Gegrüßt sei das Kreuz, das unauflösliche Zeichen in den Händen des Höchsten, einer geschmückten Krone gleich. Gegrüßt sei das Kreuz, an dem der Herr gekreuzigt wurde, seine Hände ausbreitete und jeden an sich zog." }
    - { from: 5, de: "Durch einen einzigen Baum wurde Adam aus dem Paradies verbannt, und durch das gesegnete Holz des Kreuzes wurde er wieder in seine Würde eingesetzt. So bitten wir den barmherzigen Herrn, uns die Vergebung unserer Sünden zu schenken.", fix: { ar: { "الصليب عود الصليب": "عود الصليب" } } }
    - { from: 6, de: "Ehre sei Gott allezeit. Amen." }

feasts/cross/procession:
  title: { de: "Kreuzfest: Prozession", ar: "عيد الصليب: الدورة", en: "Feast of the Cross: Procession" }
  sets: cross-procession
  rows:
    - { rubric: { de: "Im Morgenweihrauch, nach „O Gott, erbarme dich unser“ und vor dem Evangelium des Tages.", en: "At Matins, after “O God, have mercy on us” and before the day’s Gospel.", ar: "في رفع بخور باكر، بعد «إفنوتي ناي نان» وقبل إنجيل اليوم." } }
    - include: feasts/cross/liturgy/etaven-ni-eskhai
    - include: feasts/cross/procession/first-exposition
    - include: feasts/cross/procession/second-exposition
    - include: feasts/procession/stations
    - { include: feasts/cross/liturgy/etaven-ni-eskhai, key: closing-hymn }

feasts/cross/liturgy/hiten-constantine-and-helena:
  title: { de: "Hiten: Konstantin und Helena", ar: "الهيتنية: قسطنطين وهيلانة", en: "Hiten: Constantine and Helena" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Hitens/CrossKingConstantine"
  rows:
    - { speaker: people, from: 1, de: "Durch die Gebete meines Herrn, des Königs Konstantin, und der Königin Helena, o Herr, schenke uns die Vergebung unserer Sünden.", fix: { cop: { "ⲛⲉⲛⲛⲟⲩⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }
