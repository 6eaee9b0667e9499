conditions:
  fraction-of-nativity: nativity-fast or nativity-paramoun or nativity-season and not circumcision
  fraction-of-theophany: theophany-paramoun or theophany-season and not cana
  fraction-of-lent: great-lent or jonah-fast or jonah-feast
  fraction-of-resurrection: holy-fifty and not verses-of-entry-egypt
  fraction-of-apostles: apostles-fast or apostles
  feast-of-the-angels: st-michael or st-gabriel or st-raphael or four-creatures or twenty-four-priests
  fraction-of-st-mary: mary-fast or st-mary or feast-of-the-angels
  seasonal-fraction: feast-of-the-lord or bright-saturday or fraction-of-nativity or fraction-of-theophany or fraction-of-lent or fraction-of-resurrection or fraction-of-apostles or fraction-of-st-mary

unused:
  "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/StandardBasil": duplicate
  # Not a fraction, but the verse on Aaron's rod that the Sunday theotokia has.
  "7tunes:Liturgy/LiturgyOfTheBelievers/Fractions/Cross": duplicate

euchologion/fractions:
  title: { de: "Brechungsgebete", ar: "صلوات القسمة", en: "The fractions" }
  folder:
    - euchologion/fractions/annual
    - euchologion/fractions/seasonal

euchologion/fractions/annual:
  title: { de: "Im Jahreskreis", ar: "القسم السنوية", en: "Through the year" }
  folder:
    - euchologion/fractions/basil
    - euchologion/fractions/gregory
    - euchologion/fractions/cyril
    - euchologion/fractions/short
    - euchologion/fractions/begetter-of-light
    - euchologion/fractions/word-of-the-father
    - euchologion/fractions/lamb-of-god
    - euchologion/fractions/only-begotten-son
    - euchologion/fractions/syrian

euchologion/fractions/seasonal:
  title: { de: "An Festen und in Fastenzeiten", ar: "قسم الأعياد والأصوام", en: "For feasts and fasts" }
  folder:
    - euchologion/fractions/nativity
    - euchologion/fractions/theophany
    - euchologion/fractions/st-john-the-baptist
    - euchologion/fractions/lent
    - euchologion/fractions/lent-to-the-son
    - euchologion/fractions/palm-sunday
    - euchologion/fractions/covenant-thursday
    - euchologion/fractions/bright-saturday
    - euchologion/fractions/resurrection
    - euchologion/fractions/resurrection-to-the-son
    - euchologion/fractions/apostles
    - euchologion/fractions/sts-peter-and-paul
    - euchologion/fractions/st-mary-and-the-angels
    - euchologion/fractions/feasts-of-the-lord

# A feast of the Lord comes before the fast that it falls in, and a fast before a saint's day.
# Of two fractions with the same condition, the second is the alternative.
euchologion/fraction-of-the-day:
  rows:
    - choose:
        - { include: euchologion/fractions/palm-sunday, when: palm-sunday }
        - { include: euchologion/fractions/covenant-thursday, when: covenant-thursday }
        - { include: euchologion/fractions/bright-saturday, when: bright-saturday }
        - { include: euchologion/fractions/resurrection, when: fraction-of-resurrection }
        - { include: euchologion/fractions/resurrection-to-the-son, when: fraction-of-resurrection }
        - { include: euchologion/fractions/nativity, when: fraction-of-nativity }
        - { include: euchologion/fractions/theophany, when: fraction-of-theophany }
        - { include: euchologion/fractions/st-john-the-baptist, when: fraction-of-theophany }
        - { include: euchologion/fractions/syrian, when: cross }
        - { include: euchologion/fractions/feasts-of-the-lord, when: feast-of-the-lord }
        - { include: euchologion/fractions/lent, when: fraction-of-lent }
        - { include: euchologion/fractions/lent-to-the-son, when: fraction-of-lent }
        - { include: euchologion/fractions/apostles, when: fraction-of-apostles }
        - { include: euchologion/fractions/sts-peter-and-paul, when: fraction-of-apostles }
        - { include: euchologion/fractions/st-mary-and-the-angels, when: fraction-of-st-mary }
