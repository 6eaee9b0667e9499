euchologion/gregory/litanies:
  title: { de: "Die Fürbitten der Gregoriusliturgie", ar: "طلبات القداس الغريغوري وأواشيه", en: "The litanies of St Gregory" }
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/basil/litanies
    - link: euchologion/cyril/litanies
    - include: euchologion/gregory/yes-we-ask-you
    - include: euchologion/gregory/litany-of-peace
    - include: euchologion/gregory/litany-of-the-fathers
    - include: euchologion/gregory/litany-of-the-clergy
    - include: euchologion/gregory/litany-of-the-rulers
    - include: euchologion/gregory/litany-of-the-government
    - include: euchologion/basil/litany-of-the-oblations
    - include: euchologion/gregory/litany-of-the-captives
    - include: euchologion/gregory/have-mercy
    - include: common/litany-of-nature
    - include: euchologion/gregory/healing-to-the-sick
    - include: euchologion/gregory/litany-of-the-place

euchologion/gregory/yes-we-ask-you:
  title: { de: "Ja, wir bitten dich", ar: "نعم نسألك", en: "Yes, we ask You" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/YeaWeAskYou"
  rows:
    - { speaker: priest, from: 1, de: "Ja, wir bitten dich, Christus, unser Gott: Festige den Grund der Kirche." }
    - { speaker: people, from: 2, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 3, de: "Die Einmütigkeit der Liebe schlage Wurzeln in uns." }
    - { speaker: people, from: 4, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 5, de: "Die Gerechtigkeit des Glaubens wachse. Ebne uns den Weg der Frömmigkeit.", fix: { cop: { "ϯⲙⲉⲑⲙⲏ": "ϯⲙⲉⲑⲙⲏⲓ" } } }
    - { speaker: people, from: 6, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 7, de: "Gürte die Hirten, und festige die, die sie weiden." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 9, de: "Gib dem Klerus Glanz und den Mönchen Enthaltsamkeit," }
    - { speaker: people, from: 10, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 11, de: "Reinheit denen, die in Jungfräulichkeit leben, ein gutes Leben denen, die in der Ehe leben," }
    - { speaker: people, from: 12, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 13, de: "Erbarmen den Büßenden, Güte den Reichen," }
    - { speaker: people, from: 14, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 15, de: "Milde den Angesehenen, Hilfe den Armen." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 17, de: "Stärke die Alten, unterweise die Jungen." }
    - { speaker: people, from: 18, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 19, de: "Bekehre die Ungläubigen. Die Spaltungen der Kirche mögen enden." }
    - { speaker: people, from: 20, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 21, de: "Mache den Hochmut der Irrlehren zunichte; uns alle aber zähle zur Einheit der Frömmigkeit." }
    - { speaker: people, from: 22, de: "Herr, erbarme dich. (dreimal)" }

euchologion/gregory/litany-of-peace:
  title: { de: "Fürbitte für den Frieden", ar: "أوشية السلام", en: "Litany of peace" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfPeace"
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, des Friedens deiner einen, einzigen, heiligen, katholischen und apostolischen Kirche," }
    - { speaker: deacon, from: 2, de: "Betet für den Frieden der einen, heiligen, katholischen und apostolischen, orthodoxen Kirche Gottes." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich." }
    - { rubric: { de: "Der Priester weist auf das Blut, dann auf den Leib.", en: "The priest points to the Blood, then to the Body.", ar: "يشير الكاهن إلى الدم ثم إلى الجسد." } }
    - { speaker: priest, from: 5, de: "Ihrer, die von einem Ende des Erdkreises bis zum anderen besteht.", fix: { ar: { "أقصي": "أقصى" } } }
    # The source has St Basil's "with him", but here the Pope is named only afterwards.
    - { from: 6, de: "Und derer, die das Wort der Wahrheit recht austeilen,", fix: { cop: { "ⲛⲉⲙⲁϥ": "", "ⲥⲁⲅⲓ": "ⲥⲁϫⲓ" }, ar: { "معه": "" } } }

euchologion/gregory/litany-of-the-fathers:
  title: { de: "Fürbitte für die Väter", ar: "أوشية الآباء", en: "Litany of the fathers" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfPope"
  skip: { bishops: "2-3,14-15", duplicate: "13,25-26" }
  rows:
    - { speaker: priest, from: 1, de: "vor allem aber unseres Patriarchen, des geehrten Vaters und Hohenpriesters Papst Anba {pope}." }
    - include: euchologion/shared/naming-the-fathers
    - include: euchologion/shared/bidding-for-the-fathers

euchologion/gregory/litany-of-the-clergy:
  title: { de: "Fürbitte für den Klerus und alle Stände", ar: "أوشية الإكليروس وسائر الرتب", en: "Litany of the clergy and of every order" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfClergy"
  rows:
    - { speaker: priest, from: 1, de: "Und für die, die hier sind, und für die Entschlafenen:" }
    - { from: 2, de: "die Bischöfe, die Hegumenen, die Priester, die Diakone, die Subdiakone," }
    - { speaker: deacon, from: 3, de: "Betet für die Hegumenen, die Priester, die Diakone und die Subdiakone, für die sieben Ränge der Kirche Gottes.", fix: { cop: { "ⲩ̀ⲡⲉⲣⲧⲱⲛ": "ⲩ̀ⲡⲉⲣ ⲧⲱⲛ" }, ar: { "القمامصة القسوس": "القمامصة والقسوس" } } }
    - { speaker: people, from: 4, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 5, de: "die Leser, die Sänger, die Exorzisten, die Mönche, die Jungfrauen, die Witwen, die Waisen, die Enthaltsamen, die Laien und für die ganze Fülle deiner heiligen Kirche, o Gott der Gläubigen." }
    - { speaker: people, from: 6, de: "Herr, erbarme dich." }

euchologion/gregory/litany-of-the-rulers:
  title: { de: "Fürbitte für die Regierenden", ar: "أوشية الرؤساء", en: "Litany of the rulers" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfLeaders"
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, derer, die in Frömmigkeit regiert haben, und derer, die jetzt Könige (Staatsoberhäupter) sind." }
    - { speaker: deacon, from: 2, de: "Betet für unsere christusliebenden Könige (Staatsoberhäupter)." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich." }

euchologion/gregory/litany-of-the-government:
  title: { de: "Fürbitte für die Gläubigen im Dienst des Staates", ar: "أوشية الذين في البلاط", en: "Litany of those in the palace" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfGovernment"
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, unserer gläubigen, orthodoxen Brüder im Palast und des ganzen Heeres." }
    - { speaker: deacon, from: 2, de: "Betet für die gläubigen, orthodoxen Brüder im Palast und für alle Heere." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich." }

euchologion/gregory/litany-of-the-captives:
  title: { de: "Fürbitte für die Einsiedler und die Gefangenen", ar: "أوشية سكان الجبال والمسبيين", en: "Litany of the hermits and the captives" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfCaptives"
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, derer, die in den Bergen und in den Höhlen wohnen, und unserer Brüder in der Gefangenschaft." }
    - { speaker: deacon, from: 2, de: "Betet für die Gefangenen." }
    - { speaker: people, from: 3, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 4, de: "Schenke ihnen eine friedliche Heimkehr zu den Ihren." }
    - { speaker: deacon, from: 5, de: "Neigt euch vor Gott mit Furcht." }
    - { speaker: people, from: 6, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 7, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 8, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 9, de: "Herr, erbarme dich." }

euchologion/gregory/have-mercy:
  title: { de: "Erbarme dich unser, o Gott, unser Erlöser", ar: "ارحمنا يا الله مخلصنا", en: "Have mercy on us, O God our Saviour", cop: "Ϫⲉ ⲛⲁⲓ ⲛⲁⲛ" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/JeNaiNan"
  rows:
    - { speaker: priest, from: 1, de: "Denn dein Volk und deine Kirche bitten dich und durch dich und mit dir den Vater und sprechen:" }
    - { from: 2, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 3, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 4, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 5, de: "Herr, erbarme dich." }
    - { speaker: people, from: 6, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 7, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 8, de: "Erbarme dich unser, o Gott, unser Erlöser." }
    - { from: 9, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 10, de: "Schenke deinem Volk Einmütigkeit. Gib der Welt Ruhe und der Luft eine gute Witterung." }

euchologion/gregory/healing-to-the-sick:
  title: { de: "Heilung den Kranken", ar: "شفاءً للمرضى", en: "Healing to the sick" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/HealingToTheSick"
  rows:
    - { speaker: priest, from: 1, de: "Gib Heilung den Kranken, Ruhe den Bedürftigen," }
    - { speaker: people, from: 2, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 3, de: "Befreiung den Verbannten, Aufnahme bei dir den Waisen," }
    - { speaker: people, from: 4, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 5, de: "Hilfe den Witwen. Den Bedrängten gib Gutes zur Genüge." }
    - { speaker: people, from: 6, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 7, de: "Die Gefallenen richte auf, die Stehenden festige." }
    - { speaker: people, from: 8, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 9, de: "Gedenke der Entschlafenen. Nimm die Bitten der Bekenner an." }
    - { speaker: people, from: 10, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 11, de: "Die Sünder, die Buße getan haben, zähle zu deinen Gläubigen; deine Gläubigen zähle zu deinen Märtyrern." }
    - { speaker: people, from: 12, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 13, de: "Die hier sind, mache deinen Engeln ähnlich." }
    - { speaker: people, from: 14, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 15, de: "Und auch uns, die wir durch deine Gnade zu deinem Dienst berufen sind, obwohl wir unwürdig sind, nimm bei dir auf." }
    - { speaker: people, from: 16, de: "Herr, erbarme dich. (dreimal)" }

euchologion/gregory/litany-of-the-place:
  title: { de: "Fürbitte für den Ort", ar: "أوشية الموضع", en: "Litany of the place" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/LitanyOfPlace"
  rows:
    - { speaker: priest, from: 1, de: "Gedenke, o Herr, des Heils dieses deines heiligen Ortes, aller Orte und aller Klöster unserer orthodoxen Väter," }
    - { speaker: deacon, from: 2, de: "Betet für das Heil der Welt und dieser unserer Stadt und aller Städte, Länder, Inseln und Klöster.", fix: { cop: { "ⲩ̀ⲡⲡⲉⲣ": "ⲩ̀ⲡⲉⲣ" }, ar: { "*": "" } } }
    - { speaker: people, from: 3, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 4, de: "Auch jeder Stadt und jedes Landes, der Dörfer und all ihrer Zierde.", fix: { cop: { "ⲫⲟⲗⲫⲉⲗ": "ⲥⲟⲗⲥⲉⲗ" } } }
    - { from: 5, de: "Und errette uns alle vor Teuerung, Seuche, Erdbeben, Überflutung und Feuer, vor der Verschleppung durch Barbaren, vor dem Schwert des Fremden und vor dem Aufstand der Irrlehrer.", fix: { cop: { "ⲧⲓⲥ ⲙⲟⲥ": "ⲧⲓⲥⲙⲟⲥ", "ⲛⲉⲙⲟ ⲩ": "ⲛⲉⲙ ⲟⲩ" } } }
    - { speaker: people, from: 6, de: "Herr, erbarme dich." }

euchologion/gregory/commemoration:
  title: { de: "Gedenken der Heiligen", ar: "مجمع القديسين", en: "The commemoration of the saints" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/CommemorationOfSaints"
  sources: { b: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/RemmemberOLord" }
  skip: { duplicate: 12 }
  rows:
    - { speaker: priest, from: 1, de: "Gedenke gnädig, o Herr, aller Heiligen, die dir von Anbeginn gefallen haben:" }
    - { from: 2, de: "unserer heiligen Väter, der Patriarchen, der Propheten, der Apostel, der Verkündiger, der Evangelisten, der Märtyrer, der Bekenner und aller Geister der Gerechten, die im Glauben vollendet sind;" }
    - { from: 3, de: "vor allem aber der Heiligen voller Herrlichkeit, der immerwährenden Jungfrau, der heiligen Gottesgebärerin, der heiligen Maria;" }
    - { from: 4, de: "und des heiligen Johannes, des Vorläufers, Täufers und Märtyrers," }
    - { from: 5, de: "und des heiligen Stephanus, des Erzdiakons und ersten Märtyrers," }
    - { from: 6, de: "und des heiligen Markus, des heiligen Apostels, Evangelisten und Märtyrers;" }
    - { from: 7, de: "des heiligen Patriarchen Severus, des heiligen Kyrillus, des heiligen Basilius und des heiligen Gregorius;" }
    - { from: 8, de: "unseres gerechten Vaters, des großen Anba Antonius, des gerechten Anba Paul und der drei heiligen Anba Makarius;" }
    - { from: 9, de: "unseres Vaters Anba Johannes, unseres Vaters Anba Bischoi, unserer heiligen römischen Väter Maximus und Dometius, der neunundvierzig Märtyrer und des starken Anba Moses;" }
    - { from: 10, de: "unseres Vaters Anba Pachomius, des Vaters der Gemeinschaft, unseres Vaters Anba Schenuda, des Archimandriten, unseres Vaters Anba Nofer, des Einsiedlers, und unseres Vaters Anba Samuel, des Bekenners;" }
    - { from: 11, de: "und des ganzen Chores deiner Heiligen. Durch ihre Bitten und ihr Flehen erbarme dich unser aller und rette uns um deines heiligen Namens willen, der über uns ausgerufen ist.", fix: { cop: { "ⲛ̀ⲭⲟⲣⲟⲥ": "ⲡ̀ⲭⲟⲣⲟⲥ" } } }
    - include: euchologion/shared/let-those-who-read
    - { include: euchologion/shared/diptych, open: never }
    - { include: euchologion/shared/evshes, open: never }
    - { include: euchologion/shared/pinishti, open: never }
    - { include: euchologion/shared/great-pinishti, open: never }
    - include: euchologion/shared/may-their-blessing
    - { speaker: priest, from: "b:1", de: "Gedenke, o Herr, auch der anderen: der Gläubigen, deren wir gedacht haben, und ebenso der Orthodoxen, deren wir nicht gedacht haben," }
    - { from: "b:2", de: "ihrer und unser mit ihnen, als der Gute und Menschenliebende, o Gott." }
    - { speaker: people, from: "b:3", de: "Löse, vergib und verzeih uns, o Gott, unsere Verfehlungen, die wir willentlich und die wir unwillentlich begangen haben, die wir wissentlich und die wir unwissentlich begangen haben, die verborgenen und die offenbaren. O Herr, vergib sie uns." }

euchologion/gregory/for-you-are-god:
  title: { de: "Denn du bist der barmherzige Gott", ar: "لأنك أنت هو الله الرحوم", en: "For You are the merciful God" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/ForYouAreGod"
  sources:
    b: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/AsItWas"
    c: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/ThatAsInThis"
  rows:
    - { speaker: priest, from: 1, de: "Denn du bist der barmherzige Gott, der nicht den Tod des Sünders will, sondern dass er umkehre und lebe." }
    - { from: 2, de: "Führe uns zurück, o Gott, zu deinem Heil. Handle an uns nach deiner Güte, der du mehr tust, als wir erbitten oder verstehen." }
    - { speaker: people, from: "b:1", de: "Wie es war und ist, so wird es sein, in die Geschlechter der Geschlechter und in alle Ewigkeiten der Ewigkeiten. Amen." }
    - { speaker: priest, from: "c:1", de: "Damit hierin wie in allem dein großer und heiliger Name verherrlicht, gepriesen und erhoben werde, der in allem geehrt und gepriesen ist, mit deinem guten Vater und dem Heiligen Geist." }
    - { from: "c:2", de: "Friede sei mit allen." }
    - { speaker: people, from: "c:3", de: "Und mit deinem Geist." }
