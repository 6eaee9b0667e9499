# No source has the proper prayers of baptism. The rubrics are model-written from descriptions of the rite.
sacraments/baptism:
  title: { de: "Taufe", ar: "المعمودية", en: "Baptism", cop: "Ⲡⲓⲱⲙⲥ" }
  folder:
    - sacraments/baptism/mother-of-a-boy
    - sacraments/baptism/mother-of-a-girl
    - sacraments/baptism/renunciation
    - sacraments/baptism/water
    - sacraments/baptism/immersion
    - sacraments/baptism/girdle

sacraments/baptism/mother-of-a-boy:
  title: { de: "Lossprechung der Mutter eines Jungen", ar: "تحليل المرأة إذا ولدت ذكرًا", en: "Absolution of the mother of a boy" }
  next: sacraments/baptism/renunciation
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Ein Junge wird mit vierzig Tagen getauft. Zuvor empfängt seine Mutter die Lossprechung.", en: "A boy is baptised at forty days. His mother first receives the absolution.", ar: "يُعمَّد الولد بعد أربعين يومًا، وتنال أمه التحليل أولًا." } }
    - { include: sacraments/baptism/before-the-readings }
    - { reading: Heb.1.8-Heb.1.12, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.32.1-Ps.32.2, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Luke.2.21-Luke.2.35, as: gospel }
    - { include: sacraments/baptism/after-the-readings }

sacraments/baptism/mother-of-a-girl:
  title: { de: "Lossprechung der Mutter eines Mädchens", ar: "تحليل المرأة إذا ولدت أنثى", en: "Absolution of the mother of a girl" }
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Ein Mädchen wird mit achtzig Tagen getauft. Zuvor empfängt seine Mutter die Lossprechung.", en: "A girl is baptised at eighty days. Her mother first receives the absolution.", ar: "تُعمَّد البنت بعد ثمانين يومًا، وتنال أمها التحليل أولًا." } }
    - { include: sacraments/baptism/before-the-readings }
    - { reading: 1Cor.7.12-1Cor.7.14, as: pauline }
    - { include: sacraments/before-the-psalm }
    - { reading: "Ps.45.9,Ps.45.13", as: psalm }
    - { include: common/before-the-gospel }
    - { reading: Luke.10.38-Luke.10.42, as: gospel }
    - { include: sacraments/baptism/after-the-readings }

sacraments/baptism/before-the-readings:
  rows:
    - { include: sacraments/opening }
    - { include: common/greeting-of-peace }
    - { include: common/thanksgiving }
    - { rubric: { de: "Der Priester bringt Weihrauch dar.", en: "The priest offers incense.", ar: "يرفع الكاهن البخور." } }

sacraments/baptism/after-the-readings:
  rows:
    - { include: common/three-short-litanies }
    - { include: common/creed }
    - { include: sacraments/baptism/prayer-over-the-mother }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }
    - { include: common/absolutions }
    - { include: common/short-blessing }

sacraments/baptism/prayer-over-the-mother:
  title: { de: "Gebet über die Mutter", ar: "الصلاة على الأم", en: "Prayer over the mother" }
  rows:
    - { lacking: { de: "das Gebet, das der Priester hier über die Mutter spricht.", en: "the prayer that the priest says here over the mother.", ar: "الصلاة التي يصليها الكاهن هنا على الأم." } }

sacraments/baptism/renunciation:
  title: { de: "Absage an den Satan und Bekenntnis", ar: "جحد الشيطان والاعتراف بالمسيح", en: "Renunciation of Satan, and confession" }
  rows:
    - { include: sacraments/outline-note }
    - { include: feasts/holy-week/thursday/laqqan/litany-of-the-catechumens }
    - { include: sacraments/baptism/first-anointing }
    - { include: sacraments/baptism/facing-west }
    - { include: sacraments/baptism/facing-east }
    - { include: sacraments/baptism/oil-of-gladness }

sacraments/baptism/first-anointing:
  title: { de: "Erste Salbung", ar: "الدهن الأول", en: "First anointing" }
  rows:
    - { rubric: { de: "Noch außerhalb der Taufkapelle salbt der Priester den Täufling zum ersten Mal.", en: "Still outside the baptistery, the priest anoints the candidate for the first time.", ar: "يدهن الكاهن طالب العماد للمرة الأولى وهو بعدُ خارج حجرة المعمودية." } }
    - { lacking: { de: "die Gebete über den Täufling und die Worte der ersten Salbung.", en: "the prayers over the candidate and the words of the first anointing.", ar: "الصلوات على طالب العماد وكلمات الدهن الأول." } }

sacraments/baptism/facing-west:
  title: { de: "Die Absage", ar: "جحد الشيطان", en: "The renunciation" }
  rows:
    - { rubric: { de: "Das Kind wird entkleidet. Die Mutter oder der Pate nimmt es auf den linken Arm, wendet sich nach Westen und sagt mit erhobener rechter Hand dem Satan ab.", en: "The child is undressed. The mother or sponsor takes it on the left arm, turns to the west and, with the right hand raised, renounces Satan.", ar: "تُخلع ثياب الطفل، وتحمله الأم أو الإشبين على الذراع اليسرى، ويُجحد الشيطان مع الاتجاه إلى الغرب ورفع اليد اليمنى." } }
    - { lacking: { de: "die Worte der Absage.", en: "the words of the renunciation.", ar: "كلمات جحد الشيطان." } }
    - { rubric: { de: "Der Priester haucht das Kind dreimal an und gebietet dem unreinen Geist auszufahren.", en: "The priest breathes on the child three times and commands the unclean spirit to leave.", ar: "ينفخ الكاهن في الطفل ثلاث مرات، ويأمر الروح النجس بالخروج." } }

sacraments/baptism/facing-east:
  title: { de: "Das Bekenntnis zu Christus", ar: "الاعتراف بالمسيح", en: "The confession of Christ" }
  rows:
    - { rubric: { de: "Der Pate wendet sich nach Osten, bekennt sich zu Christus und spricht ein kurzes Glaubensbekenntnis.", en: "The sponsor turns to the east, confesses Christ and says a short creed.", ar: "يتجه الإشبين إلى الشرق، ويعترف بالمسيح، ويتلو إقرارًا مختصرًا بالإيمان." } }
    - { lacking: { de: "das Bekenntnis zu Christus und das kurze Glaubensbekenntnis der Taufe.", en: "the confession of Christ and the short baptismal creed.", ar: "الاعتراف بالمسيح وإقرار الإيمان المختصر للمعمودية." } }

sacraments/baptism/oil-of-gladness:
  title: { de: "Salbung mit dem Öl der Freude", ar: "الدهن بزيت الغاليلاون", en: "Anointing with the oil of gladness" }
  rows:
    - { rubric: { de: "Der Priester salbt den Täufling mit dem Öl der Freude (Galiläon).", en: "The priest anoints the candidate with the oil of gladness (Ghalilaon).", ar: "يدهن الكاهن طالب العماد بزيت الفرح (الغاليلاون)." } }
    - { lacking: { de: "die Worte und Gebete dieser Salbung.", en: "the words and prayers of this anointing.", ar: "كلمات هذا الدهن وصلواته." } }

sacraments/baptism/water:
  title: { de: "Heiligung des Taufwassers", ar: "تقديس ماء المعمودية", en: "Sanctifying the baptismal water" }
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Die Lesungen folgen einer einzigen Übersicht. Nicht bestätigt sind der letzte Vers des Katholikon und die Gebete zwischen den Lesungen.", en: "The readings follow a single table. The last verse of the Catholic epistle and the prayers between the readings are unconfirmed.", ar: "القراءات مأخوذة عن جدول واحد. والآية الأخيرة من الكاثوليكون والصلوات التي بين القراءات غير مؤكدة." } }
    - { reading: Titus.2.11-Titus.3.7, as: pauline }
    - { reading: 1John.5.5-1John.5.20, as: catholic }
    - { reading: Acts.8.26-Acts.8.39, as: acts }
    - { include: sacraments/before-the-psalm }
    - { reading: Ps.32.1-Ps.32.2, as: psalm }
    - { include: common/before-the-gospel }
    - { reading: John.3.1-John.3.21, as: gospel }
    - { include: sacraments/baptism/litanies }
    - { include: sacraments/baptism/prayers-over-the-water }

sacraments/baptism/litanies:
  title: { de: "Fürbitten und Glaubensbekenntnis (nicht bestätigt)", ar: "الأواشي وقانون الإيمان (غير مؤكد)", en: "Litanies and Creed (unconfirmed)" }
  rows:
    - { rubric: { de: "Dass hier die sieben großen Fürbitten, die drei großen Fürbitten und das Glaubensbekenntnis folgen, und in dieser Reihenfolge, ist nicht bestätigt.", en: "It is unconfirmed that the seven great litanies, the three great litanies and the Creed follow here, and in this order.", ar: "لم يتأكد أن الأواشي السبع الكبار والأواشي الثلاث الكبار وقانون الإيمان تُصلّى هنا، ولا أنها بهذا الترتيب." } }
    - { include: common/litany-of-the-sick }
    - { include: common/litany-of-the-travellers }
    - { include: common/litany-of-nature }
    - { include: sacraments/litany-of-the-ruler }
    - { include: common/litany-of-the-departed }
    - { include: common/litany-of-the-oblations }
    - { include: feasts/holy-week/thursday/laqqan/litany-of-the-catechumens }
    - { include: common/three-great-litanies }
    - { include: common/creed }

sacraments/baptism/prayers-over-the-water:
  title: { de: "Gebete über das Wasser", ar: "الصلوات على الماء", en: "Prayers over the water" }
  rows:
    - { rubric: { de: "Der Priester heiligt das Wasser im Taufbecken.", en: "The priest sanctifies the water in the font.", ar: "يقدس الكاهن الماء في جرن المعمودية." } }
    - { lacking: { de: "die Gebete zur Heiligung des Wassers.", en: "the prayers that sanctify the water.", ar: "صلوات تقديس الماء." } }
    - { rubric: { de: "Nicht bestätigt ist diese Folge: Das Öl der Freude wird ins Wasser gegossen; es folgt ein Gebet nach Art der Anaphora; das Myron wird hineingegossen; Psalmverse schließen ab.", en: "This sequence is unconfirmed: the oil of gladness is poured into the water; a prayer in the manner of an anaphora follows; the Myron is poured in; psalm verses conclude.", ar: "هذا الترتيب غير مؤكد: يُسكب الغاليلاون في الماء، ثم صلاة على مثال الأنافورا، ثم يُسكب الميرون، ثم آيات من المزامير." } }

sacraments/baptism/immersion:
  title: { de: "Das dreimalige Untertauchen", ar: "التغطيس", en: "The threefold immersion" }
  next: sacraments/chrismation
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Der Diakon bringt den Täufling von Westen her zum Taufbecken, an die linke Seite des Priesters.", en: "The deacon brings the candidate from the west to the font, to the priest's left side.", ar: "يأتي الشماس بطالب العماد من الغرب إلى الجرن، عن يسار الكاهن." } }
    - { rubric: { de: "Der Priester nennt den Täufling beim Namen und taucht ihn dreimal unter: im Namen des Vaters, des Sohnes und des Heiligen Geistes. Nach jedem Untertauchen haucht er ihm ins Gesicht.", en: "The priest names the candidate and immerses him or her three times: in the name of the Father, of the Son and of the Holy Spirit. After each immersion he breathes on the face.", ar: "يذكر الكاهن اسم المعتمد ويغطسه ثلاث مرات: باسم الآب والابن والروح القدس. وينفخ في وجهه بعد كل غطسة." } }
    - { lacking: { de: "der Wortlaut der Taufformel.", en: "the wording of the baptismal formula.", ar: "نص صيغة التعميد." } }
    - { rubric: { de: "Der Priester spült seine Hände, das Kreuz und den Rand des Taufbeckens ab.", en: "The priest rinses his hands, the cross and the rim of the font.", ar: "يغسل الكاهن يديه والصليب وحافة الجرن." } }
    - { rubric: { de: "Er betet, dass das Wasser wieder gewöhnliches Wasser werde. Dann wird es abgelassen.", en: "He prays that the water may return to common use. Then it is drained.", ar: "يصلي ليعود الماء إلى طبعه الأول، ثم يُصرف الماء." } }
    - { lacking: { de: "das Gebet zur Entlassung des Wassers.", en: "the prayer for the release of the water.", ar: "صلاة تسريح الماء." } }
    - { rubric: { de: "Die Myronsalbung schließt sich unmittelbar an.", en: "Chrismation follows at once.", ar: "يلي ذلك الرشم بالميرون مباشرة." } }

sacraments/baptism/girdle:
  title: { de: "Das Lösen des Gürtels", ar: "حل الزنار", en: "The loosing of the girdle" }
  rows:
    - { rubric: { de: "Als letzter Teil der Taufe wird der Gürtel gelöst, den der Getaufte nach der Myronsalbung empfangen hat.", en: "As the last part of baptism, the girdle that the baptised received after chrismation is loosed.", ar: "آخر أجزاء طقس المعمودية حل الزنار الذي شُدَّ به المعمَّد بعد الرشم بالميرون." } }
    - { lacking: { de: "die Ordnung, die Lesungen und die Gebete zum Lösen des Gürtels.", en: "the order, readings and prayers of the loosing of the girdle.", ar: "ترتيب حل الزنار وقراءاته وصلواته." } }
    - { link: sacraments/chrismation }
