feasts/annunciation:
  title: { de: "Verkündigung", ar: "عيد البشارة", en: "Annunciation" }
  folder:
    - feasts/annunciation/readings
    - feasts/annunciation/praises
    - feasts/annunciation/incense
    - feasts/annunciation/liturgy

feasts/annunciation/readings:
  title: { de: "Verkündigung: Lesungen", ar: "عيد البشارة: القراءات", en: "Annunciation: Readings" }
  rows:
    - { link: katameros/feasts/annunciation, key: annunciation }

feasts/annunciation/praises:
  title: { de: "Verkündigung: Psali und Doxologien", ar: "عيد البشارة: الإبصاليات والذكصولوجيات", en: "Annunciation: Psalies and doxologies" }
  rows:
    - { lacking: { de: "Die Psali des Festes", en: "The psalies of the feast", ar: "إبصاليات العيد" } }
    - include: psalmody/doxologies/annunciation

feasts/annunciation/incense:
  title: { de: "Verkündigung: Weihrauchgebet", ar: "عيد البشارة: رفع البخور", en: "Annunciation: Incense" }
  rows:
    - { include: feasts/responses/cymbals/annunciation, key: cymbals-annunciation }
    - { include: feasts/responses/psalm/annunciation, key: psalm-annunciation }
    - { include: feasts/responses/gospel/annunciation, key: gospel-annunciation }

feasts/annunciation/liturgy:
  title: { de: "Verkündigung: Liturgie", ar: "عيد البشارة: القداس", en: "Annunciation: Liturgy" }
  rows:
    - include: feasts/saints/st-gabriel/hiten
    - include: feasts/annunciation/liturgy/acts-response
    - { include: feasts/responses/psalm/annunciation, key: psalm-annunciation }
    - { include: feasts/responses/gospel/annunciation, key: gospel-annunciation }
    - include: feasts/annunciation/liturgy/aspasmos-adam
    - include: feasts/annunciation/liturgy/aspasmos-watos
    - include: euchologion/fractions/feasts-of-the-lord
    - include: feasts/annunciation/liturgy/refrain

feasts/annunciation/liturgy/acts-response:
  title: { de: "Antwortgesang zur Apostelgeschichte: Verkündigung", ar: "مرد الإبركسيس: عيد البشارة", en: "Acts response: Annunciation" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ActsResponses/ActsResponseAnnunciation"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, die du Gnade gefunden hast; der Herr ist mit dir. Sei gegrüßt, die du vom Engel die Freude der Welt empfangen hast." }

feasts/annunciation/liturgy/aspasmos-adam:
  title: { de: "Aspasmos Adam: Verkündigung", ar: "الأسبسمس الآدام: عيد البشارة", en: "Aspasmos Adam: Annunciation" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/AdamAspasmos/Annunciation"
  rows:
    - { speaker: people, from: 1, de: "Sei gegrüßt, Gottesgebärerin, Jubel der Engel. Sei gegrüßt, du Keusche, Verkündigung der Propheten." }
    - { from: 2, de: "Sei gegrüßt, die du Gnade gefunden hast; der Herr ist mit dir. Sei gegrüßt, die du vom Engel die Freude der Welt empfangen hast." }
    - include: common/aspasmos-adam/ending

feasts/annunciation/liturgy/aspasmos-watos:
  title: { de: "Aspasmos Watos: Verkündigung", ar: "الأسبسمس الواطس: عيد البشارة", en: "Aspasmos Watos: Annunciation" }
  source: "7tunes:Liturgy/LiturgyOfTheBelievers/WatosAspasmos/Annunciation"
  rows:
    - { speaker: people, from: 1, de: "Er neigte die Himmel der Himmel und kam in den Schoß der Jungfrau. Er wurde Mensch wie wir, die Sünde allein ausgenommen." }
    - { from: 2, de: "Halleluja, Halleluja, Halleluja. Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen. Erlöse uns und erbarme dich unser.", fix: { ar: { " , ": "، " } } }

feasts/annunciation/liturgy/refrain:
  title: { de: "Kehrvers zu Psalm 150: Verkündigung", ar: "مرد التوزيع: عيد البشارة", en: "Refrain of Psalm 150: Annunciation" }
  source: "7tunes:Liturgy/Distribution/Responses/Annunciation"
  rows:
    - { speaker: people, from: 1, de: "Jesus Christus, der Sohn Gottes, hat aus der Jungfrau Fleisch angenommen." }
