psalmody/kiahk/linked/part-1:
  title: { de: "Erklärung in Kettenversen zum 1. Teil", ar: "التفسير المعقب الأول", en: "Explanation of part 1 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab1"
  skip: { duplicate: 9 }
  rows:
    - { speaker: people, from: 1, de: "Ich will dich loben, Herr des Erbarmens, ich will dein Heil suchen. Gib mir Einsicht nach deinem Erbarmen; vergib mir meine Torheit.", fix: { cop: { "ⲭⲱ ⲛⲏ ": "ⲭⲱ ⲛⲏⲓ " } } }
    - { from: 2, de: "Vergib mir meine Torheit, erleuchte mein Herz, damit ich die Ehre dieser Braut ausspreche, der Unbefleckten und Ehrwürdigen.", fix: { cop: { "Ⲭⲱ ⲛⲏ ": "Ⲭⲱ ⲛⲏⲓ " } } }
    - { from: 3, de: "Die Unbefleckte und Ehrwürdige, die wahre Königin, reich an Ehre, ist die Jungfrau, die Gottesgebärerin." }
    - { from: 4, de: "Die Jungfrau, die Gottesgebärerin, hat uns Gott gebracht, getragen auf ihren Schultern, nach seinem Heilsplan." }
    - { from: 5, de: "Nach seinem Heilsplan und seiner großen Weisheit trug ihn Maria, und doch verließ er seinen Thron nicht." }
    - { from: 6, de: "Und doch verließ er seinen Thron nicht, hoch über den Engeln, während er im Schoß der Jungfrau lag. Was ist dies für ein Wunder!", fix: { cop: { ".:": ":" } } }
    - { from: 7, de: "Was ist dies für ein Wunder und welch mächtiges Geheimnis: Gott hat seinen Sohn gesandt um seiner Güte willen." }
    - { from: 8, de: "Um seiner Güte willen nahm er Fleisch an aus der Jungfrau; darum freut sich mit ihr die ganze Schöpfung." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/refrain:
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab1"
  rows:
    - { speaker: people, from: 9, de: "Wir verherrlichen dich, o Getreue, die das Wort des Vaters trägt: Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir." }

psalmody/kiahk/linked/part-2:
  title: { de: "Erklärung in Kettenversen zum 2. Teil", ar: "التفسير المعقب الثاني", en: "Explanation of part 2 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab2"
  skip: { duplicate: 10 }
  rows:
    - { speaker: people, from: 1, de: "Sende mir dein großes Erbarmen, Herr, Gott meines Heils, und schweige nicht vor mir, denn meine Sünden sind zahlreich geworden." }
    - { from: 2, de: "Denn meine Sünden sind zahlreich geworden; ich habe keine guten Werke und keine Tränen, ich habe keine Zuversicht.", fix: { cop: { "ⲩⲒ̀": "ⲩⲓ̀" } } }
    - { from: 3, de: "Ich habe keine Zuversicht außer der großen Fürsprache meiner Herrin und Gebieterin Maria, der Ehrwürdigen und Reinen." }
    - { from: 4, de: "Zu der Ehrwürdigen und Reinen wurde der Engel Gabriel gesandt, und er grüßte sie.", fix: { cop: { ".:": ":" } } }
    - { from: 5, de: "Er grüßte sie mit der Freude der Welt und sprach so: „Sei gegrüßt, du Gnadenvolle.“", fix: { cop: { ".:": ":" } } }
    - { from: 6, de: "Sei gegrüßt, du Gnadenvolle, sei gegrüßt, o Getreue, denn du hast Gnade gefunden, denn du hast das Wort getragen.", fix: { cop: { ".:": ":" } } }
    - { from: 7, de: "Denn du hast das Wort getragen, den Sohn, den Schöpfer; er ist deine Frucht, die uns frei gemacht hat.", fix: { cop: { " .:": ":" } } }
    - { from: 8, de: "Er hat uns frei gemacht von der alten Knechtschaft, denn er ist unser Gott von Anbeginn; du hast ihn leiblich geboren.", fix: { cop: { ".:": ":" } } }
    - { from: 9, de: "Du hast ihn leiblich geboren auf Erden, ohne Schmerz; er hat uns mit seinen Engeln versöhnt nach seiner Güte.", fix: { cop: { " .:": ":" } } }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-3:
  title: { de: "Erklärung in Kettenversen zum 3. Teil", ar: "التفسير المعقب الثالث", en: "Explanation of part 3 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab3"
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Denn du bist barmherzig, Herr, Gott, du Erbarmer; ich aber bin ein törichter Mensch, ein großer Sünder." }
    - { from: 2, de: "Ein großer Sünder bin ich, voller Heuchelei, doch ich vertraue auf dein Angesicht: Schenke mir Umkehr." }
    - { from: 3, de: "Schenke mir Umkehr und tilge meine Missetaten durch das Gebet der Heiligen, der unvermählten Braut." }
    - { from: 4, de: "Auf die unvermählte Braut kam der Geist, der Tröster, und bereitete sie zur Wohnung des Bräutigams." }
    - { from: 5, de: "Zur Wohnung des Bräutigams: Er ist das Wort, unser wahrer Gott, der Schöpfer der Zeiten." }
    - { from: 6, de: "Der Schöpfer der Zeiten kam und nahm einen Leib an, um uns, sein Volk, zu retten, denn er ist unser König." }
    - { from: 7, de: "Denn er ist unser König; sein Reich hat kein Ende. Er bleibt und herrscht über das Haus Jakob in Ewigkeit." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-4:
  title: { de: "Erklärung in Kettenversen zum 4. Teil", ar: "التفسير المعقب الرابع", en: "Explanation of part 4 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab4"
  skip: { duplicate: 9 }
  rows:
    - { speaker: people, from: 1, de: "Gebieter und Lenker, du kennst ja die Schwachheit der Menschen, denn du hast mich geschaffen." }
    - { from: 2, de: "Denn du hast mich geschaffen, und du kennst mich. Ich flehe dich an, erhöre mich; sei auf meine Hilfe bedacht." }
    - { from: 3, de: "Sei auf meine Hilfe bedacht, vergib mir meine Missetaten um des arglosen Lammes willen, Marias, der Gottesgebärerin." }
    - { from: 4, de: "Maria, die Gottesgebärerin, ist die Wurzel und das Geschlecht des Sängers David, die Wohnung der Reinheit.", fix: { cop: { "ⲧⲟⲕⲟϭ": "ⲧⲟⲕⲟⲥ" } } }
    - { from: 5, de: "Die Wohnung der Reinheit ist sie und die Mutter des Schöpfers, unseres Gottes, der sich erniedrigte und Knechtsgestalt annahm.", fix: { cop: { "ⲧⲁⲩⲑⲉⲃ": "ⲧⲁϥⲑⲉⲃ" } } }
    - { from: 6, de: "Er nahm Knechtsgestalt an, um seinen Knecht Adam zu erlösen und alle Geknechteten; nach seinem Erbarmen hat er sie gerettet." }
    - { from: 7, de: "Nach seinem Erbarmen hat er sie gerettet aus der schlimmen Knechtschaft dessen, der über sie herrschte durch den Rat der Schlange." }
    - { from: 8, de: "Durch den Rat der Schlange ist der erste Adam gestürzt; durch Maria wurde er wieder in seine Herrschaft eingesetzt." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-5:
  title: { de: "Erklärung in Kettenversen zum 5. Teil", ar: "التفسير المعقب الخامس", en: "Explanation of part 5 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab5"
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Um deines Namens willen, Herr, zürne deiner Schöpfung nicht auf ewig, sondern blicke nach deinem Erbarmen herab mit dem Auge deiner Barmherzigkeit." }
    - { from: 2, de: "Mit dem Auge deiner Barmherzigkeit blicke auf mich, o Erbarmer; erleuchte mein Herz, erfülle es mit deiner Weisheit.", fix: { cop: { "ⲥⲟⲃⲓⲁ": "ⲥⲟⲫⲓⲁ" }, ar: { "رحمتك": "حكمتك" } } }
    - { from: 3, de: "Erfülle es mit deiner Weisheit, damit ich das Lob meiner arglosen Herrin singe, Marias, der wahren Braut.", fix: { cop: { "ⲥⲟⲃⲓⲁ": "ⲥⲟⲫⲓⲁ" }, ar: { "رحمتك": "حكمتك" } } }
    - { from: 4, de: "Maria, die wahre Braut, ist wahrhaft der zweite Himmel: Die Sonne der Gerechtigkeit ist uns aus ihr aufgegangen.", fix: { cop: { "ⲙ̀ⲙⲁ̅ϯ": "ⲙ̀ⲙⲁϩⲥ̀ⲛⲟⲩϯ" } } }
    - { from: 5, de: "Aus ihr ist uns der aufgegangen, der am Anfang die ganze Schöpfung erschuf: Das ist Jesus Christus." }
    - { from: 6, de: "Das ist Jesus Christus, wahrhaft die Sonne der Gerechtigkeit, die den Gläubigen aufgegangen ist aus dem Schoß der Jungfrau.", fix: { cop: { "Ⲉ̀ⲧⲉ ⲉ̀ⲧⲉ": "Ⲉ̀ⲧⲉ" }, ar: { "المؤمنين": "للمؤمنين" } } }
    - { from: 7, de: "Aus dem Schoß der Jungfrau wurde er ohne Schmerz geboren; er hat sein Volk aus der Hand seiner Feinde gerettet." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-6:
  title: { de: "Erklärung in Kettenversen zum 6. Teil", ar: "التفسير المعقب السادس", en: "Explanation of part 6 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab6"
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Zahlreich sind meine Verfehlungen und die Flecken meines Leibes, gering sind meine Tugenden. Mein Gott, verlass mich nicht." }
    - { from: 2, de: "Mein Gott, verlass mich nicht, sondern führe mich zu dir zurück, dass ich deinen Willen tue, um deiner Heiligen willen." }
    - { from: 3, de: "Um deiner Heiligen willen, Marias, deiner Ruhestätte: Du hast es deinem Knecht Mose geboten, und er schuf ihr Vorbild." }
    - { from: 4, de: "Er schuf ihr Vorbild genau nach deinem Gebot, denn er machte eine Lade aus Mandelholz." }
    - { from: 5, de: "Aus Mandelholz, dazu den goldenen Krug und den Leuchter mit seinen Armen, das Weihrauchgefäß und die Geräte." }
    - { from: 6, de: "Das Weihrauchgefäß und die Geräte, die in der Lade lagen: Sie alle waren Vorbilder um der Gottesgebärerin willen." }
    - { from: 7, de: "Um der Gottesgebärerin willen wurde das Paradies geöffnet, denn der Herr hat sich seines Volkes erbarmt; er ist gekommen und hat uns erlöst." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-7:
  title: { de: "Erklärung in Kettenversen zum 7. Teil", ar: "التفسير المعقب السابع", en: "Explanation of part 7 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab7"
  skip: { duplicate: 8 }
  rows:
    - { speaker: people, from: 1, de: "Alle Lüste der Sünde und viele böse Taten haben sich gegen mich versammelt. O Sündloser, mein Erlöser, sei mir barmherzig." }
    - { from: 2, de: "Mein Erlöser, sei mir barmherzig; lass mich nicht in meinen Sünden umkommen, sondern sei langmütig mit mir: Schenke mir Umkehr." }
    - { from: 3, de: "Schenke mir Umkehr und tilge meine Missetaten durch das Gebet Marias, der wunderbaren Braut." }
    - { from: 4, de: "Die wunderbare Braut ist die Schatzkammer der Güter, denn sie hat uns Gott geboren: Immanuel, unseren König." }
    - { from: 5, de: "Immanuel, unseren König, Jesus Christus, den Schöpfer, hat die Königin geboren, und ihre Jungfräulichkeit blieb versiegelt." }
    - { from: 6, de: "Ihre Jungfräulichkeit blieb versiegelt, denn sie gebar ohne Beischlaf. Sie ist des Lobpreises würdig, denn sie ist ein Thron geworden." }
    - { from: 7, de: "Denn sie ist ein Thron geworden für Gott, den Schöpfer. Sein ist die Ehre und der Lobgesang, von nun an und in Ewigkeit." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-8:
  title: { de: "Erklärung in Kettenversen zum 8. Teil", ar: "التفسير المعقب الثامن", en: "Explanation of part 8 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab8"
  skip: { duplicate: 9 }
  rows:
    - { speaker: people, from: 1, de: "O Gott, verlass mich nicht, verwirf mich nicht von dir, denn ich habe zu dir gerufen: Höre eilends meine Stimme." }
    - { from: 2, de: "Höre eilends meine Stimme, der du alle retten willst, die sich verirrt haben, um der Fülle deines Erbarmens willen." }
    - { from: 3, de: "Um der Fülle deines Erbarmens willen hast du dein Heil gesandt: Jesus Christus ist aufgestrahlt; er nahm Fleisch an aus der Jungfrau." }
    - { from: 4, de: "Er nahm Fleisch an aus der Jungfrau; der gerechte Jakob hat uns dafür ein großes Vorbild gegeben, wie er gesagt hat." }
    - { from: 5, de: "Wie er gesagt hat: „Wahrlich, ich sah eine Leiter, auf der Gott thronte.“ Das ist die Ehrwürdige und Reine." }
    - { from: 6, de: "Die Ehrwürdige und Reine ist wahrhaft die Leiter, von der Jakob Zeugnis gab, denn sie trug den Herrn der Herrlichkeit." }
    - { from: 7, de: "Denn sie trug den Herrn der Herrlichkeit und den König der Könige, den großen Hirten, der die Gläubigen gesammelt hat." }
    - { from: 8, de: "Er hat die Gläubigen gesammelt, sie mit den Engeln vereint und sie zu Erben seines ewigen Reiches gemacht." }
    - include: psalmody/kiahk/linked/refrain

psalmody/kiahk/linked/part-9:
  title: { de: "Erklärung in Kettenversen zum 9. Teil", ar: "التفسير المعقب التاسع", en: "Explanation of part 9 in linked verses" }
  source: "7tunes:Kiahk/VespersPraises/Hymns/Moakab9"
  skip: { duplicate: 7 }
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, mein Helfer, erbarme dich meiner Niedrigkeit; um deiner Güte willen rechne mir meine Missetaten nicht an." }
    - { from: 2, de: "Rechne mir meine Missetaten nicht an und die Sünde meiner Jugend, sondern tilge sie um Marias willen, zu der du kamst und in der du wohntest." }
    - { from: 3, de: "Zu ihr kamst du, und in ihr wohntest du, denn du hast den Anfang gemacht, hast sie bereitet und gefestigt zur Rettung der Welt." }
    - { from: 4, de: "Zur Rettung der Welt und des ersten Menschen bist du gekommen und hast einen Leib angenommen aus der Braut Maria.", fix: { cop: { "ⲥⲱⲙⲁ ⲧⲓ": "ⲥⲱⲙⲁⲧⲓ" } } }
    - { from: 5, de: "Aus der Braut Maria, nach deiner Verheißung; du hast dein Erbe erlöst: uns, die Gläubigen." }
    - { from: 6, de: "Wir, die Gläubigen, loben dich und sprechen: Dein ist die Ehre und der Lobgesang, von nun an und in Ewigkeit." }
    - include: psalmody/kiahk/linked/refrain
