psalmody/lent/expositions/introduction:
  title: { de: "Einleitung der Adam-Auslegung", ar: "مقدمة الطرح الآدام", en: "Introduction to the Adam exposition" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/AdamExpositionsIntroduction"
  rows:
    - { speaker: people, from: 1, de: "Kommt, lasst uns die Heilige Dreifaltigkeit anbeten: den Vater und den Sohn und den Heiligen Geist." }
    - { from: 2, de: "Sei gegrüßt, Maria, du schöne Taube, die uns Gott, das Wort, geboren hat." }

psalmody/lent/expositions/sunday-1:
  title: { de: "Auslegung zum 1. Fastensonntag", ar: "طرح الأحد الأول من الصوم الكبير", en: "Exposition for the first Sunday of Lent" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday1"
  rows:
    - { speaker: reader, from: 1, de: "Was ist die Freude dieser Welt, was sind die Reichtümer und die Schätze, in denen kein Nutzen ist und kein bleibender Gewinn?" }
    - { from: 2, de: "Sie fangen den Geist ein, rauben den Verstand und trüben die Augen um der Dinge dieser Welt willen." }
    - choose:
        - { include: psalmody/lent/expositions/sunday-1/adam, when: adam-eve and in:vespers-praise }
        - { include: psalmody/lent/expositions/sunday-1/watos }

psalmody/lent/expositions/sunday-1/watos:
  title: { de: "Auslegung zum 1. Fastensonntag (Watos)", ar: "طرح واطس للأحد الأول من الصوم الكبير", en: "Exposition for the first Sunday of Lent (Watos)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday1"
  rows:
    - { speaker: reader, each: 4-9 }

psalmody/lent/expositions/sunday-1/adam:
  title: { de: "Auslegung zum 1. Fastensonntag (Adam)", ar: "طرح آدام للأحد الأول من الصوم الكبير", en: "Exposition for the first Sunday of Lent (Adam)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday1"
  rows:
    - { speaker: reader, each: 11-15 }

psalmody/lent/expositions/sunday-2:
  title: { de: "Auslegung zum 2. Fastensonntag", ar: "طرح الأحد الثاني من الصوم الكبير", en: "Exposition for the second Sunday of Lent" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday2"
  rows:
    - { speaker: reader, from: 1, de: "Unser Herr Jesus Christus hat für uns gefastet, der Gute und Menschenliebende, der allein ohne Sünde ist." }
    - { from: 2, de: "Kommt, ihr Sünder, seht und begreift den Sündlosen, der gefastet hat, um uns zu lehren." }
    - choose:
        - { include: psalmody/lent/expositions/sunday-2/adam, when: adam-eve and in:vespers-praise }
        - { include: psalmody/lent/expositions/sunday-2/watos }

psalmody/lent/expositions/sunday-2/watos:
  title: { de: "Auslegung zum 2. Fastensonntag (Watos)", ar: "طرح واطس للأحد الثاني من الصوم الكبير", en: "Exposition for the second Sunday of Lent (Watos)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday2"
  rows:
    - { speaker: reader, each: 4-11 }

psalmody/lent/expositions/sunday-2/adam:
  title: { de: "Auslegung zum 2. Fastensonntag (Adam)", ar: "طرح آدام للأحد الثاني من الصوم الكبير", en: "Exposition for the second Sunday of Lent (Adam)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday2"
  rows:
    - { speaker: reader, each: 13-17 }
    - { from: 18, fix: { ar: { "أتيت": "{come}" } } }

psalmody/lent/expositions/sunday-3:
  title: { de: "Auslegung zum 3. Fastensonntag", ar: "طرح الأحد الثالث من الصوم الكبير", en: "Exposition for the third Sunday of Lent" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday3"
  rows:
    - { speaker: reader, from: 1, de: "Gepriesen und geehrt bist du im Himmel und auf Erden, o unser wahrer Gott, unser Herr Jesus Christus." }
    - { copFrom: 2, arFrom: "2,4@1-3", de: "Ich bedachte deine Werke und betrachtete, was du an den Menschen getan hast, und mein Geist ist voll Staunen.", fix: { ar: { ".إسمعوا": "." } } }
    - choose:
        - { include: psalmody/lent/expositions/sunday-3/adam, when: adam-eve and in:vespers-praise }
        - { include: psalmody/lent/expositions/sunday-3/watos }

psalmody/lent/expositions/sunday-3/watos:
  title: { de: "Auslegung zum 3. Fastensonntag (Watos)", ar: "طرح واطس للأحد الثالث من الصوم الكبير", en: "Exposition for the third Sunday of Lent (Watos)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday3"
  rows:
    - { speaker: reader, from: "4@3-", fix: { ar: { "العقل.": "" } } }
    - each: 5-8

psalmody/lent/expositions/sunday-3/adam:
  title: { de: "Auslegung zum 3. Fastensonntag (Adam)", ar: "طرح آدام للأحد الثالث من الصوم الكبير", en: "Exposition for the third Sunday of Lent (Adam)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday3"
  rows:
    - { speaker: reader, each: 10-15 }

psalmody/lent/expositions/sunday-4:
  title: { de: "Auslegung zum 4. Fastensonntag", ar: "طرح الأحد الرابع من الصوم الكبير", en: "Exposition for the fourth Sunday of Lent" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday4"
  rows:
    - { speaker: reader, from: 1, de: "Ihr, die ihr träge gewesen seid und eure Zeit ohne Lohn verbracht habt, hört die Stimme dessen, der ruft: Jesus, der Gebieter des wahren Weinbergs." }
    - { from: 2, de: "In Gleichnissen ruft er den Seinen zu, seinen Brüdern, damit auch sie sein großes Erbarmen erkennen." }
    - choose:
        - { include: psalmody/lent/expositions/sunday-4/adam, when: adam-eve and in:vespers-praise }
        - { include: psalmody/lent/expositions/sunday-4/watos }

psalmody/lent/expositions/sunday-4/watos:
  title: { de: "Auslegung zum 4. Fastensonntag (Watos)", ar: "طرح واطس للأحد الرابع من الصوم الكبير", en: "Exposition for the fourth Sunday of Lent (Watos)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday4"
  rows:
    - { speaker: reader, each: 4-7 }

psalmody/lent/expositions/sunday-4/adam:
  title: { de: "Auslegung zum 4. Fastensonntag (Adam)", ar: "طرح آدام للأحد الرابع من الصوم الكبير", en: "Exposition for the fourth Sunday of Lent (Adam)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday4"
  rows:
    - { speaker: reader, each: 9-10 }
    - from: "11@1-41"
    - from: "11@42-"
    - each: 12-16

psalmody/lent/expositions/sunday-5:
  title: { de: "Auslegung zum 5. Fastensonntag", ar: "طرح الأحد الخامس من الصوم الكبير", en: "Exposition for the fifth Sunday of Lent" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday5"
  rows:
    - { speaker: reader, from: 1, de: "Dein sind die Stunden und die Zeiten; du bist der Gebieter aller Geschlechter, denn alles dient dir, o Erlöser der Welt." }
    - { from: 2, de: "Deine Herrschaft bleibt im Himmel und auf Erden; alle Werke deiner Hände liegen dir zu Füßen.", fix: { cop: { "ⲛⲉⲕϫⲉϫ": "ⲛⲉⲕϫⲓϫ" } } }
    - choose:
        - { include: psalmody/lent/expositions/sunday-5/adam, when: adam-eve and in:vespers-praise }
        - { include: psalmody/lent/expositions/sunday-5/watos }

psalmody/lent/expositions/sunday-5/watos:
  title: { de: "Auslegung zum 5. Fastensonntag (Watos)", ar: "طرح واطس للأحد الخامس من الصوم الكبير", en: "Exposition for the fifth Sunday of Lent (Watos)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday5"
  rows:
    - { speaker: reader, each: 4-8 }

psalmody/lent/expositions/sunday-5/adam:
  title: { de: "Auslegung zum 5. Fastensonntag (Adam)", ar: "طرح آدام للأحد الخامس من الصوم الكبير", en: "Exposition for the fifth Sunday of Lent (Adam)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday5"
  rows:
    - { speaker: reader, each: 10-13 }

psalmody/lent/expositions/sunday-6:
  title: { de: "Auslegung zum 6. Fastensonntag", ar: "طرح الأحد السادس من الصوم الكبير", en: "Exposition for the sixth Sunday of Lent" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday6"
  rows:
    - { speaker: reader, from: 1, de: "Unser Herr Jesus Christus, der einziggeborene Gott, ist Mensch geworden wie wir, ausgenommen allein die Sünde." }
    - { from: 2, de: "Der gute Hirte, der über seine Herde wacht, behütet sie täglich vor dem Fuchs." }
    - choose:
        - { include: psalmody/lent/expositions/sunday-6/adam, when: adam-eve and in:vespers-praise }
        - { include: psalmody/lent/expositions/sunday-6/watos }

psalmody/lent/expositions/sunday-6/watos:
  title: { de: "Auslegung zum 6. Fastensonntag (Watos)", ar: "طرح واطس للأحد السادس من الصوم الكبير", en: "Exposition for the sixth Sunday of Lent (Watos)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday6"
  rows:
    - { speaker: reader, each: 4-7 }

psalmody/lent/expositions/sunday-6/adam:
  title: { de: "Auslegung zum 6. Fastensonntag (Adam)", ar: "طرح آدام للأحد السادس من الصوم الكبير", en: "Exposition for the sixth Sunday of Lent (Adam)" }
  source: "7tunes:LentPraises/VespersPraises/Expositions/Sunday6"
  rows:
    - { speaker: reader, each: 9-13 }
