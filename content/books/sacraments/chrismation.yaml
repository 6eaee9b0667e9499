# No source has the proper prayers of chrismation. The rubrics are model-written from descriptions of the rite.
sacraments/chrismation:
  title: { de: "Myronsalbung", ar: "سر الميرون", en: "Chrismation" }
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Die Myronsalbung folgt unmittelbar auf die Taufe. Eigene Lesungen sind für sie nicht bekannt.", en: "Chrismation follows baptism at once. No readings of its own are known.", ar: "يلي الرشم بالميرون المعمودية مباشرة، ولا تُعرف له قراءات خاصة." } }
    - { include: sacraments/chrismation/prayer }
    - { include: sacraments/chrismation/anointing }
    - { include: sacraments/chrismation/laying-on-of-the-hand }
    - { include: sacraments/chrismation/garment }
    - { include: sacraments/chrismation/communion }

sacraments/chrismation/prayer:
  title: { de: "Gebet über das Myron", ar: "الصلاة على الميرون", en: "Prayer over the Myron" }
  rows:
    - { lacking: { de: "das Gebet, das der Priester über das Myron spricht.", en: "the prayer that the priest says over the Myron.", ar: "الصلاة التي يصليها الكاهن على الميرون." } }

sacraments/chrismation/anointing:
  title: { de: "Die sechsunddreißig Salbungen", ar: "الرشومات الستة والثلاثون", en: "The thirty-six anointings" }
  rows:
    - { rubric: { de: "Der Priester bezeichnet den Getauften sechsunddreißigmal mit dem Myron in Kreuzesform.", en: "The priest signs the baptised with the Myron thirty-six times, in the form of the cross.", ar: "يرشم الكاهن المعمَّد بالميرون ستة وثلاثين رشمًا على مثال الصليب." } }
    - { rubric: { de: "Acht Salbungen am Haupt: Scheitel, Nasenflügel, Mund, Ohren und Augen. Dabei nennt er die Heilige Dreifaltigkeit und die Gnade des Heiligen Geistes.", en: "Eight on the head: the crown, the nostrils, the mouth, the ears and the eyes. With them he names the Holy Trinity and the grace of the Holy Spirit.", ar: "ثمانية رشوم في الرأس: النافوخ والمنخران والفم والأذنان والعينان، ويذكر فيها الثالوث القدوس ونعمة الروح القدس." } }
    - { rubric: { de: "Vier am Rumpf: Herz, Nabel, Rücken und Kreuzbein.", en: "Four on the trunk: the heart, the navel, the back and the base of the spine.", ar: "أربعة رشوم في الجذع: القلب والسرة والظهر والصلب." } }
    - { rubric: { de: "Die übrigen an den Gelenken der Arme, dann an Hüften, Knien und Knöcheln.", en: "The rest on the joints of the arms, then on the hips, knees and ankles.", ar: "وباقي الرشوم في مفاصل الذراعين، ثم الوركين والركبتين والكاحلين." } }
    - { lacking: { de: "die Worte zu den einzelnen Salbungen.", en: "the words said at each anointing.", ar: "الكلمات التي تُقال مع كل رشم." } }

sacraments/chrismation/laying-on-of-the-hand:
  title: { de: "Handauflegung und Anhauchen", ar: "وضع اليد والنفخة", en: "Laying on of the hand, and the breathing" }
  rows:
    - { rubric: { de: "Der Priester legt dem Gesalbten die Hand auf und segnet ihn. Dann haucht er ihm ins Gesicht und heißt ihn den Heiligen Geist empfangen.", en: "The priest lays his hand on the anointed with a blessing. Then he breathes on the face, bidding him or her receive the Holy Spirit.", ar: "يضع الكاهن يده على الممسوح ويباركه، ثم ينفخ في وجهه داعيًا إياه أن يقبل الروح القدس." } }
    - { lacking: { de: "der Segen und die Worte beim Anhauchen.", en: "the blessing and the words at the breathing.", ar: "البركة وكلمات النفخة." } }

sacraments/chrismation/garment:
  title: { de: "Weißes Gewand und Gürtel", ar: "الثوب الأبيض والزنار", en: "The white garment and the girdle" }
  rows:
    - { rubric: { de: "Der Getaufte erhält ein weißes Gewand und einen roten Gürtel. Man singt ihm „Würdig“ (Axios).", en: "The baptised is given a white garment and a red girdle. “Worthy” (Axios) is sung.", ar: "يلبس المعمَّد ثوبًا أبيض ويُشد بزنار أحمر، ويُرتَّل له «مستحق» (أكسيوس)." } }
    - { lacking: { de: "die Gebete zur Einkleidung und der Gesang „Würdig“ für den Getauften.", en: "the prayers at the clothing and the hymn “Worthy” for the baptised.", ar: "صلوات إلباس الثوب ولحن «مستحق» للمعمَّد." } }
    - { rubric: { de: "Eine Krönung mit eigenem Gebet und eine Ermahnung an die Eltern sind an dieser Stelle nicht bestätigt.", en: "A crowning with its own prayer, and a charge to the parents, are unconfirmed at this place.", ar: "وضع إكليل بصلاة خاصة ووصية الوالدين غير مؤكدين في هذا الموضع." } }

sacraments/chrismation/communion:
  title: { de: "Die erste Kommunion", ar: "التناول الأول", en: "First communion" }
  rows:
    - { rubric: { de: "Der Getaufte empfängt in der Liturgie die heilige Kommunion.", en: "The baptised receives Holy Communion in the Liturgy.", ar: "يتناول المعمَّد من الأسرار المقدسة في القداس." } }
    - { link: euchologion/basil }
    - { link: sacraments/baptism/girdle }
