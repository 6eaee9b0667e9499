psalmody/kiahk/madayeh/holy-god:
  title: { de: "Madih: Heiliger Gott", ar: "مديح آجيوس أوثيئوس", en: "Madih: Holy God" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/AgiosOTheos"
  skip: { bishops: 47 }
  rows:
    - { speaker: people, each: 1-46, fix: { ar: { ",": "، " } } }
    - { from: 48, when: bishop and not several-bishops, fix: { ar: { "أنبا [*DIOCESE_BISHOP*] اسقفنا": "{fathers:gen}", ",": "، " } } }
    - { from: 49, when: several-bishops, fix: { ar: { "مطراننا وأساقفتنا": "{fathers:gen}،", ",": "، " } } }
    - { from: 49, when: not bishop, fix: { ar: { "مطراننا": "مطارنتنا", ",": "، " } } }
    - { each: 50-55, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/first-hoos:
  title: { de: "Madih zum ersten Hos: Der Herr sprach zu Mose", ar: "مديح الهوس الأول: قال الرب لموسى", en: "Madih on the first hoos: The Lord said to Moses" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/FirstHoosMelody"
  rows:
    - { speaker: people, each: 1-45, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/second-hoos:
  title: { de: "Madih zum zweiten Hos: Lasst uns mit David singen", ar: "مديح الهوس الثاني: فلنرتل مع داود", en: "Madih on the second hoos: Let us sing with David" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SecondHoosMelody"
  rows:
    - { speaker: people, each: 1-26, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/third-hoos:
  title: { de: "Madih zum dritten Hos: Ich danke dir, Gott Jakobs", ar: "مديح الهوس الثالث: أشكرك يا إله يعقوب", en: "Madih on the third hoos: I thank You, God of Jacob" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/ThirdHoosMelody"
  rows:
    - { rubric: { de: "Gedichtet von Hegumen Abd al-Masih al-Masudi.", en: "Written by Hegumen Abd al-Masih al-Masudi.", ar: "تأليف القمص عبد المسيح المسعودي." } }
    - { speaker: people, each: 2-43, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/trinity:
  title: { de: "Madih: Anbetung gebührt der Dreifaltigkeit", ar: "مديح السجود يليق بالثالوث", en: "Madih: Worship is due to the Trinity" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/WorshipHolyTrinity"
  rows:
    - { speaker: people, each: 1-20, fix: { ar: { ":,": ",", ",": "، " } } }

psalmody/kiahk/madayeh/three-youths:
  title: { de: "Madih von den drei Jünglingen", ar: "مديح الثلاثة فتية", en: "Madih of the three youths" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/ThreeHolyYouthMelody"
  rows:
    - { rubric: { de: "Gedichtet von Hegumen Girgis al-Schinrawi.", en: "Written by Hegumen Girgis al-Shinrawi.", ar: "تأليف القمص جرجس الشنراوي." } }
    - { speaker: people, each: 2-37, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/your-mercies:
  title: { de: "Madih: Deine Erbarmungen, o mein Gott", ar: "مديح مراحمك يا إلهي", en: "Madih: Your mercies, O my God" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/YourMercies"
  rows:
    - { speaker: people, each: 1-19, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/monday:
  title: { de: "Madih zur Montagstheotokie: Sei stark im Glauben", ar: "مديح ثيؤطوكية الاثنين: تقوَّ بالإيمان", en: "Madih on the Monday Theotokia: Be strong in faith" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/MondayTheotokiaMelody"
  rows:
    - { speaker: people, each: 1-34, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/tuesday:
  title: { de: "Madih zur Dienstagstheotokie: Maria, ich bin dein Knecht", ar: "مديح ثيؤطوكية الثلاثاء: يا مريم أنا عبدك", en: "Madih on the Tuesday Theotokia: Mary, I am your servant" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/TuesdayTheotokiaMelody"
  rows:
    - { speaker: people, each: 1-33, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/wednesday:
  title: { de: "Madih zur Mittwochstheotokie: Alle himmlischen Ordnungen", ar: "مديح ثيؤطوكية الأربعاء: كل الطغمات السمائية", en: "Madih on the Wednesday Theotokia: All the ranks of heaven" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/WednesdayTheotokiaMelody"
  rows:
    - { speaker: people, each: 1-34, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/thursday:
  title: { de: "Madih zur Donnerstagstheotokie: Der Dornbusch", ar: "مديح ثيؤطوكية الخميس: العليقة", en: "Madih on the Thursday Theotokia: The burning bush" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/ThursdayTheotokiaMelody"
  skip: { bishops: 47 }
  rows:
    - { speaker: people, each: 1-46, fix: { ar: { ",": "، " } } }
    - { from: 48, when: bishop and not several-bishops, fix: { ar: { "والأب الفاضل أسقفنا": "و{fathers:nom}", ",": "، " } } }
    - { from: 49, when: not bishop or several-bishops, fix: { ar: { "و ابائنا": "وآباؤنا", "شركا فى": "شركاؤه فى", "صلاته": "صلاتهم", ",": "، " } } }
    - { each: 50-55, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/friday:
  title: { de: "Madih zur Freitagstheotokie: Gesegnet bist du unter den Frauen", ar: "مديح ثيؤطوكية الجمعة: مباركة أنتِ في النساء", en: "Madih on the Friday Theotokia: Blessed are you among women" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/FridayTheotokiaMelody"
  rows:
    - { speaker: people, each: 1-28, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/saturday:
  title: { de: "Madih zur Samstagstheotokie: Ich besinge dich, Erwählte", ar: "مديح ثيؤطوكية السبت: أرتل فيكِ يا مختارة", en: "Madih on the Saturday Theotokia: I sing of you, chosen one" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SaturdayTheotokiaMelody"
  rows:
    - { speaker: people, each: 1-53, fix: { ar: { ",": "، " } } }
    - { from: 54, fix: { ar: { "N.": "{pope}،", ",": "، " } } }
    - { each: 55-66, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/saturday-psali:
  title: { de: "Madih zur Psali des Samstags: Selig bist du, Jungfrau", ar: "مديح إبصالية السبت: طوباكِ أيتها العذراء", en: "Madih on the Saturday psali: Blessed are you, Virgin" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/MelodyWatosPsali"
  rows:
    - { rubric: { de: "Gedichtet von Abu as-Saad aus Abu Tig.", en: "Written by Abu al-Saad of Abu Tig.", ar: "تأليف أبي السعد الأبوتيجي." } }
    - { speaker: people, each: 2-29, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-psali:
  title: { de: "Madih zur Psali Aikoti: Sei gegrüßt, Maria", ar: "مديح على إبصالية آيكوتي: السلام لكِ يا مريم", en: "Madih on the psali Aikoti: Hail to you, Mary" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/AikotiMelody"
  skip: { bishops: 27 }
  rows:
    - { speaker: people, each: 1-26, fix: { ar: { ",": "، " } } }
    - { from: 28, when: bishop, fix: { ar: { "و شريكه انبا [*DIOCESE_BISHOP*]": "و{partners:acc}", ",": "، " } } }
    - { from: 29, when: not bishop, fix: { ar: { ",": "، " } } }
    - { each: 30, fix: { ar: { ",": "، " } } }
    - { from: 31, fix: { ar: { "....": "N.", ",": "، " } } }
    - each: 32

psalmody/kiahk/madayeh/sunday-theotokia:
  title: { de: "Madih zur Sonntagstheotokie: Ich öffne meinen Mund zum Lob", ar: "مديح ثيؤطوكية الأحد: أفتح فاي بالتسابيح", en: "Madih on the Sunday Theotokia: I open my mouth in praise" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayTheotokiaMelody"
  rows:
    - { speaker: people, each: 1-52, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-1:
  title: { de: "Erklärung zum 1. Teil der Sonntagstheotokie", ar: "تفسير القطعة الأولى من ثيؤطوكية الأحد", en: "Explanation of part 1 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayFirstExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-2:
  title: { de: "Erklärung zum 2. Teil der Sonntagstheotokie", ar: "تفسير القطعة الثانية من ثيؤطوكية الأحد", en: "Explanation of part 2 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundaySecondExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-3:
  title: { de: "Erklärung zum 3. Teil der Sonntagstheotokie", ar: "تفسير القطعة الثالثة من ثيؤطوكية الأحد", en: "Explanation of part 3 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayThirdExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-4:
  title: { de: "Erklärung zum 4. Teil der Sonntagstheotokie", ar: "تفسير القطعة الرابعة من ثيؤطوكية الأحد", en: "Explanation of part 4 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayFourthExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-5:
  title: { de: "Erklärung zum 5. Teil der Sonntagstheotokie", ar: "تفسير القطعة الخامسة من ثيؤطوكية الأحد", en: "Explanation of part 5 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundayFifthExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-6:
  title: { de: "Erklärung zum 6. Teil der Sonntagstheotokie", ar: "تفسير القطعة السادسة من ثيؤطوكية الأحد", en: "Explanation of part 6 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundaySixthExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/sunday-part-7:
  title: { de: "Erklärung zum 7. Teil der Sonntagstheotokie", ar: "تفسير القطعة السابعة من ثيؤطوكية الأحد", en: "Explanation of part 7 of the Sunday Theotokia" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/SundaySeventhExplanation"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/shere-ne-maria:
  title: { de: "Madih: Schere ne Maria", ar: "مديح شيري ني ماريا", en: "Madih: Shere ne Maria" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/ShereNeMariaMelody"
  rows:
    - { speaker: people, each: 1-28, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/rashi-o-maria:
  title: { de: "Madih: Freue dich, Maria", ar: "مديح راشي أو ماريا", en: "Madih: Rejoice, Mary" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/RashiOMariaMelody"
  rows:
    - { speaker: people, each: 1-15, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/o-mary:
  title: { de: "Madih: O Maria, Herrin der Jungfrauen", ar: "مديح يا م ر ي م", en: "Madih: O Mary, lady of virgins" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/OMaryMelody"
  rows:
    - { speaker: people, each: 1-24 }

psalmody/kiahk/madayeh/daughter-of-david:
  title: { de: "Madih: O Tochter Davids", ar: "مديح يا ابنة داود", en: "Madih: O daughter of David" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/ODaughterOfDavid"
  rows:
    - { speaker: people, each: 1-56, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/i-praise-the-virgin:
  title: { de: "Madih: Ich lobe die Jungfrau", ar: "مديح أمدح في البتول", en: "Madih: I praise the Virgin" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/IPraiseTheVirgin"
  rows:
    - { speaker: people, each: 1-40, fix: { ar: { ",": "، " } } }
