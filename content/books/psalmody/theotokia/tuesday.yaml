psalmody/theotokia/tuesday:
  title: { de: "Dienstagstheotokie", ar: "ثيؤطوكية الثلاثاء", en: "Tuesday Theotokia" }
  rows:
    - include: psalmody/theotokia/tuesday/part-1
    - include: psalmody/theotokia/tuesday/part-2
    - include: psalmody/theotokia/tuesday/part-3
    - include: psalmody/theotokia/tuesday/part-4
    - include: psalmody/theotokia/tuesday/part-5
    - include: psalmody/theotokia/tuesday/part-6
    - include: psalmody/theotokia/tuesday/part-7
    - { include: psalmody/theotokia/resurrection-parts, when: holy-fifty }
    - include: psalmody/theotokia/tuesday/lobsh

psalmody/theotokia/tuesday/part-1:
  title: { de: "Dienstagstheotokie, 1. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة الأولى", en: "Tuesday Theotokia, part 1" }
  source: copticio:tasbeha/tuesday-theotokia
  skip: { heading: "1,7,17,24,39,47,52", duplicate: "16,23,38,46,51,55" }
  rows:
    - { speaker: people, from: 2, de: "Die Krone unseres Ruhmes, der Anfang unserer Erlösung, der Halt unserer Reinheit ist die Jungfrau Maria," }
    - { from: 3, de: "die uns Gott, das Wort, geboren hat, der um unseres Heiles willen Mensch geworden ist.", fix: { ar: { "لإجل": "لأجل" } } }
    - { from: 4, de: "Auch nachdem er Mensch geworden ist, ist er Gott; darum hat sie ihn als Jungfrau geboren." }
    - { from: 5, de: "Erhaben ist das Wunder ihrer Empfängnis, und auch ihr Gebären ist unaussprechlich." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/part-2:
  title: { de: "Dienstagstheotokie, 2. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة الثانية", en: "Tuesday Theotokia, part 2" }
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { speaker: people, from: 8, de: "Groß ist die Herrlichkeit deiner Jungfräulichkeit, Jungfrau Maria, du Vollkommene." }
    - { from: 9, de: "Du hast Gnade gefunden, der Herr ist mit dir. Du bist die Leiter, die Jakob sah:" }
    - { from: 10, de: "Sie steht fest auf der Erde und ragt bis zum Himmel empor, und die Engel steigen auf ihr herab." }
    - { from: 11, de: "Du bist der Strauch, den Mose sah: Er brannte im Feuer und verbrannte nicht." }
    - { from: 12, de: "Das ist der Sohn Gottes, der in deinem Schoß wohnte, und das Feuer seiner Gottheit verbrannte deinen Leib nicht." }
    - { from: 13, de: "Du bist der Acker, auf den kein Same gesät wurde, und hast eine Frucht des Lebens hervorgebracht." }
    - { from: 14, de: "Du bist der Schatz, den Josef erwarb, und er fand die Perle, die in seiner Mitte verborgen war." }
    - { from: 15, de: "Er fand unseren Erlöser Jesus in deinem Schoß. Du hast ihn zur Welt gebracht, damit er uns erlöse." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/part-3:
  title: { de: "Dienstagstheotokie, 3. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة الثالثة", en: "Tuesday Theotokia, part 3" }
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { speaker: people, from: 18, de: "Sei gegrüßt, Gottesgebärerin, Jubel der Engel. Sei gegrüßt, du Keusche, Verkündigung der Propheten." }
    - { from: 19, de: "Sei gegrüßt, die du Gnade gefunden hast; der Herr ist mit dir. Sei gegrüßt, die du vom Engel die Freude der Welt empfangen hast." }
    - { from: 20, de: "Sei gegrüßt, die du den Schöpfer des Alls geboren hast. Sei gegrüßt, die du würdig wurdest, Mutter Christi zu heißen." }
    - { from: 21, de: "Sei gegrüßt, die du Adam und Eva die Erlösung gegeben hast. Sei gegrüßt, die du den Ernährer aller gestillt hast." }
    - { from: 22, de: "Sei gegrüßt, du Heilige, Mutter aller Lebenden. Zu dir flehen wir: Tritt für uns ein." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/part-4:
  title: { de: "Dienstagstheotokie, 4. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة الرابعة", en: "Tuesday Theotokia, part 4" }
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { speaker: people, from: 25, de: "Wenn jemand dich betrachtet, o heilige Jungfrau und Gottesgebärerin," }
    - { from: 26, de: "und das wunderbare Geheimnis, das um unseres Heiles willen in dir geschehen ist," }
    - { from: 27, de: "so wird er verstummen, weil es unaussprechlich ist, und uns doch zum Lobgesang erwecken", fix: { ar: { "فأنه": "فإنه" } } }
    - { from: 28, de: "um der Größe des Wunderbaren willen, der auf vielerlei Weise Gutes tut." }
    - { from: 29, de: "Denn das lebendige Wort Gottes, des Vaters, das herabkam, um auf dem Berg Sinai das Gesetz zu geben," }
    - { from: 30, de: "bedeckte den Gipfel des Berges mit Rauch und Finsternis, mit Dunkel und Sturm." }
    - { from: 31, de: "Durch den Schall von Posaunen lehrte er in Furcht die, die dort standen." }
    - { from: 32, de: "Derselbe kam auch auf dich herab, du geistiger Berg, in Sanftmut und Menschenliebe." }
    - { from: 33, de: "Und so nahm er aus dir ohne Veränderung Fleisch an, ein vernunftbegabtes Fleisch," }
    - { from: 34, de: "wesensgleich mit uns und vollkommen, das eine geistige Seele hat." }
    - { from: 35, de: "Er blieb Gott, wie er es war, und wurde vollkommener Mensch," }
    - { from: 36, de: "um die Übertretung Adams aufzuheben und den zu erlösen, der verloren war," }
    - { from: 37, de: "ihn zum Bürger in den Himmeln zu machen und ihn in seinen ersten Stand zurückzuführen nach seinem großen Erbarmen." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/part-5:
  title: { de: "Dienstagstheotokie, 5. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة الخامسة", en: "Tuesday Theotokia, part 5" }
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { speaker: people, from: 40, de: "Die Ehre der Jungfrau ist unaussprechlich, denn Gott verlangte nach ihr; er kam und wohnte in ihr." }
    - { from: 41, de: "Der im unnahbaren Licht wohnt, wohnte neun Monate in ihrem Schoß." }
    - { from: 42, de: "Den Unsichtbaren, den Unbegrenzten hat Maria als Jungfrau geboren." }
    - { from: 43, de: "Denn er ist der Stein, den Daniel sah, der von einem Berg losgehauen wurde" }
    - { from: 44, de: "und den keine Menschenhand je berührt hat: Das ist das Wort, das aus dem Vater ist." }
    - { from: 45, de: "Er kam und nahm Fleisch an aus der Jungfrau, ohne Samen eines Mannes, um uns zu erlösen." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/part-6:
  title: { de: "Dienstagstheotokie, 6. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة السادسة", en: "Tuesday Theotokia, part 6" }
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { speaker: people, from: 48, de: "Du bist ein Zweig der Reinheit geworden und ein Gefäß des Glaubens," }
    - { from: 49, de: "des orthodoxen Glaubens unserer heiligen Väter, o keusche Gottesgebärerin, ehrwürdige Jungfrau." }
    - { from: 50, de: "Denn du hast uns Gott, das Wort, geboren, unseren Erlöser Jesus. Er ist gekommen und hat uns erlöst." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/part-7:
  title: { de: "Dienstagstheotokie, 7. Teil", ar: "ثيؤطوكية الثلاثاء، القطعة السابعة", en: "Tuesday Theotokia, part 7" }
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { speaker: people, from: 53, de: "Du, Mutter des Lichts, ehrwürdige Gottesgebärerin, hast das unfassbare Wort getragen." }
    - { from: 54, de: "Nachdem du ihn geboren hattest, bist du Jungfrau geblieben. Mit Lobgesängen und Lobpreisungen erheben wir dich." }
    - include: psalmody/theotokia/tuesday/refrain

psalmody/theotokia/tuesday/lobsh:
  title: { de: "Lobsch der Dienstagstheotokie", ar: "لبش ثيؤطوكية الثلاثاء", en: "Lobsh of the Tuesday Theotokia" }
  source: copticio:tasbeha/tuesday-theotokia-lobsh
  skip: { duplicate: "8" }
  rows:
    - { speaker: people, from: 1, de: "Welche Zunge aus Fleisch vermag dich zu erfassen, o heilige Jungfrau und Gottesgebärerin?" }
    - { from: 2, de: "Denn du bist ein königlicher Thron geworden für den, der auf den Cherubim getragen wird." }
    - { from: 3, de: "Wie könnten wir dich seligpreisen? Denn du bist erhaben über die geistigen Wesen in der Höhe." }
    - { from: 4, de: "Deines Namens gedenkt man in allen Geschlechtern, o schöne Taube und Mutter Christi." }
    - { from: 5, de: "Freue dich, Maria, Magd und Mutter, denn den, der in deinen Armen liegt, loben die Engel," }
    - { from: 6, de: "und die Cherubim beten ihn an, wie es ihm gebührt, und die Seraphim ohne Unterlass." }
    - { from: 7, de: "Sie schwingen ihre Flügel und sprechen: „Dieser ist der König der Herrlichkeit, der die Sünde der Welt hinwegnimmt nach seinem großen Erbarmen.“" }
    - include: psalmody/theotokia/we-also-pray
