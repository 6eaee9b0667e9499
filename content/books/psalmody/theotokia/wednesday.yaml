psalmody/theotokia/wednesday:
  title: { de: "Mittwochstheotokie", ar: "ثيؤطوكية الأربعاء", en: "Wednesday Theotokia" }
  rows:
    - include: psalmody/theotokia/wednesday/part-1
    - include: psalmody/theotokia/wednesday/part-2
    - include: psalmody/theotokia/wednesday/part-3
    - include: psalmody/theotokia/wednesday/part-4
    - include: psalmody/theotokia/wednesday/part-5
    - include: psalmody/theotokia/wednesday/part-6
    - include: psalmody/theotokia/wednesday/part-7
    - { include: psalmody/theotokia/resurrection-parts, when: holy-fifty }
    - include: psalmody/theotokia/wednesday/lobsh

psalmody/theotokia/wednesday/part-1:
  title: { de: "Mittwochstheotokie, 1. Teil", ar: "ثيؤطوكية الأربعاء، القطعة الأولى", en: "Wednesday Theotokia, part 1" }
  source: copticio:tasbeha/wednesday-theotokia
  skip: { heading: "1,5,10,15,21,35,41", duplicate: "9,14,20,34,40,48" }
  rows:
    - { speaker: people, from: 2, de: "Alle Ordnungen der Himmel preisen dich selig, denn du bist der zweite Himmel, der auf der Erde ist." }
    - { from: 3, de: "Das Tor des Ostens ist die Jungfrau Maria, das reine Brautgemach des reinen Bräutigams." }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/part-2:
  title: { de: "Mittwochstheotokie, 2. Teil", ar: "ثيؤطوكية الأربعاء، القطعة الثانية", en: "Wednesday Theotokia, part 2" }
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { speaker: people, from: 6, de: "Ehrenvolles hat man von dir gesagt, o Stadt Gottes, denn in dir ist die Wohnung aller, die sich freuen." }
    - { from: 7, de: "Alle Könige der Erde wandeln in deinem Licht und die Völker in deinem Glanz, o Maria, Mutter Gottes." }
    - { from: 8, de: "Alle Geschlechter preisen dich selig. Wir beten den an, den du geboren hast, und erheben ihn über alles." }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/part-3:
  title: { de: "Mittwochstheotokie, 3. Teil", ar: "ثيؤطوكية الأربعاء، القطعة الثالثة", en: "Wednesday Theotokia, part 3" }
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { speaker: people, from: 11, de: "Du bist die leichte Wolke, die uns den Regen angezeigt hat: die Ankunft des einziggeborenen Gottes." }
    - { from: 12, de: "Der Vater hat dich kunstvoll gebildet, der Heilige Geist kam über dich, und die Kraft des Höchsten überschattete dich, Maria." }
    - { from: 13, de: "Denn du hast das wahre Wort geboren, den Sohn des Vaters, der in Ewigkeit bleibt. Er ist gekommen und hat uns von unseren Sünden erlöst." }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/part-4:
  title: { de: "Mittwochstheotokie, 4. Teil", ar: "ثيؤطوكية الأربعاء، القطعة الرابعة", en: "Wednesday Theotokia, part 4" }
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { speaker: people, from: 16, de: "Groß ist die Ehre, der du gewürdigt wurdest, o Gabriel, Engel der frohen Botschaft; dein Angesicht strahlt vor Freude." }
    - { from: 17, de: "Du hast uns die Geburt Gottes angezeigt, der zu uns gekommen ist, und Maria, der unbefleckten Jungfrau, die frohe Botschaft gebracht:" }
    - { from: 18, de: "„Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir, denn du hast Gnade gefunden. Der Heilige Geist wird über dich kommen,", fix: { ar: { "يحل عليكِ.\"": "يحل عليكِ." } } }
    - { from: 19, de: "und die Kraft des Höchsten wird dich überschatten, Maria. Du wirst den Heiligen gebären, den Erlöser der ganzen Welt.“" }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/part-5:
  title: { de: "Mittwochstheotokie, 5. Teil", ar: "ثيؤطوكية الأربعاء، القطعة الخامسة", en: "Wednesday Theotokia, part 5" }
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { speaker: people, from: 22, de: "Ein jungfräuliches Fest lädt heute unsere Zunge ein, die Gottesgebärerin Maria zu rühmen," }
    - { from: 23, de: "um dessen willen, der uns in der Stadt Davids geboren wurde: unser Erlöser Jesus, Christus, der Herr." }
    - { from: 24, de: "Kommt, alle Völker, lasst uns sie seligpreisen, denn sie ist Mutter und Jungfrau zugleich geworden." }
    - { from: 25, de: "Sei gegrüßt, o Jungfrau, du Reine und Unversehrte, aus der das Wort des Vaters kam und Fleisch annahm." }
    - { from: 26, de: "Sei gegrüßt, du makelloses und erwähltes Gefäß deiner wahren und vollkommenen Jungfräulichkeit." }
    - { from: 27, de: "Sei gegrüßt, du geistiges Paradies Christi, der zum zweiten Adam wurde um Adams, des ersten Menschen, willen." }
    - { from: 28, de: "Sei gegrüßt, du Werkstatt der untrennbaren Einheit der Naturen, die ohne Vermischung an einem Ort zusammenkamen." }
    - { from: 29, de: "Sei gegrüßt, du vielfältig geschmücktes Brautgemach des wahren Bräutigams, der sich mit der Menschheit vereint hat." }
    - { from: 30, de: "Sei gegrüßt, du beseelter Dornbusch der Natur, an dem das Feuer seiner Gottheit nichts verbrannt hat." }
    - { from: 31, de: "Sei gegrüßt, Magd und Mutter, Jungfrau und Himmel, die du im Leib den getragen hast, der über den Cherubim thront." }
    - { from: 32, de: "Darüber freuen wir uns und singen jubelnd mit den heiligen Engeln und sprechen: „Ehre sei Gott in den Höhen" }
    - { from: 33, de: "und Friede auf Erden und unter den Menschen Wohlgefallen.“ Denn an dir hatte der Gefallen, dem die Herrlichkeit gehört in Ewigkeit." }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/part-6:
  title: { de: "Mittwochstheotokie, 6. Teil", ar: "ثيؤطوكية الأربعاء، القطعة السادسة", en: "Wednesday Theotokia, part 6" }
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { speaker: people, from: 36, de: "Groß ist die Ehre Marias, mehr als die aller Heiligen, denn sie wurde würdig, Gott, das Wort, in sich aufzunehmen." }
    - { from: 37, de: "Ihn, vor dem die Engel sich fürchten, hat die Jungfrau Maria in ihrem Schoß getragen." }
    - { from: 38, de: "Sie ist erhabener als die Cherubim und mehr geehrt als die Seraphim, denn sie wurde ein Tempel für den Einen aus der Dreifaltigkeit." }
    - { from: 39, de: "Sie ist Jerusalem, die Stadt unseres Gottes, und die Freude aller Heiligen wohnt in ihr." }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/part-7:
  title: { de: "Mittwochstheotokie, 7. Teil", ar: "ثيؤطوكية الأربعاء، القطعة السابعة", en: "Wednesday Theotokia, part 7" }
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { speaker: people, from: 42, de: "Galiläa der Völker: Denen, die in Finsternis und im Schatten des Todes saßen, ist ein großes Licht aufgestrahlt." }
    - { from: 43, de: "Gott, der in seinen Heiligen ruht, hat aus der Jungfrau Fleisch angenommen um unseres Heiles willen." }
    - { from: 44, de: "Kommt, seht und staunt, lobt und jubelt mit Frohlocken über dieses Geheimnis, das uns offenbar geworden ist." }
    - { from: 45, de: "Denn der Fleischlose hat Fleisch angenommen, und das Wort ist greifbar geworden. Der ohne Anfang ist, nahm einen Anfang, und der Zeitlose trat unter die Zeit." }
    - { from: 46, de: "Der Unfassbare wurde berührt, der Unsichtbare wird gesehen; der Sohn des lebendigen Gottes wurde in Wahrheit Menschensohn." }
    - { from: 47, de: "Jesus Christus ist derselbe gestern, heute und in Ewigkeit, in einer einzigen Hypostase. Wir beten ihn an und verherrlichen ihn." }
    - include: psalmody/theotokia/wednesday/refrain

psalmody/theotokia/wednesday/lobsh:
  title: { de: "Lobsch der Mittwochstheotokie", ar: "لبش ثيؤطوكية الأربعاء", en: "Lobsh of the Wednesday Theotokia" }
  source: copticio:tasbeha/wednesday-theotokia-lobsh
  rows:
    - { speaker: people, from: 1, de: "Ezechiel, der Prophet, ruft und bezeugt: „Ich sah ein Tor im Osten, versiegelt mit einem wunderbaren Siegel." }
    - { from: 2, de: "Niemand ging hindurch als der Herr der Mächte. Er ging hinein und kam heraus, und es blieb verschlossen wie zuvor.“" }
    - { from: 3, de: "Das Tor ist die Jungfrau, die unseren Erlöser geboren hat; und auch nachdem sie ihn geboren hatte, blieb sie Jungfrau." }
    - { from: 4, de: "Gesegnet ist deine Frucht, o du, die uns Gott zur Welt gebracht hat, damit er uns aus den Händen des erbarmungslosen Tyrannen erlöse." }
    - { from: 5, de: "Gesegnet bist du und vollkommen, o du, die alle Gnade gefunden hat vor dem König der Herrlichkeit, unserem wahren Gott." }
    - { from: 6, de: "Du wurdest aller Ehre würdig, mehr als alle auf der Erde, denn das Wort des Vaters kam und nahm Fleisch an aus dir." }
    - { from: 7, de: "Und er wandelte mit den Menschen als der Menschenliebende und Barmherzige, bis er unsere Seelen erlöste durch seine heilige Ankunft." }
    - { from: 8, de: "Lasst uns unseren Erlöser anbeten, den guten Menschenliebenden, denn er hat sich unser erbarmt. Er ist gekommen und hat uns erlöst." }
    - include: psalmody/theotokia/hail-true-queen
    - include: psalmody/theotokia/remember-us
