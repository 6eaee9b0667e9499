common/papal-hymns:
  title: { de: "Gesänge vor dem Papst oder einem Bischof", ar: "ألحان في حضور البابا أو الأسقف", en: "Hymns before the Pope or a bishop" }
  rows:
    - { rubric: { de: "Nach der Pauluslesung wird einer dieser Gesänge gewählt.", en: "One of these hymns is chosen after the Pauline epistle.", ar: "يُختار أحد هذه الألحان بعد البولس." } }
    - include: common/papal-hymns/pi-ehmot-ghar
    - { include: common/papal-hymns/great-pi-ehmot-ghar, open: never }
    - { include: common/papal-hymns/i-aghapi, open: never }
    - { include: common/papal-hymns/tou-makariotatou, open: never }
    - { include: common/papal-hymns/twelve-virtues, open: never }
    - { include: common/papal-hymns/sha-ni-rompi, open: never }

common/papal-hymns/pi-ehmot-ghar:
  title: { de: "Die Gnade unseres Herrn", ar: "بي إهموت غار", en: "The grace of our Lord", cop: "Ⲡⲓϩ̀ⲙⲟⲧ ⲅⲁⲣ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/PapalHymns/PiEhmotGhar"
  rows:
    - { speaker: people, from: 1, de: "Die Gnade unseres Herrn Jesus Christus sei mit deinem heiligen Geist, mein Herr und geehrter Vater, Hoherpriester Papst Anba {pope},", fix: { ar: { "تواضروس": "{pope}" } } }
    - { de: "und mit {fathers:dat}.", cop: "ⲛⲉⲙ {fathers}.", ar: "و{fathers:gen}." }
    - { from: 11, de: "Der Klerus und das ganze Volk seien wohlbehalten im Herrn. Amen, so sei es." }

common/papal-hymns/great-pi-ehmot-ghar:
  title: { de: "Die Gnade Gottes, des Vaters", ar: "بي إهموت غار الكبيرة", en: "The grace of God the Father" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/PapalHymns/PiEhmotGharGreat"
  rows:
    - { speaker: people, from: 1, de: "Die Gnade Gottes, des Vaters, des Allherrschers," }
    - { from: 2, de: "und die Huld seines einziggeborenen Sohnes Jesus Christus, unseres Herrn," }
    - { from: 3, de: "und die Gemeinschaft und die Gabe des Heiligen Geistes, des Trösters," }
    - { from: 4, de: "mögen herabkommen auf das Haupt des seligen und geehrten Vaters, des Hohenpriesters Papst Anba {pope}" }
    - { de: "und auf {fathers:acc}.", cop: "ⲛⲉⲙ ⲉ̀ϫⲉⲛ {fathers}.", ar: "وعلى {fathers:gen}." }
    - { from: 8, de: "Der Gott des Himmels festige ihn auf seinem Thron, viele Jahre und friedvolle Zeiten,", when: not bishop }
    - { from: 9, de: "und unterwerfe bald all seine Feinde unter seine Füße.", when: not bishop }
    - { from: 7, de: "Der Gott des Himmels festige sie auf ihren Thronen, viele Jahre und friedvolle Zeiten,", fix: { ar: { "كرسيَيْهما": "كراسيهم" } }, when: bishop }
    - { from: 10, de: "und unterwerfe bald all ihre Feinde unter ihre Füße.", fix: { cop: { "ⲛⲟϫⲁϫⲓ": "ⲛⲟⲩϫⲁϫⲓ" } }, when: bishop }
    - { from: 11, de: "Bittet Christus für uns, dass er uns unsere Sünden vergebe, in Frieden, nach seinem großen Erbarmen.", fix: { ar: { "أطلبا": "اطلبوا" } } }
    - { from: 19, de: "Der Klerus und das ganze Volk seien wohlbehalten im Herrn. Amen, so sei es." }

common/papal-hymns/i-aghapi:
  title: { de: "Die Liebe Gottes, des Vaters", ar: "إي أغابي (محبة الله الآب)", en: "The love of God the Father", cop: "Ⲏ ⲁ̀ⲅⲁⲡⲏ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/PapalHymns/EAghape"
  rows:
    - { speaker: people, from: 1, de: "Die Liebe Gottes, des Vaters, und die Gnade des einziggeborenen", fix: { cop: { "ⲧⲟⲩ ⲉⲟⲩ": "ⲧⲟⲩ Ⲑⲉⲟⲩ" } } }
    - { from: 2, de: "Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus," }
    - { from: 3, de: "und die Gemeinschaft und die Gabe des Heiligen Geistes" }
    - { from: 4, de: "seien mit unserem heiligsten und seligsten Vater, Papst Anba {pope}," }
    - { from: 5, de: "dem Papst und Patriarchen der großen Stadt Alexandria" }
    - { from: 6, de: "und des ganzen Landes Ägypten, der Stadt unseres Gottes Jerusalem," }
    - { from: 7, de: "der fünf Städte des Westens, Libyens, Nubiens, Äthiopiens und Afrikas," }
    - { de: "und mit {fathers:dat}.", cop: "ⲛⲉⲙ {fathers}.", ar: "و{fathers:gen}." }
    - { from: 17, de: "Der Klerus und das ganze Volk seien wohlbehalten im Herrn. Amen, so sei es." }

common/papal-hymns/tou-makariotatou:
  title: { de: "Dem Seligsten viele Jahre", ar: "طو ماكاريو", en: "Many years to the most blessed" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/PapalHymns/ToMakario"
  rows:
    - { speaker: people, from: 1, de: "{pope}, dem Seligsten, Heiligsten und Ehrwürdigsten, unserem Vater, Herrn und Gebieter," }
    - { from: 2, de: "dem Papst und Patriarchen der großen Stadt Alexandria, Libyens, der fünf Städte, Äthiopiens, Afrikas und des ganzen Landes Ägypten," }
    - { from: 3, de: "dem Vater der Väter, dem Hirten der Hirten, dem Hohenpriester unserer Hohenpriester, dem dreizehnten der Apostel und Richter des Erdkreises:" }
    - { from: 4, de: "viele Jahre! Bewahre, o Herr, unseren Gebieter und Hohenpriester. Auf viele Jahre, Gebieter! (dreimal)" }
    - { de: "Bewahre auch {fathers:acc}.", cop: "Ⲛⲉⲙ {fathers}.", ar: "و{fathers:acc}." }
    - { from: 14, de: "Der Klerus und das ganze Volk seien wohlbehalten im Herrn. Amen, so sei es." }

common/papal-hymns/twelve-virtues:
  title: { de: "Die zwölf Tugenden", ar: "لحن الفضائل الاثنتي عشرة", en: "The twelve virtues" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/PapalHymns/TiMeetEsnoti"
  rows:
    - { speaker: people, from: 1, de: "Die zwölf Tugenden des Heiligen Geistes, die in den heiligen Schriften verzeichnet sind, und dies sind ihre Namen:" }
    - { from: 2, de: "Sie mögen ruhen (zweimal) auf dem Haupt unseres heiligen Vaters, des Hohenpriesters Papst Anba {pope}" }
    - { de: "und {partners:gen}.", cop: "ⲛⲉⲙ {partners}.", ar: "و{partners:gen}." }
    - { from: 12, de: "Die erste ist die Liebe, die zweite die Hoffnung, die dritte der Glaube,", fix: { cop: { "Ϯⲏⲟⲩⲓ̀ϯ": "Ϯϩⲟⲩⲓ̀ϯ", "ϯⲙⲁⲏ": "ϯⲙⲁϩ" } } }
    - { from: 13, de: "die vierte die Reinheit, die fünfte die Jungfräulichkeit, die sechste der Friede,", fix: { cop: { "ϯⲏⲓⲣⲏⲛⲏ": "ϯϩⲓⲣⲏⲛⲏ" } } }
    - { from: 14, de: "die siebte die Weisheit, die achte die Gerechtigkeit, die neunte die Sanftmut," }
    - { from: 15, de: "die zehnte die Geduld, die elfte die Langmut, die zwölfte die Enthaltsamkeit.", fix: { cop: { "ϯⲙⲁⲏ": "ϯⲙⲁϩ", "ϯⲏⲩⲡⲟ": "ϯϩⲩⲡⲟ" } } }
    - { from: 16, de: "Sie mögen ruhen (zweimal) auf dem Haupt unseres heiligen Vaters, des Hohenpriesters Papst Anba {pope}" }
    - { de: "und {partners:gen}.", cop: "ⲛⲉⲙ {partners}.", ar: "و{partners:gen}." }
    - { from: 19, de: "Amen, amen, amen. So sei es, so sei es. Er möge sich ihrer erfreuen (zweimal)", fix: { ar: { "يكون (2)": "يكون (2). يتجمل (2)" } } }
    - { copFrom: 20, arFrom: "20@4-", de: "in dieser Zeit, mein Herr und Vater (zweimal)," }
    - { from: 21, de: "unser heiliger Vater, unser heiliger Vater," }
    - { from: 22, de: "der geehrte Hohepriester Papst Anba {pope}," }
    - { de: "und {fathers:nom}.", cop: "ⲛⲉⲙ {fathers}.", ar: "و{fathers:nom}." }
    - { from: 32, de: "Amen, amen, amen. So sei es, so sei es für euch an allen Tagen eures Lebens." }
    - { from: 33, de: "Der Klerus und das ganze Volk seien wohlbehalten im Herrn. Amen, so sei es." }

common/papal-hymns/sha-ni-rompi:
  title: { de: "Auf viele Jahre", ar: "شا ني رومبي (إلى منتهى الأعوام)", en: "For many years", cop: "Ϣⲁ ⲛⲓⲣⲟⲙⲡⲓ" }
  hymn: true
  source: "7tunes:Liturgy/LiturgyOfTheWord/PapalHymns/ShaniRompi"
  rows:
    - { speaker: people, from: 1, de: "Auf viele Jahre, du Zunge des Wohlgeruchs! Auf viele Jahre, du goldene Zunge, du Nachfolger des heiligen Apostels Markus, Papst Anba {pope}, du Hoherpriester!" }
