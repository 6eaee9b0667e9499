# The hymns of Covenant Thursday.
feasts/holy-week/thursday/judas:
  title: { de: "Judas, der Gesetzlose", ar: "يا يهوذا مخالف الناموس", en: "Judas the lawless", cop: "Ⲓⲟⲩⲇⲁⲥ" }
  hymn: true
  source: 7tunes:Pascha/Thursday/ThursdayDay/First/Judas
  rows:
    - { rubric: { de: "Die Diakone ziehen entgegen der gewohnten Richtung durch die Kirche.", en: "The deacons go round the church against the usual direction.", ar: "يطوف الشمامسة في الكنيسة عكس الاتجاه المعتاد." } }
    - { speaker: people, from: 2, de: "(Judas) 6×, du Gesetzloser!", fix: { cop: { "( Ⲓⲟⲩⲇⲁⲥ ) ,̅": "(Ⲓⲟⲩⲇⲁⲥ)ⲋ̅" } } }
    - { from: 3, de: "Für Silber hast du Christus an die gesetzlosen Juden verkauft. Die Gesetzlosen aber ergriffen Christus und nagelten ihn an der Schädelstätte ans Kreuz.", fix: { cop: { "ⲧⲓⲥ.": "ⲧⲓⲥ", "ⲉ̀ⲡⲓⲗⲁⲃⲟⲩ ⲙⲉⲛⲓ": "ⲉ̀ⲡⲓⲗⲁⲃⲟⲩⲙⲉⲛⲓ", "ⲧⲟⲛⲱ": "ⲧⲟⲡⲱ" } } }
    - { from: 4, de: "(Judas) 6×, du Gesetzloser!", fix: { cop: { "( Ⲓⲟⲩⲇⲁⲥ ) ,̅": "(Ⲓⲟⲩⲇⲁⲥ)ⲋ̅" } } }
    - { from: 5, de: "Barabbas, den Verurteilten, ließen sie frei, und den Richter und Gebieter kreuzigten sie." }
    - { from: 6, de: "In deine Seite stießen sie eine Lanze, nagelten dich wie einen Räuber ans Holz und legten dich in ein Grab, der du Lazarus aus dem Grab erweckt hast." }
    - { from: 7, de: "(Judas) 6×, du Gesetzloser!", fix: { cop: { "( Ⲓⲟⲩⲇⲁⲥ ) ,̅": "(Ⲓⲟⲩⲇⲁⲥ)ⲋ̅" } } }
    - { from: 8, de: "Denn wie Jona drei Tage im Bauch des Wals blieb, so blieb auch unser Erlöser drei Tage bei den Toten. Das Grab versiegelten sie." }
    - { from: 9, de: "(Judas) 6×, du Gesetzloser!", fix: { cop: { "( Ⲓⲟⲩⲇⲁⲥ ) ,̅": "(Ⲓⲟⲩⲇⲁⲥ)ⲋ̅" } } }
    - { from: 10, de: "Er ist wahrhaft auferstanden, und die Soldaten wussten nicht, dass der Erlöser der Welt wahrhaft erweckt war. Der du für unser Geschlecht gelitten hast und auferstanden bist, o Herr, Ehre sei dir. Amen." }

feasts/holy-week/thursday/trisagion:
  title: { de: "Trishagion des Gründonnerstags", ar: "آجيوس خميس العهد", en: "Trisagion of Covenant Thursday", cop: "Ⲁ̀ⲅⲓⲟⲥ ⲟ̀ Ⲑⲉⲟⲥ" }
  source: 7tunes:Pascha/Thursday/ThursdayDay/First/Agios
  rows:
    - { speaker: people, from: 3, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der von der Jungfrau geboren wurde, erbarme dich unser." }
    - { from: 4, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 5, de: "Heiliger Gott, heiliger Starker, heiliger Unsterblicher, der für uns gekreuzigt wurde, erbarme dich unser." }
    - { from: 6, de: "Ehre sei dem Vater und dem Sohn und dem Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen. Heilige Dreifaltigkeit, erbarme dich unser." }

feasts/holy-week/thursday/mystical-supper:
  title: { de: "An deinem geheimnisvollen Mahl", ar: "في عشائك السري", en: "At Your mystical supper", cop: "Ⲧⲟⲩ ⲇⲓⲡⲛⲟⲩ ⲥⲟⲩ" }
  hymn: true
  source: 7tunes:Pascha/Thursday/ThursdayDay/Liturgy/ToZipno
  rows:
    - { speaker: people, from: 1, de: "An deinem geheimnisvollen Mahl lass mich heute teilhaben, o Sohn Gottes. Denn ich will das Geheimnis nicht deinen Feinden verraten und dir keinen Kuss geben wie Judas, sondern wie der Schächer bekenne ich dir: Gedenke meiner, o Herr, in deinem Reich." }
