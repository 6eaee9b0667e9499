unused:
  "7tunes:Praises/MorningDoxology/*": duplicate

psalmody/morning/greetings:
  title: { de: "Morgendoxologie", ar: "ذكصولوجية باكر", en: "Morning doxology", cop: "Ⲧⲉⲛⲟⲩⲱϣⲧ" }
  hymn: true
  source: "copticio:tasbeha/morning-doxology"
  skip: { heading: "11,34,47,52,56,60,64" }
  rows:
    - { speaker: people, from: 1, de: "Wir beten den Vater und den Sohn und den Heiligen Geist an. Sei gegrüßt, Kirche, du Haus der Engel." }
    - { from: 2, de: "Sei gegrüßt, Jungfrau, die unseren Erlöser geboren hat. Sei gegrüßt, Gabriel, der ihr die frohe Botschaft brachte." }
    - { from: 3, de: "Sei gegrüßt, Michael, du Erzengel. Seid gegrüßt, ihr vierundzwanzig Ältesten." }
    - { from: 4, de: "Seid gegrüßt, ihr Cherubim. Seid gegrüßt, ihr Seraphim. Seid gegrüßt, all ihr himmlischen Ordnungen." }
    - { from: 5, de: "Sei gegrüßt, Johannes, du großer Vorläufer. Seid gegrüßt, ihr zwölf Apostel." }
    - { from: 6, de: "Sei gegrüßt, unser Vater Markus, du Evangelist, du Zerstörer der Götzen." }
    - { from: 7, de: "Sei gegrüßt, Stephanus, du erster Märtyrer. Sei gegrüßt, Georg, du Morgenstern." }
    - { from: 8, de: "Sei gegrüßt, du ganzer Chor der Märtyrer. Seid gegrüßt, Anba Antonius und ihr drei mit Namen Makarius." }
    - { from: 9, de: "Sei gegrüßt, du ganzer Chor der Kreuzträger. Seid gegrüßt, all ihr Heiligen, die dem Herrn gefallen haben." }
    - { from: 10, de: "Durch ihre Gebete, o Christus, unser König, erweise uns Erbarmen in deinem Reich." }

psalmody/morning/true-light:
  title: { de: "An Christus, das wahre Licht", ar: "أيها النور الحقيقي (ذكصولوجية باكر)", en: "To Christ, the true light", cop: "Ⲡⲓⲟⲩⲱⲓⲛⲓ ⲛ̀ⲧⲁⲫ̀ⲙⲏⲓ" }
  hymn: true
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 12, de: "O wahres Licht, das jeden Menschen erleuchtet, der in die Welt kommt," }
    - { from: 13, de: "du bist in deiner Menschenliebe in die Welt gekommen, und die ganze Schöpfung jubelte über dein Kommen." }
    - { from: 14, de: "Du hast Adam aus der Verführung erlöst und Eva von den Wehen des Todes befreit.", note: "Follows the Coptic; the Agpeya words this verse differently." }
    - { from: 15, de: "Du hast uns den Geist der Kindschaft gegeben; wir loben und preisen dich mit deinen Engeln.", fix: { ar: { "النبوة": "البنوة" } } }
    - { from: 16, de: "Wenn die Morgenstunde zu uns kommt, o Christus, unser Gott, du wahres Licht," }
    - { from: 17, de: "dann sollen die Gedanken des Lichts in uns aufgehen, und die Finsternis der Leidenschaften soll uns nicht bedecken,", note: "Follows the Coptic; the Agpeya words this verse differently." }
    - { from: 18, de: "damit wir dich im Geist mit David loben, zu dir rufen und sprechen:", note: "Follows the Coptic; the Agpeya words this verse differently." }
    - { from: 19, de: "„Meine Augen kamen der Morgenfrühe zuvor, um über all deine Worte nachzusinnen.“" }
    - { from: 20, de: "Höre unsere Stimme nach deinem großen Erbarmen und errette uns, Herr, unser Gott, nach deiner Barmherzigkeit." }
    - { from: 21, de: "O Gott, der du für uns sorgst und Gutes tust, der du deine Erwählten wohl leitest," }
    - { from: 22, de: "du starker Lenker derer, die zu dir fliehen, du sehnst dich danach, dass alle gerettet werden und das Heil erlangen." }
    - { from: 23, de: "In deiner Güte hast du uns die Nacht bereitet; schenke uns diesen Tag, dass wir ohne Sünde seien," }
    - { from: 24, de: "damit wir würdig werden, unsere Hände vor deinem Angesicht zu dir zu erheben, ohne Zorn und böse Gedanken." }
    - { from: 25, de: "An diesem Morgen ebne unseren Eingang und unseren Ausgang in der Freude deines Schutzes," }
    - { from: 26, de: "damit wir jeden Tag deine Gerechtigkeit verkünden und deine Macht loben mit dem Propheten David:" }
    - { from: 27, de: "„In deinem Frieden, o Christus, unser Erlöser, haben wir geschlafen und sind aufgestanden, denn auf dich haben wir gehofft." }
    - { from: 28, de: "Siehe, was ist so gut und was so lieblich wie die Eintracht von Brüdern, die beisammen wohnen?“" }
    - { from: 29, de: "Sie stimmen überein in wahrer Liebe nach dem Evangelium, wie die Apostel." }
    - { from: 30, de: "Das ist wie das Salböl auf dem Haupt Christi, das auf den Bart herabfließt bis hinunter zu den Füßen." }
    - { from: 31, de: "Es salbt Tag für Tag die Alten und die Kinder, die Jünglinge und die Diener.", fix: { ar: { "والفتيات": "والفتيان" } } }
    - { from: 32, de: "Sie hat der Heilige Geist zusammengestimmt wie eine Harfe, und sie preisen Gott allezeit" }
    - { from: 33, de: "mit Psalmen, Lobgesängen und geistlichen Liedern, bei Tag und bei Nacht, mit einem Herzen, das nicht verstummt." }

psalmody/morning/virgin:
  title: { de: "An die Jungfrau", ar: "أنت يا أم النور (ذكصولوجية باكر)", en: "To the Virgin" }
  hymn: true
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 35, de: "Du, Mutter des Lichts, ehrwürdige Gottesgebärerin, hast das unfassbare Wort getragen." }
    - { from: 36, de: "Nachdem du ihn geboren hattest, bist du Jungfrau geblieben. Mit Lobgesängen und Lobpreisungen erheben wir dich." }
    - { from: 37, de: "Denn nach seinem Willen und dem Wohlgefallen seines Vaters und des Heiligen Geistes ist er gekommen und hat uns erlöst." }
    - { from: 38, de: "Und auch wir bitten, dass wir auf deine Fürsprache Erbarmen erlangen bei dem Menschenliebenden." }
    - { from: 39, de: "Der erlesene Weihrauch deiner Jungfräulichkeit stieg empor zum Thron des Vaters," }
    - { from: 40, de: "köstlicher als der Weihrauch der Cherubim und der Seraphim, o Jungfrau Maria." }
    - { from: 41, de: "Sei gegrüßt, du neuer Himmel, den der Vater geschaffen und zur Ruhestätte seines geliebten Sohnes gemacht hat." }
    - { from: 42, de: "Sei gegrüßt, du königlicher Thron dessen, der von den Cherubim getragen wird." }
    - { from: 43, de: "Sei gegrüßt, du Fürsprecherin unserer Seelen; denn du bist wahrhaft der Stolz unseres Geschlechts." }
    - { from: 44, de: "Tritt für uns ein, du Gnadenvolle, vor unserem Erlöser, unserem Herrn Jesus Christus," }
    - { from: 45, de: "dass er uns im rechten Glauben festige und uns die Vergebung unserer Sünden schenke." }
    - { from: 46, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden." }

psalmody/morning/angels:
  title: { de: "An die Engel", ar: "للملائكة", en: "To the angels" }
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 48, de: "Tausendmal Tausende und zehntausendmal Zehntausende von Erzengeln und heiligen Engeln", fix: { ar: { "مُقدسيين": "مقدسين" } } }
    - { from: 49, de: "stehen vor dem Thron des Allherrschers, rufen und sprechen:" }
    - { from: 50, de: "„Heilig, heilig, heilig in Wahrheit. Die Herrlichkeit und die Ehre gebühren der Dreifaltigkeit.“" }
    - { from: 51, de: "Auf die Fürsprache des ganzen Chores der Engel, o Herr, schenke uns die Vergebung unserer Sünden." }

psalmody/morning/apostles:
  title: { de: "An die Apostel", ar: "للرسل", en: "To the apostles" }
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 53, de: "Unsere Väter, die Apostel, verkündeten unter den Völkern das Evangelium Jesu Christi." }
    - { from: 54, de: "Ihr Schall ging hinaus über die ganze Erde, und ihre Worte gelangten bis an die Enden des Erdkreises." }
    - { from: 55, de: "Durch die Gebete meiner Herren und Väter, der Apostel, o Herr, schenke uns die Vergebung unserer Sünden." }

psalmody/morning/martyrs:
  title: { de: "An die Märtyrer", ar: "للشهداء", en: "To the martyrs" }
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 57, de: "Unverwelkliche Kronen hat der Herr dem ganzen Chor der Märtyrer aufgesetzt." }
    - { from: 58, de: "Er hat sie bewahrt und gerettet, weil sie zu ihm flohen, und sie feierten mit ihm in seinem Reich." }
    - { from: 59, de: "Durch die Gebete des ganzen Chores der Märtyrer, o Herr, schenke uns die Vergebung unserer Sünden." }

psalmody/morning/saints:
  title: { de: "An die Heiligen", ar: "للقديسين", en: "To the saints" }
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 61, de: "Deine Heiligen preisen dich und reden von der Herrlichkeit deines Reiches." }
    - { from: 62, de: "Dein Reich, mein Gott, ist ein ewiges Reich, und deine Herrschaft währt durch alle Geschlechter." }
    - { from: 63, de: "Durch die Gebete des ganzen Chores der Kreuzträger, der Frommen und der Gerechten, o Herr, schenke uns die Vergebung unserer Sünden." }

psalmody/morning/fathers:
  title: { de: "An die Propheten und Patriarchen", ar: "للأنبياء والبطاركة", en: "To the prophets and patriarchs" }
  source: "copticio:tasbeha/morning-doxology"
  rows:
    - { speaker: people, from: 65, de: "Sei gegrüßt, Elija, du enthaltsamer Prophet, und Elischa, sein erwählter Jünger." }
    - { from: 66, de: "Der große Verkünder im Land Ägypten ist der Apostel Markus, sein erster Lenker.", fix: { cop: { "ⲛ̀ⲛⲉϥⲉⲣϩⲉⲙⲓ": "ⲛ̀ⲣⲉϥⲉⲣϩⲉⲙⲓ" } } }
    - { from: 67, de: "Du bist die Mutter Gottes, o Jungfrau Maria. Bitte ihn für uns, dass er sich unseres Geschlechts erbarme." }
    - { from: 68, de: "Der große Patriarch, unser Vater Anba Severus, hat mit seinen heiligen Lehren unseren Geist erleuchtet." }
    - { from: 69, de: "Unser Vater, der Bekenner Anba Dioskorus, kämpfte für den Glauben gegen die Irrlehrer." }
    - { from: 70, de: "Und alle unsere Väter, die dem Herrn gefallen haben: Ihr heiliger Segen sei uns ein Wächter." }
    - { from: 71, de: "Durch ihre Gebete schenke uns, o Gott, die Vergebung unserer Sünden, und gib uns Erlösung." }
