hymns/veneration/pi-ehlog:
  title: { de: "Lieblich ist die Kirche: für einen Märtyrer", ar: "بي إهلوج (الحلو هو الكنيسة)", en: "Sweet is the church: for a martyr", cop: "Ⲡⲓϩ̀ⲗⲟϫ" }
  hymn: true
  source: "7tunes:Veneration/PiEhlog"
  skip: { heading: 3 }
  rows:
    - { speaker: people, from: 2, de: "Lieblich ist die Kirche, lieblich das Volk, das sich in ihr versammelt, lieblich das Bild dieses Märtyrers, des heiligen N., des Märtyrers unseres Herrn Jesus Christus." }
    - { rubric: { de: "Paralex: die Folgestrophen.", en: "Paralex: the verses that follow the hymn.", ar: "البرلكس." } }
    - { from: 4, de: "Lieblich ist dein heiliger Name, du Erwählter Christi, du tapferer, starker und gesegneter heiliger N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 5, de: "Wenn wir Christen deines Namens gedenken, jubelt unser Herz, o heiliger N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 6, de: "Sei gegrüßt, o Märtyrer, sei gegrüßt, du tapferer Held, sei gegrüßt, du Kämpfer, heiliger N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 7, de: "Sei gegrüßt, o Märtyrer, du ehrwürdiger Heerführer, du Geliebter Christi, heiliger N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 8, de: "Selig bist du in Wahrheit, du leuchtendes Gestirn mit dem lieblichen Namen voller Herrlichkeit, heiliger N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 9, de: "Dein Name hat sich weit verbreitet in allen Ländern der Erde, denn der Herr hat uns ein Geschenk gegeben: den heiligen N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 10, de: "Gut bist du, und gut ist der Name, mit dem du besiegelt wurdest, du Märtyrer Christi, heiliger N.", fix: { cop: { "N..": "N." }, ar: { "N..": "N." } } }
    - { from: 11, de: "Bitte den Herrn für uns, du Kämpfer und Märtyrer, heiliger N., dass er uns unsere Sünden vergebe." }

hymns/veneration/apekran:
  title: { de: "Groß ist dein Name: für einen heiligen Vater", ar: "أبيكران (اسمك عظيم)", en: "Great is your name: for a holy father", cop: "Ⲁ ⲡⲉⲕⲣⲁⲛ" }
  hymn: true
  source: "7tunes:Veneration/Apekran"
  rows:
    - { speaker: people, from: 1, de: "Dein Name ist groß geworden im Land Ägypten, du Seliger, du Heiliger, geehrt unter allen Heiligen, unser heiliger Vater (dreimal), Anba N." }
    - { from: 2, de: "Sei gegrüßt, dein Grab voller Gnadengaben; sei gegrüßt, dein heiliger Leib, aus dem uns Heilung für jede Krankheit entsprungen ist." }
    - { from: 3, de: "Bitte Christus, den Immanuel, dass er uns unsere Sünden vergebe, uns Armen und Geringsten." }
    - { from: 4, de: "Denn wahrlich, in Wahrheit hat dein ehrwürdiges Gedenken mein Herz bewegt, o heiliger Anba N." }

hymns/veneration/martyrs-exposition:
  title: { de: "Auslegung für einen Märtyrer", ar: "طرح الشهداء", en: "Exposition for a martyr" }
  source: "7tunes:Veneration/MartyrsExposition"
  skip: { bishops: 18 }
  rows:
    - include: hymns/veneration/exposition-introduction
    - { speaker: reader, from: 1@1-32, de: "Kommt alle, ihr geistlichen Väter und rechtgläubigen Brüder, lasst uns die Heilige Dreifaltigkeit verherrlichen, den Vater, den Sohn und den Heiligen Geist, und mit geistlichen Liedern und Gesängen frohlocken in dieser heiligen, katholischen und apostolischen Kirche, am Festtag des großen, reinen Märtyrers, des heiligen N.", fix: { ar: { "[...]": "N.", "الأرثوزكسيين": "الأرثوذكسيين", "ونجزل": "ونجذل" } } }
    - { from: 1@33-, de: "Er ertrug alle Qualen für den lieblichen, guten Namen unseres Herrn Jesus Christus, dem allezeit die Ehre gebührt. Er verließ alles Vergängliche und folgte allem Bleibenden; er bereitete sich eine Wohnung in den höchsten Himmeln und erlangte die ewigen Güter in den Wohnungen des Lichts." }
    - { from: 2@1-31, de: "Lasst uns diesem reinen Leib nahen, alle bösen Gedanken aus unseren Herzen entfernen und uns von allen Werken der Sünde reinigen. Lasst uns Groll, üble Nachrede, Verleumdung, Zorn und Heuchelei aus unseren Herzen reißen und einander lieben, damit wir eine Wohnung des Heiligen Geistes seien.", fix: { ar: { "زواتنا": "ذواتنا" } } }
    - { from: 2@32-50, de: "Kommt nun zu diesem reinen Leib, dem lauteren, kostbaren und edlen Juwel, dem Leib des großen, reinen Märtyrers, meines Herrn, des Königs N.", fix: { ar: { "[...]": "N." } } }
    - { from: 2@51-, de: "Er bekannte den Namen des Herrn Jesus Christus vor dem ungläubigen König, erlitt Qualen und ertrug an seinem reinen Leib Schläge und Feuersglut. Zuletzt wurde sein Haupt mit der Schärfe des Schwertes abgeschlagen, und er empfing die Krone des Martyriums. Darum preisen wir ihn selig und rufen mit freudiger Stimme:" }
    - { speaker: people, from: 3, de: "Würdig, würdig, würdig ist N." }
    - { speaker: reader, from: 4, de: "Darum ist sein Leib ein Hafen, Rettung und Heilung für alle, die im Glauben zu ihm kommen. Lasst uns mit dem Propheten David singen und sprechen: „Zahlreich sind die Leiden der Gerechten, doch aus ihnen allen rettet sie der Herr. Der Herr behütet all ihre Gebeine; nicht eines von ihnen wird zerbrochen.“" }
    - { from: 5@1-28, de: "Groß ist dieser Tag, meine Geliebten, denn dieser reine Leib ist in seiner heiligen Kirche zugegen, und es zeigen sich strahlende Wunder und Zeichen, die den Verstand staunen lassen: Die Kranken finden rasch Heilung von allen Krankheiten." }
    - { from: 5@29-, de: "Die Bedrängten befreit der Herr aus ihren Nöten, und er nimmt die Bitten und das Flehen derer an, die Frieden vor den Dingen dieser Welt suchen, wenn sie zu dem ehrwürdigen Märtyrer N. ihre Zuflucht nehmen. Darum rufen wir mit freudiger Stimme und sprechen:", fix: { ar: { "[...]": "N.", "وسوءالهم": "وسؤالهم", "يلتجوءن": "يلتجئون" } } }
    - { speaker: people, from: 6, de: "Würdig, würdig, würdig ist N." }
    - { speaker: reader, from: 7@1-29, de: "Sei gegrüßt, du großer, reiner Märtyrer, heiliger N., dem vom Herrn große, unermessliche Ehre gegeben wurde, herrliche Kronen, Würde und ein Reich, das nicht vergeht, für die vielen Qualen, die er um des lieblichen Namens willen erlitt.", fix: { ar: { "[...]": "N.", "السلام الشهيد": "السلام للشهيد" } } }
    - { from: 7@30-, de: "Sei gegrüßt, du großer, reiner Märtyrer, heiliger N., der gewürdigt wurde, die göttliche Stimme zu hören: „Geh ein in die Freude deines Herrn“, an den Ort der Heiligen im himmlischen Jerusalem. Darum rufen wir mit freudiger Stimme und sprechen:", fix: { ar: { "[...]": "N." } } }
    - { speaker: people, from: 8, de: "Würdig, würdig, würdig ist N." }
    - { speaker: reader, from: 9@1-24, de: "Bitte den Herrn für uns, du ehrwürdiger, großer Märtyrer, heiliger N., mit deiner wohlgefälligen Fürsprache, zusammen mit allen Märtyrern, die dem Herrn durch ihre guten Werke gefallen haben, dass er uns unsere Sünden vergebe.", fix: { ar: { "[...]": "N." } } }
    - { from: 9@25-48, de: "Er vereine die Kinder der heiligen, katholischen und apostolischen Kirche in Eintracht und geistlicher Liebe, wende uns die Herzen derer zu, die über uns herrschen, zerstreue den Rat unserer Widersacher und unterwerfe den Satan bald unter unsere Füße," }
    - { from: 9@49-67, de: "auf die Fürsprache unserer Herrin, der reinen Jungfrau, der heiligen Maria, und des großen, reinen Märtyrers, des heiligen N., und auf die Fürsprache derer, die dem Herrn durch ihre guten Werke gefallen haben und gefallen.", fix: { ar: { "[...]": "N." } } }
    - { from: 9@68-, de: "Er erhalte uns das Leben des reinen Herrn und der strahlenden Leuchte, unseres Vaters, des Patriarchen Anba {pope}," }
    - { de: "und {partners:gen}.", cop: "ⲛⲉⲙ {partners}.", ar: "و{partners:gen}." }
    - { from: 19, de: "Der Gott des Himmels festige sie auf ihren Thronen für lange Zeiten, errette das christliche Volk durch ihre Gebete aus den Versuchungen und unterwerfe den Feind, den Satan, bald unter ihre Füße. Ehre sei der Heiligen Dreifaltigkeit, jetzt und allezeit und in alle Ewigkeit. Amen.", when: bishop }
    - { from: 19, de: "Der Gott des Himmels festige ihn auf seinem Thron für lange Zeiten, errette das christliche Volk durch seine Gebete aus den Versuchungen und unterwerfe den Feind, den Satan, bald unter seine Füße. Ehre sei der Heiligen Dreifaltigkeit, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "يثبتهم على كراسيهم": "يثبته على كرسيه", "بصلواتهم": "بصلواته", "أقدامهم": "قدميه" } }, when: not bishop, key: pope-alone, note: "The singular, where only the Pope is named." }
