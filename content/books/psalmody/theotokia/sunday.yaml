conditions:
  # Daily in the Holy Fifty, then on Sundays until the end of Hatur.
  resurrection-theotokia: holy-fifty or sunday and date:09-01..13-06 or sunday and date:01-01..03-30

psalmody/theotokia/sunday:
  title: { de: "Sonntagstheotokie", ar: "ثيؤطوكية الأحد", en: "Sunday Theotokia" }
  rows:
    - when: in:vespers-praise
      rubric: { de: "Im Abendlobpreis beginnt man mit dem 11. Teil.", en: "The Vespers Praise begins at part 11.", ar: "في تسبحة عشية يُبدأ بالقطعة الحادية عشرة." }
    - { include: psalmody/theotokia/sunday/part-1, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-2, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-3, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-4, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-5, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-6, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/gospel, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-7, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-8, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-9, open: "not in:vespers-praise" }
    - { include: psalmody/theotokia/sunday/part-10, open: "not in:vespers-praise" }
    - include: psalmody/theotokia/sunday/part-11
    - include: psalmody/theotokia/sunday/part-12
    - include: psalmody/theotokia/sunday/part-13
    - include: psalmody/theotokia/sunday/part-14
    - include: psalmody/theotokia/sunday/part-15
    - include: psalmody/theotokia/resurrection-parts

psalmody/theotokia/resurrection-parts:
  rows:
    - { rubric: { de: "Die drei Teile von der Auferstehung singt man in den Heiligen Fünfzig Tagen täglich, danach an den Sonntagen bis zum Ende des Hatur.", en: "The three parts on the Resurrection are sung daily in the Holy Fifty, and then on Sundays until Hatur ends.", ar: "قطع القيامة الثلاث تُرتَّل يومياً في الخماسين المقدسة، ثم في الآحاد حتى نهاية هاتور." } }
    - { include: psalmody/theotokia/sunday/part-16, open: resurrection-theotokia }
    - { include: psalmody/theotokia/sunday/part-17, open: resurrection-theotokia }
    - { include: psalmody/theotokia/sunday/part-18, open: resurrection-theotokia }

psalmody/theotokia/sunday/part-1:
  title: { de: "Sonntagstheotokie, 1. Teil", ar: "ثيؤطوكية الأحد، القطعة الأولى", en: "Sunday Theotokia, part 1" }
  source: copticio:tasbeha/sunday-theotokia-part-1
  rows:
    - { speaker: people, from: 1, de: "Mit Recht nennt man dich, o Gesegnete unter den Frauen, das zweite Zelt," }
    - { from: 2, de: "das man das Allerheiligste nennt, in dem die Tafeln liegen," }
    - { from: 3, de: "die Tafeln des Bundes, mit den zehn Worten, die der Finger Gottes geschrieben hat.", fix: { ar: { "هذة": "هذه" } } }
    - { from: 4, de: "Sie weisen uns im Voraus auf das Jota hin, den heilbringenden Namen Jesu Christi," }
    - { from: 5, de: "der ohne Veränderung aus dir Fleisch angenommen hat und Mittler eines neuen Bundes geworden ist." }
    - { from: 6, de: "Durch die Besprengung mit seinem heiligen Blut hat er die Gläubigen gereinigt zu einem gerechtfertigten Volk." }
    - include: psalmody/theotokia/sunday/first-refrain
    - { from: 9, de: "Wer vermag die Ehre des Zeltes auszusprechen, das Mose auf dem Berg Sinai gemacht hat?" }
    - { from: 10, de: "Er machte es in Herrlichkeit, nach dem Wort des Herrn und nach allen Vorbildern, die ihm gezeigt wurden." }
    - { from: 11, de: "Darin dienten Aaron und seine Söhne, im Abbild der Höhe und im Schatten der himmlischen Dinge.", fix: { ar: { "وبنوة": "وبنوه" } } }
    - { from: 12, de: "Mit ihm hat man dich verglichen, Jungfrau Maria, du wahres Zelt, in dessen Innerem Gott ist." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/part-2:
  title: { de: "Sonntagstheotokie, 2. Teil", ar: "ثيؤطوكية الأحد، القطعة الثانية", en: "Sunday Theotokia, part 2" }
  source: copticio:tasbeha/sunday-theotokia-part-2
  skip: { duplicate: "6-7,13-15" }
  rows:
    - { speaker: people, from: 1, de: "Die Lade, auf allen Seiten mit Gold überzogen und aus unverweslichem Holz gemacht," }
    - { from: 2, de: "wies im Voraus auf Gott, das Wort, hin, der Mensch geworden ist ohne Trennung." }
    - { from: 3, de: "Einer ist er aus zweien: aus einer reinen Gottheit, unvergänglich und wesensgleich mit dem Vater," }
    - { from: 4, de: "und einer heiligen Menschheit, ohne Beischlaf empfangen und wesensgleich mit uns nach dem Heilsplan." }
    - { from: 5, de: "Diese nahm er aus dir an, o Unbefleckte, und vereinte sich mit ihr der Hypostase nach." }
    - include: psalmody/theotokia/sunday/first-refrain
    - { from: 8, de: "Alle Seelen der Kinder Israels brachten gemeinsam Gaben zum Zelt des Herrn:" }
    - { from: 9, de: "Gold und Silber und Edelstein, gezwirntes feines Leinen und Purpur." }
    - { from: 10, de: "Sie machten eine Lade aus unverweslichem Holz und überzogen sie mit Gold, innen und außen." }
    - { from: 11, de: "Denn auch du, Jungfrau Maria, bist mit der Herrlichkeit der Gottheit bekleidet, innen und außen." }
    - { from: 12, de: "Denn du hast Gott, deinem Sohn, ein großes Volk zugeführt durch deine Reinheit." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/part-3:
  title: { de: "Sonntagstheotokie, 3. Teil", ar: "ثيؤطوكية الأحد، القطعة الثالثة", en: "Sunday Theotokia, part 3" }
  source: copticio:tasbeha/sunday-theotokia-part-3
  skip: { duplicate: "4-5,10-12" }
  rows:
    - { speaker: people, from: 1, de: "Der Sühnedeckel, bedeckt von den Bildern der Cherubim," }
    - { from: 2, de: "das ist Gott, das Wort, der ohne Veränderung aus dir Fleisch angenommen hat, o Makellose." }
    - { from: 3, de: "Er wurde zur Reinigung von unseren Sünden und zu dem, der unsere Missetaten vergibt." }
    - include: psalmody/theotokia/sunday/first-refrain
    - { from: 6, de: "Zwei Cherubim, aus Gold gebildet, bedeckten allezeit den Sühnedeckel mit ihren Flügeln." }
    - { from: 7, de: "Sie überschatteten den Ort des Allerheiligsten im zweiten Zelt." }
    - { from: 8, de: "Auch dich, Maria, überschatten tausendmal Tausende und zehntausendmal Zehntausende." }
    - { from: 9, de: "Sie loben ihren Schöpfer, der in deinem Schoß ist, ihn, der unsere Gestalt annahm, ohne Sünde und ohne Veränderung." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/part-4:
  title: { de: "Sonntagstheotokie, 4. Teil", ar: "ثيؤطوكية الأحد، القطعة الرابعة", en: "Sunday Theotokia, part 4" }
  source: copticio:tasbeha/sunday-theotokia-part-4
  skip: { duplicate: "3-4,10-12" }
  rows:
    - { speaker: people, from: 1, de: "Du bist der Krug aus reinem Gold, in dessen Mitte das Manna verborgen ist," }
    - { from: 2, de: "das Brot des Lebens, das für uns vom Himmel herabkam und der Welt das Leben gab." }
    - include: psalmody/theotokia/sunday/first-refrain
    - { from: 5, de: "Denn es gebührt dir, dass man dich den goldenen Krug nennt, in dem das Manna verborgen ist." }
    - { from: 6, de: "Jenen stellte man in das Zelt, zum Zeugnis für die Kinder Israels," }
    - { from: 7, de: "um der Wohltaten willen, die Gott, der Herr, ihnen in der Wüste Sinai erwiesen hat." }
    - { from: 8, de: "Auch du, Maria, hast in deinem Schoß das geistige Manna getragen, das aus dem Vater gekommen ist." }
    - { from: 9, de: "Du hast ihn ohne Befleckung geboren. Er gab uns seinen Leib und sein kostbares Blut, und wir leben in Ewigkeit." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/part-5:
  title: { de: "Sonntagstheotokie, 5. Teil", ar: "ثيؤطوكية الأحد، القطعة الخامسة", en: "Sunday Theotokia, part 5" }
  source: copticio:tasbeha/sunday-theotokia-part-5
  skip: { duplicate: "6-7,13-15" }
  rows:
    - { speaker: people, from: 1, de: "Du bist der Leuchter aus reinem Gold, der die allezeit brennende Lampe trägt:" }
    - { from: 2, de: "das Licht der Welt, dem niemand nahen kann, das aus dem unnahbaren Licht stammt," }
    - { from: 3, de: "den wahren Gott aus dem wahren Gott, der ohne Veränderung aus dir Fleisch angenommen hat." }
    - { from: 4, de: "Durch seine Ankunft hat er uns erleuchtet, die wir in Finsternis und im Schatten des Todes saßen.", fix: { cop: { "ⲙ̀ⲭⲁⲕⲓ": "ⲡ̀ⲭⲁⲕⲓ" }, ar: { "آضاء": "أضاء" } } }
    - { from: 5, de: "Er hat unsere Füße auf den Weg des Friedens gelenkt durch die Teilhabe an seinen heiligen Geheimnissen." }
    - include: psalmody/theotokia/sunday/first-refrain
    - { from: 8, de: "Alle Ränge in der Höhe konnten dir nicht gleichen, o goldener Leuchter, der das wahre Licht trägt." }
    - { from: 9, de: "Jenen machte man aus erlesenem, reinem Gold und stellte ihn in das Zelt." }
    - { from: 10, de: "Er wurde von Menschenhänden versorgt, die seinen Lampen Öl gaben bei Tag und bei Nacht." }
    - { from: 11, de: "Der in deinem Schoß ist, Jungfrau Maria, hat jeden Menschen erleuchtet, der in die Welt kommt.", fix: { ar: { "أنسان": "إنسان" } } }
    - { from: 12, de: "Denn er ist die Sonne der Gerechtigkeit. Du hast ihn geboren, und er hat uns von unseren Sünden geheilt." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/part-6:
  title: { de: "Sonntagstheotokie, 6. Teil", ar: "ثيؤطوكية الأحد، القطعة السادسة", en: "Sunday Theotokia, part 6" }
  source: copticio:tasbeha/sunday-theotokia-part-6
  skip: { duplicate: "4-5,11-13" }
  rows:
    - { speaker: people, from: 1, de: "Du bist das Weihrauchgefäß aus reinem Gold, das die gesegnete glühende Kohle trägt," }
    - { from: 2, de: "die man vom Altar nimmt und die von den Sünden reinigt und die Missetaten hinwegnimmt." }
    - { from: 3, de: "Das ist Gott, das Wort, der aus dir Fleisch angenommen und sich als Weihrauch zu Gott, seinem Vater, erhoben hat." }
    - include: psalmody/theotokia/sunday/first-refrain
    - { from: 6, de: "So irre ich wahrlich in nichts, wenn ich dich das goldene Weihrauchgefäß nenne.", fix: { ar: { "أخطيئ": "أخطئ" } } }
    - { from: 7, de: "In jenem brachte man den erlesenen Weihrauch dar vor dem Heiligtum.", fix: { ar: { "الأقدس": "الأقداس" } } }
    - { from: 8, de: "Dort nahm Gott die Sünden des Volkes hinweg durch das Brandopfer und den Duft des Weihrauchs." }
    - { from: 9, de: "Auch du, Maria, hast in deinem Schoß den Unsichtbaren getragen, das Wort des Vaters." }
    - { from: 10, de: "Er hat sich selbst als wohlgefälliges Opfer am Kreuz dargebracht, für das Heil unseres Geschlechts." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/gospel:
  title: { de: "Evangelium der Sonntagstheotokie", ar: "إنجيل ثيؤطوكية الأحد", en: "Gospel of the Sunday Theotokia" }
  source: copticio:tasbeha/gospel-of-luke
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Heilig, heilig, heilig. Aus dem heiligen Evangelium nach Lukas.", fix: { ar: { "جميعناً": "جميعنا" } } }
    - { verse: Luke.2.29, copFrom: 3@1-9, arFrom: 3@1-8 }
    - { verse: Luke.2.30-Luke.2.31, copFrom: 3@10-18, arFrom: 3@9-18 }
    - { verse: Luke.2.32, copFrom: 3@19-28, arFrom: 3@19-24 }
    - { speaker: people, from: 4, de: "Die Ehre gebührt unserem Gott. Amen." }

psalmody/theotokia/sunday/part-7:
  title: { de: "Sonntagstheotokie, 7. Teil", ar: "ثيؤطوكية الأحد، القطعة السابعة", en: "Sunday Theotokia, part 7" }
  source: copticio:tasbeha/sunday-theotokia-part-7-shere-ne-maria
  skip: { duplicate: "5-6" }
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Maria, du schöne Taube, die uns Gott, das Wort, geboren hat." }
    - { from: 2, de: "Du bist die duftende Blume, die aus der Wurzel Isais erblüht ist." }
    - { from: 3, de: "Der Stab Aarons, der erblühte, ohne gepflanzt und getränkt zu sein, ist ein Vorbild für dich," }
    - { from: 4, de: "die du Christus, unseren Gott, in Wahrheit geboren hast, ohne Samen eines Mannes, als Jungfrau." }
    - include: psalmody/theotokia/sunday/first-refrain
    - include: psalmody/theotokia/sunday/semouti

psalmody/theotokia/sunday/semouti:
  title: { de: "Mit Recht nennt man dich (Semouti)", ar: "مدعوة أنتِ بالحقيقة (سيموتي)", en: "Rightly are you called (Semouti)" }
  source: copticio:tasbeha/sunday-theotokia-part-7-semoti
  skip: { duplicate: "5-7" }
  rows:
    - { speaker: people, from: 1, de: "Mit Recht nennt man dich, o heilige Maria, das zweite Zelt des Heiligtums," }
    - { from: 2, de: "in dem der Stab Aarons liegt und die heilige, duftende Blume." }
    - { from: 3, de: "Du bist mit Reinheit bekleidet, innen und außen, o reines Zelt, du Wohnung der Gerechten." }
    - { from: 4, de: "Die Ordnungen der Höhe und der Chor der Gerechten verherrlichen deine Seligkeit." }
    - include: psalmody/theotokia/sunday/second-refrain

psalmody/theotokia/sunday/part-8:
  title: { de: "Sonntagstheotokie, 8. Teil", ar: "ثيؤطوكية الأحد، القطعة الثامنة", en: "Sunday Theotokia, part 8" }
  source: copticio:tasbeha/sunday-theotokia-part-8
  rows:
    - { speaker: people, from: 1, de: "Siebenmal an jedem Tag will ich von ganzem Herzen deinen Namen preisen, o Herr des Alls.", fix: { ar: { "أسمك": "اسمك" } } }
    - { from: 2, de: "Ich gedachte deines Namens und wurde getröstet, o König der Zeiten, Gott der Götter." }
    - { from: 3, de: "Jesus Christus, unser wahrer Gott, der um unserer Erlösung willen kam, hat einen Leib angenommen." }
    - { from: 4, de: "Er hat Fleisch angenommen aus dem Heiligen Geist und aus Maria, der heiligen Braut." }
    - { from: 5, de: "Er hat unsere Trauer und all unsere Bedrängnis in Herzensfreude und lauter Jubel verwandelt." }
    - { from: 6, de: "Lasst uns ihn anbeten und seiner Mutter Maria singen, der schönen Taube,", fix: { cop: { "Ⲙⲁⲣⲉⲛⲟⲩϣⲧ": "Ⲙⲁⲣⲉⲛⲟⲩⲱϣⲧ" } } }
    - { from: 7, de: "und mit jubelnder Stimme rufen: Sei gegrüßt, Maria, Mutter Immanuels." }
    - { from: 8, de: "Sei gegrüßt, Maria, Erlösung unseres Vaters Adam. Sei gegrüßt, Mutter dessen, der unsere Zuflucht ist. Sei gegrüßt, Jubel Evas. Sei gegrüßt, Wonne der Geschlechter." }
    - { from: 9, de: "Sei gegrüßt, Maria, Freude Abels, des Gerechten. Sei gegrüßt, wahre Jungfrau. Sei gegrüßt, Rettung Noahs. Sei gegrüßt, du Unbefleckte und Keusche." }
    - { from: 10, de: "Sei gegrüßt, Maria, Gnade Abrahams. Sei gegrüßt, unverwelklicher Kranz. Sei gegrüßt, Erlösung Isaaks, des Heiligen. Sei gegrüßt, Mutter des Heiligen." }
    - { from: 11, de: "Sei gegrüßt, Maria, Jubel Jakobs. Sei gegrüßt, vieltausendmal. Sei gegrüßt, Stolz Judas. Sei gegrüßt, Mutter des Gebieters." }
    - { from: 12, de: "Sei gegrüßt, Maria, Verkündigung des Mose. Sei gegrüßt, Mutter des Gebieters. Sei gegrüßt, Ehre Samuels. Sei gegrüßt, Stolz Israels." }
    - { from: 13, de: "Sei gegrüßt, Maria, Standhaftigkeit Hiobs, des Gerechten. Sei gegrüßt, kostbarer Stein. Sei gegrüßt, Mutter des Geliebten. Sei gegrüßt, Tochter des Königs David." }
    - { from: 14, de: "Sei gegrüßt, Maria, Freundin Salomos. Sei gegrüßt, Erhöhung der Gerechten. Sei gegrüßt, Heil Jesajas. Sei gegrüßt, Heilung Jeremias." }
    - { from: 15, de: "Sei gegrüßt, Maria, Erkenntnis Ezechiels. Sei gegrüßt, Gnade Daniels. Sei gegrüßt, Kraft Elijas. Sei gegrüßt, Gnadengabe Elischas." }
    - { from: 16, de: "Sei gegrüßt, Maria, Gottesgebärerin. Sei gegrüßt, Mutter Jesu Christi. Sei gegrüßt, schöne Taube. Sei gegrüßt, Mutter des Sohnes Gottes." }
    - { copFrom: 17@1-11, arFrom: 17@1-8, de: "Sei gegrüßt, Maria, für die alle Propheten Zeugnis gaben und sprachen:", fix: { cop: { "ⲁⲫϫⲱ": "ⲁⲩϫⲱ" } } }
    - { copFrom: 17@12-20, arFrom: 17@9-18, de: "Siehe, Gott, das Wort, hat aus dir Fleisch angenommen in einer Einheit, die unaussprechlich ist." }
    - { copFrom: 18@1-9, arFrom: 18@1-10, de: "Wahrlich, du bist erhabener als der Stab Aarons, o Gnadenvolle." }
    - { copFrom: 18@10-18, arFrom: 18@11-18, de: "Was ist der Stab, wenn nicht Maria? Denn er ist das Vorbild ihrer Jungfräulichkeit." }
    - { copFrom: 19@1-8, arFrom: 19@1-8, de: "Sie empfing und gebar ohne Beischlaf den Sohn des Höchsten, das ewige Wort." }
    - { copFrom: 19@9-18, arFrom: 19@9-16, de: "Durch ihre Gebete und ihre Fürsprache öffne uns, o Herr, die Tür der Kirche." }
    - { copFrom: 20@1-9, arFrom: 20@1-9, de: "Ich bitte dich, o Gottesgebärerin, halte die Tür der Kirchen den Gläubigen offen.", fix: { ar: { "أسالكِ": "أسألكِ" } } }
    - { copFrom: 20@10-18, arFrom: 20@10-17, de: "Lasst uns sie bitten, für uns bei ihrem Geliebten zu flehen, dass er uns vergebe." }

psalmody/theotokia/sunday/part-9:
  title: { de: "Sonntagstheotokie, 9. Teil", ar: "ثيؤطوكية الأحد، القطعة التاسعة", en: "Sunday Theotokia, part 9" }
  source: copticio:tasbeha/sunday-theotokia-part-9
  rows:
    - { speaker: people, from: 1, de: "Man nannte dich, Jungfrau Maria, die heilige, duftende Blume," }
    - { from: 2, de: "die emporwuchs und erblühte aus der Wurzel der Patriarchen und der Propheten," }
    - { from: 3, de: "wie der Stab Aarons, des Priesters, der erblühte und Früchte trug." }
    - { from: 4, de: "Denn du hast das Wort geboren ohne Samen eines Mannes, und deine Jungfräulichkeit blieb unversehrt." }
    - { from: 5, de: "Darum verherrlichen wir dich als Gottesgebärerin. Bitte deinen Sohn, dass er uns vergebe." }

psalmody/theotokia/sunday/part-10:
  title: { de: "Sonntagstheotokie, 10. Teil", ar: "ثيؤطوكية الأحد، القطعة العاشرة", en: "Sunday Theotokia, part 10" }
  source: copticio:tasbeha/sunday-theotokia-part-10
  rows:
    - { speaker: people, from: 1, de: "Du bist würdiger als alle Heiligen, für uns zu flehen, o Gnadenvolle." }
    - { from: 2, de: "Du bist hoch erhaben über die Patriarchen und mehr geehrt als die Propheten." }
    - { from: 3, de: "Du hast freieren Zutritt als die Cherubim und die Seraphim." }
    - { from: 4, de: "Denn du bist wahrlich der Stolz unseres Geschlechts und die Fürsprecherin unserer Seelen." }
    - { from: 5, de: "Tritt für uns ein vor unserem Erlöser, dass er uns im rechten Glauben festige" }
    - { from: 6, de: "und uns die Vergebung unserer Sünden schenke und wir durch deine Fürsprache Erbarmen erlangen." }

psalmody/theotokia/sunday/part-11:
  title: { de: "Sonntagstheotokie, 11. Teil", ar: "ثيؤطوكية الأحد، القطعة الحادية عشرة", en: "Sunday Theotokia, part 11" }
  source: copticio:tasbeha/sunday-theotokia-part-11
  rows:
    - { speaker: people, from: 1, de: "Alle erhabenen Namen der Körperlosen, die Tausende der Engel und Erzengel," }
    - { from: 2, de: "reichen nicht an die Höhe deiner Seligkeit, o du mit der Herrlichkeit des Herrn Zebaoth Bekleidete.", fix: { cop: { "Ⲙ̀ⲡⲟϣ̀ⲫⲟϩ": "Ⲙ̀ⲡⲟⲩϣ̀ⲫⲟϩ" } } }
    - { from: 3, de: "Du strahlst heller als die Sonne, du leuchtest mehr als die Cherubim," }
    - { from: 4, de: "und die Seraphim mit den sechs Flügeln schwingen sie jubelnd über dir." }

psalmody/theotokia/sunday/part-12:
  title: { de: "Sonntagstheotokie, 12. Teil", ar: "ثيؤطوكية الأحد، القطعة الثانية عشرة", en: "Sunday Theotokia, part 12" }
  source: copticio:tasbeha/sunday-theotokia-part-12
  rows:
    - { speaker: people, from: 1, de: "Deine Herrlichkeit, Maria, ist höher als der Himmel; du bist mehr geehrt als die Erde und die auf ihr wohnen." }
    - { from: 2, de: "Denn du bist wahrlich die wahre Straße, die zu den Himmeln hinaufführt." }
    - { from: 3, de: "Du hast dich mit Freude und Jubel bekleidet und dich mit Kraft gegürtet, o Tochter Zion," }
    - { from: 4, de: "die du das Gewand der Himmlischen angelegt hast, um Adam mit dem Gewand der Gnade zu bedecken." }
    - { from: 5, de: "Du hast ihn wieder ins Paradies zurückgeführt, an den Ort der Wonne, die Wohnung der Gerechten.", fix: { ar: { "أخري": "أخرى" } } }

psalmody/theotokia/sunday/part-13:
  title: { de: "Sonntagstheotokie, 13. Teil", ar: "ثيؤطوكية الأحد، القطعة الثالثة عشرة", en: "Sunday Theotokia, part 13" }
  source: copticio:tasbeha/sunday-theotokia-part-13
  rows:
    - { speaker: people, from: 1, de: "Ein wahres Zelt ist die Jungfrau Maria; in seiner Mitte liegen die verlässlichen Zeugnisse:" }
    - { from: 2, de: "die unbefleckte Lade, auf allen Seiten mit Gold überzogen, und der Sühnedeckel der Cherubim;" }
    - { from: 3, de: "der goldene Krug, in dem das Manna verborgen ist – siehe, das Wort des Vaters kam und nahm Fleisch an aus dir;" }
    - { from: 4, de: "der goldene Leuchter, der das wahre Licht trägt, das Licht der Welt, dem niemand nahen kann;" }
    - { from: 5, de: "das goldene Weihrauchgefäß, das die glühende Kohle trägt und den erlesenen, würzigen Weihrauch;" }
    - { from: 6, de: "der Stab Aarons, der erblühte, und die heilige, duftende Blume." }
    - { from: 7, de: "Dies alles zusammen weist uns auf dein wunderbares Gebären hin, o Jungfrau Maria.", fix: { ar: { "هذة": "هذه" } } }

psalmody/theotokia/sunday/part-14:
  title: { de: "Sonntagstheotokie, 14. Teil", ar: "ثيؤطوكية الأحد، القطعة الرابعة عشرة", en: "Sunday Theotokia, part 14" }
  source: copticio:tasbeha/sunday-theotokia-part-14
  rows:
    - { speaker: people, from: 1, de: "Du hast unsere Seelen geschmückt, o Prophet Mose, mit der Ehre des Zeltes, das du geschmückt hast." }
    - { from: 2, de: "Das erste Zelt, das Mose machte, war ein Ort der Sündenvergebung für die Kinder Israels.", fix: { ar: { "القبه": "القبة" } } }
    - { from: 3, de: "Er machte es in Herrlichkeit, nach dem Wort des Herrn und nach allen Vorbildern, die er ihm zeigte." }
    - { from: 4, de: "Eine Lade stand im Zelt, mit Gold überzogen, innen und außen." }
    - { from: 5, de: "Ein Sühnedeckel war im Zelt, und goldene Cherubim überschatteten ihn." }
    - { from: 6, de: "Ein goldener Krug stand im Zelt, und ein Maß Manna war in ihm verborgen." }
    - { from: 7, de: "Ein goldener Leuchter stand im Zelt, und die sieben Lampen leuchteten auf ihm." }
    - { from: 8, de: "Ein goldenes Weihrauchgefäß war im Zelt, und der erlesene Zimt lag in seiner Mitte." }
    - { from: 9, de: "Eine duftende Blume war im Zelt, und alle vom Haus Israel atmeten ihren Duft." }
    - { from: 10, de: "Ein Stab Aarons lag im Zelt, der erblüht war, ohne gepflanzt und getränkt zu sein." }
    - { from: 11, de: "Ein goldener Tisch stand im Zelt, und das Schaubrot lag auf ihm." }
    - { from: 12, de: "Ein Hoherpriester war im Zelt, der Opfer darbrachte für die Sünden des Volkes." }
    - { from: 13, de: "Wenn der Allherrscher ihren Duft roch, nahm er dort die Sünden des Volkes hinweg." }
    - { from: 14, de: "Durch Maria, die Tochter Joachims, haben wir das wahre Opfer zur Vergebung der Sünden erkannt." }

psalmody/theotokia/sunday/part-15:
  title: { de: "Sonntagstheotokie, 15. Teil", ar: "ثيؤطوكية الأحد، القطعة الخامسة عشرة", en: "Sunday Theotokia, part 15" }
  source: coptish:psalmody/34-theotoky-part-15
  skip: { duplicate: "18" }
  rows:
    - { speaker: people, from: 1, de: "Wer vermag die Ehre des Zeltes auszusprechen, das der Prophet geschmückt hat?" }
    - { from: 2, de: "Als die erwählten Lehrer der heiligen Schriften es sahen, staunten sie sehr." }
    - { from: 3, de: "Sie sannen nach mit ihrem feinen Verstand und deuteten es aus den heiligen Schriften." }
    - { from: 4, de: "Sie nannten Maria, die Tochter Joachims, das wahre Zelt des Herrn Zebaoth." }
    - { from: 5, de: "Sie deuteten die Lade auf die Jungfrau und ihr erlesenes Gold auf ihre Reinheit." }
    - { from: 6, de: "Sie deuteten den Sühnedeckel auf die Jungfrau: Siehe, die Cherubim der Herrlichkeit überschatten sie." }
    - { from: 7, de: "Sie deuteten den goldenen Krug auf die Jungfrau und sein Maß Manna auf unseren Erlöser." }
    - { from: 8, de: "Sie deuteten den goldenen Leuchter auf die Kirche und seine sieben Lampen auf die sieben Ordnungen." }
    - { from: 9, de: "Sie deuteten das goldene Weihrauchgefäß auf die Jungfrau und seinen Zimt auf Immanuel." }
    - { from: 10, de: "Sie deuteten die duftende Blume auf Maria, die Königin, und ihren erlesenen Duft auf ihre Jungfräulichkeit." }
    - { from: 11, de: "Sie deuteten den Stab Aarons auf das Holz des Kreuzes, an das mein Herr geschlagen wurde, um uns zu erlösen." }
    - { from: 12, de: "Sie deuteten den goldenen Tisch auf den Altar und das Schaubrot auf den Leib des Herrn." }
    - { from: 13, de: "Sie deuteten den Hohenpriester auf unseren Erlöser, das wahre Opfer zur Vergebung der Sünden." }
    - { from: 14, de: "Er hat sich selbst als wohlgefälliges Opfer am Kreuz dargebracht, für das Heil unseres Geschlechts." }
    - { from: 15, de: "Sein guter Vater nahm seinen Duft wahr zur Zeit des Abends auf Golgota." }
    - { from: 16, de: "Er öffnete die Tür des Paradieses und führte Adam wieder in seinen ersten Stand zurück." }
    - { from: 17, de: "Durch Maria, die Tochter Joachims, haben wir das wahre Opfer zur Vergebung der Sünden erkannt." }
    - include: psalmody/theotokia/we-also-pray

psalmody/theotokia/sunday/part-16:
  title: { de: "Sonntagstheotokie, 16. Teil", ar: "ثيؤطوكية الأحد، القطعة السادسة عشرة", en: "Sunday Theotokia, part 16" }
  source: copticio:tasbeha/sunday-theotokia-part-16
  rows:
    - { speaker: people, from: 1, de: "Wer unter den Göttern ist dir gleich, o Herr? Du bist der wahre Gott, der Wunder tut." }
    - { from: 2, de: "Du hast deine Kraft unter den Völkern offenbart und dein Volk mit deinem Arm erlöst." }
    - { from: 3, de: "Du bist in die Unterwelt gegangen und hast die Gefangenen von jenem Ort heraufgeführt." }
    - { from: 4, de: "Du hast uns als guter Gott aufs Neue die Freiheit geschenkt, denn du bist auferstanden und hast uns erlöst." }

psalmody/theotokia/sunday/part-17:
  title: { de: "Sonntagstheotokie, 17. Teil", ar: "ثيؤطوكية الأحد، القطعة السابعة عشرة", en: "Sunday Theotokia, part 17" }
  source: copticio:tasbeha/sunday-theotokia-part-17
  rows:
    - { speaker: people, from: 1, de: "Christus, unser Gott, ist von den Toten auferstanden; er ist der Erstling der Entschlafenen." }
    - { from: 2, de: "Er erschien Maria Magdalena, redete mit ihr und sprach so:" }
    - { from: 3, de: "„Sag meinen Brüdern, sie sollen nach Galiläa gehen; dort werden sie mich sehen.“" }
    - { from: 4, de: "Maria kam zu den Jüngern und sagte: „Ich habe den Herrn gesehen“, und dass er ihr dies gesagt habe." }

psalmody/theotokia/sunday/part-18:
  title: { de: "Sonntagstheotokie, 18. Teil", ar: "ثيؤطوكية الأحد، القطعة الثامنة عشرة", en: "Sunday Theotokia, part 18" }
  source: copticio:tasbeha/sunday-theotokia-part-18
  rows:
    - { speaker: people, from: 1, de: "Gut war in Wahrheit die Sorge, von der die heilige Maria Magdalena erfüllt war." }
    - { from: 2, de: "Sie kam am ersten Tag der Woche zum Grab und suchte mit Eifer die Auferstehung des Herrn." }
    - { from: 3, de: "Sie sah den Engel auf dem Stein sitzen, der rief und sprach: „Er ist auferstanden, er ist nicht hier.“", fix: { cop: { "ⲙ̀ⲡⲁⲓ ⲙⲁⲛ": "ⲙ̀ⲡⲁⲓⲙⲁ" } } }
    - { from: 4, de: "Darum verherrlichen wir ihn, rufen und sprechen: „Gepriesen bist du, o mein Herr Jesus, denn du bist auferstanden und hast uns erlöst.“", fix: { cop: { "ⲁⲕⲥⲱϯ.": "ⲁⲕⲥⲱϯ ⲙ̀ⲙⲟⲛ." } } }
