agpeya/midnight:
  title: { de: "Mitternachtsgebet", ar: "صلاة نصف الليل", en: "Midnight" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/midnight/arise
    - include: agpeya/midnight/first-watch
    - include: agpeya/midnight/second-watch
    - include: agpeya/midnight/third-watch
    - include: agpeya/midnight/gospel
    - include: common/creed-introduction
    - include: common/creed
    - include: agpeya/lord-have-mercy
    - include: agpeya/midnight/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father
    - include: agpeya/midnight/priests-absolution

agpeya/midnight/arise:
  title: { de: "Steht auf, ihr Kinder des Lichts", ar: "قوموا يا بني النور", en: "Arise, children of the light", cop: "Ⲧⲉⲛⲑⲏⲛⲟⲩ" }
  source: agpeya:children_of_the_light
  sources:
    b: copticio:tasbeha/ten-theno
  rows:
    - { copFrom: "b:1-2", arFrom: 1@1-12, de: "Steht auf, ihr Kinder des Lichts, lasst uns den Herrn der Mächte loben, damit er uns die Erlösung unserer Seelen schenke." }
    - { copFrom: "b:3-4", arFrom: 1@13-21, de: "Wenn wir leiblich vor dir stehen, nimm den Schlaf der Trägheit von unserem Sinn." }
    - { copFrom: "b:5", arFrom: 1@22-32, de: "Gib uns Wachsamkeit, o Herr, damit wir verstehen, zur Zeit des Gebets vor dir zu stehen," }
    - { copFrom: "b:6@1-13", arFrom: 1@33-42, de: "den gebührenden Lobpreis zu dir emporsenden und die Vergebung unserer vielen Sünden erlangen.", fix: { ar: { "إلي": "إلى" } } }
    - include: agpeya/glory-to-you
    - { copFrom: "b:7@1-7,8@1-10", arFrom: 2@1-13, de: "Wohlan, preist den Herrn, ihr Knechte des Herrn, die ihr im Haus des Herrn steht, in den Vorhöfen des Hauses unseres Gottes." }
    - { copFrom: "b:9@1-9", arFrom: 2@14-21, de: "Erhebt in den Nächten eure Hände zum Heiligtum und preist den Herrn.", fix: { ar: { "إلي": "إلى" } } }
    - { copFrom: "b:10@1-10", arFrom: 2@22-29, de: "Der Herr segne euch von Zion her, er, der Himmel und Erde gemacht hat." }
    - include: agpeya/glory-to-you
    - { copFrom: "b:11@1-9", arFrom: 3@1-7, de: "Mein Flehen nahe sich dir, o Herr; gib mir Einsicht nach deinem Wort." }
    - { copFrom: "b:12@1-8", arFrom: 3@8-15, de: "Meine Bitte komme vor dein Angesicht, o Herr; belebe mich nach deinem Wort." }
    - { copFrom: "b:13@1-7", arFrom: 3@16-22, de: "Meine Lippen strömen über von Lob, wenn du mich deine Satzungen lehrst." }
    - { copFrom: "b:14@1-9", arFrom: 3@23-29, de: "Meine Zunge verkündet deine Worte, denn alle deine Gebote sind gerecht." }
    - { copFrom: "b:15@1-8", arFrom: 3@30-35, de: "Deine Hand sei da, mich zu retten, denn nach deinen Geboten habe ich verlangt." }
    - { copFrom: "b:16@1-7", arFrom: 3@36-43, de: "Ich sehne mich nach deinem Heil, o Herr, und über dein Gesetz sinne ich nach.", fix: { ar: { "إلي": "إلى" } } }
    - { copFrom: "b:17@1-10", arFrom: 3@44-48, de: "Meine Seele wird leben und dich loben, und deine Urteile werden mir helfen." }
    - { copFrom: "b:18@1-10", arFrom: 3@49-58, de: "Ich bin umhergeirrt wie ein verlorenes Schaf. Suche deinen Knecht, denn deine Gebote habe ich nicht vergessen." }
    - { copFrom: "b:19@1-7,20@1-11", arFrom: 4@1-12, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist. Jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "والى": "وإلى" } } }
    - { copFrom: "b:21@1-16", arFrom: 4@13-24, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, von nun an und in alle Ewigkeit. Amen.", fix: { ar: { "والى": "وإلى" } } }
    - { copFrom: "b:22@1-11", arFrom: 4@25-36, de: "Ehre sei dir, o guter Menschenliebender. Ehre sei deiner Mutter, der Jungfrau, und allen deinen Heiligen." }
    - { copFrom: "b:23@1-2,23@4-7", arFrom: 4@37-42, de: "Ehre sei dir, Heilige Dreifaltigkeit, erbarme dich unser." }
    - { copFrom: "b:24@1-18", arFrom: 5@1-13, de: "Gott stehe auf, und alle seine Feinde sollen sich zerstreuen; vor seinem Angesicht sollen alle fliehen, die seinen heiligen Namen hassen." }
    - { copFrom: "b:25", arFrom: 5@14-23, de: "Dein Volk aber werde durch den Segen zu tausendmal Tausenden und zehntausendmal Zehntausenden, die deinen Willen tun." }
    - { copFrom: "b:26", arFrom: 5@24-31, de: "Herr, öffne meine Lippen, und mein Mund wird dein Lob verkünden. Amen." }
    - include: agpeya/alleluia

agpeya/midnight/first-watch:
  title: { de: "Erste Nachtwache", ar: "الخدمة الأولى", en: "First watch" }
  source: agpeya:midnight_1_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis der ersten Wache der gesegneten Mitternacht bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben.", fix: { ar: { "والهي": "وإلهي" } } }
    - include: agpeya/from-the-psalms
    - include: agpeya/psalms/3
    - include: agpeya/psalms/6
    - include: agpeya/psalms/12
    - include: agpeya/psalms/69
    - include: agpeya/psalms/85
    - include: agpeya/psalms/90
    - include: agpeya/psalms/116
    - include: agpeya/psalms/117
    - include: agpeya/psalms/118
    - include: agpeya/midnight/first-watch/gospel
    - include: agpeya/midnight/first-watch/troparia
    - include: agpeya/lord-have-mercy

agpeya/midnight/first-watch/gospel:
  title: { de: "Evangelium: Matthäus 25,1–13", ar: "الإنجيل: متى ٢٥: ١–١٣", en: "Gospel: Matthew 25:1–13" }
  source: agpeya:midnight_1_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Matthäus, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Matt.25.1, arFrom: 3@1-11 }
    - { verse: Matt.25.2, arFrom: 3@12-17 }
    - { verse: Matt.25.3, arFrom: 3@18-24 }
    - { verse: Matt.25.4, arFrom: 3@25-32 }
    - { verse: Matt.25.5, arFrom: 3@33-38 }
    - { verse: Matt.25.6, arFrom: 3@39-50 }
    - { verse: Matt.25.7, arFrom: 3@51-57 }
    - { verse: Matt.25.8, arFrom: 3@58-66 }
    - { verse: Matt.25.9, arFrom: 3@67-79 }
    - { verse: Matt.25.10, arFrom: 3@80-91 }
    - { verse: Matt.25.11, arFrom: 3@92-101 }
    - { verse: Matt.25.12, arFrom: 3@102-111 }
    - { verse: Matt.25.13, arFrom: 3@112-124 }
    - include: agpeya/after-the-gospel

agpeya/midnight/first-watch/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:midnight_1_pieces
  skip: { duplicate: "4-6", rubric: 7 }
  rows:
    - { from: 1@1-22, de: "Siehe, der Bräutigam kommt um Mitternacht. Selig der Knecht, den er wachend findet. Wen er aber achtlos findet, der ist nicht würdig, mit ihm zu gehen." }
    - { from: 1@23-31, de: "So sieh zu, meine Seele, dass du nicht vom Schlaf beschwert und aus dem Reich hinausgeworfen wirst." }
    - { from: 1@32-46, de: "Wache vielmehr und rufe: Heilig, heilig, heilig bist du, o Gott; um der Gottesgebärerin willen erbarme dich unser." }
    - include: agpeya/glory-be
    - { from: 2@1-11, de: "Bedenke, meine Seele, jenen furchtbaren Tag, wach auf und entzünde deine Lampe mit dem Öl der Freude." }
    - { from: 2@12-25, de: "Denn du weißt nicht, wann die Stimme zu dir kommt, die spricht: Siehe, der Bräutigam ist da." }
    - { from: 2@26-38, de: "So sieh zu, meine Seele, dass du nicht einschlummerst, damit du nicht draußen stehst und anklopfst wie die fünf törichten Jungfrauen." }
    - { from: 2@39-53, de: "Wache vielmehr und flehe, damit du Christus, dem Herrn, mit reichem Öl begegnest und er dir die wahre Hochzeit seiner göttlichen Herrlichkeit schenke." }
    - include: agpeya/now-and-ever
    - { from: 3@1-12, de: "Du bist die Mauer unseres Heils, o Gottesgebärerin und Jungfrau, die starke, unversehrte Festung." }
    - { from: 3@13-27, de: "Vereitle den Rat der Widersacher, wandle die Trauer deiner Knechte in Freude, befestige unsere Stadt (unser Kloster) und streite für unsere Könige (unsere Oberen)." }
    - { from: 3@28-38, de: "Tritt ein für den Frieden der Welt, denn du bist unsere Hoffnung, o Gottesgebärerin." }
    - include: agpeya/now-and-ever
    - include: agpeya/heavenly-king

agpeya/midnight/second-watch:
  title: { de: "Zweite Nachtwache", ar: "الخدمة الثانية", en: "Second watch" }
  source: agpeya:midnight_2_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis der zweiten Wache der gesegneten Mitternacht bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben.", fix: { ar: { "والهي": "وإلهي" } } }
    - include: agpeya/from-the-psalms
    - include: agpeya/psalms/119
    - include: agpeya/psalms/120
    - include: agpeya/psalms/121
    - include: agpeya/psalms/122
    - include: agpeya/psalms/123
    - include: agpeya/psalms/124
    - include: agpeya/psalms/125
    - include: agpeya/psalms/126
    - include: agpeya/psalms/127
    - include: agpeya/psalms/128
    - include: agpeya/midnight/second-watch/gospel
    - include: agpeya/midnight/second-watch/troparia
    - include: agpeya/lord-have-mercy

agpeya/midnight/second-watch/gospel:
  title: { de: "Evangelium: Lukas 7,36–50", ar: "الإنجيل: لوقا ٧: ٣٦–٥٠", en: "Gospel: Luke 7:36–50" }
  source: agpeya:midnight_2_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Lukas, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Luke.7.36, arFrom: 3@1-12 }
    - { verse: Luke.7.37, arFrom: 3@13-28 }
    - { verse: Luke.7.38, arFrom: 3@29-46 }
    - { verse: Luke.7.39, arFrom: 3@47-70 }
    - { verse: Luke.7.40, arFrom: 3@71-84 }
    - { verse: Luke.7.41, arFrom: 3@85-95 }
    - { verse: Luke.7.42, arFrom: 3@96-107 }
    - { verse: Luke.7.43, arFrom: 3@108-118 }
    - { verse: Luke.7.44, arFrom: 3@119-141 }
    - { verse: Luke.7.45, arFrom: 3@142-154 }
    - { verse: Luke.7.46, arFrom: 3@155-164 }
    - { verse: Luke.7.47, arFrom: 3@165-183 }
    - { verse: Luke.7.48, arFrom: 3@184-189 }
    - { verse: Luke.7.49, arFrom: 3@190-201 }
    - { verse: Luke.7.50, arFrom: 3@202-209 }
    - include: agpeya/after-the-gospel

agpeya/midnight/second-watch/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:midnight_2_pieces
  skip: { duplicate: "4-6", rubric: 7 }
  rows:
    - { from: 1@1-12, de: "Gib mir, o Herr, Quellen vieler Tränen, wie du sie einst der Sünderin gegeben hast." }
    - { from: 1@13-26, de: "Mache mich würdig, deine Füße zu benetzen, die mich vom Weg des Irrtums befreit haben, dir kostbares Salböl darzubringen" }
    - { from: 1@27-41, de: "und mir durch die Umkehr ein reines Leben zu erwerben, damit auch ich jene Stimme voller Freude höre: Dein Glaube hat dich gerettet." }
    - include: agpeya/glory-be
    - { from: 2@1-22, de: "Wenn ich die Menge meiner bösen Taten bedenke und mir der Gedanke an jenes furchtbare Gericht ins Herz kommt, ergreift mich Zittern, und ich fliehe zu dir, o menschenliebender Gott." }
    - { from: 2@23-44, de: "Wende dein Angesicht nicht von mir ab. Ich flehe dich an, der du allein ohne Sünde bist: Schenke meiner armen Seele Demut, ehe das Ende kommt, und erlöse mich." }
    - include: agpeya/now-and-ever
    - { from: 3@1-15, de: "Die Himmel preisen dich selig, du Gnadenvolle, du unvermählte Braut. Auch wir verherrlichen dein unbegreifliches Gebären." }
    - { from: 3@16-27, de: "O Gottesgebärerin, Mutter des Erbarmens und des Heils, tritt ein für das Heil unserer Seelen." }
    - include: agpeya/now-and-ever
    - include: agpeya/heavenly-king

agpeya/midnight/third-watch:
  title: { de: "Dritte Nachtwache", ar: "الخدمة الثالثة", en: "Third watch" }
  source: agpeya:midnight_3_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis der dritten Wache der gesegneten Mitternacht bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben.", fix: { ar: { "والهي": "وإلهي" } } }
    - include: agpeya/from-the-psalms
    - include: agpeya/psalms/129
    - include: agpeya/psalms/130
    - include: agpeya/psalms/131
    - include: agpeya/psalms/132
    - include: agpeya/psalms/133
    - include: agpeya/psalms/136
    - include: agpeya/psalms/137
    - include: agpeya/psalms/140
    - include: agpeya/psalms/141
    - include: agpeya/psalms/145
    - include: agpeya/psalms/146
    - include: agpeya/psalms/147
    - include: agpeya/midnight/third-watch/gospel
    - include: agpeya/midnight/third-watch/troparia
    - include: agpeya/lord-have-mercy

agpeya/midnight/third-watch/gospel:
  title: { de: "Evangelium: Lukas 12,32–46", ar: "الإنجيل: لوقا ١٢: ٣٢–٤٦", en: "Gospel: Luke 12:32–46" }
  source: agpeya:midnight_3_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Lukas, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Luke.12.32, arFrom: 3@1-12 }
    - { verse: Luke.12.33, arFrom: 3@13-34 }
    - { verse: Luke.12.34, arFrom: 3@35-42 }
    - { verse: Luke.12.35, arFrom: 3@43-47 }
    - { verse: Luke.12.36, arFrom: 3@48-64 }
    - { verse: Luke.12.37, arFrom: 3@65-81 }
    - { verse: Luke.12.38, arFrom: 3@82-97 }
    - { verse: Luke.12.39, arFrom: 3@98-116 }
    - { verse: Luke.12.40, arFrom: 3@117-128 }
    - { verse: Luke.12.41, arFrom: 4@1-12 }
    - { verse: Luke.12.42, arFrom: 4@13-29 }
    - { verse: Luke.12.43, arFrom: 4@30-39 }
    - { verse: Luke.12.44, arFrom: 4@40-47 }
    - { verse: Luke.12.45, arFrom: 4@48-67 }
    - { verse: Luke.12.46, arFrom: 4@68-89 }
    - include: agpeya/after-the-gospel

agpeya/midnight/third-watch/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:midnight_3_pieces
  skip: { duplicate: "4-6", rubric: 7 }
  rows:
    - { from: 1@1-15, de: "Mit mitleidigem Auge, o Herr, sieh auf meine Schwachheit; denn bald vergeht mein Leben, und in meinen Werken habe ich kein Heil." }
    - { from: 1@16-28, de: "Darum bitte ich: Mit barmherzigem Auge, o Herr, sieh auf meine Schwachheit, meine Niedrigkeit, meine Armut und meine Fremdlingschaft und errette mich.", fix: { ar: { "أسال": "أسأل" } } }
    - include: agpeya/glory-be
    - { from: 2@1-12, de: "Da der Richter nahe ist, sei besorgt, meine Seele, wach auf und bedenke jene furchtbare Stunde." }
    - { from: 2@13-32, de: "Denn im Gericht gibt es kein Erbarmen für den, der kein Erbarmen geübt hat. Darum verschone mich, o Erlöser, denn du allein bist der Menschenliebende." }
    - include: agpeya/now-and-ever
    - { from: 3@1-26, de: "O geistige Pforte des Lebens, geehrte Gottesgebärerin, rette aus den Nöten, die im Glauben zu dir geflohen sind, damit wir dein reines Gebären in allem verherrlichen, zum Heil unserer Seelen." }
    - include: agpeya/now-and-ever
    - include: agpeya/heavenly-king

agpeya/midnight/gospel:
  title: { de: "Evangelium: Lukas 2,29–32", ar: "الإنجيل: لوقا ٢: ٢٩–٣٢", en: "Gospel: Luke 2:29–32" }
  source: agpeya:midnight_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Lukas, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Luke.2.29, arFrom: 3@1-8 }
    - { verse: Luke.2.30, arFrom: 3@9-13 }
    - { verse: Luke.2.31, arFrom: 3@14-18 }
    - { verse: Luke.2.32, arFrom: 3@19-24 }
    - include: agpeya/after-the-gospel

agpeya/midnight/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:midnight_absolution
  rows:
    - { from: 1@1-14, de: "Gebieter, Herr Jesus Christus, Sohn des lebendigen, ewigen Gottes, erleuchte unseren Verstand, damit wir deine lebenspendenden Worte verstehen." }
    - { from: 1@15-28, de: "Richte uns auf aus der Finsternis der Sünde, die die Seele tötet, und mache uns fähig, aufrichtig das Gute zu tun." }
    - { from: 1@29-40, de: "Wenn du kommst, um die Welt zu richten, lass uns würdig sein, jene Stimme voller Freude zu hören, die spricht:" }
    - { from: 1@41-53, de: "Kommt zu mir, ihr Gesegneten meines Vaters, erbt das Reich, das euch bereitet ist, ehe die Welt gegründet wurde." }
    - { from: 1@54-71, de: "Ja, Herr, gewähre uns, in jener Stunde ohne Furcht und ohne Bestürzung zu sein und nicht dem Gericht zu verfallen." }
    - { from: 1@72-84, de: "Vergilt uns nicht nach der Menge unserer Vergehen, denn du allein bist barmherzig, langmütig und reich an Erbarmen." }
    - { from: 1@85-95, de: "Auf die Fürsprache unserer Herrin, der Gottesgebärerin, der heiligen Maria, und auf die Fürsprache aller Chöre deiner Heiligen. Amen." }
