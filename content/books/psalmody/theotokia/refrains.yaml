# Stanzas that close several parts of the theotokia.

psalmody/theotokia/sunday/first-refrain:
  source: copticio:tasbeha/sunday-theotokia-part-1
  rows:
    - { from: 7, de: "Darum erheben dich alle, meine Herrin, Gottesgebärerin, du allezeit Heilige." }
    - include: psalmody/theotokia/we-also-pray

psalmody/theotokia/we-also-pray:
  source: copticio:tasbeha/sunday-theotokia-part-1
  rows:
    - { from: 8, de: "Und auch wir bitten, dass wir auf deine Fürsprache Erbarmen erlangen bei dem Menschenliebenden." }

psalmody/theotokia/sunday/second-refrain:
  source: copticio:tasbeha/sunday-theotokia-part-1
  rows:
    - { from: 13, de: "Darum erheben wir dich, wie es dir gebührt, mit prophetischen Lobgesängen." }
    - { from: 14, de: "Denn Ehrenvolles hat man von dir gesagt, du heilige Stadt des großen Königs." }
    - { from: 15, de: "Wir bitten und flehen, dass wir auf deine Fürsprache Erbarmen erlangen bei dem Menschenliebenden." }

psalmody/theotokia/monday/refrain:
  source: copticio:tasbeha/monday-theotokia
  rows:
    - { from: 3, de: "Er ist im Leib aus der Jungfrau aufgestrahlt, ohne Samen eines Mannes, um uns zu erlösen." }

psalmody/theotokia/tuesday/refrain:
  source: copticio:tasbeha/tuesday-theotokia
  rows:
    - { from: 6, de: "Denn nach seinem Willen und dem Wohlgefallen seines Vaters und des Heiligen Geistes ist er gekommen und hat uns erlöst." }

psalmody/theotokia/wednesday/refrain:
  source: copticio:tasbeha/wednesday-theotokia
  rows:
    - { from: 4, de: "Der Vater blickte vom Himmel herab und fand keine, die dir gleicht. Er sandte seinen Einziggeborenen; der kam und nahm Fleisch an aus dir." }

psalmody/theotokia/thursday/refrain:
  source: copticio:tasbeha/thursday-theotokia
  rows:
    - { from: 5, de: "Ohne aufzuhören, Gott zu sein, kam er und wurde Menschensohn. Doch er ist der wahre Gott; er ist gekommen und hat uns erlöst." }

psalmody/theotokia/friday/refrain:
  source: copticio:tasbeha/friday-theotokia
  rows:
    - { from: 4, de: "Er nahm, was unser ist, und gab uns, was sein ist. Wir loben ihn, verherrlichen ihn und erheben ihn über alles." }

psalmody/theotokia/saturday/refrain:
  source: copticio:tasbeha/saturday-theotokia
  rows:
    - { from: 4, de: "Sei gegrüßt, du Gnadenvolle; sei gegrüßt, die du Gnade gefunden hast; sei gegrüßt, die du Christus geboren hast. Der Herr ist mit dir." }

psalmody/theotokia/hail-true-queen:
  source: copticio:tasbeha/wednesday-theotokia-lobsh
  rows:
    - { from: 9, de: "Sei gegrüßt, o Jungfrau, wahre und wirkliche Königin. Sei gegrüßt, Stolz unseres Geschlechts, du hast uns Immanuel geboren." }

psalmody/theotokia/remember-us:
  source: copticio:tasbeha/wednesday-theotokia-lobsh
  rows:
    - { from: 10, de: "Wir bitten dich, gedenke unser, o treue Fürsprecherin, vor unserem Herrn Jesus Christus, dass er uns unsere Sünden vergebe." }
