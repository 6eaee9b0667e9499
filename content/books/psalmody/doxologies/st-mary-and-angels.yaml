unused:
  "7tunes:Doxologies/StMary": duplicate
  "7tunes:Doxologies/StMaryMatins": duplicate
  "7tunes:Doxologies/ArchangelMichael": duplicate
  "coptish:psalmody/10-doxology-st-mary": duplicate
  "coptish:psalmody/11-doxology-archangel-michael": duplicate

psalmody/doxologies/st-mary-vespers:
  title: { de: "Heilige Jungfrau Maria, am Abend", ar: "ذكصولوجية العذراء في عشية", en: "St Mary, at Vespers", cop: "Ⲉⲣⲉ ⲡ̀ⲥⲟⲗⲥⲉⲗ" }
  source: "7tunes:Doxologies/StMaryVespers"
  sources: { b: "copticio:tasbeha/virgin-mary-doxology" }
  skip: { duplicate: "5-6" }
  rows:
    - { speaker: people, from: 1, de: "Der Schmuck Marias ist in den Himmeln droben, zur Rechten ihres Geliebten; sie bittet ihn für uns," }
    - { from: 2, de: "wie David im Psalm gesagt hat: „Die Königin steht zu deiner Rechten, o König.“", fix: { cop: { "ⲉ̀ⲧⲁϩⲃϥϫⲟⲥ": "ⲉ̀ⲧⲁϥϫⲟⲥ" } } }
    - { from: 3, de: "Salomo nennt sie im Lied der Lieder: „Meine Schwester und meine Freundin, meine wahre Stadt Jerusalem.“" }
    - { from: 4, de: "Denn mit vielen hohen Namen hat er auf sie hingewiesen: „Komm heraus aus deinem Garten, du erlesener Wohlgeruch.“" }
    - { from: "b:5", de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: "b:6", de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-mary-midnight:
  title: { de: "Heilige Jungfrau Maria, um Mitternacht", ar: "ذكصولوجية العذراء في نصف الليل", en: "St Mary, at Midnight", cop: "Ⲧⲉⲙⲉⲧⲛⲓϣϯ" }
  source: "copticio:tasbeha/virgin-mary-doxology"
  rows:
    - { speaker: people, from: 1, de: "Deine Größe, o Maria, du unbefleckte Jungfrau, gleicht der Höhe der Palme, von der Salomo gesprochen hat." }
    - { from: 2, de: "Du bist die Quelle lebendigen Wassers, die vom Libanon fließt; aus ihr ist uns die Gnade der Gottheit entsprungen." }
    - { from: 3, de: "Du hast uns Immanuel geboren aus deinem jungfräulichen Schoß; er hat uns zu Erben im Himmelreich gemacht." }
    - { from: 4, de: "Die Verheißung, die er unserem Vater, dem Patriarchen, gegeben hatte, dem König David: Er ist gekommen und hat sie uns erfüllt." }
    - { from: 5, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: 6, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/st-mary-matins:
  title: { de: "Heilige Jungfrau Maria, am Morgen", ar: "ذكصولوجية العذراء في باكر", en: "St Mary, at Matins", cop: "Ⲱⲟⲩⲛⲓⲁϯ ⲛ̀ⲑⲟ" }
  source: "coptish:doxologies/03-st-mary"
  rows:
    - { speaker: people, from: 1, de: "Selig bist du, Maria, du Weise und Züchtige, du zweites Zelt, du geistlicher Schatz," }
    - { from: 2, de: "du reine Turteltaube, die in unserem Land gerufen hat und uns eine Frucht des Geistes erblühen ließ," }
    - { from: 3, de: "des Geistes, des Trösters, der auf deinen Sohn herabkam über den Wassern des Jordan, nach dem Vorbild Noahs." }
    - { from: 4, de: "Denn jene Taube hat uns den Frieden Gottes verkündet, der den Menschen zuteilwurde." }
    - { from: 5, de: "Auch du, unsere Hoffnung, du geistige Turteltaube, hast uns das Erbarmen gebracht und es in deinem Schoß getragen:" }
    - { from: 6, de: "Das ist Jesus, der aus dem Vater Gezeugte. Er wurde uns aus dir geboren und hat unser Geschlecht befreit.", fix: { cop: { "ⲡⲉⲛϫⲉⲛⲟⲥ": "ⲡⲉⲛⲅⲉⲛⲟⲥ" } } }
    - { from: 7, de: "Dies wollen wir zuerst aus unserem Herzen sagen und danach auch mit unserer Zunge rufen und sprechen:" }
    - { from: 8, de: "Unser Herr Jesus Christus, schaffe dir in uns einen Tempel deines Heiligen Geistes, in dem man dich verherrlicht." }
    - { from: 9, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: 10, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe.", fix: { cop: { "ϯⲡ̀ⲣⲟⲥⲁⲧⲁⲧⲏⲥ": "ϯⲡ̀ⲣⲟⲥⲧⲁⲧⲏⲥ" } } }

psalmody/doxologies/michael:
  title: { de: "Erzengel Michael", ar: "ذكصولوجية الملاك ميخائيل", en: "Archangel Michael" }
  source: "coptish:doxologies/04-archangel-michael"
  rows:
    - { speaker: people, from: 1, de: "Michael, der Fürst der Himmlischen, ist der Erste in den Rängen der Engel und dient vor dem Herrn.", fix: { cop: { "ⲛ̀ϣⲟⲣ:": "ⲛ̀ϣⲟⲣⲡ:" } } }
    - { from: 2, de: "Gott sendet uns sein Erbarmen und seine Barmherzigkeit auf die Bitten Michaels, des großen Erzengels." }
    - { from: 3, de: "Die Früchte reifen durch das Flehen Michaels, denn er ist Gott nahe und bittet für uns." }
    - { from: 4, de: "Jede gute Gabe und jedes vollkommene Geschenk kommt zu uns von oben, vom Vater der Lichter." }
    - { from: 5, de: "Lasst uns loben, verherrlichen und anbeten die Heilige Dreifaltigkeit, die wesensgleich ist und in Ewigkeit bleibt." }
    - { from: 6, de: "Tritt für uns ein, o heiliger Erzengel Michael, Fürst der Himmlischen, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/gabriel:
  title: { de: "Erzengel Gabriel", ar: "ذكصولوجية الملاك غبريال", en: "Archangel Gabriel" }
  source: "7tunes:Doxologies/ArchangelGabriel"
  rows:
    - { speaker: people, from: 1, de: "Den Engel Gabriel sah Daniel, wie er auf seinen Füßen an den Ufern des Flusses stand." }
    - { from: 2, de: "Er streckte seine rechte Hand zum Himmel empor und schwor bei dem Höchsten, der in Ewigkeit ist:" }
    - { from: 3, de: "„Von einer Zeit zu einer Zeit und bis zu einer halben Zeit, bis zur Erfüllung der Gesichte: Ich werde sie dir kundtun.“" }
    - { from: 4, de: "Tritt für uns ein, heiliger Erzengel Gabriel, du Freudenbote, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲡⲓϥⲁⲓϣⲉⲛⲛⲟϥⲓ": "ⲡⲓϥⲁⲓϣⲉⲛⲛⲟⲩϥⲓ" } } }

psalmody/doxologies/raphael:
  title: { de: "Erzengel Raphael", ar: "ذكصولوجية الملاك رافائيل", en: "Archangel Raphael" }
  source: "7tunes:Doxologies/ArchangelRaphael"
  rows:
    - { speaker: people, from: 1, de: "Alle Geschlechter, die es von Adam bis heute gab, finden in Raphael eine Schutzmauer für die Menschheit." }
    - { from: 2, de: "Jedem einzelnen der Richter, der Propheten, der Frommen und der gerechten Könige war er ein Beistand." }
    - { from: 3, de: "Unseren heiligen Vätern, den Aposteln, wies er den Weg, bis sie den Erdkreis zur Erkenntnis der Wahrheit zurückgeführt hatten." }
    - { from: 4, de: "Die Kämpfer und Märtyrer unseres Herrn Jesus Christus verließ er niemals, bis sie die unverwelkliche Krone trugen.", fix: { cop: { "ⲉ̀ⲩⲟⲗ": "ⲉ̀ⲃⲟⲗ" } } }
    - { from: 5, de: "Auch die erwählten Asketen, die in den Wüsten umherzogen, umgab Raphael, bis sie ihr Leben vollendet hatten." }
    - { from: 6, de: "Der Engel des Herrn umgibt alle, die ihn fürchten; er behütet sie und rettet sie." }
    - { from: 7, de: "Lasst uns die heilige, wesensgleiche Dreifaltigkeit verherrlichen, damit sie uns vor den Versuchungen bewahre." }
    - { from: 8, de: "Tritt für uns ein, heiliger Erzengel Raphael, du Freude der Herzen, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/four-creatures:
  title: { de: "Die vier körperlosen Wesen", ar: "ذكصولوجية الأربعة الحيوانات غير المتجسدين", en: "The four bodiless creatures" }
  source: "7tunes:Doxologies/FourIncorporealCreatures"
  rows:
    - { speaker: people, from: 1, de: "Die vier körperlosen Wesen tragen den Wagen Gottes: ein Löwengesicht und ein Stiergesicht, ein Menschengesicht und ein Adlergesicht.", fix: { cop: { "Ⲫ̀ⲛⲟⲩϯ ⲟⲩϩⲟ ⲙ̀ⲙⲟⲓ": "Ⲫ̀ⲛⲟⲩϯ: ⲟⲩϩⲟ ⲙ̀ⲙⲟⲩⲓ" } } }
    - { from: 2, de: "Sie sind auch voller Augen, vorn und hinten; sechs Flügel hat das eine und sechs Flügel das andere.", fix: { cop: { "ⲛⲉⲙ ⲛ̀ⲧⲉⲛϩ": "ⲛⲉⲙ ⲥⲟⲟⲩ ⲛ̀ⲧⲉⲛϩ" } } }
    - { from: 3, de: "Mit zweien bedecken sie ihr Gesicht, mit zweien bedecken sie ihre Füße, und mit den anderen zweien fliegen sie, rufen und sprechen:" }
    - { from: 4, de: "Heilig, heilig, heilig ist der Herr Zebaoth. Himmel und Erde sind erfüllt von deiner Herrlichkeit und deiner Ehre." }
    - { from: 5, de: "Auch wir loben mit ihnen, mit Stimmen, die nicht verstummen: Heilig, heilig, heilig bist du, o Herr." }
    - { from: 6, de: "Tretet für uns ein, ihr vier körperlosen Wesen, ihr feuerflammenden Diener, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/twenty-four-priests:
  title: { de: "Die vierundzwanzig Ältesten", ar: "ذكصولوجية الأربعة والعشرين قسيسًا", en: "The twenty-four priests" }
  source: "7tunes:Doxologies/TwentyFourPriests"
  rows:
    - { speaker: people, from: 1, de: "Groß ist die Ehre der körperlosen Heiligen, der Priester der Wahrheit, der vierundzwanzig Ältesten." }
    - { from: 2, de: "Denn sie sind Gott nahe und stehen vor seinem Thron; sie loben ihn ohne Unterlass bei Tag und bei Nacht.", fix: { cop: { "ⲉ̀ϧ9ⲟⲩⲛ": "ⲉ̀ϧⲟⲩⲛ" } } }
    - { from: 3, de: "Sie sitzen auf vierundzwanzig Thronen, mit Kronen auf ihren Häuptern und goldenen Schalen in ihren Händen, voll erlesenen Weihrauchs." }
    - { from: 4, de: "Das sind die Gebete der Heiligen auf Erden, die sie dem wahren Lamm darbringen.", fix: { cop: { "ⲡⲓϩⲏⲃ": "ⲡⲓϩⲓⲏⲃ" } } }
    - { from: 5, de: "Für alle, die ihre Namen bekannt machen, solange sie auf Erden sind, werden sie den Herrn bitten, denn sie sind Gott nahe." }
    - { from: 6, de: "Tretet für uns ein, ihr Priester der Wahrheit, ihr vierundzwanzig Ältesten, dass er uns unsere Sünden vergebe." }

psalmody/doxologies/heavenly-hosts:
  title: { de: "Alle Himmlischen", ar: "ذكصولوجية السمائيين", en: "All the heavenly hosts" }
  source: "7tunes:Doxologies/Heavenlies"
  rows:
    - { speaker: people, from: 1, de: "Sieben Erzengel stehen lobsingend vor dem Allherrscher und dienen dem verborgenen Geheimnis." }
    - { from: 2, de: "Michael ist der erste, Gabriel ist der zweite, Raphael ist der dritte, nach dem Bild der Dreifaltigkeit." }
    - { from: 3, de: "Suriel, Sedakiel, Sarathiel und Ananiel, diese großen, heiligen Lichtträger, bitten ihn für die Schöpfung." }
    - { from: 4, de: "Die Cherubim und die Seraphim, die Throne, die Herrschaften und die Mächte, die vier körperlosen Wesen, die den Wagen Gottes tragen," }
    - { from: 5, de: "und die vierundzwanzig Ältesten in der Kirche der Erstgeborenen loben ihn ohne Unterlass, rufen und sprechen:" }
    - { from: 6, de: "Heiliger Gott, die Kranken heile. Heiliger Starker, den Entschlafenen, o Herr, schenke Ruhe." }
    - { from: 7, de: "Heiliger Unsterblicher, segne dein Erbe. Dein Erbarmen und dein Friede seien eine Schutzmauer für dein Volk." }
    - { from: 8, de: "Heilig, heilig, heilig ist der Herr Zebaoth. Himmel und Erde sind erfüllt von deiner Herrlichkeit und deiner Ehre." }
    - { from: 9, de: "Wenn sie das Halleluja sprechen, antworten ihnen die Himmlischen: Heilig. Amen. Halleluja. Die Ehre gehört unserem Gott." }
    - { from: 10, de: "Tretet für uns ein, ihr Heere der Engel und ihr himmlischen Ordnungen, dass er uns unsere Sünden vergebe." }
