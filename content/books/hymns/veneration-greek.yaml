hymns/veneration/shere-theotoke:
  title: { de: "Freue dich, Gottesgebärerin", ar: "شيري ثيؤطوكي (افرحي يا والدة الإله)", en: "Rejoice, O Theotokos", cop: "Ⲭⲉⲣⲉ Ⲑⲉⲟ̀ⲧⲟⲕⲉ" }
  hymn: true
  source: "7tunes:Veneration/ShereTheotoke"
  rows:
    - { speaker: people, from: 1, de: "Freue dich, Gottesgebärerin, Jungfrau, du Fürsprecherin der Welt bei dem Erlöser, unserem Gott. Ihm bringen wir all unseren Lobgesang dar; wir erheben dich." }
    - { from: 2, de: "Freue dich, Gottesgebärerin, Jungfrau, du Mutter Immanuels, die keine Ehe kannte." }
    - { from: 3, de: "Freue dich, du Ordnung der Engel; freue dich, unsere Fürsprecherin bei dem Vater, unserem Gott. Wir erheben dich." }
    - { from: 4, de: "Freue dich, Gottesgebärerin, Jungfrau. Dir, o Gott, gebührt das Lied in Zion, und in Jerusalem bringt man dir Gelübde dar. Wir erheben dich." }
    - { from: 5, de: "Freue dich, du Gnadenvolle, Maria, der Herr ist mit dir. Wir erheben dich." }

hymns/veneration/agios-istin:
  title: { de: "Heilig ist der Vater", ar: "آجيوس إستين (قدوس الآب)", en: "Holy is the Father", cop: "Ⲁⲅⲓⲟⲥ ⲓⲥⲧⲓⲛ" }
  hymn: true
  source: "7tunes:Veneration/AgiosEstin"
  rows:
    - { speaker: people, from: 1, de: "Heilig ist der Vater, der König, der auf unsere Niedrigkeit schaute, das Geschlecht der Herrlichkeit und der Heilige Geist." }
    - { from: 2, de: "Gerecht ist der Vater, unser Helfer in unserer Niedrigkeit, um des himmlischen Lebens willen, und der Heilige Geist." }
    - { from: 3, de: "Lob gebührt dem Vater, dem Schatz unserer Niedrigkeit, dem himmlischen Jesus und dem Heiligen Geist." }
    - { from: 4, de: "Herr ist der Vater, der die himmlische Wahrheit spricht, die uns in unserer Niedrigkeit gleich wurde, und der Heilige Geist." }
    - { from: 5, de: "Geehrt ist der Vater, der über unsere Niedrigkeit jubelt, die himmlische Wahrheit und der Heilige Geist.", fix: { ar: { "السمائىوالروح": "السمائي والروح" } } }
    - { from: 6, de: "Hirte ist der Vater, der für unsere Niedrigkeit spricht, das himmlische Kreuz und der Heilige Geist." }
    - { from: 7, de: "Ehrwürdig ist der Vater, der über unserer Niedrigkeit aufstrahlt mit dem himmlischen Licht, und der Heilige Geist." }
    - { from: 8, de: "Freude ist allezeit im Vater, der über unsere Niedrigkeit frohlockt, in der himmlischen Wahrheit und im Heiligen Geist." }

hymns/veneration/defte-pantes:
  title: { de: "Kommt, all ihr Völker", ar: "ذيفتي بانتيس (تعالوا يا جميع الشعوب)", en: "Come, all you peoples", cop: "Ⲇⲉⲩⲧⲉ ⲡⲁⲛⲧⲉⲥ" }
  hymn: true
  source: "7tunes:Veneration/ZeftePentis"
  rows:
    - { speaker: people, from: 2, de: "Kommt, all ihr Völker, lasst uns den Erzengel schauen, der spricht: „Sei gegrüßt, Maria, du Gnadenvolle, der Herr ist mit dir.“" }
    - { from: 3, de: "Kommt, all ihr Völker, lasst uns den Erzengel sehen, wie er sagt: „Sei gegrüßt, Maria, denn du hast Gnade gefunden, und der Herr ist mit dir.“" }
    - { from: 4, de: "Sei gegrüßt, Gottesgebärerin, du Palast, geschmückt mit dem Wort des Vaters. Sei gegrüßt, Maria, du Gnadenvolle, der Herr ist mit dir." }
    - { from: 5, de: "Sei gegrüßt, Gottesgebärerin, du Palast, geschmückt mit dem Wort des Vaters. Sei gegrüßt, du Braut; sei gegrüßt, du Weise, du Gnadenvolle, der Herr ist mit dir." }
    - { from: 6, de: "Sei gegrüßt, Gottesgebärerin, auf die der Geist herabkam und die er mit Gnade erfüllte, du Mutter des Bräutigams. Gott hat dich verherrlicht, und das Wort hat Fleisch angenommen" }
    - { from: 7, de: "und wurde aus dir geboren. Denn die Engel des Himmels ehren dich allezeit unter den Menschen. Freude allen Völkern! Erzengel rufen mit Erzengeln: „Freue dich, du Gnadenvolle, der Herr ist mit dir.“" }
    - { copFrom: 8@1-20, arFrom: 8@1-23, de: "Sei gegrüßt, Gottesgebärerin. Sei gegrüßt, allheilige Jungfrau. Sei gegrüßt, Mutter des Erlösers. Freue dich, Maria, die du Gott geboren hast. Freue dich, heilige Jungfrau. Freue dich, Mutter Christi." }
    - { copFrom: 8@21-, arFrom: 8@24-, de: "Sei gegrüßt, du Himmel. Sei gegrüßt, du Züchtige. Sei gegrüßt, Mutter Christi. Sei gegrüßt, du Braut. Sei gegrüßt, du Weise. Freue dich, Mutter unseres Erlösers. Freue dich, du Licht der Welt.", fix: { cop: { "ⲙ̀ⲡⲓⲕⲟⲥ ⲙⲟⲥ": "ⲙ̀ⲡⲓⲕⲟⲥⲙⲟⲥ." } } }
    - { from: 9, de: "Sei gegrüßt, du Zierde der Erzengel. Freue dich, du Ehre, die der Chor der Engel schaut. Freue dich, Maria, du Gnadenvolle, der Herr ist mit dir.", fix: { cop: { "ⲭⲁⲣⲓⲧⲟⲩⲙⲉ ⲛⲏ": "ⲭⲁⲣⲓⲧⲱⲙⲉⲛⲏ" } } }
    - { from: 10, de: "Gesegnet ist dein Gebären, und gesegnet ist deine Frucht, die Freude deines Herzens. Sei gegrüßt, Maria, du Gnadenvolle, der Herr ist mit dir." }
    - { from: 11, de: "Gesegnet bist du unter den Frauen, und gesegnet ist deine Frucht. Freude deinem Herzen, Maria, du Gnadenvolle, der Herr ist mit dir.", fix: { cop: { "ϥ̀ⲥ̀ⲙⲁⲣⲱ ⲟⲩⲧ": "ϥ̀ⲥ̀ⲙⲁⲣⲱⲟⲩⲧ" } } }

hymns/veneration/rashi:
  title: { de: "Freude sei dir, o Gottesgebärerin", ar: "راشي ني (الفرح لك يا والدة الإله)", en: "Joy to you, O Theotokos", cop: "Ⲣⲁϣⲓ ⲛⲉ" }
  hymn: true
  source: "7tunes:Veneration/Rashi"
  skip: { duplicate: "5-6,8-9,11-12,14-15,17-18,20-21" }
  rows:
    - include: hymns/veneration/rashi-refrain
    - { speaker: people, from: 4, de: "Freude sei dir, o Tochter Zion; wir jubeln über dich, du Mutter des Königs.", fix: { ar: { ".الفرح": "الفرح" } } }
    - include: hymns/veneration/rashi-refrain
    - { from: 7, de: "Jubelt Gott zu, unserem Helfer; jauchzt dem Gott Jakobs.", fix: { ar: { ".ابتهجوا": "ابتهجوا" } } }
    - include: hymns/veneration/rashi-refrain
    - { from: 10, de: "Jakob wird jubeln, und Israel wird sich freuen.", fix: { ar: { ".فليتهلل": "فليتهلل" } } }
    - include: hymns/veneration/rashi-refrain
    - { from: 13, de: "Sie werden in Ewigkeit jubeln und voll Hoffnung sein." }
    - include: hymns/veneration/rashi-refrain
    - { from: 16, de: "Juble, du üppiger, fruchtbarer Weinstock." }
    - include: hymns/veneration/rashi-refrain
    - { from: 19, de: "Mein Herz freut sich, denn unsere Zunge ist voll Jubel.", fix: { ar: { ".قلبى": "قلبي", "نتهليل": "بتهليل" } } }
    - include: hymns/veneration/rashi-refrain
    - { from: 22, de: "Tau und Regen weisen auf deinen Namen hin.", fix: { ar: { ".الندى": "الندى" } } }

hymns/veneration/rashi-refrain:
  source: "7tunes:Veneration/Rashi"
  rows:
    - { speaker: people, from: 2, de: "Freude sei dir, o Gottesgebärerin Maria, Mutter Jesu Christi." }
    - { from: 3, de: "Freude sei dir, o Märtyrer, mein Herr, König Georg." }

hymns/veneration/sena-etsho:
  title: { de: "Zahlreich sind deine Wunder", ar: "سينا إتشو (كثيرة هي عجائبك)", en: "Many are your wonders" }
  hymn: true
  source: "7tunes:Veneration/SenaEtsho"
  rows:
    - { speaker: people, from: 2, de: "Zahlreich sind all deine Wunder, und erhaben ist deine Herrlichkeit, du Stolz aller Jungfrauen, Maria, du schöne Taube." }
    - { from: 3, de: "Herr, unser Herr, wie wunderbar ist dein Name auf der ganzen Erde." }
    - { from: 4, de: "Zahlreich sind all deine Wunder, und erhaben ist deine Herrlichkeit, du Stolz aller Jungfrauen, Maria, du schöne Taube." }
    - { from: 5, de: "Herrlichkeit und Ehre sei deiner Mutter, der kostbaren Krone." }
    - { from: 6, de: "Zahlreich sind all deine Wunder, und erhaben ist deine Herrlichkeit, du Stolz aller Jungfrauen, Maria, du schöne Taube." }
    - { from: 7, de: "Erhaben sind all deine Wunder, deine Freude und dein Jubel.", fix: { ar: { "حميعاً": "جميعًا" } } }
    - { from: 8, de: "Zahlreich sind all deine Wunder, und erhaben ist deine Herrlichkeit, du Stolz aller Jungfrauen, Maria, du schöne Taube." }
    - { from: 9, de: "Erhaben sind all deine Wunder, und verherrlicht sind all deine Großtaten." }

hymns/veneration/fai-pe-plimen:
  title: { de: "Dies ist das Bild der Gottesgebärerin", ar: "فاي بي إبليمين (هذه هي صورة والدة الإله)", en: "This is the image of the Theotokos", cop: "Ⲫⲁⲓ ⲡⲉ ⲡ̀ⲗⲩⲙⲏⲛ" }
  hymn: true
  source: "7tunes:Veneration/FaiPevlemin"
  rows:
    - { speaker: people, from: 2, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 3, de: "Eine leuchtende Säule ist die Jungfrau Maria." }
    - { from: 4, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 5, de: "Geduldig ist diese Jungfrau, und schön ist ihre Jungfräulichkeit." }
    - { from: 6, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 7, de: "Darum nahm unser Erlöser sie in sein Reich auf." }
    - { from: 8, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 9, de: "Er gab ihr die Güter, die kein Auge gesehen hat." }
    - { from: 10, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 11, de: "Denn du bist der hohe Turm, nach dem Wort des Weisen." }
    - { from: 12, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 13, de: "Denn du bist Erlösung für Adam und für all seine Kinder zugleich." }
    - { from: 14, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 15, de: "Denn du bist wahrhaft das reine Brautgemach.", fix: { cop: { "ⲡⲓ ⲙⲁⲛ̀ϣⲉ ⲗⲉⲧ": "ⲡⲓⲙⲁⲛ̀ϣⲉⲗⲉⲧ" } } }
    - { from: 16, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
    - { from: 17, de: "Maria ist die Freude der Engel, Maria ist der Stolz der Apostel.", fix: { cop: { "ⲛ̀ⲛⲓⲁⲡⲟⲥ ⲧⲟⲗⲟⲥ": "ⲛ̀ⲛⲓⲁ̀ⲡⲟⲥⲧⲟⲗⲟⲥ" } } }
    - { from: 18, de: "Dies ist das Bild der Gottesgebärerin Maria, der Mutter des Sohnes Gottes." }
