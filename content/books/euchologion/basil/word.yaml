# The Liturgy of the Word, from the censer hymn to the Creed, in all three Liturgies.

euchologion/word:
  title: { de: "Liturgie des Wortes", ar: "قداس الكلمة", en: "The Liturgy of the Word" }
  rows:
    - { rubric: { de: "Der Priester legt Weihrauch ein und räuchert um den Altar und durch die Kirche.", en: "The priest puts incense in the censer and censes around the altar and through the church.", ar: "يضع الكاهن البخور في المجمرة ويبخّر حول المذبح وفي الكنيسة." } }
    - { lacking: { de: "Das stille Gebet zum Weihrauch der Pauluslesung", en: "The silent prayer of the Pauline incense", ar: "سر بخور البولس" } }
    - { include: common/censer-hymn, when: not holy-week-liturgy }
    - { include: common/hitens, when: not lenten-liturgy and not holy-week-liturgy }
    - include: common/ten-ou-osht
    - { slot: pauline, office: liturgy }
    - { lacking: { de: "Das stille Gebet während der Pauluslesung", en: "The silent prayer during the Pauline epistle", ar: "سر البولس" } }
    - { include: common/papal-hymns, open: never, when: bishop }
    - { include: euchologion/word/apetjik-evol, open: never, when: not holy-week-liturgy }
    - { slot: catholic, office: liturgy, when: not easter:-3 }
    - { lacking: { de: "Die stillen Gebete zur Lesung aus den katholischen Briefen und zur Apostelgeschichte", en: "The silent prayers of the Catholic epistle and of the Acts", ar: "سر الكاثوليكون وسر الإبركسيس" }, when: not easter:-3 }
    - { include: common/acts-response, when: not easter:-3 }
    - { slot: acts, office: liturgy, when: not easter:-3 }
    - { include: common/synaxarium, when: not holy-fifty and not easter:-6..0 }
    - include: common/hymns-of-the-day
    - include: common/agios
    - include: common/litany-of-the-gospel
    - { rubric: { de: "Am Palmsonntag werden vier Evangelien gelesen. Der zweite Psalm gehört vor das vierte.", en: "On Palm Sunday four Gospels are read. The second psalm belongs before the fourth.", ar: "تُقرأ في أحد الشعانين أربعة أناجيل، والمزمور الثاني موضعه قبل الإنجيل الرابع." }, when: palm-sunday }
    - { slot: psalm, office: liturgy }
    - include: common/psalm-trailer
    - include: common/psalm-response
    - include: common/before-the-gospel
    - { slot: gospel, office: liturgy }
    - { lacking: { de: "Das stille Gebet zum Evangelium und das Gebet vor dem Vorhang", en: "The silent prayer of the Gospel and the prayer of the veil", ar: "سر الإنجيل وصلاة الحجاب" } }
    - { rubric: { de: "Hier wird gepredigt.", en: "The sermon is given here.", ar: "هنا تُلقى العظة." } }
    - include: common/liturgy-gospel-response
    - include: common/three-great-litanies
    - include: euchologion/word/in-the-wisdom
    - include: common/creed

common/censer-hymn:
  rows:
    - choose:
        - { include: common/entho-te-ti-shori, when: lenten-liturgy }
        - { include: common/ti-shori, when: fasting-liturgy }
        - { include: common/tai-shori }

common/tai-shori:
  title: { de: "Tai schori: Dies ist das Weihrauchgefäß", ar: "طاي شوري", en: "Tai shori: This is the censer", cop: "Ⲧⲁⲓϣⲟⲩⲣⲏ" }
  source: "coptish:liturgy-st-basil/02-liturgy-of-the-word/01-tay-shori"
  hymn: true
  rows:
    - { speaker: people, from: 1, de: "Dies ist das Weihrauchgefäß aus reinem Gold, das den Wohlgeruch trägt," }
    - { copFrom: "2@1-4", arFrom: 2, de: "in den Händen Aarons, des Priesters," }
    - { copFrom: "2@5-,3", arFrom: 3, de: "der Weihrauch auf dem Altar darbringt." }

common/ti-shori:
  title: { de: "Ti schori: Das goldene Weihrauchgefäß", ar: "تي شوري", en: "Ti shori: The golden censer", cop: "Ϯϣⲟⲩⲣⲏ" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/TiShori"
  hymn: true
  rows:
    - { speaker: people, from: 2, de: "Das goldene Weihrauchgefäß ist die Jungfrau, ihr Wohlgeruch ist unser Erlöser. Sie hat ihn geboren; er hat uns erlöst und uns unsere Sünden vergeben." }

common/entho-te-ti-shori:
  title: { de: "Entho te ti schori: Du bist das Weihrauchgefäß", ar: "إنثو تي تي شوري", en: "Entho te ti shori: You are the censer", cop: "Ⲛ̀ⲑⲟ ⲧⲉ ϯϣⲟⲩⲣⲏ" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/EnthoTeTiShori"
  hymn: true
  rows:
    - { speaker: people, from: 2, de: "Du bist das Weihrauchgefäß aus reinem Gold, das die gesegnete glühende Kohle trägt." }

common/ten-ou-osht:
  title: { de: "Wir beten dich an, o Christus", ar: "نسجد لك أيها المسيح", en: "We worship You, O Christ", cop: "Ⲧⲉⲛⲟⲩⲱϣⲧ" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/Tenosht"
  rows:
    - { speaker: people, from: 1, de: "Wir beten dich an, o Christus, mit deinem guten Vater und dem Heiligen Geist, denn du {come} und hast uns erlöst. Erbarme dich unser." }

euchologion/word/apetjik-evol:
  title: { de: "Vollkommen ist der Segen", ar: "الكامل بركة أبيه", en: "Perfect is the blessing", cop: "Ⲁⲡⲉⲧϫⲏⲕ ⲉ̀ⲃⲟⲗ" }
  source: "7tunes:Liturgy/LiturgyOfTheWord/ApetjeekEvol"
  hymn: true
  rows:
    - { rubric: { de: "Kann vor der Lesung aus den katholischen Briefen gesungen werden.", en: "May be sung before the Catholic epistle.", ar: "يجوز ترتيله قبل الكاثوليكون." } }
    - { speaker: people, from: 1, de: "Vollkommen ist der Segen des Wortes seines Vaters: Es kam und hat Fleisch angenommen als vollkommener Mensch." }
    - { from: 2, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist." }
    - { from: 3, de: "Den Geschlachteten haben sie gesehen, der Geschlachtete ist bei euch, der Geschlachtete hing am Kreuz.", fix: { cop: { "ⲝⲟⲡ": "ϣⲟⲡ" } } }
    - { from: 4, de: "Jetzt und allezeit und in alle Ewigkeit. Amen." }
    - { from: 5, de: "Dies ist die geistige, dies die wunderbare Anbetung, die Christus allein gebührt." }
    - { from: 6, de: "Der Segen der Heiligen Dreifaltigkeit (zweimal), des Vaters und des Sohnes und des Heiligen Geistes," }
    - { from: 7, de: "der Segen der Gottesgebärerin (zweimal), Marias, der Mutter Jesu Christi," }
    - { from: 8, de: "der Segen unseres Patriarchen (zweimal), des geehrten Vaters und Hohenpriesters Papst Anba {pope},", fix: { cop: { "ⲉⲧⲧⲁⲓⲏⲟⲧ": "ⲉⲧⲧⲁⲓⲏⲟⲩⲧ" }, ar: { "الآب": "الأب" } } }
    - { de: "und der Segen {fathers:gen}", cop: "Ⲛⲉⲙ {fathers}.", ar: "وبركة {fathers:gen}،" }
    - { from: 11, de: "komme über dieses ganze Volk. Amen, so sei es.", fix: { ar: { "علي": "على" } } }
    - { from: 12, de: "Der katholische Brief, der katholische Brief." }

common/synaxarium:
  source: "7tunes:Liturgy/LiturgyOfTheWord/SynaxarionIntro"
  sources:
    b: "7tunes:Liturgy/LiturgyOfTheWord/SynaxarionConclusion"
  rows:
    - { speaker: priest, from: 1, de: "Heute ist der N. Tag des gesegneten Monats N. Gott lasse ihn gut beginnen (zu Ende gehen) und lasse ihn für uns und für euch wiederkehren, während wir und ihr in Ruhe und Zuversicht leben und uns die Sünden, Vergehen und Fehltritte vergeben sind durch die Erbarmungen des Herrn, meine Väter und Brüder. Amen.", fix: { ar: { "ال ___": "N.", "___": "N." } } }
    - { slot: synaxarium }
    - { speaker: reader, from: "b:1", de: "Die Gnade Gottes, des Vaters, sei mit euch allen. Amen." }

euchologion/word/in-the-wisdom:
  source: "coptish:liturgy-st-basil/03-liturgy-of-the-believers/05-litany-fo-the-assemblies"
  skip: { rubric: "8", duplicate: "1-7,9-20" }
  rows:
    - { speaker: deacon, from: 21, de: "Lasst uns aufmerken in der Weisheit Gottes. Herr, erbarme dich. Herr, erbarme dich. In Wahrheit:", fix: { cop: { "—": ":" }, ar: { " —": ":" } } }
    - { rubric: { de: "Während des Glaubensbekenntnisses wäscht sich der Priester noch einmal die Hände.", en: "During the Creed the priest washes his hands once more.", ar: "أثناء قانون الإيمان يغسل الكاهن يديه مرة أخرى." } }
