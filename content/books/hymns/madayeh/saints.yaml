hymns/madayeh/saints/mary:
  title: { de: "Madih der Jungfrau Maria: Mutter des heiligen Gottes", ar: "مديح العذراء: يا أم الله القدوس", en: "Madih of St Mary: Mother of the holy God" }
  source: "7tunes:Veneration/Melodies/StMary"
  rows:
    - { speaker: people, each: 1-9, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/mary-dove:
  title: { de: "Madih der Jungfrau Maria: Du edle Taube", ar: "مديح العذراء: يا يمامة جليلة", en: "Madih of St Mary: Noble dove" }
  source: "7tunes:Veneration/Melodies/StMary2"
  rows:
    - { speaker: people, each: 1-22, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/michael:
  title: { de: "Madih des Erzengels Michael", ar: "مديح رئيس الملائكة ميخائيل", en: "Madih of the Archangel Michael" }
  source: "7tunes:Veneration/Melodies/ArchangelMichael"
  rows:
    - { speaker: people, each: 1-17, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/mark:
  title: { de: "Madih des heiligen Markus", ar: "مديح مارمرقس", en: "Madih of St Mark" }
  source: "7tunes:Veneration/Melodies/StMark"
  rows:
    - { speaker: people, each: 1-32, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/george:
  title: { de: "Madih des heiligen Georg", ar: "مديح مارجرجس", en: "Madih of St George" }
  source: "7tunes:Veneration/Melodies/StGeorge"
  rows:
    - { speaker: people, each: 1-18, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/philopater:
  title: { de: "Madih des heiligen Philopater Merkurius", ar: "مديح الشهيد فيلوباتير مرقوريوس", en: "Madih of St Philopater Mercurius" }
  source: "7tunes:Veneration/Melodies/StPhilopater"
  rows:
    - { speaker: people, each: 1-22, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/philopater-second:
  title: { de: "Zweiter Madih des heiligen Philopater Merkurius", ar: "مديح ثانٍ للشهيد فيلوباتير مرقوريوس", en: "Second madih of St Philopater Mercurius" }
  source: "7tunes:Veneration/Melodies/StPhilopater2"
  rows:
    - { speaker: people, each: 1-40, fix: { ar: { " ,": ",", ",": "، " } } }

hymns/madayeh/saints/mina:
  title: { de: "Madih des heiligen Mina", ar: "مديح مارمينا", en: "Madih of St Mina" }
  source: "7tunes:Veneration/Melodies/StMina"
  rows:
    - { speaker: people, each: 1-21 }

hymns/madayeh/saints/abanoub:
  title: { de: "Madih des heiligen Abanub", ar: "مديح الشهيد أبانوب", en: "Madih of St Abanoub" }
  source: "7tunes:Veneration/Melodies/StAbanoub"
  rows:
    - { speaker: people, each: 1-26, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/demiana:
  title: { de: "Madih der heiligen Demiana", ar: "مديح القديسة دميانة", en: "Madih of St Demiana" }
  source: "7tunes:Veneration/Melodies/StDemiana"
  rows:
    - { speaker: people, each: 1-20 }

hymns/madayeh/saints/marina:
  title: { de: "Madih der heiligen Marina", ar: "مديح القديسة مارينا", en: "Madih of St Marina" }
  source: "7tunes:Veneration/Melodies/StMarina"
  rows:
    - { speaker: people, each: 1-20, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/anthony:
  title: { de: "Madih des heiligen Antonius", ar: "مديح الأنبا أنطونيوس", en: "Madih of St Anthony" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/StAnthonyMelody"
  rows:
    - { speaker: people, each: 1-23, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/maximus-and-dometius:
  title: { de: "Madih der heiligen Maximus und Dometius", ar: "مديح القديسين مكسيموس ودوماديوس", en: "Madih of Sts Maximus and Dometius" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/MaximusDometiusMelody"
  rows:
    - { speaker: people, each: 1-29, fix: { ar: { ",": "، " } } }
    - { from: "30@1-6", fix: { ar: { ",": "، " } } }
    - { from: "30@7-", when: bishop, fix: { ar: { "وشريكه أسقفنا,": "و{partners:acc}", "أنبا N. بى أبسكوبوس": "" } } }
    - { each: 31-52, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/bishoy:
  title: { de: "Madih des heiligen Bischoi", ar: "مديح الأنبا بيشوي", en: "Madih of St Bishoy" }
  source: "7tunes:Veneration/Melodies/StPishoi"
  rows:
    - { speaker: people, each: 1-31, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/moses:
  title: { de: "Madih des heiligen Moses des Schwarzen", ar: "مديح الأنبا موسى الأسود", en: "Madih of St Moses the Black" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/StMosesMelody"
  rows:
    - { speaker: people, from: "1@2-" }
    - from: "2@2-"
    - from: "3@2-"
    - from: "4@2-"
    - from: "5@2-"
    - from: "6@2-"
    - from: "7@2-"
    - from: "8@2-"
    - from: "9@2-"
    - from: "10@2-"
    - from: "11@2-"
    - from: "12@2-"
    - from: "13@2-"
    - from: "14@2-"
    - from: "15@2-"
    - from: "16@2-"
    - from: "17@2-"
    - from: "18@2-"
    - from: "19@2-"
    - from: "20@2-"
    - from: "21@2-"
    - from: "22@2-"
    - from: "23@2-"
    - from: "24@2-"
    - from: "25@2-"
    - from: "26@2-"
    - from: "27@2-"
    - from: "28@2-"
    - from: "29@2-"
    - from: "30@2-"
    - from: "31@2-"
    - from: "32@2-"
    - from: "33@2-"
    - from: "34@2-"
    - from: "35@2-"
    - from: "36@2-"
    - from: "37@2-"
    - from: "38@2-"
    - from: "39@2-"
    - from: "40@2-"
    - { from: "41@2-", fix: { ar: { "N.": "{pope}" } } }
    - { from: "42@2-", when: bishop and not several-bishops, fix: { ar: { "وأنبا N. أسقفنا": "و{fathers:nom}" } } }
    - { from: "42@2-", when: several-bishops, fix: { ar: { "وأنبا N. أسقفنا": "و{fathers:nom}", "إحفظه": "إحفظهم", "وبصلاته": "وبصلاتهم" } } }
    - from: "43@2-"
    - from: "44@2-"
    - from: "45@2-"
    - each: 46

hymns/madayeh/saints/samuel:
  title: { de: "Madih des heiligen Samuel des Bekenners", ar: "مديح الأنبا صموئيل المعترف", en: "Madih of St Samuel the Confessor" }
  source: "7tunes:Kiahk/MidnightPraises/Melodies/StSamuelMelody"
  rows:
    - { speaker: people, each: 1-30, fix: { ar: { ",": "، " } } }

hymns/madayeh/saints/kyrillos-the-sixth:
  title: { de: "Madih des heiligen Papstes Kyrillus VI.", ar: "مديح البابا كيرلس السادس", en: "Madih of St Kyrillos VI" }
  source: "7tunes:Veneration/Melodies/PopeKirollos"
  rows:
    - { speaker: people, each: 1-35, fix: { ar: { ",": "، " } } }
