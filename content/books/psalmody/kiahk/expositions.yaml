psalmody/kiahk/expositions/first-hoos:
  title: { de: "Auslegung zum ersten Hos", ar: "طرح آدام على الهوس الأول", en: "Exposition on the first hoos" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/AdamExpositionFirstHoos"
  rows:
    - { speaker: reader, from: 1, de: "Der Herr sprach zu Mose: „Strecke deinen Stab über das Rote Meer aus, dass es sich in zwei Teile spalte", fix: { cop: { "ⲛ̀ⲃ̅": "ⲛ̀ⲥ̀ⲛⲁⲩ" } } }
    - { from: 2, de: "und die Kinder Israels mitten in das Meer hineingehen wie auf trockenem Land.“" }
    - from: "3@1-42"
    - from: "3@43-88"
    - from: "3@89-"

psalmody/kiahk/expositions/second-hoos:
  title: { de: "Auslegung zum zweiten Hos", ar: "طرح آدام على الهوس الثاني", en: "Exposition on the second hoos" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/AdamExpositionSecondHoos"
  rows:
    - { speaker: reader, from: 1, de: "Lasst uns singen mit dem Sänger David, dem Propheten und heiligen Psalmisten," }
    - { from: 2, de: "und mit einer Stimme rufen: „Dankt dem Herrn, denn er ist gut.“" }
    - from: "3@1-43"
    - from: "3@44-86"
    - from: "3@87-"

psalmody/kiahk/expositions/third-hoos:
  title: { de: "Auslegung zum dritten Hos", ar: "طرح آدام على الهوس الثالث", en: "Exposition on the third hoos" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/AdamExpositionThirdHoos"
  rows:
    - { speaker: reader, copFrom: 1, arFrom: "1@1-10", de: "König Nebukadnezzar errichtete ein goldenes Bild, und sogleich gab er Befehl und sprach so:" }
    - { copFrom: 2, arFrom: "1@11-,2", de: "„Euch allen sage ich, ihr Nationen und Völker, ihr Stämme und Sprachen: Neigt das Ohr und achtet auf meine Worte.“" }
    - from: "3@1-40"
    - from: "3@41-90"
    - from: "3@91-134"
    - from: "3@135-"

psalmody/kiahk/expositions/commemoration:
  title: { de: "Auslegung zum Gedenken der Heiligen", ar: "طرح واطس على المجمع", en: "Exposition on the Commemoration" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/WatosExpositionCommemoration"
  rows:
    - { speaker: reader, from: 1, de: "Sei gegrüßt, o Jungfrau, die ein Thron geworden ist für Christus, den Unfassbaren, der wahrhaft Gottes Sohn ist." }
    - { from: 2, de: "Sei gegrüßt, du schöne Taube, Mutter Gottes, des Wortes, Jesu Christi, des Schöpfers. Sei gegrüßt, du Paradies." }
    - from: "3@1-42"
    - from: "3@43-92"
    - from: "3@93-133"
    - from: "3@134-173"
    - from: "3@174-227"
    - from: "3@228-273"
    - from: "3@274-330"
    - from: "3@331-372"
    - from: "3@373-"

psalmody/kiahk/expositions/fourth-hoos:
  title: { de: "Auslegung zum vierten Hos", ar: "طرح آدام على الهوس الرابع", en: "Exposition on the fourth hoos" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/AdamExpositionFourthHoos"
  rows:
    - { speaker: reader, from: 1, de: "Nehmt die zehnsaitige Harfe Davids, des heiligen Psalmisten, in eure Hände,", fix: { cop: { "ⲙ̀ⲡⲓ ⲓ̅": "ⲙ̀ⲡⲓⲙⲏⲧ" } } }
    - { from: 2, de: "dazu das Instrument der Musik und die geistliche Posaune." }
    - from: "3@1-44"
    - from: "3@45-"

psalmody/kiahk/expositions/first-semouti:
  title: { de: "Auslegung zum ersten Semouti", ar: "طرح آدام على سيموتي الأولى", en: "Exposition on the first Semouti" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/AdamExpositionFirstSemoti"
  rows:
    - { speaker: reader, from: 1, de: "Man nennt dich, Jungfrau Maria, das zweite Zelt des Heiligtums.", fix: { cop: { "ϯⲙⲁϩ ⲃ̅ϯ": "ϯⲙⲁϩⲥ̀ⲛⲟⲩϯ", "Ⲙⲁⲣⲓⲁ̀ϯ": "Ⲙⲁⲣⲓⲁ̀ ϯ" } } }
    - { from: 2, de: "O wer vermag die Ehre und die Größe deiner Jungfräulichkeit auszusprechen, du Gottesgebärerin?" }
    - from: "3@1-49"
    - from: "3@50-91"
    - from: "3@92-146"
    - from: "3@147-186"
    - from: "3@187-"

psalmody/kiahk/expositions/second-semouti:
  title: { de: "Auslegung zum zweiten Semouti", ar: "طرح آدام على سيموتي الثانية", en: "Exposition on the second Semouti" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/AdamExpositionAfterSecondSemoti"
  rows:
    - { speaker: reader, from: 1, de: "Selig bist du, Jungfrau Maria, denn Gott, das Wort, hat dich zu seiner Wohnung erwählt.", fix: { cop: { "ⲙ̀ⲙⲟⲛ": "ⲙ̀ⲙⲟ" } } }
    - { from: 2, de: "Selig bist du, Jungfrau Maria, du zweites Zelt Gottes, des Vaters.", fix: { cop: { "ⲙ̀ⲙⲁϩ ⲃ̅ϯ": "ⲙ̀ⲙⲁϩⲥ̀ⲛⲟⲩϯ" } } }
    - from: "3@1-42"
    - from: "3@43-88"
    - from: "3@89-134"
    - from: "3@135-175"
    - from: "3@176-"

psalmody/kiahk/expositions/sunday-part-8:
  title: { de: "Auslegung zum 8. Teil der Sonntagstheotokie", ar: "طرح على القطعة الثامنة من ثيؤطوكية الأحد", en: "Exposition on part 8 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/ExpositionShashfEnsob"
  rows:
    - { speaker: reader, from: 1, de: "Kommt, ihr Gläubigen, lasst uns Christus loben und die Gottesgebärerin, die Jungfrau Maria." }
    - { from: 2, de: "Alle ehren die Ehrwürdige und Reine, die Mutter des Königs der Herrlichkeit, die Jungfrau Maria." }
    - from: "3@1-82"
    - from: "3@83-126"
    - from: "3@127-171"
    - from: "3@172-214"
    - from: "3@215-259"
    - from: "3@260-302"
    - from: "3@303-342"
    - from: "3@343-"

psalmody/kiahk/expositions/sunday-part-9:
  title: { de: "Auslegung zum 9. Teil der Sonntagstheotokie", ar: "طرح على القطعة التاسعة من ثيؤطوكية الأحد", en: "Exposition on part 9 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/ExpositionAfterAvmoti"
  rows:
    - { speaker: reader, from: 1, de: "Denn meine armselige und sündige Zunge vermag die Ehre Marias nicht auszusprechen." }
    - { from: 2, de: "Doch wir bitten die Barmherzigkeit unseres Gottes, dass er mir ein Wort und himmlische Weisheit gebe." }
    - from: "3@1-43"
    - from: "3@44-91"
    - from: "3@92-135"
    - from: "3@136-"

psalmody/kiahk/expositions/labourers:
  title: { de: "Auslegung von den Arbeitern im Weinberg", ar: "طرح الفعلة", en: "Exposition of the labourers" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/ExpositionOfTheLaborers"
  rows:
    - { speaker: reader, copFrom: 1, arFrom: "1@1-6", de: "Der Herr des Weinbergs rief seinen Verwalter und sprach zu ihm:", fix: { cop: { "ⲛⲙⲁϥ": "ⲛⲉⲙⲁϥ" } } }
    - { copFrom: 2, arFrom: "1@7-,2", de: "„Rufe die Arbeiter und gib ihnen ihren Lohn, den Letzten zuerst, jedem einen Denar.“" }
    - from: "3@1-41"
    - from: "3@42-82"
    - from: "3@83-126"
    - from: "3@127-"
    - { from: 4, de: "Christus, unser Erlöser, gib ihnen ihren Lohn für ihre Mühen im Himmelreich." }
    - { from: 5, de: "Durch die Gebete derer, deren Namen wir genannt haben, o Herr, schenke uns die Vergebung unserer Sünden." }

psalmody/kiahk/expositions/nek-nai:
  title: { de: "Auslegung zum Schluss der Adam-Theotokien", ar: "طرح على ختام الثيؤطوكيات الآدام", en: "Exposition on the conclusion of the Adam Theotokias" }
  source: "7tunes:Kiahk/MidnightPraises/Expositions/ExpositionNeknai"
  rows:
    - { speaker: reader, from: 1, de: "Deine Erbarmungen, o mein Gott, sind ohne Zahl; deine Erbarmungen, o mein Gott, sind wie die Regengüsse." }
    - { from: 2, de: "Deine Erbarmungen, o mein Gott, sind überaus zahlreich; deine Erbarmungen, o mein Gott, sind mehr als der Sand." }
    - from: "3@1-45"
    - from: "3@46-87"
    - from: "3@88-129"
    - from: "3@130-181"
    - from: "3@182-227"
    - from: "3@228-271"
    - from: "3@272-315"
    - from: "3@316-357"
    - from: "3@358-409"
    - from: "3@410-449"
    - from: "3@450-489"
    - from: "3@490-531"
    - from: "3@532-575"
    - from: "3@576-"

psalmody/kiahk/expositions/introduction:
  title: { de: "Einleitung der Watos-Auslegung", ar: "مقدمة الطرح الواطس", en: "Introduction to the Watos exposition" }
  source: "7tunes:Kiahk/VespersPraises/Expositions/ExpositionsIntroduction"
  rows:
    - { speaker: people, from: 1, de: "Wir beten den guten Vater an und seinen Sohn Jesus Christus und den Geist, den Tröster: die heilige, wesensgleiche Dreifaltigkeit." }
    - { from: 2, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }

psalmody/kiahk/expositions/sunday-1:
  title: { de: "Auslegung am Vorabend des 1. Sonntags im Kiahk", ar: "طرح عشية الأحد الأول من كيهك", en: "Exposition for the eve of the first Sunday of Kiahk" }
  source: "7tunes:Kiahk/VespersPraises/Expositions/FirstSunday"
  rows:
    - { speaker: reader, from: 1, de: "In den Tagen des Herodes, des Königs von Judäa, lebte ein Priester mit Namen Zacharias," }
    - { from: 2, de: "aus der Dienstordnung des Abija; seine Frau war von den Töchtern Aarons, und ihr Name war Elisabeth." }
    - each: 3-7
    - { rubric: { de: "Eine weitere Auslegung desselben Evangeliums.", en: "A further exposition of the same Gospel.", ar: "طرح آخر على الإنجيل نفسه." } }
    - { from: "8@3-" }
    - each: 9-10
    - from: "11@1-44"
    - from: "11@45-"
    - each: 12-15

psalmody/kiahk/expositions/sunday-2:
  title: { de: "Auslegung am Vorabend des 2. Sonntags im Kiahk", ar: "طرح عشية الأحد الثاني من كيهك", en: "Exposition for the eve of the second Sunday of Kiahk" }
  source: "7tunes:Kiahk/VespersPraises/Expositions/SecondSunday"
  skip: { heading: 8 }
  rows:
    - { speaker: reader, from: 1, de: "Im sechsten Monat aber wurde der Engel Gabriel von Gott in eine Stadt in Galiläa gesandt,", fix: { cop: { "ⲙ̀ⲙⲁϩ ,̅": "ⲙ̀ⲙⲁϩⲥⲟⲟⲩ", "ϯ Ⲅⲁⲗ": "ϯⲄⲁⲗ" } } }
    - { from: 2, de: "die Nazaret heißt, zu einer Jungfrau, die mit einem Mann namens Josef aus dem Haus David verlobt war." }
    - each: 3-7
    - { rubric: { de: "Eine weitere Auslegung desselben Evangeliums.", en: "A further exposition of the same Gospel.", ar: "طرح آخر على الإنجيل نفسه." } }
    - each: 9-16

psalmody/kiahk/expositions/sunday-3:
  title: { de: "Auslegung am Vorabend des 3. Sonntags im Kiahk", ar: "طرح عشية الأحد الثالث من كيهك", en: "Exposition for the eve of the third Sunday of Kiahk" }
  source: "7tunes:Kiahk/VespersPraises/Expositions/ThirdSunday"
  rows:
    - { speaker: reader, from: 1, de: "Maria aber machte sich in jenen Tagen auf und ging eilends in das Bergland, in eine Stadt Judas." }
    - { from: 2, de: "Sie trat in das Haus des Zacharias und grüßte Elisabeth. Und es geschah, als Elisabeth den Gruß Marias hörte:" }
    - each: 3-10
    - { rubric: { de: "Eine weitere Auslegung desselben Evangeliums.", en: "A further exposition of the same Gospel.", ar: "طرح آخر على الإنجيل نفسه." } }
    - { each: 11-14, fix: { ar: { " ,": ",", ",": "، " } } }

psalmody/kiahk/expositions/sunday-4:
  title: { de: "Auslegung am Vorabend des 4. Sonntags im Kiahk", ar: "طرح عشية الأحد الرابع من كيهك", en: "Exposition for the eve of the fourth Sunday of Kiahk" }
  source: "7tunes:Kiahk/VespersPraises/Expositions/FourthSunday"
  skip: { heading: 31 }
  rows:
    - { speaker: reader, from: 1-2, de: "Für Elisabeth erfüllte sich die Zeit zu gebären, und sie gebar einen Sohn. Ihre Nachbarn und ihre Verwandten hörten, dass der Herr ihr großes Erbarmen erwiesen hatte, und freuten sich mit ihr.", fix: { cop: { "ⲇⲉⲙⲟϩ": "ⲇⲉ ⲙⲟϩ", "ⲕⲱϯ. Ⲙⲡⲉⲥⲏⲓ": "ⲕⲱϯ ⲙ̀ⲡⲉⲥⲏⲓ" } } }
    - each: 3-6
    - from: 7-10
    - from: 11-14
    - from: 15-21
    - from: 22-25
    - from: 26-29
    - each: 30
    - { rubric: { de: "Eine weitere Auslegung desselben Evangeliums.", en: "A further exposition of the same Gospel.", ar: "طرح آخر على الإنجيل نفسه." } }
    - each: 32-36
