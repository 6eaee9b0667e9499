# No source has the proper prayers of ordination. The rubrics are model-written from descriptions of the rite.
sacraments/ordination:
  title: { de: "Weihen", ar: "الرسامات", en: "Ordination" }
  folder:
    - sacraments/ordination/reader
    - sacraments/ordination/subdeacon
    - sacraments/ordination/deacon
    - sacraments/ordination/priest

sacraments/ordination/opening:
  rows:
    - { include: sacraments/outline-note }
    - { rubric: { de: "Die Weihe findet in der Liturgie statt, nach dem Versöhnungsgebet und vor dem Friedenskuss. Eigene Lesungen sind für sie nicht bekannt.", en: "The ordination takes place in the Liturgy, after the prayer of reconciliation and before the kiss of peace. No readings of its own are known.", ar: "تتم الرسامة في القداس، بعد صلاة الصلح وقبل قبلة السلام، ولا تُعرف لها قراءات خاصة." } }
    - { link: euchologion/basil/reconciliation }
    - { lacking: { de: "das stille Gebet, das der Bischof zuerst für sich selbst spricht.", en: "the silent prayer that the bishop first says for himself.", ar: "الصلاة السرية التي يصليها الأسقف أولًا عن نفسه." } }

sacraments/ordination/return-to-the-liturgy:
  rows:
    - { rubric: { de: "Die Liturgie geht mit dem Friedenskuss weiter.", en: "The Liturgy continues with the kiss of peace.", ar: "يُستكمل القداس بقبلة السلام." } }
    - { link: euchologion/shared/kiss-of-peace }

sacraments/ordination/reader:
  title: { de: "Weihe des Lektors", ar: "رسامة الأغنسطس", en: "Ordination of a reader" }
  rows:
    - { include: sacraments/ordination/opening }
    - { rubric: { de: "Der Anwärter wird ohne liturgisches Gewand vor den Altar geführt. Die ihn vorstellen, bezeugen, dass er würdig ist.", en: "The candidate is brought before the altar without a vestment. Those who present him testify that he is worthy.", ar: "يُقدَّم المرشح أمام المذبح بغير ثياب الخدمة، ويشهد مقدموه أنه مستحق." } }
    - { rubric: { de: "Der Bischof schneidet ihm das Haar in Kreuzesform und nennt dabei die Heilige Dreifaltigkeit. Die Hand wird dem Lektor nicht aufgelegt.", en: "The bishop cuts his hair in the form of a cross, naming the Holy Trinity. A reader does not receive the laying on of hands.", ar: "يقص الأسقف شعره على مثال الصليب ذاكرًا الثالوث القدوس. ولا توضع اليد على الأغنسطس." } }
    - { rubric: { de: "Der Bischof betet, dass er als Lektor angenommen werde, und spricht ein zweites Gebet nach Osten. Dies ist nur durch ein koptisch-katholisches Buch bezeugt.", en: "The bishop prays that he be received as a reader, and says a second prayer facing east. Only a Coptic Catholic book attests this.", ar: "يصلي الأسقف ليُقبل أغنسطسًا، ثم يصلي صلاة ثانية نحو الشرق. ولم يرد هذا إلا في كتاب للأقباط الكاثوليك." } }
    - { lacking: { de: "die Gebete zur Weihe des Lektors.", en: "the prayers for the ordination of a reader.", ar: "صلوات رسامة الأغنسطس." } }
    - { rubric: { de: "Dem neuen Lektor wird eine Ermahnung vorgelesen.", en: "A charge is read to the new reader.", ar: "تُقرأ الوصية على الأغنسطس الجديد." } }
    - { lacking: { de: "die Ermahnung an den Lektor.", en: "the charge to the reader.", ar: "وصية الأغنسطس." } }
    - { include: sacraments/ordination/return-to-the-liturgy }

sacraments/ordination/subdeacon:
  title: { de: "Weihe des Subdiakons", ar: "رسامة الإيبودياكون", en: "Ordination of a subdeacon" }
  rows:
    - { include: sacraments/ordination/opening }
    - { rubric: { de: "Klerus und Volk empfehlen den Anwärter. Er wird ohne liturgisches Gewand vorgestellt.", en: "The clergy and the people recommend the candidate. He is presented without a vestment.", ar: "يزكي الإكليروس والشعب المرشح، ويُقدَّم بغير ثياب الخدمة." } }
    - { lacking: { de: "die Gebete zur Weihe des Subdiakons.", en: "the prayers for the ordination of a subdeacon.", ar: "صلوات رسامة الإيبودياكون." } }
    - { rubric: { de: "Der Bischof bezeichnet ihm die Stirn dreimal mit dem Daumen und beruft ihn zum Subdiakon. Die Hand wird ihm nicht aufgelegt.", en: "The bishop signs his forehead three times with the thumb and calls him to be a subdeacon. He does not receive the laying on of hands.", ar: "يرشم الأسقف جبهته بإبهامه ثلاث مرات ويدعوه إيبودياكونًا. ولا توضع عليه اليد." } }
    - { lacking: { de: "die Worte der Berufung.", en: "the words of the calling.", ar: "كلمات الدعوة." } }
    - { speaker: people, de: "Amen.", cop: "Ⲁ̀ⲙⲏⲛ.", ar: "آمين." }
    - { rubric: { de: "Er empfängt die Stola und eine brennende Kerze; an welcher Stelle der Feier, ist nicht bestätigt.", en: "He receives the stole and a lighted candle; at which point of the rite is unconfirmed.", ar: "يتسلم البطرشيل وشمعة موقدة، وموضع ذلك من الطقس غير مؤكد." } }
    - { rubric: { de: "Er wird ermahnt, dem Diakon zu helfen und die Türen zu hüten.", en: "He is charged to assist the deacon and to keep the doors.", ar: "يُوصى بأن يعاون الدياكون ويحرس الأبواب." } }
    - { lacking: { de: "die Ermahnung an den Subdiakon.", en: "the charge to the subdeacon.", ar: "وصية الإيبودياكون." } }
    - { include: sacraments/ordination/return-to-the-liturgy }

sacraments/ordination/deacon:
  title: { de: "Weihe des Diakons", ar: "رسامة الدياكون", en: "Ordination of a deacon" }
  rows:
    - { include: sacraments/ordination/opening }
    - { rubric: { de: "Der Bischof fragt, ob der Anwärter würdig ist, und das Volk bezeugt es.", en: "The bishop asks whether the candidate is worthy, and the people testify that he is.", ar: "يسأل الأسقف هل المرشح مستحق، فيشهد له الشعب." } }
    - { rubric: { de: "Der Anwärter kniet ohne Tunika mit dem rechten Knie auf der Altarstufe. Es folgen Weihrauch und Danksagung.", en: "Without a tunic, the candidate kneels on his right knee at the altar step. Incense and the Thanksgiving follow.", ar: "يجثو المرشح بغير تونية على ركبته اليمنى عند درجة المذبح، ثم يُرفع البخور وتُصلّى صلاة الشكر." } }
    - { include: common/greeting-of-peace }
    - { include: common/thanksgiving }
    - { include: sacraments/ordination/deacon/laying-on-of-the-hand }
    - { include: sacraments/ordination/return-to-the-liturgy }

sacraments/ordination/deacon/laying-on-of-the-hand:
  title: { de: "Handauflegung und Stola", ar: "وضع اليد والبطرشيل", en: "Laying on of the hand, and the stole" }
  rows:
    - { rubric: { de: "Der Bischof betet für den Anwärter. Dann legt er ihm unter Gebet die Hand auf.", en: "The bishop prays for the candidate. Then he lays his hand on him with prayer.", ar: "يصلي الأسقف من أجل المرشح، ثم يضع يده عليه مصليًا." } }
    - { lacking: { de: "die Gebete zur Weihe des Diakons.", en: "the prayers for the ordination of a deacon.", ar: "صلوات رسامة الدياكون." } }
    - { rubric: { de: "Die Stola wird ihm auf die linke Schulter gelegt, und er erhält seine Ernennungsurkunde. Nach einem älteren Bericht empfängt er auch den Kommunionlöffel.", en: "The stole is laid on his left shoulder, and he is handed his letter of appointment. By an older account he also receives the communion spoon.", ar: "يوضع البطرشيل على كتفه اليسرى، ويتسلم تقليده. وبحسب وصف قديم يتسلم المستير أيضًا." } }
    - { rubric: { de: "Nicht bestätigt sind der Ausruf des Erzdiakons vor der Handauflegung und, nach ihr, das Bezeichnen der Stirn mit der Namensnennung, die Ermahnung und der Ruf „Würdig“.", en: "Unconfirmed are the archdeacon's proclamation before the laying on of the hand and, after it, the signing of the forehead with the naming, the charge and the cry “Worthy”.", ar: "غير مؤكد: نداء رئيس الشمامسة قبل وضع اليد، وما بعده من رشم الجبهة مع ذكر الاسم، والوصية، وهتاف «مستحق»." } }

sacraments/ordination/priest:
  title: { de: "Weihe des Priesters", ar: "رسامة القس", en: "Ordination of a priest" }
  rows:
    - { include: sacraments/ordination/opening }
    - { rubric: { de: "Der Anwärter muss bereits Diakon sein. Er steht im Gewand des Diakons vor dem Altar.", en: "The candidate must already be a deacon. He stands before the altar in a deacon's vestments.", ar: "يجب أن يكون المرشح دياكونًا، ويقف أمام المذبح بثياب الدياكون." } }
    - { rubric: { de: "An der Tür des Heiligtums verliest er sein Gelöbnis.", en: "At the door of the sanctuary he reads his pledge.", ar: "يتلو تعهده عند باب الهيكل." } }
    - { lacking: { de: "das Gelöbnis des Priesters.", en: "the priest's pledge.", ar: "تعهد الكاهن." } }
    - { rubric: { de: "Der Bischof legt ihm die Hände auf und bekleidet ihn danach mit den priesterlichen Gewändern.", en: "The bishop lays his hands on him, and afterwards clothes him in the priestly vestments.", ar: "يضع الأسقف يديه عليه، ثم يلبسه ثياب الكهنوت." } }
    - { lacking: { de: "die Gebete zur Weihe und zur Einkleidung des Priesters.", en: "the prayers for the ordination and vesting of a priest.", ar: "صلوات رسامة القس وإلباسه ثياب الكهنوت." } }
    - { rubric: { de: "Nicht bestätigt sind der Ausruf des Erzdiakons, das Bezeichnen mit der Nennung seines Namens und seines Altars, die Ermahnung, der Ruf „Würdig“ und das Anhauchen bei der Kommunion.", en: "Unconfirmed are the archdeacon's proclamation, the signing with his name and his altar, the charge, the cry “Worthy” and the breathing at communion.", ar: "غير مؤكد: نداء رئيس الشمامسة، والرشم مع ذكر اسمه ومذبحه، والوصية، وهتاف «مستحق»، والنفخة عند التناول." } }
    - { include: sacraments/ordination/return-to-the-liturgy }
    - { rubric: { de: "Nach der Weihe verbringt der neue Priester vierzig Tage in einem Kloster.", en: "After the ordination the new priest spends forty days in a monastery.", ar: "يقضي الكاهن الجديد بعد الرسامة أربعين يومًا في أحد الأديرة." } }
