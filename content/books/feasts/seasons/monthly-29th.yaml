feasts/monthly-29th:
  title: { de: "Der 29. des Monats: Verkündigung, Geburt und Auferstehung", ar: "التاسع والعشرون من الشهر: البشارة والميلاد والقيامة", en: "The 29th of the month: Annunciation, Nativity and Resurrection" }
  folder:
    - feasts/monthly-29th/readings
    - feasts/monthly-29th/praises
    - feasts/monthly-29th/incense
    - feasts/monthly-29th/liturgy

feasts/monthly-29th/readings:
  title: { de: "29. des Monats: Lesungen", ar: "التاسع والعشرون من الشهر: القراءات", en: "29th of the month: Readings" }
  rows:
    - { rubric: { de: "Fällt der 29. auf einen Sonntag, werden die Lesungen der Verkündigung gelesen, außer im Kiahk, Tobe und Amschir und in den beweglichen Zeiten. Ein Wochentag behält seine Lesungen.", en: "When the 29th is a Sunday the Annunciation’s readings are read, except in Kiahk, Tobe and Amshir and in the movable seasons. A weekday keeps its own readings.", ar: "إذا وقع التاسع والعشرون يوم أحد تُقرأ فصول البشارة، إلا في كيهك وطوبة وأمشير وفي المواسم المتنقلة. أما سائر الأيام فتبقى لها قراءاتها." } }
    - { link: katameros/feasts/annunciation, key: annunciation }

feasts/monthly-29th/praises:
  title: { de: "29. des Monats: Doxologien", ar: "التاسع والعشرون من الشهر: الذكصولوجيات", en: "29th of the month: Doxologies" }
  rows:
    - include: psalmody/doxologies/annunciation
    - include: psalmody/doxologies/nativity
    - include: psalmody/doxologies/resurrection

feasts/monthly-29th/incense:
  title: { de: "29. des Monats: Weihrauchgebet", ar: "التاسع والعشرون من الشهر: رفع البخور", en: "29th of the month: Incense" }
  rows:
    - { include: feasts/responses/cymbals/monthly-29th, key: cymbals-monthly-29th }
    - { include: feasts/responses/psalm/monthly-29th, key: psalm-monthly-29th }
    - { include: feasts/responses/gospel/monthly-29th, key: gospel-monthly-29th }

feasts/monthly-29th/liturgy:
  title: { de: "29. des Monats: Liturgie", ar: "التاسع والعشرون من الشهر: القداس", en: "29th of the month: Liturgy" }
  rows:
    - { include: feasts/annunciation/liturgy/acts-response, key: annunciation-acts-response }
    - { include: feasts/nativity/liturgy/acts-response, key: nativity-acts-response }
    - { include: feasts/resurrection/liturgy/acts-response, key: resurrection-acts-response }
    - { include: feasts/responses/psalm/monthly-29th, key: psalm-monthly-29th }
    - { include: feasts/responses/gospel/monthly-29th, key: gospel-monthly-29th }
    - { include: feasts/annunciation/liturgy/refrain, key: annunciation-refrain }
    - { include: feasts/nativity/liturgy/refrain, key: nativity-refrain }
    - { include: feasts/resurrection/liturgy/refrain, key: resurrection-refrain }
