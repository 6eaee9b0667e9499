agpeya/vespers:
  title: { de: "Abendgebet", ar: "صلاة الغروب", en: "Vespers" }
  rows:
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/vespers/beginning
    - include: agpeya/psalms/116
    - include: agpeya/psalms/117
    - include: agpeya/psalms/119
    - include: agpeya/psalms/120
    - include: agpeya/psalms/121
    - include: agpeya/psalms/122
    - include: agpeya/psalms/123
    - include: agpeya/psalms/124
    - include: agpeya/psalms/125
    - include: agpeya/psalms/126
    - include: agpeya/psalms/127
    - include: agpeya/psalms/128
    - include: agpeya/vespers/gospel
    - include: agpeya/vespers/troparia
    - include: agpeya/lord-have-mercy
    - include: agpeya/vespers/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/vespers/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:vespers_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den abendlichen Lobpreis des gesegneten Tages bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben.", fix: { ar: { "والهي": "وإلهي" } } }
    - include: agpeya/from-the-psalms

agpeya/vespers/gospel:
  title: { de: "Evangelium: Lukas 4,38–41", ar: "الإنجيل: لوقا ٤: ٣٨–٤١", en: "Gospel: Luke 4:38–41" }
  source: agpeya:vespers_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Lukas, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: Luke.4.38, arFrom: 3@1-15 }
    - { verse: Luke.4.39, arFrom: 3@16-25 }
    - { verse: Luke.4.40, arFrom: 3@26-48 }
    - { verse: Luke.4.41, arFrom: 3@49-73 }
    - include: agpeya/after-the-gospel

agpeya/vespers/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:vespers_pieces
  skip: { rubric: 4 }
  rows:
    - { from: 1@1-16, de: "Wenn der Gerechte nur mit Mühe gerettet wird, wo soll dann ich Sünder erscheinen? Die Last und die Hitze des Tages habe ich in meiner menschlichen Schwachheit nicht ertragen." }
    - { from: 1@17-27, de: "Du aber, barmherziger Gott, zähle mich zu den Arbeitern der elften Stunde." }
    - { from: 1@28-42, de: "Denn siehe, in Schuld wurde ich empfangen, und in Sünden hat mich meine Mutter geboren. So wage ich nicht, zur Höhe des Himmels aufzublicken," }
    - { from: 1@43-57, de: "doch ich vertraue auf den Reichtum deines Erbarmens und deiner Menschenliebe und rufe: O Gott, vergib mir Sünder und erbarme dich meiner." }
    - include: agpeya/glory-be
    - { from: 2@1-18, de: "Eile, o Erlöser, mir die väterlichen Arme zu öffnen. Denn ich habe mein Leben in Lüsten und Begierden vertan, und der Tag ist mir vergangen und dahin." }
    - { from: 2@19-33, de: "Nun vertraue ich auf den unerschöpflichen Reichtum deiner Barmherzigkeit. Verlass nicht ein demütiges Herz, das deines Erbarmens bedarf." }
    - { from: 2@34-55, de: "Denn zu dir rufe ich, o Herr, in Demut: Vater, ich habe gesündigt gegen den Himmel und vor dir und bin nicht würdig, dein Sohn zu heißen; mache mich zu einem deiner Tagelöhner." }
    - include: agpeya/now-and-ever
    - { from: 3@1-14, de: "Jedes Unrecht habe ich mit Fleiß und Eifer getan, jede Sünde mit Verlangen und Mühe begangen, und jede Strafe und jedes Urteil habe ich verdient." }
    - { from: 3@15-31, de: "So bereite mir die Wege der Umkehr, o Herrin und Jungfrau. Zu dir flehe ich, dich bitte ich um Fürsprache, und dich rufe ich an, mir zu helfen, damit ich nicht zuschanden werde." }
    - { from: 3@32-44, de: "Wenn meine Seele sich von meinem Leib trennt, dann sei bei mir, vereitle den Anschlag der Feinde und verschließe die Pforten der Unterwelt," }
    - { from: 3@45-53, de: "damit sie meine Seele nicht verschlingen, o makellose Braut des wahren Bräutigams." }

agpeya/vespers/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:vespers_absolution
  rows:
    - { from: 1@1-23, de: "Wir danken dir, unser barmherziger König, denn du hast uns gewährt, diesen Tag in Frieden zu durchschreiten, hast uns dankbar zum Abend geführt und uns gewürdigt, das Licht bis zum Abend zu schauen." }
    - { from: 1@24-39, de: "O Gott, nimm diesen Lobpreis an, den wir dir jetzt dargebracht haben. Errette uns vor den Listen des Widersachers und mache alle Fallen zunichte, die er uns gestellt hat." }
    - { from: 1@40-58, de: "Schenke uns in der kommenden Nacht Frieden ohne Schmerz, ohne Unruhe, ohne Mühsal und ohne Trugbild, damit wir auch sie in Frieden und Keuschheit verbringen" }
    - { from: 1@59-72, de: "und aufstehen zu Lobgesängen und Gebeten und zu jeder Zeit und an jedem Ort deinen heiligen Namen in allem verherrlichen," }
    - { from: 1@73-90, de: "mit dem unbegreiflichen, anfanglosen Vater und dem lebenspendenden, dir wesensgleichen Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "والى": "وإلى" } } }
