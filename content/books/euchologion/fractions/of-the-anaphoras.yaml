euchologion/fractions/basil:
  title: { de: "Brechungsgebet der Basiliusliturgie", ar: "قسمة القداس الباسيلي", en: "The fraction of St Basil" }
  source: "copticio:liturgy/fraction"
  skip: { duplicate: 13 }
  rows:
    - { speaker: priest, from: 1, de: "Gebieter, Herr, unser Gott, du Großer, Ewiger und Wunderbarer in Herrlichkeit," }
    - { from: 2, de: "du bewahrst deinen Bund und dein Erbarmen denen, die dich von ganzem Herzen lieben." }
    - { from: 3, de: "Du hast uns die Erlösung von den Sünden gegeben durch deinen einziggeborenen Sohn Jesus Christus, unseren Herrn, das Leben aller." }
    - { from: 4, de: "Du Hilfe derer, die zu dir fliehen, du Hoffnung derer, die zu dir rufen," }
    - { from: 5, de: "vor dir stehen tausendmal Tausende und zehntausendmal Zehntausende heiliger Engel und Erzengel," }
    - { from: 6, de: "die Cherubim und die Seraphim und die ganze unzählbare Menge der himmlischen Mächte." }
    - { from: 7, de: "O Gott, du hast diese Gaben, die hier liegen, geheiligt; durch die Herabkunft deines Heiligen Geistes auf sie hast du sie gereinigt." }
    - { from: 8, de: "Reinige auch uns, o unser Gebieter, von unseren Sünden, den verborgenen und den offenbaren. Und jeder Gedanke, der deiner Güte nicht gefällt, o Gott, du Menschenliebender, sei fern von uns." }
    - { from: 9, de: "Reinige unsere Seelen, unsere Leiber, unseren Geist, unsere Herzen, unsere Augen, unseren Verstand, unsere Gedanken und unser Gewissen," }
    - { from: 10, de: "damit wir mit reinem Herzen, erleuchteter Seele und unbeschämtem Angesicht, mit ungeheucheltem Glauben, vollkommener Liebe und fester Hoffnung" }
    - { from: 11, de: "es wagen, freimütig und ohne Furcht zu dir zu beten, o Gott, heiliger Vater in den Himmeln, und zu sprechen:", fix: { cop: { "Ⲛ̀ⲧⲉⲛⲣⲧⲟⲗⲙⲁⲛ": "Ⲛ̀ⲧⲉⲛⲉⲣⲧⲟⲗⲙⲁⲛ" } } }
    - { from: 12, de: "Vater unser …" }

euchologion/fractions/gregory:
  title: { de: "Brechungsgebet der Gregoriusliturgie", ar: "قسمة القداس الغريغوري", en: "The fraction of St Gregory" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardGregorian"
  rows:
    - { speaker: priest, from: 1, de: "Gepriesen bist du, Christus, unser Gott, Allherrscher, Erlöser deiner Kirche, o Wort, das im Geist erkannt, und Mensch, der mit Augen geschaut wird." }
    - { from: 2, de: "Durch deine unbegreifliche Fleischwerdung hast du uns ein Himmelsbrot bereitet: diesen deinen heiligen Leib, der geheimnisvoll und in allem heilig ist." }
    - { from: 3, de: "Du hast uns einen Kelch gemischt aus einem wahren Weinstock, deiner göttlichen und unbefleckten Seite." }
    - { from: 4, de: "Aus ihr flossen für uns, nachdem du den Geist aufgegeben hattest, Wasser und Blut, die der ganzen Welt zur Reinigung sind.", fix: { cop: { "ⲡ̀ⲛⲉⲩⲛⲁ": "ⲡ̀ⲛⲉⲩⲙⲁ" } } }
    - { from: 5, de: "Erwirb uns dir zu eigen, o Guter, uns, deine unwürdigen Knechte." }
    - { from: 6, de: "Mache uns zu deinem versammelten Volk, zu einem Königreich, einer Priesterschaft und einem heiligen Stamm." }
    - { from: 7, de: "Reinige auch uns, o unser Gebieter, wie du diese Gaben, die hier liegen, geheiligt und sie aus Sichtbarem zu Unsichtbarem gemacht hast und zu deinen Geheimnissen, die im Geist erkannt werden, unser Herr, Gott und Erlöser Jesus Christus." }
    - { from: 8, de: "Denn du hast uns alle um deiner großen Barmherzigkeit willen der Kindschaft würdig gemacht durch die heilige Taufe." }
    - { from: 9, de: "Du hast uns die Weisen des geheimnisvollen Gebets gelehrt, damit wir darin deinen Vater anrufen." }
    - { from: 10, de: "So mache uns auch jetzt würdig, o unser Gebieter, dass wir mit reinem Gewissen und guter Gesinnung, wie sie Kindern ziemt, mit Sehnsucht und Freimut" }
    - { from: 11, de: "es wagen, zu Gott zu rufen, deinem heiligen Vater in den Himmeln, und zu sprechen:" }
    - { from: 12, de: "Vater unser …" }

euchologion/fractions/cyril:
  title: { de: "Brechungsgebet der Kyrillusliturgie", ar: "قسمة القداس الكيرلسي", en: "The fraction of St Cyril" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardCyril"
  rows:
    - { speaker: priest, from: 1, de: "O Gott, du hast uns zur Kindschaft vorherbestimmt durch Jesus Christus, unseren Herrn, nach dem Wohlgefallen deines Willens, zur Ehre der Herrlichkeit deiner Gnade, die du uns in deinem Geliebten geschenkt hast." }
    - { from: 2, de: "In ihm ist uns die Erlösung zuteilgeworden durch sein heiliges Blut, zur Vergebung der Sünden." }
    - { from: 3, de: "Wir danken dir, Herr, Gott, Allherrscher, denn du hast uns Sünder gewürdigt, an dieser heiligen Stätte zu stehen und dieses heilige, himmlische Geheimnis zu vollziehen." }
    - { from: 4, de: "Wie du uns gewürdigt hast, die Geheimnisse zu vollziehen, so lass uns auch würdig sein, an ihnen teilzuhaben und sie zu empfangen." }
    - { from: 5, de: "Du hast die Augen der Blinden geöffnet: Öffne die Augen unserer Herzen, damit wir alle Finsternis der Bosheit und der befleckenden Schlechtigkeit von uns werfen und unsere Augen zur Schönheit deiner heiligen Herrlichkeit erheben können.", fix: { ar: { "ظلمه": "ظلمة", "إلي": "إلى" } } }
    - { from: 6, de: "Und wie du die Lippen deines Knechtes, des Propheten Jesaja, gereinigt hast, als einer der Seraphim mit der Zange eine glühende Kohle vom Altar nahm, sie ihm in den Mund legte und zu ihm sprach:" }
    - { from: 7, de: "„Siehe, dies hat deine Lippen berührt; es wird deine Vergehen hinwegnehmen und dich von all deinen Sünden reinigen“," }
    - { from: 8, de: "so tu auch an uns, deinen schwachen und sündigen Knechten, die dein Erbarmen suchen:" }
    - { from: 9, de: "Reinige gnädig unsere Seelen, unsere Leiber, unsere Lippen und unsere Herzen, und gib uns diese wahre glühende Kohle, die der Seele, dem Leib und dem Geist das Leben schenkt:" }
    - { from: 10, de: "den heiligen Leib und das kostbare Blut deines Christus," }
    - { from: 11, de: "nicht zum Gericht und nicht zur Verurteilung, nicht zur Schmach und nicht zur Anklage unserer Verfehlungen, damit wir sie nicht unwürdig empfangen und an ihnen schuldig werden,", fix: { cop: { "ⲛ̀ⲧⲉϣⲱⲡⲓ ⲉⲙⲟⲓ": "ⲛ̀ⲧⲉⲛϣⲱⲡⲓ ⲉⲛⲟⲓ" } } }
    - { from: 12, de: "und damit die Fülle deiner Ehrengaben, o unser Gebieter, uns nicht zum Anlass eines noch schwereren Gerichts werde, weil wir undankbar gewesen sind gegen dich, den Wohltäter." }
    - { from: "13@1-5", de: "Schenke uns vielmehr deinen Heiligen Geist," }
    - { copFrom: "13@6-25", arFrom: "13@6-20", de: "damit wir mit reinem Herzen und erleuchtetem Gewissen, mit unbeschämtem Angesicht und ungeheucheltem Glauben, mit vollkommener Liebe und fester Hoffnung" }
    - { copFrom: "13@26-", arFrom: "13@21-", de: "es wagen, freimütig und ohne Furcht das heilige Gebet zu sprechen," }
    - { from: 14, de: "das dein geliebter Sohn den Seinen, den heiligen Jüngern und heiligen Aposteln, übergeben hat, als er zu ihnen sagte:" }
    - { from: 15, de: "„Allezeit, wenn ihr betet, bittet so und sprecht: Vater unser …“" }
