unused:
  "7tunes:Theotokias/*day/*day1*": duplicate
  "7tunes:Theotokias/*day/*day2": duplicate
  "7tunes:Theotokias/*day/*day3": duplicate
  "7tunes:Theotokias/*day/*day4": duplicate
  "7tunes:Theotokias/*day/*day5": duplicate
  "7tunes:Theotokias/*day/*day6": duplicate
  "7tunes:Theotokias/*day/*day7": duplicate
  "7tunes:Theotokias/*day/*day8": duplicate
  "7tunes:Theotokias/*day/*day9": duplicate
  "7tunes:Theotokias/*Lobsh*": duplicate
  "7tunes:Theotokias/*Intro": duplicate
  "7tunes:Theotokias/*Conclusion": duplicate
  "7tunes:Theotokias/Sunday/Gospel": duplicate
  "copticio:tasbeha/sunday-theotokia-part-15": duplicate
  "copticio:tasbeha/wednesday-theotokia-ti-galilia": duplicate
  "coptish:psalmody/1*-theotoky-*": duplicate
  "coptish:psalmody/2*": duplicate
  "coptish:psalmody/30-theotoky-part-11": duplicate
  "coptish:psalmody/31-theotoky-part-12": duplicate
  "coptish:psalmody/32-theotoky-part-13": duplicate
  "coptish:psalmody/33-theotoky-part-14": duplicate
  "coptish:psalmody/35-theotoky-part-16": duplicate
  "coptish:psalmody/36-theotoky-part-17": duplicate
  "coptish:psalmody/37-theotoky-part-18": duplicate
  "coptish:psalmody/38-your-mercies": duplicate

conditions:
  # The Vespers Praise belongs to the following day, but keeps the tune of the day that is ending.
  adam-eve: monday or tuesday or wednesday

psalmody/theotokia:
  title: { de: "Theotokien", ar: "الثيؤطوكيات", en: "Theotokias" }
  hymn: true
  folder:
    - psalmody/theotokia/adam-introduction
    - psalmody/theotokia/sunday
    - psalmody/theotokia/monday
    - psalmody/theotokia/tuesday
    - psalmody/theotokia/difnar-adam
    - psalmody/theotokia/adam-conclusion
    - psalmody/theotokia/watos-introduction
    - psalmody/theotokia/wednesday
    - psalmody/theotokia/thursday
    - psalmody/theotokia/friday
    - psalmody/theotokia/saturday
    - psalmody/theotokia/difnar-watos
    - psalmody/theotokia/watos-conclusion

psalmody/theotokia-of-the-day:
  rows:
    - choose:
        - { include: psalmody/theotokia/adam-introduction, when: adam }
        - { include: psalmody/theotokia/watos-introduction }
    - choose:
        - { include: psalmody/theotokia/sunday, when: sunday }
        - { include: psalmody/theotokia/monday, when: monday }
        - { include: psalmody/theotokia/tuesday, when: tuesday }
        - { include: psalmody/theotokia/wednesday, when: wednesday }
        - { include: psalmody/theotokia/thursday, when: thursday }
        - { include: psalmody/theotokia/friday, when: friday }
        - { include: psalmody/theotokia/saturday }
    - choose:
        - { include: psalmody/theotokia/difnar-adam, when: adam }
        - { include: psalmody/theotokia/difnar-watos }
    - choose:
        - { include: psalmody/theotokia/adam-conclusion, when: adam }
        - { include: psalmody/theotokia/watos-conclusion }

# The Vespers Praise takes the weekday before its own day: on Saturday evening, Saturday's.
psalmody/theotokia-of-the-eve:
  rows:
    - choose:
        - { include: psalmody/theotokia/adam-introduction, when: adam-eve }
        - { include: psalmody/theotokia/watos-introduction }
    - choose:
        - { include: psalmody/theotokia/sunday, when: monday }
        - { include: psalmody/theotokia/monday, when: tuesday }
        - { include: psalmody/theotokia/tuesday, when: wednesday }
        - { include: psalmody/theotokia/wednesday, when: thursday }
        - { include: psalmody/theotokia/thursday, when: friday }
        - { include: psalmody/theotokia/friday, when: saturday }
        - { include: psalmody/theotokia/saturday }
    - choose:
        - { include: psalmody/theotokia/adam-conclusion, when: adam-eve }
        - { include: psalmody/theotokia/watos-conclusion }
