euchologion/gregory/fraction:
  title: { de: "Die Brechung in der Gregoriusliturgie", ar: "القسمة في القداس الغريغوري", en: "The fraction in St Gregory's Liturgy" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/IntroductionToTheFraction"
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/basil/fraction
    - link: euchologion/cyril/fraction
    - { speaker: priest, from: 1, de: "Unser Gebieter, unser Erlöser, guter Menschenliebender, der du unseren Seelen das Leben gibst," }
    - { from: 2, de: "o Gott, der sich selbst als Lösegeld für uns hingegeben hat um unserer Sünden willen," }
    - { from: 3, de: "der durch die Fülle seines Erbarmens die Feindschaft der Menschen aufgehoben hat," }
    - { from: 4, de: "einziggeborener Gott, der im Schoß seines Vaters ist:" }
    - { from: 5, de: "Herr, segne." }
    - { speaker: people, from: 6, de: "Amen." }
    - { speaker: priest, from: 7, de: "Der du damals gesegnet hast, segne auch jetzt." }
    - { speaker: people, from: 8, de: "Amen." }
    - { speaker: priest, from: 9, de: "Der du damals geheiligt hast, heilige auch jetzt." }
    - { speaker: people, from: 10, de: "Amen." }
    - { speaker: priest, from: 11, de: "Der du damals gebrochen hast, brich auch jetzt." }
    - { speaker: people, from: 12, de: "Amen." }
    - { speaker: priest, from: 13, de: "Der du damals deinen heiligen Jüngern und heiligen Aposteln gegeben hast, gib auch jetzt, o unser Gebieter, uns und deinem ganzen Volk, Allherrscher, Herr, unser Gott." }
    - { speaker: deacon, from: 14, de: "Amen, amen. Betet." }
    - { speaker: people, from: 15, de: "Herr, erbarme dich." }
    - { speaker: priest, from: 16, de: "Friede sei mit allen." }
    - { speaker: people, from: 17, de: "Und mit deinem Geist." }
    - { rubric: { de: "Der Priester bricht den Leib. Er betet das folgende Brechungsgebet oder wählt ein anderes:", en: "The priest breaks the Body. He prays the following fraction or chooses another:", ar: "يقسم الكاهن الجسد مصليًا القسمة التالية، أو يختار غيرها:" } }
    - link: euchologion/fractions
    - { include: euchologion/fraction-of-the-day, when: seasonal-fraction }
    - { include: euchologion/fractions/gregory, when: not seasonal-fraction }

euchologion/gregory/confession:
  title: { de: "Das Bekenntnis", ar: "الاعتراف", en: "The confession" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/StGregory/TheConfession"
  skip: { heading: 3, duplicate: "1-2,4-12,21-25" }
  rows:
    - { rubric: { de: "Der Priester erhebt die Patene.", en: "The priest raises the paten.", ar: "يرفع الكاهن الصينية." } }
    - { speaker: priest, from: 13, de: "Amen, amen, amen. Ich glaube, ich glaube, ich glaube und bekenne bis zum letzten Atemzug," }
    - { from: 14, de: "dass dies das lebenspendende Fleisch ist, das du, o Christus, mein Gott, angenommen hast aus unser aller Herrin, der heiligen Gottesgebärerin, der heiligen Maria." }
    - { from: 15, de: "Du hast es eins gemacht mit deiner Gottheit, ohne Vermischung, ohne Vermengung und ohne Veränderung." }
    - { from: 16, de: "Du hast das gute Bekenntnis abgelegt vor Pontius Pilatus.", fix: { cop: { "Ⲉ̀ⲁϥⲉⲣ": "Ⲉ̀ⲁⲕⲉⲣ" } } }
    - { from: 17, de: "Du hast es für uns hingegeben am heiligen Holz des Kreuzes, aus deinem eigenen Willen, für uns alle." }
    - { from: 18, de: "Ich glaube, dass deine Gottheit sich von deiner Menschheit nicht einen einzigen Moment und nicht einen Augenblick getrennt hat." }
    - { from: 19, de: "Es wird für uns gegeben zur Erlösung, zur Vergebung der Sünden und zum ewigen Leben für die, die davon empfangen." }
    - { from: 20, de: "Ich glaube, dass es in Wahrheit so ist. Amen." }
    - include: euchologion/shared/deacons-confession
