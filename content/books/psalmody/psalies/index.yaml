unused:
  "7tunes:Theotokias/*PsaliOurLord": duplicate
  "7tunes:Theotokias/Sunday/Ainahty": duplicate
  "7tunes:Theotokias/Sunday/Aikoty": duplicate
  "coptish:psalmody/15-aynahti": duplicate
  "coptish:psalmody/16-aykoti": duplicate

conditions:
  feast-without-psali: paramoun or nativity or nativity-second-day or theophany or theophany-second-day or annunciation or presentation or entry-egypt or transfiguration

psalmody/psalies:
  title: { de: "Psalien", ar: "الإبصاليات", en: "Psalies" }
  hymn: true
  folder:
    - psalmody/psalies/sunday-first
    - psalmody/psalies/sunday-second
    - psalmody/psalies/monday
    - psalmody/psalies/tuesday
    - psalmody/psalies/wednesday
    - psalmody/psalies/thursday
    - psalmody/psalies/friday
    - psalmody/psalies/saturday-st-mary
    - psalmody/psalies/saturday
    - psalmody/psalies/festal

psalmody/psalies/festal:
  title: { de: "Psalien der Feste", ar: "إبصاليات الأعياد", en: "Festal psalies" }
  folder:
    - psalmody/psalies/nayrouz-adam
    - psalmody/psalies/nayrouz-watos
    - psalmody/psalies/cross-adam
    - psalmody/psalies/cross-watos
    - psalmody/psalies/circumcision-adam
    - psalmody/psalies/circumcision-watos
    - psalmody/psalies/cana-adam
    - psalmody/psalies/cana-watos
    - psalmody/psalies/palm-sunday-adam
    - psalmody/psalies/palm-sunday-watos
    - psalmody/psalies/resurrection-adam
    - psalmody/psalies/resurrection-watos
    - psalmody/psalies/ascension-adam
    - psalmody/psalies/ascension-feast-watos
    - psalmody/psalies/ascension-watos
    - psalmody/psalies/pentecost-adam
    - psalmody/psalies/pentecost-watos
    - psalmody/psalies/apostles-adam
    - psalmody/psalies/apostles-watos

# A feast's psali is sung before the weekday's, in the tune of that weekday.
psalmody/psali-of-the-day:
  rows:
    - { include: psalmody/psalies/festal-adam, when: adam }
    - { include: psalmody/psalies/festal-watos, when: watos }
    - { include: psalmody/psalies/sunday-first, when: sunday, open: "tune:annual" }
    - choose:
        - { include: psalmody/psalies/sunday-second, when: sunday }
        - { include: psalmody/psalies/monday, when: monday }
        - { include: psalmody/psalies/tuesday, when: tuesday }
        - { include: psalmody/psalies/wednesday, when: wednesday }
        - { include: psalmody/psalies/thursday, when: thursday }
        - { include: psalmody/psalies/friday, when: friday }
        - { include: psalmody/psalies/saturday }

# The Vespers Praise takes the weekday before its own day, but the feast of the day that begins.
psalmody/psali-of-the-eve:
  rows:
    - { include: psalmody/psalies/festal-adam, when: adam-eve }
    - { include: psalmody/psalies/festal-watos, when: not adam-eve }
    - { include: psalmody/psalies/sunday-first, when: monday, open: "tune:annual" }
    - { include: psalmody/psalies/saturday-st-mary, when: sunday, open: "tune:annual" }
    - choose:
        - { include: psalmody/psalies/sunday-second, when: monday }
        - { include: psalmody/psalies/monday, when: tuesday }
        - { include: psalmody/psalies/tuesday, when: wednesday }
        - { include: psalmody/psalies/wednesday, when: thursday }
        - { include: psalmody/psalies/thursday, when: friday }
        - { include: psalmody/psalies/friday, when: saturday }
        - { include: psalmody/psalies/saturday }

psalmody/psalies/festal-adam:
  rows:
    - { include: psalmody/psalies/nayrouz-adam, when: nayrouz or nayrouz-season }
    - { include: psalmody/psalies/cross-adam, when: cross }
    - { include: psalmody/psalies/circumcision-adam, when: circumcision }
    - { include: psalmody/psalies/cana-adam, when: cana }
    - { include: psalmody/psalies/palm-sunday-adam, when: palm-sunday }
    - { include: psalmody/psalies/resurrection-adam, when: "easter:0..38" }
    - { include: psalmody/psalies/ascension-adam, when: "easter:39..48" }
    - { include: psalmody/psalies/pentecost-adam, when: pentecost }
    - { include: psalmody/psalies/apostles-adam, when: apostles-fast or apostles }
    - { include: psalmody/psalies/festal-lacking, when: feast-without-psali }

psalmody/psalies/festal-watos:
  rows:
    - { include: psalmody/psalies/nayrouz-watos, when: nayrouz or nayrouz-season }
    - { include: psalmody/psalies/cross-watos, when: cross }
    - { include: psalmody/psalies/circumcision-watos, when: circumcision }
    - { include: psalmody/psalies/cana-watos, when: cana }
    - { include: psalmody/psalies/palm-sunday-watos, when: palm-sunday }
    - { include: psalmody/psalies/resurrection-watos, when: "easter:0..38" }
    - { include: psalmody/psalies/ascension-feast-watos, when: ascension }
    - { include: psalmody/psalies/ascension-watos, when: "easter:40..48" }
    - { include: psalmody/psalies/pentecost-watos, when: pentecost }
    - { include: psalmody/psalies/apostles-watos, when: apostles-fast or apostles }
    - { include: psalmody/psalies/festal-lacking, when: feast-without-psali }

psalmody/psalies/festal-lacking:
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psali of the feast", ar: "إبصالية العيد" } }
