hymns/veneration:
  title: { de: "Verherrlichung der Heiligen (Tamgid)", ar: "التمجيد", en: "Veneration of the saints" }
  rows:
    - { rubric: { de: "Vor der Ikone oder den Reliquien. Man wählt die Gesänge, die zum Heiligen und zur Zeit passen; für N. steht sein Name.", en: "Before the icon or the relics. Choose the hymns that suit the saint and the time; N. stands for the saint's name.", ar: "أمام الأيقونة أو الرفات. يُختار من الألحان ما يناسب القديس والوقت، ويُذكر اسمه مكان N." } }
    - { include: psalmody/hoos/second-lobsh, open: never }
    - { include: hymns/veneration/shere-maria, open: never }
    - { link: common/aspasmos-adam }
    - { include: psalmody/theotokia/sunday/part-7, open: never }
    - include: hymns/veneration/ek-esmaroout
    - include: hymns/veneration/shere-theotoke
    - include: hymns/veneration/agios-istin
    - include: psalmody/theotokia/sunday/part-8
    - include: psalmody/theotokia/sunday/part-9
    - include: hymns/veneration/defte-pantes
    - include: hymns/veneration/aripresvevin
    - include: hymns/veneration/rashi
    - include: hymns/veneration/sena-etsho
    - include: hymns/veneration/fai-pe-plimen
    - include: hymns/veneration/atai-parthenos
    - include: hymns/veneration/anok-nim
    - { include: hymns/veneration/pi-ehlog, open: never }
    - { include: hymns/veneration/apekran, open: never }
    - include: hymns/veneration/epouro
    - { rubric: { de: "Es folgen der Madih und die Auslegung des Heiligen.", en: "The saint's madih and exposition follow.", ar: "ثم مديح القديس وطرحه." } }
    - link: hymns/madayeh/saints
    - { include: hymns/veneration/st-mary-exposition, open: st-mary }
    - { include: hymns/veneration/ouon-ouhelpis, open: st-mary }
    - { include: hymns/veneration/martyrs-exposition, open: never }
    - include: hymns/veneration/khen-efran
    - include: hymns/veneration/let-us-gather
    - include: hymns/veneration/crown-of-gold
    - include: hymns/veneration/peace-of-god
    - include: hymns/veneration/conclusion

hymns/veneration/ek-esmaroout:
  title: { de: "Gepriesen bist du in Wahrheit", ar: "إك إسماروؤوت (مبارك أنت بالحقيقة)", en: "Blessed are You indeed", cop: "Ⲕ̀ⲥ̀ⲙⲁⲣⲱⲟⲩⲧ" }
  source: "7tunes:Veneration/Ekesmarot"
  rows:
    - { speaker: people, from: 2, de: "Gepriesen bist du in Wahrheit mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst." }

hymns/veneration/epouro:
  title: { de: "O König des Friedens", ar: "إبؤورو (يا ملك السلام)", en: "O King of peace", cop: "Ⲡ̀ⲟⲩⲣⲟ" }
  hymn: true
  source: "7tunes:Veneration/Eporo"
  rows:
    - { speaker: people, from: 1, de: "O König des Friedens, gib uns deinen Frieden, festige für uns deinen Frieden und vergib uns unsere Sünden.", fix: { cop: { "ⲛⲉⲛϩⲃⲛⲟⲃⲓ": "ⲛⲉⲛⲛⲟⲃⲓ" } } }
    - { from: 2, de: "Zerstreue die Feinde der Kirche und umgib sie mit einer Mauer, dass sie in Ewigkeit nicht wanke.", fix: { ar: { "أعداءالكنيسة": "أعداء الكنيسة" } } }
    - { from: 3, de: "Immanuel, unser Gott, ist jetzt in unserer Mitte, in der Herrlichkeit seines Vaters und mit dem Heiligen Geist.", fix: { cop: { "Ⲡⲉⲛⲛ ⲟⲩϯ": "Ⲡⲉⲛⲛⲟⲩϯ" } } }
    - { from: 4, de: "Er segne uns alle, reinige unsere Herzen und heile die Krankheiten unserer Seelen und unserer Leiber." }
    - { from: 5, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst." }

hymns/veneration/khen-efran:
  title: { de: "Im Namen des Vaters: Würdig", ar: "خين إفران (باسم الآب)", en: "In the name of the Father: Worthy", cop: "Ϧⲉⲛ ⲫ̀ⲣⲁⲛ" }
  hymn: true
  source: "7tunes:Veneration/KhenEfran"
  rows:
    - { speaker: people, from: 1, de: "Im Namen des Vaters und des Sohnes und des Heiligen Geistes, der heiligen, wesensgleichen Dreifaltigkeit." }
    - { from: 2, de: "Würdig, würdig, würdig ist die heilige Jungfrau Maria." }
    - { from: 3, de: "Würdig, würdig, würdig ist mein Herr, König Georg." }
    - { rubric: { de: "Für einen Heiligen:", en: "For a male saint:", ar: "لقديس:" } }
    - { from: 4, de: "Würdig, würdig, würdig ist N.", fix: { cop: { "(……)": "N." } } }
    - { rubric: { de: "Für eine Heilige:", en: "For a female saint:", ar: "لقديسة:" } }
    - { from: 5, de: "Würdig, würdig, würdig ist sie, N.", fix: { cop: { "(……)": "N." } } }

hymns/veneration/let-us-gather:
  title: { de: "Lasst uns zusammenkommen", ar: "فلنجتمع نحن الشعب", en: "Let us gather", cop: "Ⲙⲁⲣⲉⲛⲑⲱⲟⲩϯ" }
  source: "7tunes:Veneration/LetUsGather"
  rows:
    - { speaker: people, from: 1, de: "Lasst uns zusammenkommen, ihr Völker, die ihr Gott, Jesus Christus, liebt, und die Jungfrau Maria ehren" }
    - { from: 2, de: "und den ehrwürdigen Engel N.", fix: { ar: { "الجليلN.": "الجليل N." } } }
    - { from: 3, de: "und den Kämpfer und Märtyrer N." }
    - { from: 4, de: "und den großen Heiligen N.," }
    - { from: 5, de: "den Geliebten Christi." }

hymns/veneration/crown-of-gold:
  title: { de: "Eine Krone aus Gold", ar: "إكليل ذهب", en: "A crown of gold", cop: "Ⲟⲩⲭ̀ⲗⲟⲙ ⲛ̀ⲛⲟⲩⲃ" }
  source: "7tunes:Veneration/CrownOfGold"
  rows:
    - { speaker: people, from: 1, de: "Eine Krone aus Gold, eine Krone aus Silber, eine Krone aus Edelstein auf dem Haupt unseres Vaters, des großen Märtyrers N., des Geliebten Christi." }
    - { from: 2, de: "Wir sprechen: Amen, Amen, Amen. Halleluja. Die Ehre gehört unserem Gott." }

hymns/veneration/peace-of-god:
  title: { de: "Der Friede Gottes sei mit euch", ar: "وسلام الله يكون معكم", en: "The peace of God be with you" }
  source: "7tunes:Veneration/WaSalam"
  rows:
    - { speaker: people, from: 1, de: "Und der Friede Gottes sei mit euch allen, du Volk Christi. Er lasse euch seine freudige Stimme hören, die spricht: „Geht ein in die Freude des Paradieses“, durch das Gebet der Jungfrau Maria und des heiligen N.", fix: { ar: { "N..": "N." } } }
    - { rubric: { de: "Der Ruf „Würdig“ wird mit dem Namen wiederholt, für eine Heilige oder einen Heiligen:", en: "“Worthy” is repeated with the name, for a female or a male saint:", ar: "يُعاد «أكسيا» أو «أكسيوس» مع اسم القديسة أو القديس:" } }
    - { from: 2, de: "Würdig ist sie.", fix: { ar: { "...": "." } } }
    - { from: 3, de: "Würdig ist er.", fix: { ar: { "...": "." } } }

hymns/veneration/conclusion:
  title: { de: "Schluss der Verherrlichung", ar: "ختام التمجيد", en: "Conclusion of the veneration" }
  source: "7tunes:Veneration/Conclusion"
  rows:
    - { speaker: people, from: 1, de: "Tritt für uns ein, du unser aller Herrin und Gebieterin, Gottesgebärerin Maria, Mutter unseres Erlösers, dass er uns unsere Sünden vergebe.", fix: { cop: { "ϯⲱⲉⲟ̀ⲧⲟⲕⲟⲥ": "ϯⲑⲉⲟ̀ⲧⲟⲕⲟⲥ" }, ar: { " .مريم أم يسوع المسيح": "، مريم أم مخلصنا" } } }
    - { from: 2, de: "Du Engel dieser Nacht, der mit diesem Lobgesang in die Höhe fliegt, gedenke unser vor dem Herrn, dass er uns unsere Sünden vergebe." }
    - { from: 3, de: "Die Kranken heile, o Herr; den Entschlafenen schenke Ruhe, o Herr; unseren Brüdern in jeder Bedrängnis hilf, mein Herr, ihnen und uns.", fix: { ar: { "وأخواتنا": "وإخوتنا" } } }
    - { from: 4, de: "Gott segne uns, und wir wollen seinen heiligen Namen preisen. Allezeit bleibe sein Lob in unserem Mund." }
    - { from: 5, de: "Gepriesen sei der Vater und der Sohn und der Heilige Geist, die vollkommene Dreifaltigkeit. Wir beten sie an und verherrlichen sie." }
    - { from: 6, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich.", fix: { ar: { "اسمعنا ,": "ارحم،", "ارحمنا": "ارحم،", "باركنا": "ارحم." } }, note: "The Agpeya keeps the Greek in its first two petitions." }
