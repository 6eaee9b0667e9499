common/concluding-hymn:
  title: { de: "Schlussgesang", ar: "قانون الختام", en: "Concluding hymn" }
  hymn: true
  source: copticio:incense/conclusion
  skip: { duplicate: "1-2" }
  rows:
    - choose:
        - { include: feasts/responses/conclusion/nativity, inline: true, when: verses-of-nativity }
        - { include: feasts/responses/conclusion/palm-sunday, inline: true, when: palm-sunday }
        - { include: euchologion/incense/conclusion, inline: true }
    - { speaker: people, from: 7, de: "Erlöse uns und erbarme dich unser.", fix: { ar: { "\"": "" } } }
    - { include: euchologion/incense/conclusion/bishops, when: bishop }
    - { from: 8, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, segne. Amen. Segnet mich, segnet mich. Seht, ich verneige mich. Vergebt mir. Sprich den Segen." }

# No source spells out the clause of the feasts. It is taken from the feast's psalm response, and in
# Kiahk from the Creed, whose words it shares by custom.
euchologion/incense/conclusion:
  title: { de: "Gewöhnlicher Schlussgesang", ar: "قانون الختام المعتاد", en: "The usual concluding hymn" }
  source: copticio:incense/conclusion
  sources: { lent: "coptish:liturgy-st-basil/00-matins-raising-of-incense/27-concluding-hymn", creed: "coptish:liturgy-st-basil/00-matins-raising-of-incense/14-the-orthodox-creed", nayrouz: "7tunes:RaisingOfIncense/VersesOfCymbals/VersesOfCymbalsNayrooz", cross: "7tunes:RaisingOfIncense/PsalmResponses/Cross", circumcision: "7tunes:RaisingOfIncense/PsalmResponses/Circumcision", theophany: "7tunes:RaisingOfIncense/PsalmResponses/Theophany", cana: "7tunes:RaisingOfIncense/PsalmResponses/WeddingCana", presentation: "7tunes:RaisingOfIncense/PsalmResponses/PresentationTemple", annunciation: "7tunes:RaisingOfIncense/PsalmResponses/Annunciation", resurrection: "7tunes:RaisingOfIncense/PsalmResponses/Resurrection", egypt: "7tunes:RaisingOfIncense/PsalmResponses/EntryEgypt", ascension: "7tunes:RaisingOfIncense/VersesOfCymbals/VersesofCymbalsAscension", pentecost: "7tunes:RaisingOfIncense/PsalmResponses/Pentecost", transfiguration: "7tunes:RaisingOfIncense/PsalmResponses/Transfiguration", monthly: "7tunes:RaisingOfIncense/PsalmResponses/29thCopticMonth" }
  rows:
    - { speaker: people, from: 3, de: "Amen. Halleluja. Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 4, de: "Wir rufen und sprechen: O unser Herr Jesus Christus,", fix: { ar: { "\"": "" } } }
    - { from: 5, de: "segne die Lüfte des Himmels, die Wasser des Flusses, die Saaten und die Kräuter.", when: annual-conclusion }
    - { from: 6, de: "Dein Erbarmen und dein Friede seien eine Mauer für dein Volk.", when: annual-conclusion }
    - { from: "nayrouz:1", de: "Segne den Kranz des Jahres mit deiner Güte, o Herr, die Flüsse und die Quellen, die Saaten und die Früchte.", when: nayrouz-season }
    - { copFrom: "cross:1@5-12", arFrom: "cross:1@5-14", de: "Sohn Gottes, der ans Kreuz geschlagen wurde, zermalme den Satan unter unseren Füßen.", when: cross }
    - { copFrom: "creed:2@9-", arFrom: "creed:2@9-", de: "aus dem Vater geboren vor allen Zeiten:", when: tune:kiahk or nativity-paramoun }
    - { copFrom: "circumcision:1@5-13", arFrom: "circumcision:1@6-13", de: "Sohn Gottes, der die Beschneidung auf sich nahm, wie es im Gesetz geboten ist:", when: circumcision }
    - { copFrom: "theophany:1@5-9", arFrom: "theophany:1@5-9", de: "Sohn Gottes, der im Jordan getauft wurde:", fix: { cop: { ".::": ":" } }, when: verses-of-theophany or theophany-paramoun }
    - { copFrom: "cana:1@5-10", arFrom: "cana:1@5-10", de: "Sohn Gottes, der das Wasser segnete und es zu Wein machte:", fix: { ar: { "ارك": "بارك" } }, when: cana }
    - { copFrom: "presentation:1@5-9", arFrom: "presentation:1@5-9", de: "Sohn Gottes, der in den Tempel einzog:", when: presentation }
    - { copFrom: "lent:6", arFrom: "lent:6@1-12", de: "der für uns gefastet hat, vierzig Tage und vierzig Nächte, um uns von unseren Sünden zu erlösen:", when: tune:lenten and not eve-of-jonah }
    - { copFrom: "annunciation:1@5-10", arFrom: "annunciation:1@5-9", de: "Sohn Gottes, der aus der Jungfrau Fleisch angenommen hat:", when: annunciation }
    - { copFrom: "resurrection:1@5-14", arFrom: "resurrection:1@5-13", de: "König der Herrlichkeit, der am dritten Tag von den Toten auferstanden ist:", when: verses-of-resurrection }
    - { copFrom: "egypt:1@5-10", arFrom: "egypt:1@6-11", de: "Sohn Gottes, der in das Land Ägypten kam:", when: verses-of-entry-egypt }
    - { copFrom: "ascension:1@4-", arFrom: "ascension:1@3-", de: "der von den Toten auferstanden und in die Himmel aufgefahren ist und sich zur Rechten seines Vaters gesetzt hat:", fix: { cop: { "ⲧⲱⲛϥ": "ⲁϥⲧⲱⲛϥ" } }, when: verses-of-ascension }
    - { copFrom: "pentecost:1@4-12", arFrom: "pentecost:1@4-11", de: "der auferstanden und aufgefahren ist und uns den Tröster gesandt hat, den Geist der Wahrheit:", when: pentecost }
    - { copFrom: "transfiguration:1@5-10", arFrom: "transfiguration:1@5-10", de: "Sohn Gottes, der auf dem Berg Tabor verklärt wurde:", when: transfiguration }
    - { copFrom: "monthly:1@5-24", arFrom: "monthly:1@5-21", de: "Sohn Gottes, der aus der Jungfrau Fleisch angenommen hat, den die Jungfrau in Betlehem in Judäa geboren hat und der am dritten Tag von den Toten auferstanden ist:", fix: { ar: { ",": "، " } }, when: verses-of-the-29th }

euchologion/incense/conclusion/bishops:
  title: { de: "Schlussgesang vor dem Papst oder einem Bischof", ar: "لحن الختام في حضور البابا أو الأسقف", en: "Concluding hymn before the Pope or a bishop", cop: "Ⲁⲕϭⲓ ⲧ̀ⲭⲁⲣⲓⲥ" }
  source: 7tunes:RaisingOfIncense/RaisingOfIncenseConclusionPope
  rows:
    - { speaker: people, from: 1, de: "Du hast die Gnade des Mose empfangen und das Priestertum Melchisedeks," }
    - { from: 2, de: "das hohe Alter Jakobs und das lange Leben Metuschelachs," }
    - { from: 3, de: "die erlesene Einsicht Davids und die Weisheit Salomos" }
    - { from: 4, de: "und den Geist, den Tröster, der auf die Apostel herabkam." }
    - { from: 5, de: "Der Herr bewahre das Leben und das Wohlergehen unseres geehrten Vaters, des Hohenpriesters Papst Anba {pope}" }
    - { de: "und {fathers:gen}.", cop: "ⲛⲉⲙ {fathers}.", ar: "و{fathers:gen}." }
    - { from: 15, de: "Der Gott des Himmels festige ihn auf seinem Thron, viele Jahre und friedvolle Zeiten,", when: not bishop }
    - { from: 17, de: "und unterwerfe bald all seine Feinde unter seine Füße.", when: not bishop }
    - { from: 16, de: "Der Gott des Himmels festige sie auf ihren Thronen, viele Jahre und friedvolle Zeiten,", fix: { ar: { "كرسيَيْهما": "كراسيهم" } }, when: bishop }
    - { from: 18, de: "und unterwerfe bald all ihre Feinde unter ihre Füße.", fix: { cop: { "ⲛⲟϫⲁϫⲓ": "ⲛⲟⲩϫⲁϫⲓ" } }, when: bishop }
    - { from: 19, de: "Bittet Christus für uns, dass er uns unsere Sünden vergebe, in Frieden, nach seinem großen Erbarmen.", fix: { ar: { "أطلبا": "اطلبوا" } } }

feasts/responses/conclusion/nativity:
  title: { de: "Schlussgesang zur Geburt Christi", ar: "قانون ختام عيد الميلاد", en: "Concluding hymn of the Nativity" }
  source: 7tunes:RaisingOfIncense/NativityConcludingCannon
  skip: { duplicate: "10-11" }
  rows:
    - { speaker: people, from: 1, de: "Als unser Herr Jesus Christus in Betlehem in Judäa geboren wurde, siehe, da kamen Weise aus dem Osten nach Jerusalem. Sie beteten Gott an, der Fleisch angenommen hat und Mensch geworden ist. Sie öffneten ihre Schätze und brachten ihm Gaben dar: erlesenes Gold als dem König der Zeiten, Weihrauch als Gott, und Myrrhe brachten sie für seinen Tod.", fix: { cop: { "ϩⲁⲛⲙⲅⲟⲥ": "ϩⲁⲛⲙⲁⲅⲟⲥ" }, ar: { "صار انسان": "وصار إنسانًا" } } }
    - { from: 2, de: "Kommt, alle Völker, lasst uns den anbeten, der zur Rettung unserer Seelen geboren wurde.", fix: { cop: { "ⲉⲑⲛⲉⲟⲥ": "ⲉⲑⲛⲟⲥ" } } }
    - { from: 3, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { from: 4, de: "Als unser Herr Jesus Christus von der heiligen Jungfrau geboren wurde, machte er den Trug des Teufels zunichte. Dem Menschengeschlecht ging das Licht auf durch die Geburt voller Herrlichkeit.", fix: { ar: { ", ،": "،" } } }
    - { from: 5, de: "Darum verherrlichen wir ihn in ungeheucheltem Glauben, rühmen uns mit den Weisen, jubeln mit den Hirten, rufen und sprechen: Kommt, alle Völker, lasst uns den anbeten, der zur Rettung unserer Seelen geboren wurde.", fix: { cop: { "ⲉⲑⲛⲉⲟⲥ": "ⲉⲑⲛⲟⲥ" }, ar: { "مهليلين": "متهللين" } } }
    - { from: 6, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 7, de: "Groß ist die Gnade dessen, der uns heute geboren wurde. Die Hirten, die Weisen und die Engel gesellten sich zu den Menschen. Sie gingen den Weisen voran, bis diese nach Betlehem kamen, und die fremden Völker erlangten dein Erscheinen.", fix: { cop: { "ϩ̀ⲙⲟⲩⲧ": "ϩⲙⲟⲧ", "ⲑⲗⲉⲉⲛ": "ⲑⲗⲉⲉⲙ" } } }
    - { from: 8, de: "Darum verherrlichen wir ihn in ungeheucheltem Glauben, rühmen uns mit den Weisen, jubeln mit den Hirten, rufen und sprechen: Kommt, alle Völker, lasst uns den anbeten, der zur Rettung unserer Seelen geboren wurde.", fix: { cop: { "ⲙⲁϫⲟⲥ": "ⲙⲁⲅⲟⲥ", "ⲉⲑⲛⲉⲟⲥ": "ⲉⲑⲛⲟⲥ" }, ar: { "مهليلين": "متهللين" } } }
    - { from: 9, de: "Wir rufen und sprechen: O unser Herr Jesus Christus, Sohn Gottes, den die Jungfrau in Betlehem in Judäa geboren hat, nach den Worten der Propheten:" }

feasts/responses/conclusion/palm-sunday:
  title: { de: "Schlussgesang am Palmsonntag", ar: "قانون ختام أحد الشعانين", en: "Concluding hymn of Palm Sunday", cop: "Ⲣⲁϣⲓ ⲟⲩⲛⲟϥ Ⲥⲓⲱⲛ" }
  source: 7tunes:RaisingOfIncense/PalmSundayConcludingPrayer
  skip: { duplicate: "18-19" }
  rows:
    - { speaker: people, from: 1, de: "Freue dich und frohlocke, du Stadt Zion, sei fröhlich und juble! Denn siehe, dein König kommt, auf einem Füllen reitend, und die Kinder singen vor ihm her: „Hosanna in den Höhen! Dieser ist der König Israels.“", fix: { ar: { ". .\"": "." } } }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { from: 3, de: "Als unser Herr Jesus Christus in die Stadt Jerusalem kam, um die Schriften der erwählten Propheten zu erfüllen, trugen die Kinder Palmzweige und riefen: „Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 4, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 5, de: "Einige breiteten ihre Kleider vor ihm auf dem Weg aus, damit Jesus, der Nazoräer, darüber hinziehe, und die Kleinen riefen: „Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 6, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 7, de: "Da erfüllte sich heute die große Weissagung: „Aus dem Mund kleiner Kinder hast du dir Lob bereitet.“ Die Kinder riefen: „Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 8, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 9, de: "Da sprach David im Buch der Psalmen: „Gepriesen sei, der da kommt im Namen Gottes, des Herrn.“ Die Kinder lobten ihn: „Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 10, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 11, de: "Als Jesus in Jerusalem einzog, geriet die ganze Stadt in Aufregung wegen der Scharen, die ihn umgaben, und die Kinder riefen: „Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 12, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 13, de: "Da wurden die Juden, die das Gesetz übertraten, von großem Neid erfüllt und sagten zu unserem Herrn Jesus: „Die kleinen Kinder sollen schweigen und nicht mehr rufen: Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 14, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 15, de: "Jesus sprach zu den Juden: „Wenn die kleinen Kinder schweigen, werden die Steine rufen und mich loben: Hosanna in den Höhen! Dieser ist der König Israels.“" }
    - { from: 16, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 17, de: "Wir rufen und sprechen: O unser Herr Jesus Christus, Sohn Gottes, der in Jerusalem einzog:" }

common/short-blessing:
  title: { de: "Kurzer Segen", ar: "البركة القصيرة", en: "The short blessing" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/28-the-short-blessing
  rows:
    - { speaker: priest, from: 1, de: "Gott sei uns barmherzig und segne uns, er zeige uns sein Angesicht und erbarme sich unser.", fix: { ar: { "يترأف": "يتراءف" } } }
    - { from: 2, de: "O Herr, rette dein Volk, segne dein Erbe, weide sie und erhebe sie in Ewigkeit." }
    - { from: 3, de: "Erhöhe das Horn der Christen durch die Kraft des lebenspendenden Kreuzes," }
    - { from: 4, de: "durch die Bitten und Gebete, die unser aller Herrin, die heilige Gottesgebärerin, die heilige Maria, allezeit für uns darbringt," }
    - { from: 5, de: "und die drei großen, heiligen Lichtträger Michael, Gabriel und Raphael," }
    - { from: 6, de: "die vier körperlosen Wesen, die vierundzwanzig Priester und alle himmlischen Ordnungen," }
    - { from: 7, de: "der heilige Johannes der Täufer, die Hundertvierundvierzigtausend, meine Herren und Väter, die Apostel, die drei heiligen Jünglinge und der heilige Stephanus," }
    - { from: 8, de: "der Gottesschauer und Evangelist Markus, der heilige Apostel und Märtyrer," }
    - { from: 9, de: "der heilige Georg, der heilige Theodor, Philopater Merkurius, der heilige Abba Mina und der ganze Chor der Märtyrer," }
    - { from: 10, de: "unser gerechter Vater, der große Anba Antonius, der gerechte Anba Paul und die drei heiligen Makarier," }
    - { from: 11, de: "unser Vater Anba Johannes, unser Vater Anba Bischoi, unser Vater Anba Paul von Tammoh, unsere römischen Väter Maximus und Dometius, unser Vater Anba Moses und die neunundvierzig Märtyrer," }
    - { from: 12, de: "der ganze Chor der Kreuzträger, die Frommen und die Gerechten, alle klugen Jungfrauen und der Engel dieser gesegneten Nacht.", when: in:vespers or in:evening }
    - { from: 12, de: "der ganze Chor der Kreuzträger, die Frommen und die Gerechten, alle klugen Jungfrauen und der Engel dieses gesegneten Tages.", fix: { cop: { "ϫⲱⲣϩ": "ϩⲟⲟⲩ" }, ar: { "هذه الليلة المباركة": "هذا اليوم المبارك" } }, when: not in:vespers and not in:evening }
    - { rubric: { de: "Hier nennt der Priester den Patron der Kirche.", en: "Here the priest names the patron saint of the church.", ar: "هنا يذكر الكاهن شفيع الكنيسة." } }
    - { from: 13, de: "Und der Segen der heiligen Gottesgebärerin, der heiligen Maria, zuerst und zuletzt," }
    - { from: 14, de: "und der Segen des Sonntags, des Tages unseres guten Erlösers,", when: sunday }
    - { from: 15, de: "ihr heiliger Segen, ihre Gnade, ihre Kraft, ihre Huld, ihre Liebe und ihre Hilfe seien mit uns allen in Ewigkeit. Amen.", fix: { ar: { "الآبد": "الأبد" } } }
    - { from: 16, de: "Christus, unser Gott." }
    - { speaker: people, from: 17, de: "Amen. So sei es.", cop: "Ⲁ̀ⲙⲏⲛ: ⲉⲥⲉ̀ϣⲱⲡⲓ.", ar: "آمين، يكون." }
    - { speaker: priest, from: 18, de: "O König des Friedens, gib uns deinen Frieden, festige für uns deinen Frieden und vergib uns unsere Sünden. Denn dein ist die Macht und die Herrlichkeit, der Lobpreis und die Stärke in Ewigkeit. Amen.", fix: { ar: { "أعطينا": "أعطنا" } } }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { include: common/dismissal }

common/dismissal:
  title: { de: "Entlassung", ar: "التسريح", en: "The dismissal" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/29-our-father
  skip: { duplicate: "1-5" }
  rows:
    - { speaker: priest, from: 6, de: "Die Gnade unseres Herrn, Gottes und Erlösers Jesus Christus sei mit euch allen." }
    - { from: 7, de: "Geht hin in Frieden. Der Herr sei mit euch." }
    - { rubric: { de: "Oder:", en: "Or:", ar: "أو:" } }
    - { from: 9, de: "Die Liebe Gottes, des Vaters, die Gnade des einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus, und die Gemeinschaft und die Gabe des Heiligen Geistes seien mit euch allen. Geht hin in Frieden. Der Friede des Herrn sei mit euch allen." }
    - { speaker: people, from: 10, de: "Und mit deinem Geist.", cop: "Ⲕⲉ ⲧⲱ ⲡ̀ⲛⲉⲩⲙⲁⲧⲓ ⲥⲟⲩ.", ar: "ولروحك أيضًا." }
