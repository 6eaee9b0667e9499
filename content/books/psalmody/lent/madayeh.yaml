psalmody/lent/madayeh/part-1:
  title: { de: "Fastenmadih zum 1. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة الأولى من ثيؤطوكية السبت", en: "Lenten madih on part 1 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent1"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى ", ",": "، " } } }

psalmody/lent/madayeh/part-2:
  title: { de: "Fastenmadih zum 2. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة الثانية من ثيؤطوكية السبت", en: "Lenten madih on part 2 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent2"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى ", ",": "، " } } }

psalmody/lent/madayeh/part-3:
  title: { de: "Fastenmadih zum 3. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة الثالثة من ثيؤطوكية السبت", en: "Lenten madih on part 3 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent3"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى " } } }

psalmody/lent/madayeh/part-4:
  title: { de: "Fastenmadih zum 4. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة الرابعة من ثيؤطوكية السبت", en: "Lenten madih on part 4 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent4"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى ", ",": "، " } } }

psalmody/lent/madayeh/part-5:
  title: { de: "Fastenmadih zum 5. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة الخامسة من ثيؤطوكية السبت", en: "Lenten madih on part 5 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent5"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى ", ",": "، " } } }

psalmody/lent/madayeh/part-6:
  title: { de: "Fastenmadih zum 6. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة السادسة من ثيؤطوكية السبت", en: "Lenten madih on part 6 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent6"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى " } } }

psalmody/lent/madayeh/part-7:
  title: { de: "Fastenmadih zum 7. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة السابعة من ثيؤطوكية السبت", en: "Lenten madih on part 7 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent7"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى " } } }

psalmody/lent/madayeh/part-8:
  title: { de: "Fastenmadih zum 8. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة الثامنة من ثيؤطوكية السبت", en: "Lenten madih on part 8 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent8"
  rows:
    - { speaker: people, each: 1-6, fix: { ar: { "طوبي ": "طوبى " } } }

psalmody/lent/madayeh/part-9:
  title: { de: "Fastenmadih zum 9. Teil der Samstagstheotokie", ar: "مديح الصوم على القطعة التاسعة من ثيؤطوكية السبت", en: "Lenten madih on part 9 of the Saturday Theotokia" }
  source: "7tunes:LentPraises/VespersPraises/Melodies/Lent9"
  rows:
    - { speaker: people, each: 1-7, fix: { ar: { "طوبي ": "طوبى ", ",": "، " } } }
