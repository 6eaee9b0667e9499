# No source has the proper prayers of unction. The rubrics are model-written from descriptions of the rite.
sacraments/unction:
  title: { de: "Krankensalbung", ar: "مسحة المرضى (القنديل)", en: "Unction of the sick" }
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Sieben Priester beten, notfalls einer. Im Öl stehen sieben Dochte; zu Beginn jedes Gebetes wird einer entzündet. Der Kranke beichtet zuvor.", en: "Seven priests pray, or one if need be. Seven wicks stand in the oil, and one is lit at the start of each prayer. The sick person first confesses.", ar: "يصلي سبعة كهنة، أو واحد عند الضرورة. توضع في الزيت سبع فتائل، توقد واحدة منها في بدء كل صلاة. ويعترف المريض أولًا." } }
    - { rubric: { de: "Am letzten Freitag der Großen Fastenzeit wird die Krankensalbung für alle gefeiert. In der Karwoche wird sie nicht gespendet.", en: "On the last Friday of Great Lent the unction is held for everybody. It is not held in Holy Week.", ar: "يُصلّى القنديل العام في جمعة ختام الصوم، ولا يُصلّى القنديل في أسبوع الآلام." } }
    - { include: sacraments/unction/first }
    - { include: sacraments/unction/second }
    - { include: sacraments/unction/third }
    - { include: sacraments/unction/fourth }
    - { include: sacraments/unction/fifth }
    - { include: sacraments/unction/sixth }
    - { include: sacraments/unction/seventh }
    - { include: sacraments/unction/closing-prayers, open: never }
    - { include: sacraments/unction/anointing }

sacraments/unction/first:
  title: { de: "Erstes Gebet", ar: "الصلاة الأولى", en: "First prayer" }
  rows:
    - { rubric: { de: "Der erste Docht wird entzündet.", en: "The first wick is lit.", ar: "توقد الفتيلة الأولى." } }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { include: common/greeting-of-peace }
    - { include: common/thanksgiving }
    - { include: common/psalm-51 }
    - { include: common/litany-of-the-sick }
    - { lacking: { de: "die zwei Reihen von Bitten und das stille Gebet über das Öl.", en: "the two sets of petitions and the silent prayer over the oil.", ar: "مجموعتا الطلبات والصلاة السرية على الزيت." } }
    - { include: common/ten-ou-osht }
    - { reading: Jas.5.10-Jas.5.20, as: catholic }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.6.1-Ps.6.2, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: John.5.1-John.5.17, as: gospel }
    - { include: common/three-short-litanies }
    - { include: common/creed }
    - { lacking: { de: "die Bitte für den Kranken, die das erste Gebet beschließt.", en: "the petition for the sick person that ends the first prayer.", ar: "الطلبة من أجل المريض في ختام الصلاة الأولى." } }

sacraments/unction/second:
  title: { de: "Zweites Gebet", ar: "الصلاة الثانية", en: "Second prayer" }
  rows:
    - { rubric: { de: "Der zweite Docht wird entzündet.", en: "The second wick is lit.", ar: "توقد الفتيلة الثانية." } }
    - { include: sacraments/opening }
    - { include: common/litany-of-the-travellers }
    - { reading: Rom.15.1-Rom.15.7, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.102.1-Ps.102.2, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Luke.19.1-Luke.19.10, as: gospel }
    - { lacking: { de: "die Bitte, die das zweite Gebet beschließt.", en: "the petition that ends the second prayer.", ar: "الطلبة في ختام الصلاة الثانية." } }

sacraments/unction/third:
  title: { de: "Drittes Gebet", ar: "الصلاة الثالثة", en: "Third prayer" }
  rows:
    - { rubric: { de: "Der dritte Docht wird entzündet.", en: "The third wick is lit.", ar: "توقد الفتيلة الثالثة." } }
    - { include: sacraments/opening }
    - { rubric: { de: "Hier steht eine der sieben großen Fürbitten. Dass es die folgende ist, ist nicht bestätigt.", en: "One of the seven great litanies is prayed here. That it is the following one is unconfirmed.", ar: "تُصلّى هنا إحدى الأواشي السبع الكبار، ولم يتأكد أنها الأوشية التالية." } }
    - { include: common/litany-of-nature }
    - { reading: 1Cor.12.28-1Cor.13.8, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.38.1-Ps.38.2, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Matt.10.1-Matt.10.8, as: gospel }
    - { lacking: { de: "die Bitte, die das dritte Gebet beschließt.", en: "the petition that ends the third prayer.", ar: "الطلبة في ختام الصلاة الثالثة." } }

sacraments/unction/fourth:
  title: { de: "Viertes Gebet", ar: "الصلاة الرابعة", en: "Fourth prayer" }
  rows:
    - { rubric: { de: "Der vierte Docht wird entzündet.", en: "The fourth wick is lit.", ar: "توقد الفتيلة الرابعة." } }
    - { include: sacraments/opening }
    - { rubric: { de: "Hier steht eine der sieben großen Fürbitten. Dass es die folgende ist, ist nicht bestätigt.", en: "One of the seven great litanies is prayed here. That it is the following one is unconfirmed.", ar: "تُصلّى هنا إحدى الأواشي السبع الكبار، ولم يتأكد أنها الأوشية التالية." } }
    - { include: sacraments/litany-of-the-ruler }
    - { reading: Rom.8.14-Rom.8.21, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.51.1-Ps.51.2, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Luke.10.1-Luke.10.9, as: gospel }
    - { lacking: { de: "die Bitte, die das vierte Gebet beschließt.", en: "the petition that ends the fourth prayer.", ar: "الطلبة في ختام الصلاة الرابعة." } }

sacraments/unction/fifth:
  title: { de: "Fünftes Gebet", ar: "الصلاة الخامسة", en: "Fifth prayer" }
  rows:
    - { rubric: { de: "Der fünfte Docht wird entzündet.", en: "The fifth wick is lit.", ar: "توقد الفتيلة الخامسة." } }
    - { include: sacraments/opening }
    - { include: common/litany-of-the-departed }
    - { reading: Gal.2.16-Gal.2.20, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.142.7, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: John.14.1-John.14.19, as: gospel }
    - { lacking: { de: "die Bitte, die das fünfte Gebet beschließt.", en: "the petition that ends the fifth prayer.", ar: "الطلبة في ختام الصلاة الخامسة." } }

sacraments/unction/sixth:
  title: { de: "Sechstes Gebet", ar: "الصلاة السادسة", en: "Sixth prayer" }
  rows:
    - { rubric: { de: "Der sechste Docht wird entzündet.", en: "The sixth wick is lit.", ar: "توقد الفتيلة السادسة." } }
    - { include: sacraments/opening }
    - { rubric: { de: "Hier steht eine der sieben großen Fürbitten. Dass es die folgende ist, ist nicht bestätigt.", en: "One of the seven great litanies is prayed here. That it is the following one is unconfirmed.", ar: "تُصلّى هنا إحدى الأواشي السبع الكبار، ولم يتأكد أنها الأوشية التالية." } }
    - { include: common/litany-of-the-oblations }
    - { reading: Col.3.12-Col.3.17, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.4.1, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Luke.7.36-Luke.7.50, as: gospel }
    - { lacking: { de: "die Bitte, die das sechste Gebet beschließt.", en: "the petition that ends the sixth prayer.", ar: "الطلبة في ختام الصلاة السادسة." } }

sacraments/unction/seventh:
  title: { de: "Siebtes Gebet", ar: "الصلاة السابعة", en: "Seventh prayer" }
  rows:
    - { rubric: { de: "Der siebte Docht wird entzündet.", en: "The seventh wick is lit.", ar: "توقد الفتيلة السابعة." } }
    - { include: sacraments/opening }
    - { include: feasts/holy-week/thursday/laqqan/litany-of-the-catechumens }
    - { reading: Eph.6.10-Eph.6.18, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: "Ps.25.18,Ps.25.20", as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Matt.6.14-Matt.6.18, as: gospel }
    - { lacking: { de: "die Bitte, die das siebte Gebet beschließt.", en: "the petition that ends the seventh prayer.", ar: "الطلبة في ختام الصلاة السابعة." } }

sacraments/unction/closing-prayers:
  title: { de: "Schlussgebete (nicht bestätigt)", ar: "صلوات الختام (غير مؤكدة)", en: "Closing prayers (unconfirmed)" }
  rows:
    - { rubric: { de: "Dass diese Gebete der Salbung vorausgehen, und in dieser Reihenfolge, ist nicht bestätigt.", en: "It is unconfirmed that these prayers precede the anointing, and in this order.", ar: "لم يتأكد أن هذه الصلوات تسبق الدهن، ولا أنها بهذا الترتيب." } }
    - { include: common/praise-of-the-angels }
    - { include: common/lords-prayer }
    - { include: common/creed }
    - { include: common/kyrie-41 }
    - { include: common/absolutions }
    - { include: common/short-blessing }

sacraments/unction/anointing:
  title: { de: "Die Salbung", ar: "الدهن بالزيت", en: "The anointing" }
  rows:
    - { rubric: { de: "Der Priester salbt den Kranken mit dem Öl, danach auch die Anwesenden.", en: "The priest anoints the sick person with the oil, and then those present.", ar: "يدهن الكاهن المريض بالزيت، ثم يدهن الحاضرين." } }
    - { lacking: { de: "die Worte der Salbung.", en: "the words of the anointing.", ar: "الكلمات التي تُقال عند الدهن." } }
