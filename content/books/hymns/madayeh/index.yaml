unused:
  "7tunes:Liturgy/Distribution/Melodies/LentLastFriday": duplicate

hymns/madayeh:
  title: { de: "Madayeh", ar: "المدائح", en: "Madayeh" }
  hymn: first-line
  folder:
    - hymns/madayeh/communion
    - hymns/madayeh/saints
    - psalmody/kiahk/madayeh
    - psalmody/lent/madayeh
    - psalmody/doxologies/madayeh

hymns/madayeh/communion:
  title: { de: "Madayeh zur Kommunion", ar: "مدائح التوزيع", en: "Communion madayeh" }
  folder:
    - hymns/madayeh/communion/annual
    - hymns/madayeh/communion/nayrouz
    - hymns/madayeh/communion/cross
    - hymns/madayeh/communion/kiahk
    - hymns/madayeh/communion/nativity
    - hymns/madayeh/communion/theophany
    - hymns/madayeh/communion/jonah
    - hymns/madayeh/communion/lent
    - hymns/madayeh/communion/palm-sunday
    - hymns/madayeh/communion/holy-fifty
    - hymns/madayeh/communion/apostles
    - hymns/madayeh/communion/st-mary
    - hymns/madayeh/communion/other-feasts

hymns/madayeh/communion/annual:
  title: { de: "Im Jahreskreis", ar: "الأيام السنوية", en: "Annual days" }
  folder:
    - hymns/madayeh/communion/annual/our-father
    - hymns/madayeh/communion/annual/listen
    - hymns/madayeh/communion/annual/our-redeemer
    - hymns/madayeh/communion/annual/have-mercy

hymns/madayeh/communion/nayrouz:
  title: { de: "Nairuz", ar: "النيروز", en: "Nayrouz" }
  folder:
    - hymns/madayeh/communion/nayrouz/feast

hymns/madayeh/communion/cross:
  title: { de: "Kreuzfest", ar: "عيد الصليب", en: "Feast of the Cross" }
  folder:
    - hymns/madayeh/communion/cross/feast

hymns/madayeh/communion/kiahk:
  title: { de: "Kiahk", ar: "شهر كيهك", en: "Kiahk" }
  folder:
    - hymns/madayeh/communion/kiahk/sunday-1
    - hymns/madayeh/communion/kiahk/sunday-2
    - hymns/madayeh/communion/kiahk/sunday-3
    - hymns/madayeh/communion/kiahk/sunday-4

hymns/madayeh/communion/nativity:
  title: { de: "Geburt Christi", ar: "الميلاد", en: "Nativity" }
  folder:
    - hymns/madayeh/communion/nativity/paramoun
    - hymns/madayeh/communion/nativity/feast
    - hymns/madayeh/communion/nativity/circumcision

hymns/madayeh/communion/theophany:
  title: { de: "Theophanie", ar: "الغطاس", en: "Theophany" }
  folder:
    - hymns/madayeh/communion/theophany/feast
    - hymns/madayeh/communion/theophany/cana

hymns/madayeh/communion/jonah:
  title: { de: "Jonafasten", ar: "صوم يونان", en: "Fast of Jonah" }
  folder:
    - hymns/madayeh/communion/jonah/fast

hymns/madayeh/communion/lent:
  title: { de: "Große Fastenzeit", ar: "الصوم الكبير", en: "Great Lent" }
  folder:
    - hymns/madayeh/communion/lent/sunday-1
    - hymns/madayeh/communion/lent/sunday-2
    - hymns/madayeh/communion/lent/sunday-3
    - hymns/madayeh/communion/lent/sunday-4
    - hymns/madayeh/communion/lent/sunday-5
    - hymns/madayeh/communion/lent/sunday-6
    - hymns/madayeh/communion/lent/last-week

hymns/madayeh/communion/palm-sunday:
  title: { de: "Palmsonntag", ar: "أحد الشعانين", en: "Palm Sunday" }
  folder:
    - hymns/madayeh/communion/palm-sunday/feast
    - hymns/madayeh/communion/palm-sunday/hosanna

hymns/madayeh/communion/holy-fifty:
  title: { de: "Heilige Fünfzig Tage", ar: "الخماسين المقدسة", en: "Holy Fifty" }
  folder:
    - hymns/madayeh/communion/holy-fifty/resurrection
    - hymns/madayeh/communion/holy-fifty/thomas-sunday
    - hymns/madayeh/communion/holy-fifty/sunday-2
    - hymns/madayeh/communion/holy-fifty/sunday-3
    - hymns/madayeh/communion/holy-fifty/sunday-4
    - hymns/madayeh/communion/holy-fifty/sunday-5
    - hymns/madayeh/communion/holy-fifty/ascension
    - hymns/madayeh/communion/holy-fifty/sunday-6
    - hymns/madayeh/communion/holy-fifty/pentecost

hymns/madayeh/communion/apostles:
  title: { de: "Apostelfasten", ar: "صوم الرسل", en: "Apostles' fast" }
  folder:
    - hymns/madayeh/communion/apostles/fast

hymns/madayeh/communion/st-mary:
  title: { de: "Fasten und Feste der Jungfrau", ar: "صوم العذراء وأعيادها", en: "St Mary's fast and feasts" }
  folder:
    - hymns/madayeh/communion/st-mary/intercede
    - hymns/madayeh/communion/st-mary/mother-of-light

hymns/madayeh/communion/other-feasts:
  title: { de: "Weitere Feste des Herrn", ar: "أعياد سيدية أخرى", en: "Other feasts of the Lord" }
  folder:
    - hymns/madayeh/communion/other-feasts/presentation
    - hymns/madayeh/communion/other-feasts/annunciation
    - hymns/madayeh/communion/other-feasts/entry-egypt
    - hymns/madayeh/communion/other-feasts/transfiguration

hymns/madayeh/saints:
  title: { de: "Madayeh der Heiligen", ar: "مدائح القديسين", en: "Madayeh of the saints" }
  folder:
    - hymns/madayeh/saints/mary
    - hymns/madayeh/saints/mary-dove
    - hymns/madayeh/saints/michael
    - hymns/madayeh/saints/mark
    - hymns/madayeh/saints/george
    - hymns/madayeh/saints/philopater
    - hymns/madayeh/saints/philopater-second
    - hymns/madayeh/saints/mina
    - hymns/madayeh/saints/abanoub
    - hymns/madayeh/saints/demiana
    - hymns/madayeh/saints/marina
    - hymns/madayeh/saints/anthony
    - hymns/madayeh/saints/maximus-and-dometius
    - hymns/madayeh/saints/bishoy
    - hymns/madayeh/saints/moses
    - hymns/madayeh/saints/samuel
    - hymns/madayeh/saints/kyrillos-the-sixth
