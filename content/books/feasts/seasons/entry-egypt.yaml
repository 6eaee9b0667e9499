feasts/entry-egypt:
  title: { de: "Einzug in Ägypten", ar: "دخول السيد المسيح أرض مصر", en: "Entry into Egypt" }
  folder:
    - feasts/entry-egypt/readings
    - feasts/entry-egypt/praises
    - feasts/entry-egypt/incense
    - feasts/entry-egypt/liturgy

feasts/entry-egypt/readings:
  title: { de: "Einzug in Ägypten: Lesungen", ar: "دخول السيد المسيح أرض مصر: القراءات", en: "Entry into Egypt: Readings" }
  rows:
    - { link: katameros/feasts/entry-egypt, key: entry-egypt }

feasts/entry-egypt/praises:
  title: { de: "Einzug in Ägypten: Psali und Doxologien", ar: "دخول السيد المسيح أرض مصر: الإبصاليات والذكصولوجيات", en: "Entry into Egypt: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/entry-egypt

feasts/entry-egypt/incense:
  title: { de: "Einzug in Ägypten: Weihrauchgebet", ar: "دخول السيد المسيح أرض مصر: رفع البخور", en: "Entry into Egypt: Incense" }
  rows:
    - { include: feasts/responses/cymbals/entry-egypt, key: cymbals-entry-egypt }
    - { include: feasts/responses/psalm/entry-egypt, key: psalm-entry-egypt }
    - { include: feasts/responses/gospel/entry-egypt, key: gospel-entry-egypt }

feasts/entry-egypt/liturgy:
  title: { de: "Einzug in Ägypten: Liturgie", ar: "دخول السيد المسيح أرض مصر: القداس", en: "Entry into Egypt: Liturgy" }
  rows:
    - include: feasts/entry-egypt/liturgy/acts-response
    - { include: feasts/responses/psalm/entry-egypt, key: psalm-entry-egypt }
    - { include: feasts/responses/gospel/entry-egypt, key: gospel-entry-egypt }
    - include: feasts/entry-egypt/liturgy/aspasmos-adam
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/entry-egypt/liturgy/refrain

feasts/entry-egypt/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Einzug in Ägypten", ar: "مرد الإبركسيس: دخول السيد المسيح أرض مصر", en: "Acts response: Entry into Egypt" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseEntryEgypt"
  rows:
    - { speaker: people, from: 1, de: "Freut euch und jubelt, ihr Bewohner Ägyptens, mit seinen Kindern und all seinen Gebieten, denn zu dir ist der Menschenliebende gekommen, der vor allen Zeiten ist." }

feasts/entry-egypt/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Einzug in Ägypten", ar: "الأسبسمس الآدام: دخول السيد المسيح أرض مصر", en: "Aspasmos Adam: Entry into Egypt" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/EntryEgypt"
  rows:
    - { speaker: people, from: 1, de: "Du bist der Schatz, den Josef erwarb, und er fand die Perle, die in seiner Mitte verborgen war." }
    - { from: 2, de: "Er fand unseren Erlöser Jesus in deinem Schoß. Du hast ihn zur Welt gebracht, damit er uns erlöse." }
    - include: common/aspasmos-adam/ending

feasts/entry-egypt/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Einzug in Ägypten", ar: "مرد التوزيع: دخول السيد المسيح أرض مصر", en: "Refrain of Psalm 150: Entry into Egypt" }
  source: "7tunes:Liturgy/Distribution/Responses/EntryEgypt"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, kam in das Land Ägypten.", fix: { ar: { "يسو ع": "يسوع" } } }
