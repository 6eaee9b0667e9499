euchologion/cyril/fraction:
  title: { de: "Die Brechung in der Kyrillusliturgie", ar: "القسمة في القداس الكيرلسي", en: "The fraction in St Cyril's Liturgy" }
  rows:
    - { rubric: { de: "Der Priester kann hier zu einer anderen Liturgie wechseln:", en: "The priest may change to another Liturgy here:", ar: "للكاهن أن ينتقل هنا إلى قداس آخر:" } }
    - link: euchologion/basil/fraction
    - link: euchologion/gregory/fraction
    - { lacking: { de: "Die Einleitung der Kyrillusliturgie zur Brechung", en: "St Cyril's introduction to the fraction", ar: "مقدمة القسمة في القداس الكيرلسي" } }
    - include: euchologion/shared/holy-body
    - { rubric: { de: "Der Priester bricht den Leib. Er betet das folgende Brechungsgebet oder wählt ein anderes:", en: "The priest breaks the Body. He prays the following fraction or chooses another:", ar: "يقسم الكاهن الجسد مصليًا القسمة التالية، أو يختار غيرها:" } }
    - link: euchologion/fractions
    - { include: euchologion/fraction-of-the-day, when: seasonal-fraction }
    - { include: euchologion/fractions/cyril, when: not seasonal-fraction }
    - { include: euchologion/cyril/god-of-light, open: never }

euchologion/cyril/god-of-light:
  title: { de: "Gebet vor dem Vaterunser (Markusliturgie)", ar: "صلاة قبل أبانا الذي (قداس القديس مرقس)", en: "The prayer before the Lord's Prayer (St Mark)" }
  rows:
    - { rubric: { de: "In der griechischen Ordnung steht dieses Gebet an der Stelle des Brechungsgebets.", en: "In the Greek order this prayer stands in the place of the fraction.", ar: "تقوم هذه الصلاة في الترتيب اليوناني مقام صلاة القسمة." } }
    - { speaker: priest, de: "Friede sei mit allen." }
    - { speaker: deacon, de: "Betet." }
    - { speaker: priest, silent: true, de: "O Gott des Lichts, Vater des Lebens, Urheber der Gnade, Schöpfer der Welten, Gründer der Erkenntnis, Geber der Weisheit, Schatz der Heiligkeit, Lehrer reiner Gebete, Wohltäter unserer Seelen:" }
    - { silent: true, de: "Den Verzagten, die auf dich vertrauen, gibst du, was die Engel zu schauen begehren." }
    - { silent: true, de: "Gebieter und Herr, du hast uns aus dem Abgrund der Finsternis zum Licht emporgeführt, uns Leben aus dem Tod gegeben, uns gnädig Freiheit aus der Knechtschaft geschenkt und die Finsternis der Sünde in uns zerstreut durch die Gegenwart deines einziggeborenen Sohnes." }
    - { silent: true, de: "Erleuchte auch jetzt durch die Einkehr deines allheiligen Geistes die Augen unseres Verstandes, damit wir diese himmlische und unsterbliche Speise empfangen, ohne das Gericht fürchten zu müssen." }
    - { silent: true, de: "Und heilige uns ganz und gar an Seele, Leib und Geist, damit wir mit deinen heiligen Jüngern und Aposteln dieses Gebet zu dir sprechen: Vater unser, der du bist in den Himmeln …" }
    - { de: "Und gewähre uns in deinem Erbarmen, o Gebieter und Herr, dass wir freimütig und ohne Furcht vor dem Gericht, mit reinem Herzen und erleuchteter Seele, mit unbeschämtem Angesicht und geheiligten Lippen" }
    - { de: "es wagen, dich, den heiligen Gott in den Himmeln, als unseren Vater anzurufen und zu sprechen:" }

euchologion/cyril/after-the-lords-prayer:
  title: { de: "Gebete nach dem Vaterunser (Markusliturgie)", ar: "صلوات ما بعد أبانا الذي (قداس القديس مرقس)", en: "Prayers after the Lord's Prayer (St Mark)" }
  rows:
    - include: euchologion/cyril/from-st-mark
    - { speaker: priest, de: "Ja, Herr, Herr, führe uns nicht in Versuchung, sondern errette uns von dem Bösen. Denn dein reiches Erbarmen weiß, dass wir ihr in unserer großen Schwachheit nicht widerstehen können." }
    - { de: "Lass uns einen Weg finden, auf dem wir die Versuchung bestehen können. Denn du hast uns die Vollmacht gegeben, auf Schlangen und Skorpione zu treten und auf alle Macht des Feindes." }
    - { de: "Denn dein ist das Reich und die Kraft." }
    - { speaker: people, de: "Amen." }
    - { speaker: priest, de: "Friede sei mit allen." }
    - { speaker: deacon, de: "Neigt eure Häupter vor Jesus." }
    - { speaker: people, de: "Vor dir, o Herr." }
    - { speaker: priest, de: "Gebieter, Herr, Allherrscher, du thronst auf den Cherubim und wirst von den Seraphim verherrlicht. Du hast den Himmel aus den Wassern gemacht und ihn mit den Chören der Sterne geschmückt." }
    - { de: "Du hast in den höchsten Himmeln das körperlose Heer der Engel aufgestellt, dass es immerdar dein Lob singe. Vor dir haben wir Seele und Leib gebeugt zum Zeichen, dass wir deine Knechte sind." }
    - { de: "Wir flehen dich an: Wehre die finsteren Angriffe der Sünde von unserem Verstand ab, und erfreue unseren Sinn mit dem göttlichen Glanz deines Heiligen Geistes," }
    - { de: "damit wir, erfüllt von deiner Erkenntnis, würdig die Gnadengaben empfangen, die vor uns liegen: den reinen Leib und das kostbare Blut deines einziggeborenen Sohnes, unseres Herrn, Gottes und Erlösers Jesus Christus." }
    - { de: "Vergib uns alle unsere Sünden in deiner reichen und unerforschlichen Güte, durch die Gnade, die Barmherzigkeit und die Menschenliebe deines einziggeborenen Sohnes." }
    - include: euchologion/cyril/through-whom
    - { speaker: priest, de: "Friede sei mit allen." }
    - { speaker: deacon, de: "In der Furcht Gottes." }
    - { speaker: priest, de: "Heiliger, höchster, ehrfurchtgebietender Gott, der du unter den Heiligen wohnst, heilige uns durch das Wort deiner Gnade und durch das Wehen deines allheiligen Geistes. Denn du hast gesagt, o Herr, unser Gott: „Seid heilig, denn ich bin heilig.“" }
    - { de: "O unergründliches Wort Gottes, dem Vater und dem Heiligen Geist wesensgleich, mit ihnen ewig und mit ihnen herrschend, nimm den reinen Gesang an, den die Cherubim und die Seraphim und die unwürdigen Lippen deines sündigen und unwürdigen Knechtes laut singen." }
    - { speaker: people, de: "Herr, erbarme dich. Herr, erbarme dich. Herr, erbarme dich." }

euchologion/cyril/communion:
  title: { de: "Erhebung und Kommunion (Markusliturgie)", ar: "رفع القدسات والتناول (قداس القديس مرقس)", en: "The elevation and the communion (St Mark)" }
  rows:
    - { rubric: { de: "So fährt die griechische Ordnung fort. Die koptische folgt nach diesem Abschnitt.", en: "The Greek order goes on like this. The Coptic order follows this section.", ar: "هكذا يتابع الترتيب اليوناني، ويأتي الترتيب القبطي بعد هذا الجزء." } }
    - { speaker: priest, de: "Das Heilige den Heiligen." }
    - { speaker: people, de: "Einer ist der heilige Vater, einer der heilige Sohn, einer der Heilige Geist, in der Einheit des Heiligen Geistes. Amen." }
    - { speaker: deacon, de: "Um Heil und Hilfe." }
    - { rubric: { de: "Der Priester bekreuzt das Volk.", en: "The priest signs the people.", ar: "يرشم الكاهن الشعب." } }
    - { speaker: priest, de: "Der Herr sei mit allen." }
    - { rubric: { de: "Er bricht das Brot.", en: "He breaks the bread.", ar: "يقسم الخبز." } }
    - { de: "Lobt Gott." }
    - { rubric: { de: "Er teilt es unter die Anwesenden.", en: "He divides it among those present.", ar: "يوزعه على الحاضرين." } }
    - { de: "Der Herr segne euch und helfe euch in seinem großen Erbarmen." }
    - { de: "Gebietet." }
    - { rubric: { de: "Auf die Rufe des Priesters antwortet der Klerus.", en: "The clergy answer the priest's calls.", ar: "يجيب الإكليروس على نداءات الكاهن." } }
    - { speaker: deacon, de: "Der Heilige Geist gebietet und heiligt." }
    - { speaker: priest, de: "Siehe, sie sind geheiligt und geweiht." }
    - { speaker: deacon, de: "Einer ist der heilige Vater … (dreimal)" }
    - { speaker: priest, de: "Der Herr sei mit allen." }
    - { speaker: deacon, de: "Und mit deinem Geist." }
    - { speaker: priest, de: "Der Herr selbst hat es gesegnet." }
    - { rubric: { de: "Der Priester empfängt die Kommunion und betet:", en: "The priest receives communion and prays:", ar: "يتناول الكاهن ويصلي:" } }
    - { de: "Nach deiner Güte …" }
    - { rubric: { de: "Oder:", en: "Or:", ar: "أو:" } }
    - { de: "Wie der Hirsch nach den Wasserbächen lechzt …" }
    - { rubric: { de: "Wenn er dem Klerus das Brot reicht:", en: "As he gives the bread to the clergy:", ar: "وحين يناول الإكليروس الخبز:" } }
    - { de: "Der heilige Leib." }
    - { rubric: { de: "Wenn er den Kelch reicht:", en: "As he gives the chalice:", ar: "وحين يناول الكأس:" } }
    - { de: "Das kostbare Blut unseres Herrn, Gottes und Erlösers." }

euchologion/cyril/thanksgiving:
  title: { de: "Dankgebet nach der Kommunion (Markusliturgie)", ar: "صلاة الشكر بعد التناول (قداس القديس مرقس)", en: "Thanksgiving after communion (St Mark)" }
  rows:
    - { rubric: { de: "Die griechische Ordnung hat dieses Dankgebet, wenn alle die Kommunion empfangen haben.", en: "The Greek order has this thanksgiving once all have received communion.", ar: "ترد صلاة الشكر هذه في الترتيب اليوناني بعد أن يتناول الجميع." } }
    - { speaker: deacon, de: "Erhebt euch zum Gebet." }
    - { speaker: priest, de: "Friede sei mit allen." }
    - { speaker: deacon, de: "Betet." }
    - { speaker: priest, de: "Gebieter, Herr, unser Gott, wir danken dir, dass wir deine heiligen, reinen, unsterblichen und himmlischen Geheimnisse empfangen haben, die du uns zum Guten gegeben hast, zur Heiligung und zum Heil unserer Seelen und Leiber." }
    - { de: "Wir bitten dich und flehen zu dir, o Herr: Gib in deinem gütigen Erbarmen, dass uns der Empfang des heiligen Leibes und des kostbaren Blutes deines einziggeborenen Sohnes" }
    - { de: "zu einem Glauben werde, der nicht zuschanden wird, zu ungeheuchelter Liebe, zur Fülle der Heiligkeit, zur Kraft, das Böse zu meiden und deine Gebote zu halten," }
    - { de: "zur Wegzehrung für das ewige Leben und zu einer wohlgefälligen Verantwortung vor dem furchtbaren Richterstuhl deines Christus." }
    - include: euchologion/cyril/through-whom
