common/psalm-response:
  rows:
    - choose:
        - { include: feasts/responses/psalm/nayrouz, inline: true, when: nayrouz-season }
        - { include: feasts/responses/psalm/cross, inline: true, when: cross }
        - { include: feasts/responses/psalm/nativity, inline: true, when: verses-of-nativity }
        - { include: feasts/responses/psalm/circumcision, inline: true, when: circumcision }
        - { include: feasts/responses/psalm/theophany, inline: true, when: verses-of-theophany }
        - { include: feasts/responses/psalm/cana, inline: true, when: cana }
        - { include: feasts/responses/psalm/presentation, inline: true, when: presentation }
        - { include: feasts/responses/psalm/annunciation, inline: true, when: annunciation }
        - { include: feasts/responses/psalm/palm-sunday, inline: true, when: palm-sunday }
        - { include: feasts/responses/psalm/resurrection, inline: true, when: verses-of-resurrection }
        - { include: feasts/responses/psalm/entry-egypt, inline: true, when: verses-of-entry-egypt }
        - { include: feasts/responses/psalm/ascension, inline: true, when: verses-of-ascension }
        - { include: feasts/responses/psalm/pentecost, inline: true, when: pentecost }
        - { include: feasts/responses/psalm/transfiguration, inline: true, when: transfiguration }
        - { include: feasts/responses/psalm/monthly-29th, inline: true, when: verses-of-the-29th }
        - { include: feasts/responses/psalm/annual, inline: true }

common/psalm-trailer:
  rows:
    - { include: euchologion/incense/trailers/vespers, when: in:vespers, open: never }
    - { include: euchologion/incense/trailers/matins, when: in:matins, open: never }
    - { include: euchologion/incense/trailers/st-mary, when: verses-of-st-mary }
    - { include: euchologion/incense/trailers/bishops, when: bishop }

euchologion/incense/trailers/vespers:
  title: { de: "Nachvers zum Psalm am Abend", ar: "طواف مزمور عشية", en: "Psalm trailer of Vespers" }
  source: 7tunes:RaisingOfIncense/PsalmTrailers/VespersTrailer
  rows:
    - { speaker: reader, copFrom: 1, arFrom: "1@4-", de: "O Herr, ich habe zu dir gerufen, erhöre mich. Achte auf die Stimme meines Flehens, wenn ich zu dir rufe." }
    - { from: 2, de: "Mein Gebet steige auf vor dir wie Weihrauch; das Erheben meiner Hände ist ein Abendopfer. Halleluja." }

euchologion/incense/trailers/matins:
  title: { de: "Nachvers zum Psalm am Morgen", ar: "طواف مزمور باكر", en: "Psalm trailer of Matins" }
  source: 7tunes:RaisingOfIncense/PsalmTrailers/MatinsTrailer
  rows:
    - { speaker: reader, copFrom: 1, arFrom: "1@3-", de: "Gott sei uns barmherzig und segne uns, er zeige uns sein Angesicht und erbarme sich unser," }
    - { from: 2, de: "damit man auf Erden deinen Weg erkenne und unter allen Völkern dein Heil. Halleluja." }

euchologion/incense/trailers/st-mary:
  title: { de: "Nachvers zum Psalm für die heilige Maria", ar: "طواف المزمور للسيدة العذراء", en: "Psalm trailer for St Mary" }
  source: 7tunes:RaisingOfIncense/PsalmTrailers/MaryFastTrailer
  rows:
    - { speaker: reader, from: 1, de: "Höre, meine Tochter, sieh her und neige dein Ohr. Vergiss dein Volk und das ganze Haus deines Vaters," }
    - { from: 2, de: "denn der König hat nach deiner Schönheit verlangt; er ist ja dein Herr. Halleluja." }

euchologion/incense/trailers/bishops:
  title: { de: "Nachvers zum Psalm vor dem Papst oder einem Bischof", ar: "طواف المزمور في حضور البابا أو الأسقف", en: "Psalm trailer before the Pope or a bishop", cop: "Ⲙⲁⲣⲟⲩϭⲁⲥϥ" }
  source: 7tunes:RaisingOfIncense/PsalmTrailers/BishopPsalmTrailer
  rows:
    - { speaker: reader, from: 1-2, de: "Sie sollen ihn erheben in der Gemeinde seines Volkes und ihn preisen auf dem Sitz der Ältesten," }
    - { from: 3, de: "denn er hat die Geschlechter wie Schafherden gemacht. Die Aufrichtigen werden es sehen und sich freuen." }
    - { from: 4-5, de: "Der Herr hat geschworen, und es wird ihn nicht reuen: „Du bist Priester in Ewigkeit nach der Ordnung Melchisedeks.“" }
    - { from: 6, de: "Der Herr ist zu deiner Rechten, unser heiliger Vater und Patriarch, Papst Anba {pope},", fix: { cop: { "ⲡⲁⲧⲓⲁⲣⲭⲓⲥ": "ⲡⲁⲧⲣⲓⲁⲣⲭⲏⲥ" } } }
    - { de: "und {fathers:nom}.", cop: "ⲛⲉⲙ {fathers}.", ar: "و{fathers:acc}." }
    - { from: 16, de: "Der Herr bewahre euer Leben.", fix: { ar: { ")ا": "." } } }
