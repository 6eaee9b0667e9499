psalmody/theotokia/saturday:
  title: { de: "Samstagstheotokie", ar: "ثيؤطوكية السبت", en: "Saturday Theotokia" }
  rows:
    - include: psalmody/theotokia/saturday/part-1
    - include: psalmody/theotokia/saturday/part-2
    - include: psalmody/theotokia/saturday/part-3
    - include: psalmody/theotokia/saturday/part-4
    - include: psalmody/theotokia/saturday/part-5
    - include: psalmody/theotokia/saturday/part-6
    - include: psalmody/theotokia/saturday/part-7
    - include: psalmody/theotokia/saturday/part-8
    - include: psalmody/theotokia/saturday/part-9
    - { include: psalmody/theotokia/resurrection-parts, when: holy-fifty }
    - include: psalmody/theotokia/saturday/lobsh

psalmody/theotokia/saturday/part-1:
  title: { de: "Samstagstheotokie, 1. Teil", ar: "ثيؤطوكية السبت، القطعة الأولى", en: "Saturday Theotokia, part 1" }
  source: copticio:tasbeha/saturday-theotokia
  skip: { heading: "1,5,9,13,17,21,28,32,37", duplicate: "8,12,16,20,27,31,36,40" }
  rows:
    - { speaker: people, from: 2, de: "Du Unbefleckte und Keusche, heilig in allem, die uns Gott gebracht hat, getragen auf ihren Armen:" }
    - { from: 3, de: "Mit dir freut sich die ganze Schöpfung, sie ruft und spricht: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.“" }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-2:
  title: { de: "Samstagstheotokie, 2. Teil", ar: "ثيؤطوكية السبت، القطعة الثانية", en: "Saturday Theotokia, part 2" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 6, de: "Wir preisen deine Größe selig, o weise Jungfrau, und entbieten dir den Gruß mit dem Engel Gabriel." }
    - { from: 7, de: "Denn durch deine Frucht hat das Heil unser Geschlecht erreicht, und Gott hat uns in seiner Güte wieder mit sich versöhnt." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-3:
  title: { de: "Samstagstheotokie, 3. Teil", ar: "ثيؤطوكية السبت، القطعة الثالثة", en: "Saturday Theotokia, part 3" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 10, de: "Wie in ein unversehrtes Brautgemach kam der Heilige Geist über dich, und die Kraft des Höchsten überschattete dich, Maria." }
    - { from: 11, de: "Denn du hast das wahre Wort geboren, den Sohn des Vaters, der in Ewigkeit bleibt. Er ist gekommen und hat uns von unseren Sünden erlöst." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-4:
  title: { de: "Samstagstheotokie, 4. Teil", ar: "ثيؤطوكية السبت، القطعة الرابعة", en: "Saturday Theotokia, part 4" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 14, de: "Denn du bist das Geschlecht und die Wurzel Davids; du hast uns dem Fleisch nach unseren Erlöser Jesus Christus geboren." }
    - { from: 15, de: "Der Einziggeborene aus dem Vater vor allen Zeiten entäußerte sich selbst und nahm aus dir Knechtsgestalt an um unseres Heiles willen." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-5:
  title: { de: "Samstagstheotokie, 5. Teil", ar: "ثيؤطوكية السبت، القطعة الخامسة", en: "Saturday Theotokia, part 5" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 18, de: "Du bist ein zweiter Himmel auf der Erde geworden, o Gottesgebärerin, denn aus dir ist uns die Sonne der Gerechtigkeit aufgestrahlt." }
    - { from: 19, de: "Du hast ihn nach der Weissagung geboren, ohne Samen und unversehrt, ihn, den Schöpfer und das Wort des Vaters." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-6:
  title: { de: "Samstagstheotokie, 6. Teil", ar: "ثيؤطوكية السبت، القطعة السادسة", en: "Saturday Theotokia, part 6" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 22, de: "Das Zelt, das man das Allerheiligste nennt, in dem die Lade steht, auf allen Seiten mit Gold überzogen," }
    - { from: 23, de: "in der die Tafeln des Bundes liegen und der goldene Krug, in dem das Manna verborgen ist:" }
    - { from: 24, de: "Dies ist ein Vorbild des Sohnes Gottes, der kam und in Maria wohnte, der unbefleckten Jungfrau, und aus ihr Fleisch annahm." }
    - { from: 25, de: "Sie brachte ihn zur Welt in untrennbarer Einheit. Doch er ist der König der Herrlichkeit; er ist gekommen und hat uns erlöst." }
    - { from: 26, de: "Das Paradies frohlockt, denn das Lamm ist gekommen, das Wort, der Sohn des Vaters, der in Ewigkeit bleibt. Er ist gekommen und hat uns von unseren Sünden erlöst." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-7:
  title: { de: "Samstagstheotokie, 7. Teil", ar: "ثيؤطوكية السبت، القطعة السابعة", en: "Saturday Theotokia, part 7" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 29, de: "Man nannte dich Mutter Gottes, des wahren Königs. Nachdem du ihn geboren hattest, bist du auf wunderbare Weise Jungfrau geblieben." }
    - { from: 30, de: "Immanuel ist es, den du geboren hast; darum hat er dich unversehrt bewahrt, und deine Jungfräulichkeit blieb versiegelt." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-8:
  title: { de: "Samstagstheotokie, 8. Teil", ar: "ثيؤطوكية السبت، القطعة الثامنة", en: "Saturday Theotokia, part 8" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 33, de: "Du gleichst der Leiter, die Jakob sah: Sie ragte bis zum Himmel empor, und Ehrfurcht gebietend stand der Herr auf ihr." }
    - { from: 34, de: "Sei von uns gegrüßt, o du, die den Unumfassbaren in ihren jungfräulichen Schoß aufnahm, der auf allen Seiten verschlossen war." }
    - { from: 35, de: "Du bist uns zur Fürsprecherin geworden vor Gott, unserem Erlöser, der aus dir Fleisch angenommen hat um unseres Heiles willen." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/part-9:
  title: { de: "Samstagstheotokie, 9. Teil", ar: "ثيؤطوكية السبت، القطعة التاسعة", en: "Saturday Theotokia, part 9" }
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { speaker: people, from: 38, de: "Siehe, der Herr ist aus dir hervorgegangen, o Gesegnete und Vollkommene, um in seiner großen Barmherzigkeit die Welt zu retten, die er geschaffen hat." }
    - { from: 39, de: "Wir loben ihn, wir verherrlichen ihn und erheben ihn über alles. Als Guter und Menschenliebender erbarme dich unser nach deinem großen Erbarmen." }
    - include: psalmody/theotokia/saturday/refrain

psalmody/theotokia/saturday/lobsh:
  rows:
    - include: psalmody/theotokia/saturday/first-sherat
    - include: psalmody/theotokia/saturday/second-sherat

psalmody/theotokia/saturday/first-sherat:
  title: { de: "Erster Lobsch der Samstagstheotokie (Scherat)", ar: "الشيرات الأولى", en: "First lobsh of the Saturday Theotokia (Sherat)" }
  source: copticio:tasbeha/saturday-theotokia-lobsh-sherat
  skip: { heading: "1,14", duplicate: "13,25-26" }
  rows:
    - { speaker: people, from: 2, de: "Sei gegrüßt, du Gnadenvolle, unbefleckte Jungfrau, erwähltes Gefäß des ganzen Erdkreises," }
    - { from: 3, de: "du unauslöschliche Lampe, Stolz der Jungfräulichkeit, unzerstörbarer Tempel und Zepter des Glaubens." }
    - { from: 4, de: "Bitte den, den du geboren hast, unseren guten Erlöser, dass er diese Mühen von uns nehme und uns seinen Frieden festige." }
    - { from: 5, de: "Sei gegrüßt, du Gnadenvolle, reiner Leuchter, der die Lampe getragen hat, das Feuer der Gottheit." }
    - { from: 6, de: "Sei gegrüßt, du Hoffnung des Heils für den ganzen Erdkreis; denn um deinetwillen wurden wir frei vom Fluch Evas." }
    - { from: 7, de: "Um deinetwillen wurden wir auch zur Wohnung des Heiligen Geistes, der über dich kam und dich heiligte." }
    - { from: 8, de: "Sei gegrüßt, du, die Gabriel grüßte: „Sei gegrüßt, du Gnadenvolle, der Herr ist mit dir.“" }
    - { from: 9, de: "Denn das Wohlgefallen des Vaters lag auf deiner Empfängnis, und die Ankunft des Sohnes geschah in deinem Schoß." }
    - { from: 10, de: "Der Heilige Geist erfüllte dich ganz, deine Seele und deinen Leib, o Maria, Mutter Gottes." }
    - { from: 11, de: "Darum feiern auch wir ein Fest, geistlich und prophetisch zugleich, und rufen mit dem König David:" }
    - { from: 12, de: "„Steh auf, o Herr, zu deiner Ruhe, du und die Lade deines Heiligtums“; die bist du, o Maria." }
    - include: psalmody/theotokia/remember-us

psalmody/theotokia/saturday/second-sherat:
  title: { de: "Zweiter Lobsch der Samstagstheotokie (Scherat)", ar: "الشيرات الثانية", en: "Second lobsh of the Saturday Theotokia (Sherat)" }
  source: copticio:tasbeha/saturday-theotokia-lobsh-sherat
  rows:
    - { speaker: people, from: 15, de: "Sei gegrüßt, du Gnadenvolle, unbefleckte Jungfrau, Zelt, nicht von Händen gemacht, Schatz der Gerechtigkeit." }
    - { from: 16, de: "Sei gegrüßt, du schöne Taube, die uns den Frieden Gottes verkündet hat, der zu den Menschen gekommen ist." }
    - { from: 17, de: "Sei gegrüßt, Mutter dessen, der Mensch wurde aus eigenem Willen und nach dem Wohlgefallen seines Vaters und des Heiligen Geistes." }
    - { from: 18, de: "Sei gegrüßt, du goldener Krug, in dem das Manna verborgen ist, und du Stab aus Mandelholz, mit dem Mose den Felsen schlug." }
    - { from: 19, de: "Sei gegrüßt, du Begnadete, o geistlicher Tisch, der jedem das Leben gibt, der von ihm isst." }
    - { from: 20, de: "Sei gegrüßt, du unvergängliches Gefäß der Gottheit, das jeden heilt, der aus ihm trinkt." }
    - { from: 21, de: "Voll Sehnsucht will ich beginnen, das Instrument meiner Zunge zu rühren und die Ehre dieser Jungfrau und ihr Lob zu verkünden." }
    - { from: 22, de: "Denn sie ist unser Stolz, unsere Hoffnung und unser Halt bei der Ankunft unseres Gottes, unseres Herrn Jesus Christus." }
    - { from: 23, de: "Wir erheben dich, wie es dir gebührt, mit Elisabeth, deiner Verwandten: „Gesegnet bist du unter den Frauen, und gesegnet ist die Frucht deines Leibes.“" }
    - { from: 24, de: "Wir entbieten dir den Gruß mit Gabriel, dem Engel: „Sei gegrüßt, du Begnadete, der Herr ist mit dir.“" }
    - include: psalmody/theotokia/hail-true-queen
    - include: psalmody/theotokia/remember-us
