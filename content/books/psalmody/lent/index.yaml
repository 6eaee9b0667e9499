psalmody/lent:
  title: { de: "Psalmodie der Großen Fastenzeit", ar: "إبصلمودية الصوم الكبير", en: "Lenten Psalmody" }
  folder:
    - psalmody/lent/vespers
    - psalmody/lent/midnight
    - psalmody/lent/psalies
    - psalmody/lent/madayeh
    - psalmody/lent/expositions

psalmody/lent/psalies:
  title: { de: "Psalien der Großen Fastenzeit", ar: "إبصاليات الصوم الكبير", en: "Lenten psalies" }
  hymn: true
  folder:
    - psalmody/lent/psalies/adam
    - psalmody/lent/psalies/watos
    - psalmody/lent/psalies/sunday
    - psalmody/lent/psalies/sunday-part-8
    - psalmody/lent/psalies/first-hoos
    - psalmody/lent/psalies/second-hoos
    - psalmody/lent/psalies/third-hoos
    - psalmody/lent/psalies/commemoration
    - psalmody/lent/psalies/doxologies
    - psalmody/lent/psalies/fourth-hoos

psalmody/lent/madayeh:
  title: { de: "Madayeh des Abendlobpreises in der Großen Fastenzeit", ar: "مدائح تسبحة عشية في الصوم الكبير", en: "Madayeh of the Lenten Vespers Praise" }
  hymn: first-line
  folder:
    - psalmody/lent/madayeh/part-1
    - psalmody/lent/madayeh/part-2
    - psalmody/lent/madayeh/part-3
    - psalmody/lent/madayeh/part-4
    - psalmody/lent/madayeh/part-5
    - psalmody/lent/madayeh/part-6
    - psalmody/lent/madayeh/part-7
    - psalmody/lent/madayeh/part-8
    - psalmody/lent/madayeh/part-9

psalmody/lent/expositions:
  title: { de: "Auslegungen der Fastensonntage", ar: "طروحات آحاد الصوم الكبير", en: "Expositions for the Sundays of Lent" }
  folder:
    - psalmody/lent/expositions/introduction
    - psalmody/lent/expositions/sunday-1
    - psalmody/lent/expositions/sunday-2
    - psalmody/lent/expositions/sunday-3
    - psalmody/lent/expositions/sunday-4
    - psalmody/lent/expositions/sunday-5
    - psalmody/lent/expositions/sunday-6
