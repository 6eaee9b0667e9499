common/aspasmos-adam:
  title: { de: "Aspasmos Adam", ar: "الأسبسمس الآدام", en: "Aspasmos Adam" }
  rows:
    - { rubric: { de: "Kann zum Friedenskuss gesungen werden.", en: "May be sung at the kiss of peace.", ar: "يجوز ترتيله عند قبلة السلام." } }
    - choose:
        - { include: feasts/nayrouz/liturgy/aspasmos-adam, key: nayrouz, inline: true, when: nayrouz-season }
        - { include: feasts/cross/liturgy/aspasmos-adam, key: cross, inline: true, when: cross }
        - { include: feasts/kiahk/liturgy/aspasmos-adam-2, key: kiahk-2, inline: true, when: tune:kiahk and kiahk-week-2 }
        - { include: feasts/kiahk/liturgy/aspasmos-adam-4, key: kiahk-4, inline: true, when: tune:kiahk and second-half-of-kiahk }
        - { include: feasts/kiahk/liturgy/aspasmos-adam-1, key: kiahk-1, inline: true, when: tune:kiahk }
        - { include: feasts/nativity-paramoun/liturgy/aspasmos-adam, key: nativity-paramoun, inline: true, when: nativity-paramoun }
        - { include: feasts/nativity/liturgy/aspasmos-adam, key: nativity, inline: true, when: nativity-season }
        - { include: feasts/nativity/liturgy/aspasmos-adam-2, key: nativity-2, inline: true, when: nativity-season }
        - { include: feasts/nativity/liturgy/aspasmos-adam-3, key: nativity-3, inline: true, when: nativity-season }
        - { include: feasts/nativity/liturgy/aspasmos-adam-4, key: nativity-4, inline: true, when: nativity-season }
        - { include: feasts/theophany/liturgy/aspasmos-adam, key: theophany, inline: true, when: verses-of-theophany or theophany-paramoun }
        - { include: feasts/cana/liturgy/aspasmos-adam, key: cana, inline: true, when: cana }
        - { include: feasts/annunciation/liturgy/aspasmos-adam, key: annunciation, inline: true, when: annunciation }
        - { include: feasts/lent/liturgy/aspasmos-adam, key: lent, inline: true, when: tune:lenten }
        - { include: feasts/lazarus-saturday/liturgy/aspasmos-adam, key: lazarus-saturday, inline: true, when: lazarus-saturday }
        - { include: feasts/palm-sunday/liturgy/aspasmos-adam, key: palm-sunday, inline: true, when: palm-sunday }
        - { include: common/aspasmos-adam/covenant-thursday, inline: true, when: covenant-thursday }
        - { include: feasts/holy-week/saturday/aspasmos, key: bright-saturday, inline: true, when: bright-saturday }
        - { include: feasts/resurrection/liturgy/aspasmos-adam, key: resurrection, inline: true, when: verses-of-resurrection }
        - { include: feasts/resurrection/liturgy/aspasmos-adam-2, key: resurrection-2, inline: true, when: verses-of-resurrection }
        - { include: feasts/resurrection/liturgy/aspasmos-adam-3, key: resurrection-3, inline: true, when: verses-of-resurrection }
        - { include: feasts/ascension/liturgy/aspasmos-adam, key: ascension, inline: true, when: verses-of-ascension }
        - { include: feasts/pentecost/liturgy/aspasmos-adam, key: pentecost, inline: true, when: pentecost }
        - { include: feasts/entry-egypt/liturgy/aspasmos-adam, key: entry-egypt, inline: true, when: verses-of-entry-egypt }
        - { include: common/aspasmos-adam/rejoice-mary, inline: true }
        - { include: common/aspasmos-adam/greet-one-another, inline: true }
        - { include: common/aspasmos-adam/christ-our-saviour, inline: true }

common/aspasmos-adam/rejoice-mary:
  title: { de: "Aspasmos Adam: Freue dich, Maria", ar: "الأسبسمس الآدام: افرحي يا مريم", en: "Aspasmos Adam: Rejoice, O Mary" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/StandardOne"
  skip: { duplicate: "4,13-14" }
  rows:
    - { speaker: people, from: 1, de: "Freue dich, Maria, Magd und Mutter, denn den, der in deinen Armen liegt, loben die Engel," }
    - { from: 2, de: "und die Cherubim beten ihn an, wie es ihm gebührt, und die Seraphim ohne Unterlass." }
    - { from: 3, de: "Wir haben keine Zuversicht bei unserem Herrn Jesus Christus ohne deine Bitten und deine Fürsprache, du unser aller Herrin und Gebieterin, Gottesgebärerin." }
    - include: common/aspasmos-adam/ending

common/aspasmos-adam/greet-one-another:
  title: { de: "Aspasmos Adam: Grüßt einander", ar: "الأسبسمس الآدام: قبّلوا بقبلة مقدسة", en: "Aspasmos Adam: Greet one another" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/StandardTwo"
  rows:
    - { speaker: people, from: 1, de: "Grüßt einander mit einem heiligen Kuss. Reinigt eure Herzen von aller Bosheit." }
    - { from: 2, de: "Seid bereit für die Gabe Gottes, damit ihr diese Geheimnisse empfangt." }
    - { from: 3, de: "Durch sie erlangen wir Erbarmen und die Vergebung unserer Sünden, nach seinem großen Erbarmen." }
    - { from: 4, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst.", fix: { ar: { "..": "." } } }

common/aspasmos-adam/christ-our-saviour:
  title: { de: "Aspasmos Adam: Christus, unser Erlöser", ar: "الأسبسمس الآدام: أيها المسيح مخلصنا", en: "Aspasmos Adam: O Christ our Saviour" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/StandardThree"
  skip: { duplicate: "2,11-12" }
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Erlöser, mache uns deines heiligen Grußes in den Himmeln würdig." }
    - include: common/aspasmos-adam/ending

common/aspasmos-adam/covenant-thursday:
  title: { de: "Aspasmos Adam: Gründonnerstag", ar: "الأسبسمس الآدام: خميس العهد", en: "Aspasmos Adam: Covenant Thursday" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/CovenantThursday"
  rows:
    - { speaker: people, from: 1, de: "Das Brot des Lebens, das für uns vom Himmel herabkam, hat der Welt das Leben gegeben." }
    - { from: 2, de: "Du hast ihn ohne Befleckung geboren. Er gab uns seinen Leib und sein kostbares Blut, und wir leben in Ewigkeit." }
    - include: common/aspasmos-adam/ending

common/aspasmos-adam/ending:
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/AspasmosCont"
  skip: { duplicate: "1" }
  rows:
    - { include: euchologion/incense/cymbals/bishops, when: bishop }
    - { speaker: people, from: 10, de: "So lass uns dich mit den Cherubim und den Seraphim loben, rufen und sprechen:" }
    - { from: 11, de: "„Heilig, heilig, heilig bist du, Herr, Allherrscher. Himmel und Erde sind erfüllt von deiner Herrlichkeit und deiner Ehre.“" }

common/aspasmos-watos:
  title: { de: "Aspasmos Watos", ar: "الأسبسمس الواطس", en: "Aspasmos Watos" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/StandardOne"
  rows:
    - { rubric: { de: "Kann anstelle von „Die Cherubim beten dich an“ gesungen werden.", en: "May be sung in place of “The Cherubim worship You”.", ar: "يجوز ترتيله بدلًا من «الشاروبيم يسجدون لك»." } }
    - choose:
        - { include: feasts/nayrouz/liturgy/aspasmos-watos, key: nayrouz, inline: true, when: nayrouz-season }
        - { include: feasts/cross/liturgy/aspasmos-watos, key: cross, inline: true, when: cross }
        - { include: feasts/kiahk/liturgy/aspasmos-watos-2, key: kiahk-2, inline: true, when: tune:kiahk and kiahk-week-2 }
        - { include: feasts/kiahk/liturgy/aspasmos-watos-3, key: kiahk-3, inline: true, when: tune:kiahk and kiahk-week-3 }
        - { include: feasts/kiahk/liturgy/aspasmos-watos-1, key: kiahk-1, inline: true, when: tune:kiahk }
        - { include: feasts/nativity-paramoun/liturgy/aspasmos-watos, key: nativity-paramoun, inline: true, when: nativity-paramoun }
        - { include: feasts/nativity/liturgy/aspasmos-watos, key: nativity, inline: true, when: nativity-season }
        - { include: feasts/nativity/liturgy/aspasmos-watos-2, key: nativity-2, inline: true, when: nativity-season }
        - { include: feasts/theophany/liturgy/aspasmos-watos, key: theophany, inline: true, when: verses-of-theophany or theophany-paramoun }
        - { include: feasts/cana/liturgy/aspasmos-watos, key: cana, inline: true, when: cana }
        - { include: feasts/annunciation/liturgy/aspasmos-watos, key: annunciation, inline: true, when: annunciation }
        - { include: feasts/lent/liturgy/aspasmos-watos, key: lent, inline: true, when: great-lent and tune:lenten }
        - { include: feasts/palm-sunday/liturgy/aspasmos-watos, key: palm-sunday, inline: true, when: palm-sunday }
        - { include: feasts/resurrection/liturgy/aspasmos-watos, key: resurrection, inline: true, when: verses-of-resurrection }
        - { include: feasts/ascension/liturgy/aspasmos-watos, key: ascension, inline: true, when: verses-of-ascension }
        - { include: feasts/pentecost/liturgy/aspasmos-watos, key: pentecost, inline: true, when: pentecost }
        - { include: common/aspasmos-watos/beautiful-dove, inline: true, when: verses-of-st-mary }
        - { include: common/aspasmos-watos/lord-of-hosts, inline: true }
        - { include: common/aspasmos-watos/with-the-angels, inline: true }
    - { speaker: people, from: 4, de: "„Heilig, heilig, heilig ist der Herr Zebaot. Erfüllt sind Himmel und Erde von deiner heiligen Herrlichkeit.“" }

common/aspasmos-watos/lord-of-hosts:
  title: { de: "Aspasmos Watos: Herr, Gott der Mächte", ar: "الأسبسمس الواطس: أيها الرب إله القوات", en: "Aspasmos Watos: O Lord, God of hosts" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/StandardOne"
  rows:
    - { speaker: people, from: 1, de: "Herr, Gott der Mächte, wende dich her und blicke vom Himmel herab. Sieh diesen Weinstock an und nimm dich seiner an. Richte ihn auf und festige ihn, den deine Rechte gepflanzt hat." }
    - include: common/aspasmos-watos/ending

common/aspasmos-watos/with-the-angels:
  title: { de: "Aspasmos Watos: Lasst uns mit den Engeln loben", ar: "الأسبسمس الواطس: فلنسبح مع الملائكة", en: "Aspasmos Watos: Let us praise with the angels" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/StandardTwo"
  skip: { duplicate: "2-3" }
  rows:
    - { speaker: people, from: 1, de: "Lasst uns mit den Engeln und den himmlischen Ordnungen ihn loben: den Vater und den Sohn und den Heiligen Geist.", fix: { cop: { "ⲣⲁⲛⲓⲛ": "ⲣⲁⲛⲓⲟⲛ" } } }
    - include: common/aspasmos-watos/ending

common/aspasmos-watos/beautiful-dove:
  title: { de: "Aspasmos Watos: Maria, die schöne Taube", ar: "الأسبسمس الواطس: مريم الحمامة الحسنة", en: "Aspasmos Watos: Mary, the beautiful dove" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/StandardThree"
  skip: { duplicate: "2-4" }
  rows:
    - { speaker: people, from: 1, de: "Maria, du schöne Taube, Maria, Gottesgebärerin, Maria, Mutter Jesu Christi: Dein, o Christus, ist die Herrlichkeit und die Macht." }
    - include: common/aspasmos-watos/ending

common/aspasmos-watos/ending:
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/StandardOne"
  sources: { c: "copticio:incense/conclusion" }
  skip: { duplicate: "3" }
  rows:
    - { speaker: people, from: 2, de: "Halleluja, Halleluja, Halleluja." }
    - { from: "c:5", de: "Segne die Lüfte des Himmels, die Wasser des Flusses, die Saaten und die Kräuter.", when: tune:annual }
    - { from: "c:6", de: "Dein Erbarmen und dein Friede seien eine Mauer für dein Volk.", when: tune:annual }
    - { from: "c:7", de: "Erlöse uns und erbarme dich unser.", fix: { ar: { "\"": "" } } }
