unused:
  "7tunes:Praises/Commemoration": duplicate
  "coptish:psalmody/09-comemoration": duplicate

psalmody/commemoration:
  title: { de: "Gedenken der Heiligen", ar: "مجمع القديسين في التسبحة", en: "Commemoration of the saints" }
  hymn: true
  source: "copticio:tasbeha/saints-commemoration"
  skip: { bishops: 75 }
  rows:
    - { speaker: people, from: 1, de: "Tritt für uns ein, du unser aller Herrin, Gottesgebärerin Maria, Mutter unseres Erlösers, dass er uns unsere Sünden vergebe." }
    - { from: 2, de: "Tretet für uns ein, ihr heiligen Erzengel Michael und Gabriel, dass er uns unsere Sünden vergebe." }
    - { from: 3, de: "Tretet für uns ein, ihr heiligen Erzengel Raphael und Suriel, dass er uns unsere Sünden vergebe." }
    - { from: 4, de: "Tretet für uns ein, ihr heiligen Erzengel Sedakiel, Sarathiel und Ananiel, dass er uns unsere Sünden vergebe." }
    - { from: 5, de: "Tretet für uns ein, ihr Throne, Herrschaften und Mächte, ihr Cherubim und Seraphim, dass er uns unsere Sünden vergebe." }
    - { from: 6, de: "Tretet für uns ein, ihr vier körperlosen Wesen, ihr feuerflammenden Diener, dass er uns unsere Sünden vergebe." }
    - { from: 7, de: "Tretet für uns ein, ihr Priester der Wahrheit, ihr vierundzwanzig Ältesten, dass er uns unsere Sünden vergebe." }
    - { from: 8, de: "Tretet für uns ein, ihr Heere der Engel und ihr himmlischen Ordnungen, dass er uns unsere Sünden vergebe." }
    - { from: 9, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Patriarchen Abraham, Isaak und Jakob, dass er uns unsere Sünden vergebe.", fix: { cop: { "ⲙ̀ⲡⲁⲧⲣⲓⲁⲭⲏⲥ": "ⲙ̀ⲡⲁⲧⲣⲓⲁⲣⲭⲏⲥ" } } }
    - { from: 10, de: "Bitte den Herrn für uns, du vollkommener Mann, frommer und gerechter Henoch, dass er uns unsere Sünden vergebe." }
    - { from: 11, de: "Bittet den Herrn für uns, Elija, du Tischbiter, und Elischa, sein Jünger, dass er uns unsere Sünden vergebe." }
    - { from: 12, de: "Bittet den Herrn für uns, Mose, du Erster der Propheten, Jesaja und Jeremia, dass er uns unsere Sünden vergebe." }
    - { from: 13, de: "Bittet den Herrn für uns, David, du Psalmsänger, Ezechiel und Daniel, dass er uns unsere Sünden vergebe." }
    - { from: 14, de: "Bittet den Herrn für uns, Joachim, Anna und Josef, du Greis, gerechter Hiob, Josef und Nikodemus, dass er uns unsere Sünden vergebe." }
    - { from: 15, de: "Bittet den Herrn für uns, Melchisedek und Aaron, Zacharias und Simeon, dass er uns unsere Sünden vergebe." }
    - { from: 16, de: "Bittet den Herrn für uns, ihr Chöre der Propheten, ihr Frommen und Gerechten, dass er uns unsere Sünden vergebe." }
    - { from: 17, de: "Tritt für uns ein, du Vorläufer und Täufer, Johannes der Täufer, dass er uns unsere Sünden vergebe." }
    - { from: 18, de: "Tretet für uns ein, ihr Hundertvierundvierzigtausend und du, jungfräulicher Evangelist, dass er uns unsere Sünden vergebe." }
    - { from: 19, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Apostel und ihr übrigen Jünger, dass er uns unsere Sünden vergebe." }
    - { from: 20, de: "Bitte den Herrn für uns, gesegneter Erzdiakon Stephanus, du erster Märtyrer, dass er uns unsere Sünden vergebe." }
    - { from: 21, de: "Bitte den Herrn für uns, du Gottesschauer und Evangelist, Anba Markus, du Apostel, dass er uns unsere Sünden vergebe." }
    - { from: 22, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, mein Herr, König Georg, dass er uns unsere Sünden vergebe." }
    - { from: 23, de: "Bittet den Herrn für uns, Theodor und Theodor, Leontius und Panikarus, dass er uns unsere Sünden vergebe." }
    - { from: 24, de: "Bittet den Herrn für uns, Philopater Merkurius, Apa Mina und Apa Viktor, dass er uns unsere Sünden vergebe." }
    - { from: 25, de: "Bittet den Herrn für uns, Herr Klaudius und Theodor, Apa Schiron und Apa Isaak, dass er uns unsere Sünden vergebe." }
    - { rubric: { de: "Wird das Gedenken gekürzt, folgen hier die Schlussverse.", en: "When the Commemoration is shortened, its closing verses follow here.", ar: "عند اختصار المجمع تقال هنا الأرباع الختامية." } }
    - { from: 26, de: "Bittet den Herrn für uns, Basilides und Eusebius, Makarius und Philotheus, dass er uns unsere Sünden vergebe." }
    - { from: 27, de: "Bittet den Herrn für uns, Anba Pisura und Apa Pschoi, Apa Isi und Thekla, seine Schwester, dass er uns unsere Sünden vergebe." }
    - { from: 28, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer Justus, Apali und Theoklia, dass er uns unsere Sünden vergebe." }
    - { from: 29, de: "Bittet den Herrn für uns, Anba Jakobus der Perser, heiliger Sergius und Bacchus, dass er uns unsere Sünden vergebe." }
    - { from: 30, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Kosmas, seine Brüder und ihre Mutter, dass er uns unsere Sünden vergebe." }
    - { from: 31, de: "Bittet den Herrn für uns, Apa Kir und Johannes, sein Bruder, Barbara, Juliana und Demiana, dass er uns unsere Sünden vergebe." }
    - { from: 32, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Herr Apater und Irai, seine Schwester, dass er uns unsere Sünden vergebe." }
    - { from: 33, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Julius und seine Gefährten, dass er uns unsere Sünden vergebe." }
    - { from: 34, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Mar Behnam und Sara, seine Schwester, dass er uns unsere Sünden vergebe." }
    - { from: 35, de: "Bittet den Herrn für uns, Anba Sarapamon, du Bischof, Psate und Gallinikus, dass er uns unsere Sünden vergebe." }
    - { from: 36, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, ihr vierzig Heiligen von Sebaste, dass er uns unsere Sünden vergebe." }
    - { from: 37, de: "Bittet den Herrn für uns, Anba Piroou und Athom, Johannes und Simeon, dass er uns unsere Sünden vergebe." }
    - { from: 38, de: "Bittet den Herrn für uns, ihr Kämpfer und Märtyrer, Apa Bischoi und sein Freund Petrus, dass er uns unsere Sünden vergebe." }
    - { from: 39, de: "Bittet den Herrn für uns, Apa Klog, du Priester, Apa Pgol und Apa Kav, dass er uns unsere Sünden vergebe." }
    - { from: 40, de: "Bittet den Herrn für uns, Apa Johannes von Heraklea, Herr Piphamon und Pistauros, dass er uns unsere Sünden vergebe." }
    - { from: 41, de: "Bittet den Herrn für uns, Isidor und Pantaleon, Sophia und Euphemia, dass er uns unsere Sünden vergebe." }
    - { from: 42, de: "Bittet den Herrn für uns, Herr Abanub und Ptolemäus, Apa Kragon und Susennius, dass er uns unsere Sünden vergebe." }
    - { from: 43, de: "Bitte den Herrn für uns, du großer Hohepriester, Anba Petrus, du Priestermärtyrer, dass er uns unsere Sünden vergebe.", fix: { ar: { "أُطلبوا": "أطلب" } } }
    - { from: 44, de: "Bittet den Herrn für uns, ihr neuen Märtyrer Pistauros und Arsenius, dass er uns unsere Sünden vergebe." }
    - { from: 45, de: "Bittet den Herrn für uns, Michael, du Hegumen, und Michael, du Mönch, dass er uns unsere Sünden vergebe." }
    - { from: 46, de: "Bittet den Herrn für uns, ihr Chöre der Märtyrer, die ihr um Christi willen gelitten habt, dass er uns unsere Sünden vergebe." }
    - { from: 47, de: "Bittet den Herrn für uns, meine Herren und Väter, die ihr eure Kinder liebt, Anba Antonius und Anba Paul, dass er uns unsere Sünden vergebe." }
    - { from: 48, de: "Bittet den Herrn für uns, ihr drei Heiligen mit Namen Anba Makarius, und ihre Kinder, die Kreuzträger, dass er uns unsere Sünden vergebe." }
    - { from: 49, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Hegumenen Anba Johannes und Anba Daniel, dass er uns unsere Sünden vergebe." }
    - { from: 50, de: "Bittet den Herrn für uns, meine Herren und Väter, die ihr eure Kinder liebt, Anba Bischoi und Anba Paul, dass er uns unsere Sünden vergebe." }
    - { from: 51, de: "Bittet den Herrn für uns, unsere heiligen römischen Väter Maximus und Dometius, dass er uns unsere Sünden vergebe." }
    - { from: 52, de: "Bittet den Herrn für uns, ihr neunundvierzig Märtyrer, ihr Altväter der Sketis, dass er uns unsere Sünden vergebe." }
    - { from: 53, de: "Bittet den Herrn für uns, du starker, heiliger Anba Moses, und Johannes Kame, dass er uns unsere Sünden vergebe." }
    - { from: 54, de: "Bittet den Herrn für uns, Anba Pachomius, du Vater der Gemeinschaft, und Theodor, sein Jünger, dass er uns unsere Sünden vergebe." }
    - { from: 55, de: "Bittet den Herrn für uns, Anba Schenuda, du Archimandrit, und Anba Wissa, sein Jünger, dass er uns unsere Sünden vergebe." }
    - { from: 56, de: "Bittet den Herrn für uns, Anba Nofer und Anba Karas und unser Vater Paphnutius, dass er uns unsere Sünden vergebe." }
    - { from: 57, de: "Bittet den Herrn für uns, Anba Samuel, du Bekenner, Justus und Apollo, sein Jünger, dass er uns unsere Sünden vergebe." }
    - { from: 58, de: "Bittet den Herrn für uns, Anba Apollo und Anba Apip und unser Vater Anba Pigimi, dass er uns unsere Sünden vergebe." }
    - { from: 59, de: "Bittet den Herrn für uns, Anba Evkin und Anba Hron, Apa Hor und Apa Phis, dass er uns unsere Sünden vergebe." }
    - { from: 60, de: "Bittet den Herrn für uns, Anba Barsoma und Ephräm, Johannes und Simeon, dass er uns unsere Sünden vergebe." }
    - { from: 61, de: "Bittet den Herrn für uns, Epiphanius und Ammonius, Archellides und Arsenius, dass er uns unsere Sünden vergebe." }
    - { from: 62, de: "Bittet den Herrn für uns, meine Herren und Väter, ihr Asketen Anba Abraam und Georg, dass er uns unsere Sünden vergebe." }
    - { from: 63, de: "Bittet den Herrn für uns, Athanasius, du Apostolischer, Severus und Dioskorus, dass er uns unsere Sünden vergebe." }
    - { from: 64, de: "Bittet den Herrn für uns, Basilius und Gregorius und unser Vater Anba Kyrillus, dass er uns unsere Sünden vergebe." }
    - { from: 65, de: "Bittet den Herrn für uns, ihr dreihundertachtzehn, die ihr euch um des Glaubens willen in Nizäa versammelt habt, dass er uns unsere Sünden vergebe." }
    - { from: 66, de: "Bittet den Herrn für uns, ihr hundertfünfzig von Konstantinopel und ihr zweihundert von Ephesus, dass er uns unsere Sünden vergebe." }
    - { from: 67, de: "Bittet den Herrn für uns, Anba Hadid und Anba Johannes, unser großer Vater Anba Barsoma und Anba Teji, dass er uns unsere Sünden vergebe." }
    - { from: 68, de: "Bittet den Herrn für uns, Anba Abraam, du Hegumen, und unser Vater Anba Markus, dass er uns unsere Sünden vergebe." }
    - { from: 69, de: "Bittet den Herrn für uns, ihr Chöre der Kreuzträger, die ihr in den Wüsten vollendet wurdet, dass er uns unsere Sünden vergebe." }
    - { from: 70, de: "Bittet den Herrn für uns, mein Herr, König Konstantin, und Königin Helena, dass er uns unsere Sünden vergebe." }
    - { from: 71, de: "Bittet den Herrn für uns, ihr klugen Jungfrauen, ihr Bräute Christi, dass er uns unsere Sünden vergebe." }
    - { rubric: { de: "Schlussverse.", en: "Closing verses.", ar: "الأرباع الختامية." } }
    - { from: 72, de: "Bittet den Herrn für uns, ihr Heiligen dieses Tages, jeder mit seinem Namen, dass er uns unsere Sünden vergebe." }
    - { from: 73, de: "Ebenso erheben wir dich mit dem Sänger David: „Du bist Priester in Ewigkeit nach der Ordnung Melchisedeks.“", fix: { cop: { "Ⲱ̀ ⲥⲁⲩⲧⲱⲥ": "Ⲱ̀ⲥⲁⲩⲧⲱⲥ" } } }
    - { from: 74, de: "Bitte den Herrn für uns, unser heiliger Vater und Patriarch, Papst Anba {pope}, du Hohepriester, dass er uns unsere Sünden vergebe.", fix: { cop: { "Ϣⲉⲛⲟⲩⲇⲁ": "{pope}" }, ar: { "شنودة": "{pope}" } } }
    - { include: psalmody/verse-for-the-bishops, when: bishop }

psalmody/verse-for-the-bishops:
  rows:
    - { when: not several-bishops, speaker: people, de: "Bitte den Herrn für uns, {fathers:nom}, dass er uns unsere Sünden vergebe.", cop: "Ⲧⲱⲃϩ ⲙ̀Ⲡ̀ϭⲟⲓⲥ ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ: {fathers}: ⲛ̀ⲧⲉϥⲭⲁ ⲛⲉⲛⲛⲟⲃⲓ ⲛⲁⲛ ⲉ̀ⲃⲟⲗ.", ar: "اطلب من الرب عنا، يا {fathers:acc}، ليغفر لنا خطايانا." }
    - { when: several-bishops, speaker: people, de: "Bittet den Herrn für uns, {fathers:nom}, dass er uns unsere Sünden vergebe.", cop: "Ⲧⲱⲃϩ ⲙ̀Ⲡ̀ϭⲟⲓⲥ ⲉ̀ϩ̀ⲣⲏⲓ ⲉ̀ϫⲱⲛ: {fathers}: ⲛ̀ⲧⲉϥⲭⲁ ⲛⲉⲛⲛⲟⲃⲓ ⲛⲁⲛ ⲉ̀ⲃⲟⲗ.", ar: "اطلبوا من الرب عنا، يا {fathers:acc}، ليغفر لنا خطايانا." }
