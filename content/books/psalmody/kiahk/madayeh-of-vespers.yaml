psalmody/kiahk/madayeh/abu-saad/part-1:
  title: { de: "Erklärung des Abu as-Saad zum 1. Teil", ar: "التفسير الأول لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 1" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad1"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-2:
  title: { de: "Erklärung des Abu as-Saad zum 2. Teil", ar: "التفسير الثاني لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 2" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad2"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-3:
  title: { de: "Erklärung des Abu as-Saad zum 3. Teil", ar: "التفسير الثالث لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 3" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad3"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-4:
  title: { de: "Erklärung des Abu as-Saad zum 4. Teil", ar: "التفسير الرابع لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 4" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad4"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-5:
  title: { de: "Erklärung des Abu as-Saad zum 5. Teil", ar: "التفسير الخامس لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 5" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad5"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-6:
  title: { de: "Erklärung des Abu as-Saad zum 6. Teil", ar: "التفسير السادس لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 6" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad6"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-7:
  title: { de: "Erklärung des Abu as-Saad zum 7. Teil", ar: "التفسير السابع لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 7" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad7"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-8:
  title: { de: "Erklärung des Abu as-Saad zum 8. Teil", ar: "التفسير الثامن لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 8" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad8"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/abu-saad/part-9:
  title: { de: "Erklärung des Abu as-Saad zum 9. Teil", ar: "التفسير التاسع لأبي السعد الأبوتيجي", en: "Abu al-Saad's explanation of part 9" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Aboelsaad9"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-1:
  title: { de: "Erklärung des Kantors Gabriel zum 1. Teil", ar: "التفسير الأول للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 1" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial1"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-2:
  title: { de: "Erklärung des Kantors Gabriel zum 2. Teil", ar: "التفسير الثاني للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 2" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial2"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-3:
  title: { de: "Erklärung des Kantors Gabriel zum 3. Teil", ar: "التفسير الثالث للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 3" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial3"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-4:
  title: { de: "Erklärung des Kantors Gabriel zum 4. Teil", ar: "التفسير الرابع للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 4" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial4"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-5:
  title: { de: "Erklärung des Kantors Gabriel zum 5. Teil", ar: "التفسير الخامس للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 5" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial5"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-6:
  title: { de: "Erklärung des Kantors Gabriel zum 6. Teil", ar: "التفسير السادس للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 6" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial6"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-7:
  title: { de: "Erklärung des Kantors Gabriel zum 7. Teil", ar: "التفسير السابع للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 7" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial7"
  rows:
    - { speaker: people, each: 1-12, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-8:
  title: { de: "Erklärung des Kantors Gabriel zum 8. Teil", ar: "التفسير الثامن للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 8" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial8"
  rows:
    - { speaker: people, each: 1-11, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/ghobrial/part-9:
  title: { de: "Erklärung des Kantors Gabriel zum 9. Teil", ar: "التفسير التاسع للمعلم غبريال القاي", en: "Cantor Gabriel's explanation of part 9" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/Ghobrial9"
  rows:
    - { speaker: people, each: 1-13, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-2:
  title: { de: "Erklärung des Papstes Markus zum 2. Teil", ar: "التفسير الثاني للبابا مرقس", en: "Pope Mark's explanation of part 2" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos2"
  rows:
    - { speaker: people, each: 1-7, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-3:
  title: { de: "Erklärung des Papstes Markus zum 3. Teil", ar: "التفسير الثالث للبابا مرقس", en: "Pope Mark's explanation of part 3" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos3"
  rows:
    - { speaker: people, each: 1-8, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-4:
  title: { de: "Erklärung des Papstes Markus zum 4. Teil", ar: "التفسير الرابع للبابا مرقس", en: "Pope Mark's explanation of part 4" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos4"
  rows:
    - { speaker: people, each: 1-8, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-5:
  title: { de: "Erklärung des Papstes Markus zum 5. Teil", ar: "التفسير الخامس للبابا مرقس", en: "Pope Mark's explanation of part 5" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos5"
  rows:
    - { speaker: people, each: 1-8, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-6:
  title: { de: "Erklärung des Papstes Markus zum 6. Teil", ar: "التفسير السادس للبابا مرقس", en: "Pope Mark's explanation of part 6" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos6"
  rows:
    - { speaker: people, each: 1-7, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-7:
  title: { de: "Erklärung des Papstes Markus zum 7. Teil", ar: "التفسير السابع للبابا مرقس", en: "Pope Mark's explanation of part 7" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos7"
  rows:
    - { speaker: people, each: 1-8, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-8:
  title: { de: "Erklärung des Papstes Markus zum 8. Teil", ar: "التفسير الثامن للبابا مرقس", en: "Pope Mark's explanation of part 8" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos8"
  rows:
    - { speaker: people, each: 1-7, fix: { ar: { ",": "، " } } }

psalmody/kiahk/madayeh/pope-mark/part-9:
  title: { de: "Erklärung des Papstes Markus zum 9. Teil", ar: "التفسير التاسع للبابا مرقس", en: "Pope Mark's explanation of part 9" }
  source: "7tunes:Kiahk/VespersPraises/Melodies/AnbaMorkos9"
  rows:
    - { speaker: people, each: 1-8, fix: { ar: { ",": "، " } } }
