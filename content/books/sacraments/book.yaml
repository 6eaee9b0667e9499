sacraments:
  title: { de: "Sakramente", ar: "الأسرار", en: "Sacraments", cop: "Ⲛⲓⲙⲩⲥⲧⲏⲣⲓⲟⲛ" }
  folder:
    - sacraments/baptism
    - sacraments/chrismation
    - sacraments/unction
    - sacraments/matrimony
    - sacraments/ordination

# Opens each rite of which we have the order but not the proper prayers.
sacraments/outline-note:
  rows:
    - { rubric: { de: "Diese Ordnung ist aus Beschreibungen der Feier zusammengestellt und von keinem Priester geprüft. Sie kann Lücken haben und ersetzt das liturgische Buch nicht.", en: "This order is compiled from descriptions of the rite, and no priest has reviewed it. It may have gaps and does not replace the service book.", ar: "هذا الترتيب مجموع من شروح للطقس ولم يراجعه كاهن. قد يكون فيه نقص، ولا يغني عن كتاب الخدمة." } }

sacraments/opening:
  rows:
    - { include: common/have-mercy }
    - { include: common/make-us-worthy }
    - { include: common/lords-prayer }

sacraments/before-the-psalm:
  rows:
    - { include: common/holy-god }
    - { include: common/litany-of-the-gospel }

sacraments/litany-of-the-ruler:
  rows:
    - { lacking: { de: "die große Fürbitte für das Staatsoberhaupt.", en: "the great litany of the ruler.", ar: "أوشية الرئيس الكبيرة." } }
