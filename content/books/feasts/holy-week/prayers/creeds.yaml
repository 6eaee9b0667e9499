# The Creed as it is said before the Resurrection is proclaimed.
feasts/holy-week/thursday/creed:
  title: { de: "Glaubensbekenntnis bis zur Menschwerdung", ar: "قانون الإيمان إلى «وتأنس»", en: "The Creed as far as the Incarnation" }
  rows:
    - include: feasts/holy-week/prayers/creed-beginning
    - include: feasts/holy-week/prayers/creed-ending

feasts/holy-week/saturday/creed:
  title: { de: "Glaubensbekenntnis bis zum Begräbnis", ar: "قانون الإيمان إلى «وقُبر»", en: "The Creed as far as the burial" }
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/14-the-orthodox-creed
  rows:
    - include: feasts/holy-week/prayers/creed-beginning
    - { speaker: people, copFrom: 5@1-11, arFrom: 5@1-8, de: "Er wurde für uns gekreuzigt unter Pontius Pilatus, hat gelitten und wurde begraben." }
    - include: feasts/holy-week/prayers/creed-ending

feasts/holy-week/prayers/creed-beginning:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/14-the-orthodox-creed
  rows:
    - { speaker: people, from: 1, de: "Wir glauben an den einen Gott, Gott den Vater, den Allherrscher, der den Himmel und die Erde geschaffen hat, das Sichtbare und das Unsichtbare.", fix: { cop: { "ϥ-ⲑ": "ϥⲑ" } } }
    - { from: 2, de: "Wir glauben an den einen Herrn Jesus Christus, den Sohn Gottes, den Einziggeborenen, aus dem Vater geboren vor allen Zeiten:" }
    - { from: 3, de: "Licht aus Licht, wahrer Gott aus wahrem Gott, gezeugt, nicht geschaffen, dem Vater wesensgleich; durch ihn ist alles geworden." }
    - { from: 4, de: "Um uns Menschen und um unseres Heiles willen ist er vom Himmel herabgekommen, hat Fleisch angenommen aus dem Heiligen Geist und aus Maria, der Jungfrau, und ist Mensch geworden.", fix: { cop: { "ⲣⲱⲙⲓⲓ": "ⲣⲱⲙⲓ" } } }

feasts/holy-week/prayers/creed-ending:
  source: coptish:liturgy-st-basil/00-matins-raising-of-incense/14-the-orthodox-creed
  rows:
    - { speaker: people, from: 7, de: "Ja, wir glauben an den Heiligen Geist, den Herrn, den Lebenspendenden, der aus dem Vater hervorgeht, der mit dem Vater und dem Sohn angebetet und verherrlicht wird, der in den Propheten gesprochen hat." }
    - { from: 8, de: "Und an die eine, heilige, katholische und apostolische Kirche. Wir bekennen die eine Taufe zur Vergebung der Sünden." }
    - { from: 10, de: "Wir erwarten die Auferstehung der Toten und das Leben der kommenden Welt. Amen." }
