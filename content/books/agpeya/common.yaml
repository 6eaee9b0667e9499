# Prayers of the Agpeya that the other books also use.
common/come-let-us-worship:
  title: { de: "Kommt, lasst uns anbeten", ar: "هلم نسجد", en: "Come, let us worship" }
  source: agpeya:kneel_down
  rows:
    - { speaker: people, from: 1@1-6, de: "Kommt, lasst uns anbeten, kommt, lasst uns Christus bitten, unseren Gott." }
    - { from: 1@7-13, de: "Kommt, lasst uns anbeten, kommt, lasst uns Christus anrufen, unseren König." }
    - { from: 1@14-20, de: "Kommt, lasst uns anbeten, kommt, lasst uns zu Christus flehen, unserem Erlöser." }
    - { from: 1@21-40, de: "Unser Herr Jesus Christus, Wort Gottes, unser Gott, auf die Fürsprache der heiligen Maria und aller deiner Heiligen behüte uns und lass uns einen guten Anfang machen. Erbarme dich unser nach deinem Willen in Ewigkeit." }
    - { from: 1@41-54, de: "Die Nacht ist vergangen. Wir danken dir, o Herr, und bitten: Bewahre uns an diesem Tag ohne Sünde und errette uns." }

common/praise-of-the-angels:
  title: { de: "Lobgesang der Engel", ar: "تسبحة الملائكة", en: "Praise of the angels" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/09-praise-of-the-angels
  rows:
    - { speaker: people, from: 1, de: "Lasst uns mit den Engeln lobsingen: Ehre sei Gott in den Höhen und Friede auf Erden und Wohlgefallen unter den Menschen." }
    - { from: 2, de: "Wir loben dich, wir preisen dich, wir dienen dir, wir beten dich an, wir bekennen dich, wir künden deine Herrlichkeit, wir danken dir um deiner großen Herrlichkeit willen," }
    - { from: 3, de: "Herr, König über die Himmel, Gott, Vater, Allherrscher; Herr, einziger, einziggeborener Sohn, Jesus Christus; und Heiliger Geist." }
    - { from: 4, de: "Herr, Gott, Lamm Gottes, Sohn des Vaters, der du die Sünde der Welt hinwegnimmst, erbarme dich unser.", fix: { cop: { "Ⲡⲓϩⲏⲓⲃ": "Ⲡⲓϩⲓⲏⲃ" }, ar: { "الرِّبُّ": "الرَّبُّ" } } }
    - { from: 5, de: "Der du die Sünde der Welt hinwegnimmst, nimm unsere Bitten an. Der du zur Rechten deines Vaters sitzt, erbarme dich unser." }
    - { from: 6, de: "Du allein bist heilig, du allein bist erhaben, mein Herr Jesus Christus, mit dem Heiligen Geist, zur Ehre Gottes, des Vaters. Amen." }
    - { from: 7, de: "Tag für Tag will ich dich preisen und deinen heiligen Namen loben in Ewigkeit und in alle Ewigkeit. Amen." }
    - { from: 8, de: "Von der Nacht an macht sich mein Geist früh zu dir auf, mein Gott, denn deine Weisungen sind Licht auf der Erde." }
    - { from: 9, de: "Ich sann über deine Wege nach, denn du bist mir zum Helfer geworden. Am Morgen, Herr, wirst du meine Stimme hören; in der Frühe trete ich vor dich, und du siehst mich an.", fix: { cop: { "ⲉ̀ⲧ̀ⲥ̀ⲙⲏ": "ⲉ̀ⲧⲁⲥ̀ⲙⲏ" } } }

common/hail-to-you:
  title: { de: "Sei gegrüßt", ar: "السلام لك", en: "Hail to you", cop: "Ⲭⲉⲣⲉ ⲛⲉ" }
  source: coptish:liturgy-st-basil/01-offering-of-the-lamb/04-hail-to-you
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt! Wir bitten dich, o Heilige, voll der Herrlichkeit, allezeit Jungfrau, Gottesgebärerin, Mutter Christi:" }
    - { from: 2, de: "Trage unser Gebet empor zu deinem geliebten Sohn, dass er uns unsere Sünden vergebe." }
    - { from: 3, de: "Gegrüßt sei, die uns das wahre Licht geboren hat, Christus, unseren Gott, die heilige Jungfrau." }
    - { from: 4, de: "Bitte den Herrn für uns, dass er sich unserer Seelen erbarme und uns unsere Sünden vergebe." }
    - { from: 5, de: "Jungfrau Maria, heilige Gottesgebärerin, treue Fürsprecherin des Menschengeschlechts," }
    - { from: 6, de: "tritt für uns ein bei Christus, den du geboren hast, dass er uns die Vergebung unserer Sünden schenke." }
    - { from: 7, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }
    - { from: 8, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }

common/graciously-o-lord:
  title: { de: "Gewähre, o Herr", ar: "تفضل يا رب", en: "Graciously, O Lord", cop: "Ⲁ̀ⲣⲓⲕⲁⲧⲁⲝⲓⲟⲓⲛ" }
  source: agpeya:accord_o_lord
  sources:
    b: copticio:incense/graciously-o-lord
  rows:
    - { speaker: people, copFrom: "b:1@1-9", arFrom: 1@1-10, de: "Gewähre, o Herr, dass wir in dieser Nacht ohne Sünde bewahrt bleiben.", fix: { ar: { "هذا اليوم": "هذه الليلة" } } }
    - { copFrom: "b:1@10-", arFrom: 1@11-24, de: "Gepriesen bist du, Herr, Gott unserer Väter, und über alles gepriesen; voll Herrlichkeit ist dein heiliger Name in Ewigkeit. Amen.", fix: { ar: { "الأبد.أمين": "الأبد. آمين" } } }
    - { copFrom: "b:2", arFrom: 1@25-43, de: "Dein Erbarmen, Herr, sei über uns, so wie wir auf dich gehofft haben. Denn die Augen aller hoffen auf dich, denn du gibst ihnen ihre Speise zur rechten Zeit." }
    - { copFrom: "b:3@1-9", arFrom: 1@44-52, de: "Erhöre uns, Gott, unser Erlöser, du Hoffnung aller Enden der Erde." }
    - { copFrom: "b:3@10-", arFrom: 1@53-62, de: "Du aber, Herr, wirst uns behüten, uns retten und bewahren vor diesem Geschlecht und in Ewigkeit. Amen.", fix: { ar: { "الأبد.أمين": "الأبد. آمين" } } }
    - { copFrom: "b:4@1-4", arFrom: 2@1-6, de: "Gepriesen bist du, Herr, lehre mich deine Satzungen." }
    - { copFrom: "b:4@5-9", arFrom: 2@7-12, de: "Gepriesen bist du, Herr, lass mich deine Satzungen verstehen.", fix: { cop: { "Ⲕ̀ⲥ̀ⲙⲣⲁⲱⲟⲩⲧ": "Ⲕ̀ⲥ̀ⲙⲁⲣⲱⲟⲩⲧ" } } }
    - { copFrom: "b:4@10-", arFrom: 2@13-19, de: "Gepriesen bist du, Herr, erleuchte mich durch deine Satzungen.", fix: { cop: { "Ⲕ̀ⲥ̀ⲙⲣⲁⲱⲟⲩⲧ": "Ⲕ̀ⲥ̀ⲙⲁⲣⲱⲟⲩⲧ" } } }
    - { copFrom: "b:5", arFrom: 2@20-39, de: "Herr, dein Erbarmen währt ewig. Verwirf nicht die Werke deiner Hände, o Herr. Denn du bist uns zur Zuflucht geworden von Geschlecht zu Geschlecht." }
    - { from: 3@1-10, de: "Ich bat den Herrn und sprach: Erbarme dich meiner und erlöse meine Seele, denn ich habe gegen dich gesündigt." }
    - { from: 3@11-23, de: "Herr, zu dir bin ich geflohen: Erlöse mich und lehre mich, deinen Willen zu tun, denn du bist mein Gott." }
    - { from: 3@24-38, de: "Bei dir ist die Quelle des Lebens, und in deinem Licht, o Herr, schauen wir das Licht. Dein Erbarmen komme zu denen, die dich kennen, und deine Gerechtigkeit zu denen, die aufrichtigen Herzens sind." }
    - { from: 3@39-58, de: "Dir gebührt der Preis, dir steht das Lob zu, dir ziemt die Verherrlichung, Vater, Sohn und Heiliger Geist, der du bist von Anbeginn, jetzt und in Ewigkeit. Amen.", fix: { ar: { "الأبد.آمين": "الأبد. آمين" } } }
    - { from: 3@59-75, de: "Gut ist es, dem Herrn zu danken und deinem Namen zu singen, du Höchster, am Morgen dein Erbarmen zu verkünden und deine Wahrheit in jeder Nacht." }

common/kyrie-41:
  title: { de: "Herr, erbarme dich (41-mal)", ar: "يا رب ارحم (٤١ مرة)", en: "Lord, have mercy (41 times)", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏ̀ⲥⲟⲛ" }
  source: coptish:liturgy-st-basil/01-offering-of-the-lamb/07-lord-have-mercy
  rows:
    - { speaker: people, copFrom: 6, arFrom: 1, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
    - { copFrom: 6, arFrom: 2, de: "Herr, erbarme dich. Herr, erbarme dich. Erbarme dich unser, o Gott.", note: "The German follows the Arabic, whose third call varies." }
    - { copFrom: 6, arFrom: 3, de: "Herr, erbarme dich. Herr, erbarme dich. Erhöre uns und erbarme dich unser.", note: "The German follows the Arabic, whose third call varies." }
    - { copFrom: 6, arFrom: 4, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
    - { copFrom: 6, arFrom: 5, de: "Herr, erbarme dich. Herr, erbarme dich. Erbarme dich unser, o Gott.", note: "The German follows the Arabic, whose third call varies." }
    - { from: 6, de: "Herr, erbarme dich. Herr, erbarme dich. Erhöre uns und erbarme dich unser.", note: "The German follows the Arabic, whose third call varies." }
    - { from: 7, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
    - { from: 8, de: "Herr, erbarme dich. Herr, erbarme dich. Erbarme dich unser, o Gott.", note: "The German follows the Arabic, whose third call varies." }
    - { from: 9, de: "Herr, erbarme dich. Herr, erbarme dich. Erhöre uns und erbarme dich unser.", note: "The German follows the Arabic, whose third call varies." }
    - { from: 10, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
    - { from: 11, de: "Herr, erbarme dich. Herr, erbarme dich. Erbarme dich unser, o Gott.", note: "The German follows the Arabic, whose third call varies." }
    - { from: 12, de: "Herr, erbarme dich. Herr, erbarme dich. Erhöre uns und erbarme dich unser.", note: "The German follows the Arabic, whose third call varies." }
    - { from: 13, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }
    - { from: 14, de: "Herr, erbarme dich. Herr, erbarme dich." }

common/holy-holy-holy:
  title: { de: "Heilig, heilig, heilig", ar: "قدوس قدوس قدوس", en: "Holy, holy, holy" }
  source: agpeya:holy3
  sources:
    b: copticio:liturgy/offertory-kyrie-eleison
  skip: { duplicate: ["3", "b:4-5"] }
  rows:
    - { speaker: people, copFrom: "b:2@1-13", arFrom: 1@1-11, de: "Heilig, heilig, heilig, Herr Zebaot. Himmel und Erde sind erfüllt von deiner Herrlichkeit und deiner Ehre." }
    - { copFrom: "b:2@14-25", arFrom: 1@12-21, de: "Erbarme dich unser, o Gott, Vater, Allherrscher. Allheilige Dreifaltigkeit, erbarme dich unser." }
    - { copFrom: "b:2@26-", arFrom: 1@22-35, de: "Herr, Gott der Mächte, sei mit uns, denn in unseren Nöten und Bedrängnissen haben wir keinen Helfer außer dir.", fix: { cop: { "ⲛⲉⲛ ⲑ̀ⲗⲓⲯⲓⲥ": "ⲛⲉⲛⲑ̀ⲗⲓⲯⲓⲥ", "ⲛ̀ϩⲟϫϩⲉϫ": "ⲛⲉⲛϩⲟϫϩⲉϫ" } } }
    - { copFrom: "b:3@1-16", arFrom: 2@1-15, de: "Löse, vergib und verzeih uns, o Gott, unsere Verfehlungen, die wir willentlich und die wir unwillentlich begangen haben," }
    - { copFrom: "b:3@17-27", arFrom: 2@16-24, de: "die wir wissentlich und die wir unwissentlich begangen haben, die verborgenen und die offenbaren." }
    - { copFrom: "b:3@28-37", arFrom: 2@25-35, de: "Herr, vergib sie uns um deines heiligen Namens willen, der über uns ausgerufen ist.", fix: { cop: { "ⲉ̀ϩ̀ⲣⲏⲓ": "ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ." } } }
    - { copFrom: "b:3@38-", arFrom: 2@36-40, de: "Nach deinem Erbarmen, o Herr, und nicht nach unseren Sünden." }

common/psalm-51:
  title: { de: "Psalm 50 (51)", ar: "المزمور ٥٠ (٥١)", en: "Psalm 50 (51)" }
  source: agpeya:psalm_50
  rows:
    - { verse: Ps.51.1, arFrom: 1@1-10 }
    - { verse: Ps.51.2, arFrom: 1@11-17 }
    - { verse: Ps.51.3, arFrom: 1@18-26 }
    - { verse: Ps.51.4, arFrom: 1@27-39 }
    - { verse: Ps.51.5, arFrom: 1@40-47 }
    - { verse: Ps.51.6, arFrom: 1@48-58 }
    - { verse: Ps.51.7, arFrom: 1@59-67 }
    - { verse: Ps.51.8, arFrom: 1@68-73 }
    - { verse: Ps.51.9, arFrom: 1@74-80 }
    - { verse: Ps.51.10, arFrom: 1@81-91 }
    - { verse: Ps.51.11, arFrom: 1@92-101 }
    - { verse: Ps.51.12, arFrom: 1@102-107 }
    - { verse: Ps.51.13, arFrom: 1@108-113 }
    - { verse: Ps.51.14, arFrom: 1@114-123 }
    - { verse: Ps.51.15, arFrom: 1@124-130 }
    - { verse: Ps.51.16, arFrom: 1@131-141 }
    - { verse: Ps.51.17, arFrom: 1@142-151 }
    - { verse: Ps.51.18, arFrom: 1@152-160 }
    - { verse: Ps.51.19, arFrom: 1@161-170 }
    - include: agpeya/alleluia
