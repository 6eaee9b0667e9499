unused:
  "7tunes:Praises/TenThino": duplicate
  "7tunes:Praises/Tennav": duplicate
  "7tunes:Praises/NiEthnosTiro": duplicate
  "coptish:psalmody/00-ten-thino": duplicate

psalmody/ni-ethnos:
  title: { de: "Ni Ethnos – Lobt den Herrn, alle Völker", ar: "ني إثنوس تيرو (يا جميع الأمم)", en: "Ni Ethnos – All you nations", cop: "Ⲛⲓⲉⲑⲛⲟⲥ ⲧⲏⲣⲟⲩ" }
  hymn: true
  source: "copticio:tasbeha/saturday-ni-ethnos-teero"
  rows:
    - { speaker: people, from: 1, de: "Ehre sei dir, unser Gott.", fix: { cop: { "ⲩ̀ⲙⲱⲛ": "ⲏ̀ⲙⲱⲛ" } } }
    - { from: 2, de: "Alle Nationen, lobt den Herrn; alle Völker sollen ihn preisen. Denn sein Erbarmen ist stark geworden über uns, und die Wahrheit des Herrn bleibt in Ewigkeit. Halleluja.", fix: { cop: { "ⲥ̀ⲙⲟⲩ Ⲡ̀ϭⲟⲓⲥ": "ⲥ̀ⲙⲟⲩ ⲉ̀Ⲡ̀ϭⲟⲓⲥ" } } }
    - { from: 3, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen. Halleluja, Halleluja." }
    - { from: 4, de: "Ehre sei dir, unser Gott.", fix: { cop: { "ⲩ̀ⲙⲱⲛ": "ⲏ̀ⲙⲱⲛ" } } }

psalmody/ten-theno:
  title: { de: "Ten Theno – Steht auf, ihr Kinder des Lichts", ar: "تين ثينو (قوموا يا بني النور)", en: "Ten Theno – Arise, children of light", cop: "Ⲧⲉⲛⲑⲏⲛⲟⲩ" }
  hymn: true
  source: "copticio:tasbeha/ten-theno"
  rows:
    - { speaker: people, from: 1, de: "Steht auf, ihr Kinder des Lichts, lasst uns den Herrn der Mächte loben," }
    - { from: 2, de: "damit er uns die Erlösung unserer Seelen schenke." }
    - { from: 3, de: "Wenn wir leibhaftig vor dir stehen," }
    - { from: 4, de: "nimm von unserem Geist den Schlaf der Trägheit." }
    - { from: 5, de: "Gib uns Wachsamkeit, o Herr, damit wir verstehen, zur Zeit des Gebets vor dir zu stehen," }
    - { from: 6, de: "den gebührenden Lobpreis zu dir emporsenden und die Vergebung unserer vielen Sünden erlangen. Ehre sei dir, o Menschenliebender." }
    - { from: 7, de: "Wohlan, preist den Herrn, ihr Knechte des Herrn. Ehre sei dir, o Menschenliebender." }
    - { from: 8, de: "Ihr, die ihr im Haus des Herrn steht, in den Höfen des Hauses unseres Gottes. Ehre sei dir, o Menschenliebender." }
    - { from: 9, de: "In den Nächten erhebt eure Hände, ihr Heiligen, und preist den Herrn. Ehre sei dir, o Menschenliebender." }
    - { from: 10, de: "Der Herr segne dich von Zion aus, er, der Himmel und Erde geschaffen hat. Ehre sei dir, o Menschenliebender." }
    - { from: 11, de: "Mein Flehen nahe sich dir, o Herr; gib mir Einsicht nach deinem Wort. Ehre sei dir, o Menschenliebender." }
    - { from: 12, de: "Meine Bitte komme vor dein Angesicht; belebe mich nach deinem Wort. Ehre sei dir, o Menschenliebender." }
    - { from: 13, de: "Meine Lippen werden von Lob überfließen, wenn du mich deine Satzungen lehrst. Ehre sei dir, o Menschenliebender." }
    - { from: 14, de: "Meine Zunge wird mit deinen Worten antworten, denn alle deine Gebote sind Wahrheit. Ehre sei dir, o Menschenliebender." }
    - { from: 15, de: "Deine Hand sei da, mich zu retten, denn nach deinen Geboten habe ich verlangt. Ehre sei dir, o Menschenliebender." }
    - { from: 16, de: "Ich sehne mich nach deinem Heil, o Herr, und über dein Gesetz sinne ich nach. Ehre sei dir, o Menschenliebender." }
    - { from: 17, de: "Meine Seele wird leben und dich preisen, und deine Urteile werden mir helfen. Ehre sei dir, o Menschenliebender." }
    - { from: 18, de: "Ich habe mich verirrt wie ein verlorenes Schaf. Suche deinen Knecht, denn deine Gebote habe ich nicht vergessen. Ehre sei dir, o Menschenliebender." }
    - { from: 19, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Ehre sei dir, o Menschenliebender." }
    - { from: 20, de: "Jetzt und allezeit und in alle Ewigkeit. Amen. Ehre sei dir, o Menschenliebender." }
    - { from: 21, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, von nun an bis in die Ewigkeit aller Ewigkeiten. Amen. Ehre sei dir, o Menschenliebender." }
    - { from: 22, de: "Ehre sei dir, du guter Menschenliebender; Ehre sei deiner Mutter, der Jungfrau, und allen deinen Heiligen. Ehre sei dir, o Menschenliebender." }
    - { from: 23, de: "Ehre sei dir, o Einziggeborener. Heilige Dreifaltigkeit, erbarme dich unser. Ehre sei dir, o Menschenliebender." }
    - { from: 24, de: "Gott erhebe sich, alle seine Feinde sollen sich zerstreuen, und alle, die seinen heiligen Namen hassen, sollen vor seinem Angesicht fliehen. Ehre sei dir, o Menschenliebender." }
    - { from: 25, de: "Dein Volk aber werde durch den Segen zu tausendmal Tausenden und zehntausendmal Zehntausenden, die deinen Willen tun." }
    - { from: 26, de: "O Herr, öffne meine Lippen, und mein Mund wird dein Lob verkünden.", note: "Follows the Coptic; the Agpeya words this verse differently." }

psalmody/tennav:
  title: { de: "Tennav – Wir schauen die Auferstehung", ar: "تين ناف (ننظر إلى قيامة المسيح)", en: "Tennav – We behold the Resurrection", cop: "Ⲧⲉⲛⲛⲁⲩ" }
  hymn: true
  source: "coptish:psalmody/01-resurrection-tennav"
  rows:
    - { rubric: { de: "In den Heiligen Fünfzig Tagen täglich, danach an den Sonntagen bis zum Ende des Monats Hatur.", en: "Daily in the Holy Fifty, and afterwards on Sundays until the end of Hatur.", ar: "تقال يوميًا في الخماسين المقدسة، ثم في الآحاد حتى نهاية شهر هاتور." } }
    - { speaker: people, copFrom: 1@1-12, arFrom: 1@1-13, de: "Wir schauen die Auferstehung Christi und beten den Heiligen an, Jesus Christus, unseren Herrn, der allein ohne Sünde ist." }
    - { copFrom: 1@13-, arFrom: 1@14-, de: "Vor deinem Kreuz fallen wir nieder, o Christus; wir loben und verherrlichen deine Auferstehung. Denn du bist unser Gott, außer dir kennen wir keinen anderen, und nach deinem Namen sind wir genannt. Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { copFrom: 2@1-17, arFrom: 2@1-16, de: "Kommt, all ihr Gläubigen, lasst uns die Auferstehung Christi anbeten. Denn siehe, durch sein Kreuz ist die Freude in die ganze Welt gekommen.", fix: { cop: { "Ⲡⲉϥⲥ̀ⲧⲁⲩⲁⲣⲟⲥ": "Ⲡⲉϥⲥ̀ⲧⲁⲩⲣⲟⲥ" } } }
    - { copFrom: 2@18-, arFrom: 2@17-, de: "Lasst uns den Herrn allezeit preisen und seine Auferstehung verherrlichen, denn er hat ausgeharrt und den Tod durch seinen Tod zermalmt. Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { copFrom: 3@1-25, arFrom: 3@1-27, de: "Alle Freuden gebühren dir, o Gottesgebärerin, denn durch dich wurde Adam ins Paradies zurückgeführt. Eva empfing Schmuck anstelle ihrer Trauer; um deinetwillen erhielt sie die Freiheit wieder und das ewige Heil." }
    - { copFrom: 3@26-, arFrom: 3@28-, de: "Auch wir wollen dich als Schatz der Auferstehung verherrlichen: „Sei gegrüßt, du versiegelter Schatz, durch den wir das Leben genießen. Sei gegrüßt, die du uns Christus, unseren Gott, geboren hast, der uns durch seine Auferstehung das Leben gab.“ Gepriesen bist du, o Herr, lehre mich deine Satzungen." }
    - { from: 4, de: "Die Engelheere staunten, als sie dich zu den Toten gezählt sahen. Du hast die Macht des Todes zermalmt, o Erlöser, hast Adam mit dir auferweckt und ihn aus der Unterwelt befreit. Gepriesen bist du, o Herr, lehre mich deine Satzungen." }
    - { copFrom: 5@1-15, arFrom: 5@1-10, de: "„Warum mischt ihr die Salben mit Klagen und Weinen, ihr Jüngerinnen des Herrn?“," }
    - { copFrom: 5@16-, arFrom: 5@11-, de: "sprach der strahlende Engel am Grab zu den salbentragenden Frauen. „Seht doch und erkennt: Der Erlöser hat sich erhoben und ist von den Toten auferstanden.“ Gepriesen bist du, o Herr, lehre mich deine Satzungen." }
    - { from: 6, de: "In aller Frühe eilten die salbentragenden Frauen klagend zu deinem Grab. Doch der Engel trat zu ihnen und sprach: „Die Zeit des Weinens ist vorüber. Weint nicht, sondern verkündet den Aposteln die Auferstehung.“ Gepriesen bist du, o Herr, lehre mich deine Satzungen." }
    - { from: 7, de: "Die salbentragenden Frauen kamen mit dem Weihrauch zu deinem Grab, o Erlöser, und hörten den Engel zu ihnen sagen: „Warum sucht ihr den Lebenden bei den Toten?“ Als Gott ist er aus dem Grab auferstanden. Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { rubric: { de: "Der folgende Vers wird dreimal gesungen.", en: "The next verse is sung three times.", ar: "يقال الربع التالي ثلاث مرات." } }
    - { from: 8, de: "Wir beten den Vater und den Sohn und den Heiligen Geist an in der Einheit des Wesens und rufen mit den Cherubim: „Heilig, heilig, heilig bist du, o Herr.“ Jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { cop: { " (3)": "" }, ar: { " [ثلاث مرات]": "" } } }
    - { from: 9, de: "Du hast den Spender des Lebens geboren, o Jungfrau, und Adam von der Sünde gerettet. Du hast Eva Freude anstelle ihrer Trauer gegeben und uns das Leben geschenkt und die Rettung aus Verderben und Wandel. Du bist unsere Fürsprecherin geworden vor Gott, unserem Erlöser, der aus dir Fleisch angenommen hat." }
