common/verses-of-the-cymbals:
  title: { de: "Zimbelverse", ar: "أرباع الناقوس", en: "Verses of the cymbals" }
  hymn: true
  source: copticio:incense/verses-of-cymbals
  rows:
    - { rubric: { de: "An den Wochentagen der Großen Fastenzeit und des Jonafastens schweigen die Zimbeln, und es wird nur das Folgende gesungen.", en: "On the weekdays of Great Lent and Jonah's fast the cymbals are silent, and only the following is sung.", ar: "في أيام الصوم الكبير وصوم يونان لا يُستعمل الناقوس، ويقال ما يلي فقط." }, when: lenten-weekday-rite }
    - { speaker: people, from: 1, de: "Herr, erbarme dich.", cop: "Ⲕⲩⲣⲓⲉ ⲉ̀ⲗⲉⲏⲥⲟⲛ.", ar: "يا رب ارحم." }
    - { include: euchologion/incense/cymbals/greetings, when: not lenten-weekday-rite }
    - { include: euchologion/incense/cymbals/bishops, when: bishop and not lenten-weekday-rite }
    - choose:
        - { include: euchologion/incense/cymbals/festal-conclusion, inline: true, when: tune:joyful or tune:palm }
        - { include: euchologion/incense/cymbals/conclusion, inline: true }

euchologion/incense/cymbals/greetings:
  rows:
    - choose:
        - { include: euchologion/incense/cymbals/adam, inline: true, when: adam }
        - { include: euchologion/incense/cymbals/watos, inline: true }
    - choose:
        - { include: feasts/responses/cymbals/nayrouz, when: nayrouz-season }
        - { include: feasts/responses/cymbals/cross, when: cross }
        - { include: feasts/responses/cymbals/nativity-paramoun, when: nativity-paramoun }
        - { include: feasts/responses/cymbals/nativity, when: verses-of-nativity }
        - { include: feasts/responses/cymbals/circumcision, when: circumcision }
        - { include: feasts/responses/cymbals/theophany-paramoun, when: theophany-paramoun }
        - { include: feasts/responses/cymbals/theophany, when: verses-of-theophany }
        - { include: feasts/responses/cymbals/cana, when: cana }
        - { include: feasts/responses/cymbals/presentation, when: presentation }
        - { include: feasts/responses/cymbals/annunciation, when: annunciation }
        - { include: feasts/responses/cymbals/lent, when: tune:lenten and weekend }
        - { include: feasts/responses/cymbals/lazarus-saturday, when: lazarus-saturday }
        - { include: feasts/responses/cymbals/palm-sunday, when: palm-sunday }
        - { include: feasts/responses/cymbals/covenant-thursday, when: covenant-thursday }
        - { include: feasts/responses/cymbals/resurrection, when: verses-of-resurrection }
        - { include: feasts/responses/cymbals/entry-egypt, when: verses-of-entry-egypt }
        - { include: feasts/responses/cymbals/ascension, when: verses-of-ascension }
        - { include: feasts/responses/cymbals/pentecost, when: pentecost }
        - { include: feasts/responses/cymbals/transfiguration, when: transfiguration }
        - { include: feasts/responses/cymbals/monthly-29th, when: verses-of-the-29th }
    - { include: euchologion/incense/cymbals/saints }

euchologion/incense/cymbals/adam:
  title: { de: "Einleitung der Zimbelverse, Adam", ar: "مقدمة أرباع الناقوس الآدام", en: "Adam introduction to the verses of the cymbals", cop: "Ⲁ̀ⲙⲱⲓⲛⲓ ⲙⲁⲣⲉⲛⲟⲩⲱϣⲧ" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 4, de: "Kommt, lasst uns die Heilige Dreifaltigkeit anbeten, den Vater und den Sohn und den Heiligen Geist," }
    - { from: 5, de: "wir, die christlichen Völker, denn er ist unser wahrer Gott." }
    - { from: 6, de: "Wir haben eine Hoffnung in der heiligen Maria: Auf ihre Fürsprache wird Gott sich unser erbarmen." }
    - { from: 7, de: "Ruhe ist in der Welt durch das Gebet der heiligen Jungfrau Maria." }

euchologion/incense/cymbals/watos:
  title: { de: "Einleitung der Zimbelverse, Watos", ar: "مقدمة أرباع الناقوس الواطس", en: "Watos introduction to the verses of the cymbals", cop: "Ⲧⲉⲛⲟⲩⲱϣⲧ ⲙ̀Ⲫ̀ⲓⲱⲧ" }
  source: copticio:incense/verses-of-cymbals
  rows:
    - { speaker: people, from: 2, de: "Wir beten den Vater und den Sohn und den Heiligen Geist an, die heilige, wesensgleiche Dreifaltigkeit." }
    - { from: 3, de: "Sei gegrüßt, Kirche, du Haus der Engel. Sei gegrüßt, Jungfrau, die unseren Erlöser geboren hat." }

euchologion/incense/cymbals/bishops:
  source: 7tunes:RaisingOfIncense/VersesOfCymbals/VersesOfCymbalsPope
  rows:
    - { speaker: people, from: 1, de: "Wir bitten dich, o Sohn Gottes, bewahre das Leben unseres Patriarchen, des Hohenpriesters Papst Anba {pope}; festige ihn auf seinem Thron." }
    - { de: "Und das {partners:gen}; festige ihn auf seinem Thron.", cop: "Ⲛⲉⲙ {partners}: ⲙⲁⲧⲁϫⲣⲟϥ ϩⲓϫⲉⲛ ⲡⲉϥⲑ̀ⲣⲟⲛⲟⲥ.", ar: "و{partners:gen}، ثبته على كرسيه.", when: not several-bishops }
    - { de: "Und das {partners:gen}; festige sie auf ihren Thronen.", cop: "Ⲛⲉⲙ {partners}: ⲙⲁⲧⲁϫⲣⲱⲟⲩ ϩⲓϫⲉⲛ ⲛⲟⲩⲑ̀ⲣⲟⲛⲟⲥ.", ar: "و{partners:gen}، ثبتهم على كراسيهم.", when: several-bishops }

euchologion/incense/cymbals/conclusion:
  title: { de: "Schluss der Zimbelverse", ar: "ختام أرباع الناقوس", en: "Conclusion of the verses of the cymbals" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/05-verses-of-the-cymbals
  rows:
    - { speaker: people, from: 18, de: "Auf die Fürsprache der Gottesgebärerin, der heiligen Maria, o Herr, schenke uns die Vergebung unserer Sünden,", when: not lenten-weekday-rite }
    - { from: 19, de: "damit wir dich loben mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst. Erbarme dich unser.", fix: { cop: { "ⲁⲕⲓ̀ ⲁⲕⲥ": "{come} ⲁⲕⲥ" }, ar: { "أتيت": "{come}" } } }

euchologion/incense/cymbals/festal-conclusion:
  title: { de: "Festlicher Schluss der Zimbelverse", ar: "ختام أرباع الناقوس في الأعياد", en: "Festal conclusion of the verses of the cymbals" }
  source: copticio:incense/verses-of-cymbals
  sources: { t: "7tunes:RaisingOfIncense/VersesOfCymbals/VersesCymbalsFestiveConclusion" }
  skip: { duplicate: "t:1-5" }
  rows:
    - { speaker: people, from: 17, de: "Jesus Christus ist derselbe gestern, heute und in Ewigkeit, in einer einzigen Hypostase. Wir beten ihn an und verherrlichen ihn." }
    - { from: 18, de: "O König des Friedens, gib uns deinen Frieden, festige für uns deinen Frieden und vergib uns unsere Sünden." }
    - { from: 19, de: "Zerstreue die Feinde der Kirche und umgib sie mit einer Mauer, dass sie in Ewigkeit nicht wanke." }
    - { from: 20, de: "Immanuel, unser Gott, ist jetzt in unserer Mitte, in der Herrlichkeit seines Vaters und mit dem Heiligen Geist." }
    - { from: 21, de: "Er segne uns alle, reinige unsere Herzen und heile die Krankheiten unserer Seelen und unserer Leiber." }
    - { from: "t:6", de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst. Erbarme dich unser.", fix: { cop: { ".:": ":" } } }
