hymns/madayeh/communion/annual/our-father:
  title: { de: "Madih: Vater unser im Himmel", ar: "مديح أبانا الذي في السموات", en: "Madih: Our Father in heaven" }
  source: "7tunes:Liturgy/Distribution/Melodies/OurFatherWhoArtInHeaven"
  rows:
    - { speaker: people, each: 1-13 }

hymns/madayeh/communion/annual/listen:
  title: { de: "Madih: Hört, ihr Volk Christi", ar: "مديح اسمعوا يا شعب المسيح", en: "Madih: Hear, O people of Christ" }
  source: "7tunes:Liturgy/Distribution/Melodies/ListenOChristsCongregation"
  rows:
    - { speaker: people, each: 1-27, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/annual/our-redeemer:
  title: { de: "Madih: Unser Erlöser hat uns gerufen", ar: "مديح إن فادينا دعانا", en: "Madih: Our Redeemer has called us" }
  source: "7tunes:Liturgy/Distribution/Melodies/OurSaviorCalledUponUs"
  rows:
    - { speaker: people, each: 1-29 }

hymns/madayeh/communion/annual/have-mercy:
  title: { de: "Madih: Herr, erbarme dich des Werkes deiner Hände", ar: "مديح يا رب ارحم صنعة يديك", en: "Madih: Lord, have mercy on the work of Your hands" }
  source: "7tunes:Liturgy/Distribution/Melodies/OLordHaveMercyOnYourCreation"
  rows:
    - { speaker: people, each: 1-30 }

hymns/madayeh/communion/kiahk/sunday-1:
  title: { de: "Madih zum 1. Sonntag im Kiahk", ar: "مديح الأحد الأول من كيهك", en: "Madih for the first Sunday of Kiahk" }
  source: "7tunes:Liturgy/Distribution/Melodies/KiahkWeek1"
  rows:
    - { speaker: people, each: 1-24 }

hymns/madayeh/communion/kiahk/sunday-2:
  title: { de: "Madih zum 2. Sonntag im Kiahk", ar: "مديح الأحد الثاني من كيهك", en: "Madih for the second Sunday of Kiahk" }
  source: "7tunes:Liturgy/Distribution/Melodies/KiahkWeek2"
  rows:
    - { speaker: people, each: 1-28 }

hymns/madayeh/communion/kiahk/sunday-3:
  title: { de: "Madih zum 3. Sonntag im Kiahk", ar: "مديح الأحد الثالث من كيهك", en: "Madih for the third Sunday of Kiahk" }
  source: "7tunes:Liturgy/Distribution/Melodies/KiahkWeek3"
  rows:
    - { speaker: people, each: 1-53 }

hymns/madayeh/communion/kiahk/sunday-4:
  title: { de: "Madih zum 4. Sonntag im Kiahk", ar: "مديح الأحد الرابع من كيهك", en: "Madih for the fourth Sunday of Kiahk" }
  source: "7tunes:Liturgy/Distribution/Melodies/KiahkWeek4"
  rows:
    - { speaker: people, each: 1-26, fix: { ar: { "دع\\يت": "دعيت" } } }

hymns/madayeh/communion/jonah/fast:
  title: { de: "Madih zum Jonafasten", ar: "مديح صوم يونان", en: "Madih for the fast of Jonah" }
  source: "7tunes:Liturgy/Distribution/Melodies/JonahFast"
  rows:
    - { speaker: people, each: 1-40 }

hymns/madayeh/communion/lent/sunday-1:
  title: { de: "Madih zum 1. Fastensonntag", ar: "طوبى للرحماء على المساكين (الأحد الأول من الصوم)", en: "Madih for the first Sunday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek1"
  rows:
    - { speaker: people, each: 1-41, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/lent/sunday-2:
  title: { de: "Madih zum 2. Fastensonntag", ar: "طوبى للرحماء على المساكين (الأحد الثاني من الصوم)", en: "Madih for the second Sunday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek2"
  rows:
    - { speaker: people, each: 1-28, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/lent/sunday-3:
  title: { de: "Madih zum 3. Fastensonntag", ar: "طوبى للرحماء على المساكين (الأحد الثالث من الصوم)", en: "Madih for the third Sunday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek3"
  rows:
    - { speaker: people, each: 1-59, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/lent/sunday-4:
  title: { de: "Madih zum 4. Fastensonntag", ar: "طوبى للرحماء على المساكين (الأحد الرابع من الصوم)", en: "Madih for the fourth Sunday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek4"
  rows:
    - { speaker: people, each: 1-41, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/lent/sunday-5:
  title: { de: "Madih zum 5. Fastensonntag", ar: "طوبى للرحماء على المساكين (الأحد الخامس من الصوم)", en: "Madih for the fifth Sunday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek5"
  rows:
    - { speaker: people, each: 1-38, fix: { ar: { "طوبي ": "طوبى " } } }
    - { from: 39, when: not bishop, fix: { ar: { " وشركه المطران أنبا N. أبينا": "", "احفظهما": "احفظه", "لهما": "له" } } }
    - { from: 39, when: bishop and not several-bishops, fix: { ar: { "وشركه المطران أنبا N. أبينا": "و{partners:gen}" } } }
    - { from: 39, when: several-bishops, fix: { ar: { "وشركه المطران أنبا N. أبينا": "و{partners:gen}", "احفظهما": "احفظهم", "لهما": "لهم" } } }
    - { each: 40, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/lent/sunday-6:
  title: { de: "Madih zum 6. Fastensonntag", ar: "طوبى للرحماء على المساكين (الأحد السادس من الصوم)", en: "Madih for the sixth Sunday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek6"
  rows:
    - { speaker: people, each: 1-41, fix: { ar: { "طوبي ": "طوبى " } } }

hymns/madayeh/communion/lent/last-week:
  title: { de: "Madih zur 7. Fastenwoche und zum letzten Freitag", ar: "طوبى للرحماء على المساكين (الأسبوع السابع وجمعة ختام الصوم)", en: "Madih for the seventh week and the last Friday of Lent" }
  hymn: true
  source: "7tunes:Liturgy/Distribution/Melodies/LentWeek7"
  rows:
    - { speaker: people, each: 1-68, fix: { ar: { "بشخوع": "بخشوع", "طوبي ": "طوبى " } } }

hymns/madayeh/communion/apostles/fast:
  title: { de: "Madih zum Apostelfasten", ar: "مديح صوم الرسل", en: "Madih for the Apostles' fast" }
  source: "7tunes:Liturgy/Distribution/Melodies/ApostlesFast"
  rows:
    - { speaker: people, each: 1-29 }

hymns/madayeh/communion/st-mary/intercede:
  title: { de: "Madih: Tritt für uns ein, Maria", ar: "مديح اشفعي فينا يا مريم", en: "Madih: Intercede for us, Mary" }
  source: "7tunes:Liturgy/Distribution/Melodies/IntercedeOMary"
  rows:
    - { speaker: people, each: 1-29 }

hymns/madayeh/communion/st-mary/mother-of-light:
  title: { de: "Madih: O Mutter des Lichts", ar: "مديح يا أم النور", en: "Madih: O Mother of the Light" }
  source: "7tunes:Liturgy/Distribution/Melodies/YaOmAlnoor"
  rows:
    - { speaker: people, each: 1-7, fix: { ar: { " ,": ",", ",": "، " } } }
