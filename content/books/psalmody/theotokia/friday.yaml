psalmody/theotokia/friday:
  title: { de: "Freitagstheotokie", ar: "ثيؤطوكية الجمعة", en: "Friday Theotokia" }
  rows:
    - include: psalmody/theotokia/friday/part-1
    - include: psalmody/theotokia/friday/part-2
    - include: psalmody/theotokia/friday/part-3
    - include: psalmody/theotokia/friday/part-4
    - include: psalmody/theotokia/friday/part-5
    - include: psalmody/theotokia/friday/part-6
    - include: psalmody/theotokia/friday/part-7
    - { include: psalmody/theotokia/resurrection-parts, when: holy-fifty }
    - include: psalmody/theotokia/friday/lobsh

psalmody/theotokia/friday/part-1:
  title: { de: "Freitagstheotokie, 1. Teil", ar: "ثيؤطوكية الجمعة، القطعة الأولى", en: "Friday Theotokia, part 1" }
  source: copticio:tasbeha/friday-theotokia
  skip: { heading: "1,5,10,15,22,27,31", duplicate: "9,14,21,26,30,34" }
  rows:
    - { speaker: people, from: 2, de: "Gesegnet bist du unter den Frauen, und gesegnet ist deine Frucht, o Maria, Mutter Gottes, unbefleckte Jungfrau." }
    - { from: 3, de: "Denn aus dir ist uns die Sonne der Gerechtigkeit aufgestrahlt, und Heilung ist unter ihren Flügeln, denn er ist der Schöpfer." }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/part-2:
  title: { de: "Freitagstheotokie, 2. Teil", ar: "ثيؤطوكية الجمعة، القطعة الثانية", en: "Friday Theotokia, part 2" }
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { speaker: people, from: 6, de: "Du bist mehr gesegnet als der Himmel und mehr geehrt als die Erde; du übersteigst alles Denken. Wer vermag deine Ehre auszusprechen?" }
    - { from: 7, de: "Niemand ist dir gleich, o Jungfrau Maria. Die Engel ehren dich, die Seraphim verherrlichen dich." }
    - { from: 8, de: "Denn der über den Cherubim thront, kam und nahm Fleisch an aus dir, um uns in seiner Güte mit sich zu vereinen." }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/part-3:
  title: { de: "Freitagstheotokie, 3. Teil", ar: "ثيؤطوكية الجمعة، القطعة الثالثة", en: "Friday Theotokia, part 3" }
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { speaker: people, from: 11, de: "Gesegnet bist du, Maria, und gesegnet ist deine Frucht, o Jungfrau, Mutter Gottes, du Stolz der Jungfräulichkeit." }
    - { from: 12, de: "Der vor den Zeiten ist, kam und nahm Fleisch an aus dir; der Alte der Tage ging aus deinem Schoß hervor." }
    - { from: 13, de: "Er nahm unser Fleisch und gab uns seinen Heiligen Geist; er machte uns eins mit sich durch seine Güte." }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/part-4:
  title: { de: "Freitagstheotokie, 4. Teil", ar: "ثيؤطوكية الجمعة، القطعة الرابعة", en: "Friday Theotokia, part 4" }
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { speaker: people, from: 16, de: "Viele Frauen haben Ehre erlangt, du aber hast sie alle übertroffen; denn du bist der Stolz der Jungfrauen, Gottesgebärerin Maria,", note: "Here its sentence runs across rows." }
    - { from: 17, de: "die beseelte Stadt, in der der Höchste wohnte, der auf dem Wagen der Cherubim thront." }
    - { from: 18, de: "Die Seraphim verherrlichen ihn, und du hast ihn auf deinen Armen getragen, ihn, der in seiner Barmherzigkeit allem Fleisch Nahrung gibt." }
    - { from: 19, de: "Er fasste deine Brüste, und du gabst ihm Milch; und doch ist er unser Gott und der Erlöser aller." }
    - { from: 20, de: "Er ist es, der uns weiden wird in alle Ewigkeit. Wir loben ihn, verherrlichen ihn und erheben ihn über alles." }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/part-5:
  title: { de: "Freitagstheotokie, 5. Teil", ar: "ثيؤطوكية الجمعة، القطعة الخامسة", en: "Friday Theotokia, part 5" }
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { speaker: people, from: 23, de: "Jungfrau Maria, weise Gottesgebärerin, du Garten des Wohlgeruchs, heilige Quelle des Wassers des Lebens:" }
    - { from: 24, de: "Die Frucht deines Schoßes kam und erlöste den Erdkreis; er nahm die Feindschaft von uns und festigte für uns seinen Frieden." }
    - { from: 25, de: "Durch sein Kreuz und seine heilige Auferstehung hat er den Menschen wieder ins Paradies zurückgeführt." }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/part-6:
  title: { de: "Freitagstheotokie, 6. Teil", ar: "ثيؤطوكية الجمعة، القطعة السادسة", en: "Friday Theotokia, part 6" }
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { speaker: people, from: 28, de: "Jungfrau Maria, heilige Gottesgebärerin, treue Fürsprecherin des Menschengeschlechts:", fix: { ar: { "والده": "والدة" } } }
    - { from: 29, de: "Tritt für uns ein vor Christus, den du geboren hast, dass er uns die Vergebung unserer Sünden schenke." }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/part-7:
  title: { de: "Freitagstheotokie, 7. Teil", ar: "ثيؤطوكية الجمعة، القطعة السابعة", en: "Friday Theotokia, part 7" }
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { speaker: people, from: 32, de: "Die Jungfrau Maria ruft im Tempel: „Den Gruß, der mir galt, kennt Gott." }
    - { from: 33, de: "Denn ich weiß von nichts als von der Stimme des Engels, der mir eine Freude verkündet, die vom Himmel zu mir kommt.“" }
    - include: psalmody/theotokia/friday/refrain

psalmody/theotokia/friday/lobsh:
  title: { de: "Lobsch der Freitagstheotokie", ar: "لبش ثيؤطوكية الجمعة", en: "Lobsh of the Friday Theotokia" }
  source: copticio:tasbeha/friday-theotokia-lobsh
  skip: { duplicate: "11-12" }
  rows:
    - { speaker: people, from: 1, de: "Wie soll ich dich nennen, o allheilige Jungfrau, die du den getragen hast, der unbegreiflich und unumfassbar zugleich ist?" }
    - { from: 2, de: "Zahlreich sind deine Lobpreisungen, o du mit aller Ehre Geschmückte, denn du bist eine Wohnung der Weisheit Gottes geworden." }
    - { from: 3, de: "Du bist die geistige Angel, die die Christen fängt und sie lehrt, die lebenspendende Dreifaltigkeit anzubeten." }
    - { from: 4, de: "Du bist es, die die Säule getragen hat, die Mose sah: Das ist der Sohn Gottes, der kam und in deinem Schoß wohnte." }
    - { from: 5, de: "Du bist eine Lade geworden für den, der Himmel und Erde geschaffen hat; du hast ihn volle neun Monate in deinem Schoß getragen." }
    - { from: 6, de: "Dir wurde auch die Weite des Himmels und der Erde anvertraut; du hast uns den Weg hinauf zum Himmel eröffnet." }
    - { from: 7, de: "Du leuchtest heller als die Sonne; du bist der Osten, nach dem die Gerechten mit Freude und Jubel ausschauen." }
    - { from: 8, de: "Eva wurde verurteilt: „Unter Schmerzen wirst du gebären.“ Du aber hast gehört: „Sei gegrüßt, du Gnadenvolle.“" }
    - { from: 9, de: "Du hast uns den König geboren, den Herrn der ganzen Schöpfung. Er ist gekommen und hat uns von unseren Sünden erlöst als der Gute und Menschenliebende." }
    - { from: 10, de: "Darum singen wir im Chor mit Elisabeth, deiner Verwandten: „Gesegnet bist du unter den Frauen, und gesegnet ist die Frucht deines Schoßes.“", fix: { cop: { "ⲧⲉⲥⲉⲅⲅⲉⲛⲏⲥ": "ⲧⲉⲥⲩⲅⲅⲉⲛⲏⲥ", "ⲉⲧⲥ̀ⲙⲁⲣⲱⲟⲩⲧ": "ⲧⲉⲥ̀ⲙⲁⲣⲱⲟⲩⲧ" } } }
    - include: psalmody/theotokia/hail-true-queen
    - include: psalmody/theotokia/remember-us
