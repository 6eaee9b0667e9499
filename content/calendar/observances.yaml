# The feasts, fasts and seasons. The names are model-written and unreviewed.
#
# rule: days separated by commas, optionally followed by "except" and more days. A day is written
#   17 Thout             Easter - 55              1 Mesra to 15 Mesra
#   every Friday         day 12 of every month    every day
#   holy-fifty           (the days of another entry)
# Days that move: Easter, Nativity (its first day), Nativity paramoun and Theophany paramoun (their
# first days), first Sunday of Kiahk. A span cannot run past the end of the Coptic year.
#
# rank: the lowest is named first. 1 to 5 have readings of their own, 6 is a feast of the saints,
# 7 a long fast, 8 a season, 9 the weekly fast, 10 a monthly commemoration.

# The seven major feasts of the Lord

- id: annunciation
  type: feast
  rank: 2
  rule: 29 Baramhat except Easter - 9 to Easter + 1
  names:
    de: Fest der Verkündigung
    ar: عيد البشارة
    en: Feast of the Annunciation
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲡⲓϩⲓϣⲉⲛⲛⲟⲩϥⲓ

- id: nativity
  type: feast
  rank: 2
  rule: Nativity to 29 Kiahk
  names:
    de: Fest der Geburt Christi
    ar: عيد الميلاد المجيد
    en: Feast of the Nativity
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲡⲓϫⲓⲛⲙⲓⲥⲓ

- id: theophany
  type: feast
  rank: 2
  rule: 11 Tobe
  names:
    de: Fest der Theophanie
    ar: عيد الغطاس المجيد
    en: Feast of the Theophany
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ϯⲑⲉⲟ̀ⲫⲁⲛⲓⲁ

- id: palm-sunday
  type: feast
  rank: 1
  rule: Easter - 7
  names:
    de: Palmsonntag
    ar: أحد الشعانين
    en: Palm Sunday
    cop: Ϯⲕⲩⲣⲓⲁⲕⲏ ⲛ̀ⲧⲉ ⲛⲓⲃⲁⲓ

- id: resurrection
  type: feast
  rank: 1
  rule: Easter
  names:
    de: Fest der Auferstehung
    ar: عيد القيامة المجيد
    en: Feast of the Resurrection
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ϯⲁ̀ⲛⲁⲥⲧⲁⲥⲓⲥ

- id: ascension
  type: feast
  rank: 1
  rule: Easter + 39
  names:
    de: Christi Himmelfahrt
    ar: عيد الصعود
    en: Feast of the Ascension
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ϯⲁ̀ⲛⲁⲗⲩⲙⲯⲓⲥ

- id: pentecost
  type: feast
  rank: 1
  rule: Easter + 49
  names:
    de: Pfingsten
    ar: عيد العنصرة
    en: Feast of Pentecost
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ϯⲡⲉⲛⲧⲏⲕⲟⲥⲧⲏ

# The seven minor feasts of the Lord

- id: circumcision
  type: feast
  rank: 4
  rule: 6 Tobe
  names:
    de: Fest der Beschneidung
    ar: عيد الختان
    en: Feast of the Circumcision
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲡⲓⲥⲉⲃⲓ

- id: cana
  type: feast
  rank: 4
  rule: 13 Tobe
  names:
    de: Hochzeit zu Kana
    ar: عيد عرس قانا الجليل
    en: Wedding at Cana
    cop: Ⲡⲓϩⲟⲡ ⲛ̀ⲧⲉ ⲧ̀Ⲕⲁⲛⲁ

- id: presentation
  type: feast
  rank: 4
  rule: 8 Amshir
  names:
    de: Darstellung des Herrn im Tempel
    ar: عيد دخول السيد المسيح الهيكل
    en: Presentation in the Temple
    cop: Ⲡ̀ϫⲓⲛⲓ̀ ⲙ̀Ⲡ̀ϭⲟⲓⲥ ⲉ̀ⲡⲓⲉⲣⲫⲉⲓ

- id: covenant-thursday
  type: feast
  rank: 1
  rule: Easter - 3
  names:
    de: Gründonnerstag
    ar: خميس العهد
    en: Covenant Thursday
    cop: Ⲡⲓⲉ̀ϩⲟⲟⲩ ⲛ̀ⲧⲉ ϯⲇⲓⲁⲑⲏⲕⲏ

- id: thomas-sunday
  type: feast
  rank: 5
  rule: Easter + 7
  names:
    de: Thomassonntag
    ar: أحد توما
    en: Thomas Sunday
    cop: Ϯⲕⲩⲣⲓⲁⲕⲏ ⲛ̀ⲧⲉ Ⲑⲱⲙⲁⲥ

- id: entry-egypt
  type: feast
  rank: 4
  rule: 24 Bashans
  names:
    de: Einzug des Herrn in Ägypten
    ar: عيد دخول السيد المسيح أرض مصر
    en: Entry of the Lord into Egypt
    cop: Ⲡ̀ϫⲓⲛⲓ̀ ⲙ̀Ⲡ̀ϭⲟⲓⲥ ⲉ̀Ⲭⲏⲙⲓ

- id: transfiguration
  type: feast
  rank: 4
  rule: 13 Mesra
  names:
    de: Fest der Verklärung
    ar: عيد التجلي
    en: Feast of the Transfiguration
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ϯⲙⲉⲧⲁⲙⲟⲣⲫⲱⲥⲓⲥ

# Kept like feasts of the Lord

- id: nayrouz
  type: feast
  rank: 4
  rule: 1 Thout
  names:
    de: Nairuz (koptisches Neujahr)
    ar: عيد النيروز
    en: Nayrouz (Coptic New Year)
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲡⲓⲭ̀ⲗⲟⲙ ⲛ̀ⲧⲉ ϯⲣⲟⲙⲡⲓ

- id: cross
  type: feast
  rank: 4
  rule: 17 Thout to 19 Thout, 10 Baramhat
  names:
    de: Fest des Kreuzes
    ar: عيد الصليب
    en: Feast of the Cross
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲡⲓⲥ̀ⲧⲁⲩⲣⲟⲥ

# Days attached to a feast or a fast

- id: nativity-paramoun
  type: fast
  rank: 3
  rule: Nativity paramoun to Nativity - 1
  names:
    de: Paramun der Geburt Christi
    ar: برامون الميلاد
    en: Paramoun of the Nativity
    cop: Ϯⲡⲁⲣⲁⲙⲟⲛⲏ ⲛ̀ⲧⲉ ⲡⲓϫⲓⲛⲙⲓⲥⲓ

- id: theophany-paramoun
  type: fast
  rank: 3
  rule: Theophany paramoun to 10 Tobe
  names:
    de: Paramun der Theophanie
    ar: برامون الغطاس
    en: Paramoun of the Theophany
    cop: Ϯⲡⲁⲣⲁⲙⲟⲛⲏ ⲛ̀ⲧⲉ ϯⲑⲉⲟ̀ⲫⲁⲛⲓⲁ

- id: nativity-second-day
  type: feast
  rank: 4
  rule: 30 Kiahk
  names:
    de: Zweiter Tag des Geburtsfestes
    ar: ثاني أيام عيد الميلاد
    en: Second Day of the Nativity
    cop: Ⲡⲓⲉ̀ϩⲟⲟⲩ ⲙ̀ⲙⲁϩⲃ̅ ⲛ̀ⲧⲉ ⲡⲓϫⲓⲛⲙⲓⲥⲓ

- id: theophany-second-day
  type: feast
  rank: 4
  rule: 12 Tobe
  names:
    de: Zweiter Tag der Theophanie
    ar: ثاني أيام عيد الغطاس
    en: Second Day of the Theophany
    cop: Ⲡⲓⲉ̀ϩⲟⲟⲩ ⲙ̀ⲙⲁϩⲃ̅ ⲛ̀ⲧⲉ ϯⲑⲉⲟ̀ⲫⲁⲛⲓⲁ

- id: jonah-feast
  type: feast
  rank: 5
  rule: Easter - 66
  names:
    de: Jonafest
    ar: فصح يونان
    en: Feast of Jonah
    cop: Ⲡⲓⲡⲁⲥⲭⲁ ⲛ̀ⲧⲉ Ⲓⲱⲛⲁ

- id: lent-last-friday
  type: fast
  rank: 1
  rule: Easter - 9
  names:
    de: Letzter Freitag der Großen Fastenzeit
    ar: جمعة ختام الصوم
    en: Last Friday of Great Lent
    cop: Ⲡ̀ϫⲱⲕ ⲛ̀ⲧⲉ ϯⲛⲏⲥⲧⲓⲁ

- id: lazarus-saturday
  type: feast
  rank: 1
  rule: Easter - 8
  names:
    de: Lazarussamstag
    ar: سبت لعازر
    en: Lazarus Saturday
    cop: Ⲡⲓⲥⲁⲃⲃⲁⲧⲟⲛ ⲛ̀ⲧⲉ Ⲗⲁⲍⲁⲣⲟⲥ

- id: holy-monday
  type: fast
  rank: 1
  rule: Easter - 6
  names:
    de: Karmontag
    ar: اثنين البصخة
    en: Holy Monday
    cop: Ⲡⲓⲥ̀ⲛⲁⲩ ⲛ̀ⲧⲉ ⲡⲓⲡⲁⲥⲭⲁ

- id: holy-tuesday
  type: fast
  rank: 1
  rule: Easter - 5
  names:
    de: Kardienstag
    ar: ثلاثاء البصخة
    en: Holy Tuesday
    cop: Ⲡⲓϣⲟⲙⲧ ⲛ̀ⲧⲉ ⲡⲓⲡⲁⲥⲭⲁ

- id: holy-wednesday
  type: fast
  rank: 1
  rule: Easter - 4
  names:
    de: Karmittwoch
    ar: أربعاء البصخة
    en: Holy Wednesday
    cop: Ⲡⲓϥ̀ⲧⲟⲟⲩ ⲛ̀ⲧⲉ ⲡⲓⲡⲁⲥⲭⲁ

- id: good-friday
  type: fast
  rank: 1
  rule: Easter - 2
  names:
    de: Karfreitag
    ar: الجمعة العظيمة
    en: Good Friday
    cop: Ϯⲛⲓϣϯ ⲙ̀ⲡⲁⲣⲁⲥⲕⲉⲩⲏ

- id: bright-saturday
  type: fast
  rank: 1
  rule: Easter - 1
  names:
    de: Samstag des Lichts
    ar: سبت النور
    en: Bright Saturday
    cop: Ⲡⲓⲥⲁⲃⲃⲁⲧⲟⲛ ⲛ̀ⲧⲉ ⲡⲓⲟⲩⲱⲓⲛⲓ

# St Mary and the saints

- id: mary-annunciation
  type: feast
  rank: 6
  rule: 7 Mesra
  names:
    de: Verkündigung der Geburt Mariens
    ar: البشارة بميلاد السيدة العذراء
    en: Annunciation of St Mary’s Birth
    cop: Ⲡⲓϩⲓϣⲉⲛⲛⲟⲩϥⲓ ⲛ̀ⲧⲉ ⲡ̀ϫⲓⲛⲙⲓⲥⲓ ⲙ̀Ⲙⲁⲣⲓⲁ

- id: mary-birth
  type: feast
  rank: 6
  rule: 1 Bashans
  names:
    de: Geburt der heiligen Maria
    ar: عيد ميلاد السيدة العذراء
    en: Birth of St Mary
    cop: Ⲡ̀ϫⲓⲛⲙⲓⲥⲓ ⲛ̀ϯⲡⲁⲣⲑⲉⲛⲟⲥ Ⲙⲁⲣⲓⲁ

- id: mary-entry
  type: feast
  rank: 6
  rule: 3 Kiahk
  names:
    de: Einzug der heiligen Maria in den Tempel
    ar: دخول السيدة العذراء الهيكل
    en: Entry of St Mary into the Temple
    cop: Ⲡ̀ϫⲓⲛⲓ̀ ⲙ̀Ⲙⲁⲣⲓⲁ ⲉ̀ⲡⲓⲉⲣⲫⲉⲓ

- id: dormition
  type: feast
  rank: 6
  rule: 21 Tobe
  names:
    de: Entschlafung der heiligen Maria
    ar: نياحة السيدة العذراء
    en: Dormition of St Mary
    cop: Ⲡ̀ϫⲓⲛⲙ̀ⲧⲟⲛ ⲛ̀ϯⲡⲁⲣⲑⲉⲛⲟⲥ Ⲙⲁⲣⲓⲁ

- id: assumption
  type: feast
  rank: 6
  rule: 16 Mesra
  names:
    de: Aufnahme des Leibes der heiligen Maria
    ar: عيد صعود جسد السيدة العذراء
    en: Assumption of St Mary’s Body
    cop: Ϯⲁ̀ⲛⲁⲗⲩⲙⲯⲓⲥ ⲛ̀ⲧⲉ ⲡ̀ⲥⲱⲙⲁ ⲙ̀Ⲙⲁⲣⲓⲁ

- id: mary-philippi
  type: feast
  rank: 6
  rule: 21 Paone
  names:
    de: Weihe der Marienkirche in Philippi
    ar: تكريس كنيسة السيدة العذراء بفيلبي
    en: Consecration of St Mary’s Church at Philippi
    cop: Ϯⲉⲕⲕⲗⲏⲥⲓⲁ ⲛ̀ⲧⲉ Ⲙⲁⲣⲓⲁ ϧⲉⲛ Ⲫⲓⲗⲓⲡⲡⲟⲓⲥ

- id: mary-zeitoun
  type: feast
  rank: 6
  rule: 24 Baramhat
  names:
    de: Erscheinung der heiligen Maria in Zeitoun
    ar: ظهور السيدة العذراء بالزيتون
    en: Apparition of St Mary at Zeitoun
    cop: Ⲡ̀ϫⲓⲛⲟⲩⲱⲛϩ ⲙ̀Ⲙⲁⲣⲓⲁ ϧⲉⲛ Ⲍⲉⲓⲧⲟⲩⲛ

- id: apostles
  type: feast
  rank: 6
  rule: 5 Epep
  names:
    de: Fest der Apostel
    ar: عيد الرسل
    en: Feast of the Apostles
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲛⲓⲁ̀ⲡⲟⲥⲧⲟⲗⲟⲥ

- id: st-mark
  type: feast
  rank: 6
  rule: 30 Baramouda
  names:
    de: Fest des heiligen Markus
    ar: عيد استشهاد مار مرقس
    en: Feast of St Mark
    cop: Ⲡ̀ϣⲁⲓ ⲛ̀ⲧⲉ ⲡⲓⲁ̀ⲅⲓⲟⲥ Ⲙⲁⲣⲕⲟⲥ

# Monthly commemorations

- id: monthly-michael
  type: feast
  rank: 10
  rule: day 12 of every month
  names:
    de: Monatsgedenken des Erzengels Michael
    ar: التذكار الشهري لرئيس الملائكة ميخائيل
    en: Monthly Commemoration of Archangel Michael
    cop: Ⲡⲓⲉⲣⲫ̀ⲙⲉⲩⲓ̀ ⲛ̀ⲧⲉ Ⲙⲓⲭⲁⲏⲗ

- id: monthly-mary
  type: feast
  rank: 10
  rule: day 21 of every month
  names:
    de: Monatsgedenken der heiligen Maria
    ar: التذكار الشهري للسيدة العذراء
    en: Monthly Commemoration of St Mary
    cop: Ⲡⲓⲉⲣⲫ̀ⲙⲉⲩⲓ̀ ⲛ̀ⲧⲉ ϯⲑⲉⲟ̀ⲧⲟⲕⲟⲥ

- id: monthly-29th
  type: feast
  rank: 10
  rule: day 29 of every month except 29 Tobe, 29 Amshir, Easter - 9 to Easter + 1
  names:
    de: Gedenken der Verkündigung, Geburt und Auferstehung
    ar: تذكار البشارة والميلاد والقيامة
    en: Commemoration of the Annunciation, Nativity and Resurrection
    cop: Ⲡⲓⲉⲣⲫ̀ⲙⲉⲩⲓ̀ ⲛ̀ⲧⲉ ⲡⲓϩⲓϣⲉⲛⲛⲟⲩϥⲓ ⲛⲉⲙ ⲡⲓϫⲓⲛⲙⲓⲥⲓ ⲛⲉⲙ ϯⲁ̀ⲛⲁⲥⲧⲁⲥⲓⲥ

# Fasts

- id: nativity-fast
  type: fast
  rank: 7
  rule: 16 Hatur to Nativity - 1
  names:
    de: Weihnachtsfasten
    ar: صوم الميلاد
    en: Nativity Fast
    cop: Ϯⲛⲏⲥⲧⲓⲁ ⲛ̀ⲧⲉ ⲡⲓϫⲓⲛⲙⲓⲥⲓ

- id: jonah-fast
  type: fast
  rank: 7
  rule: Easter - 69 to Easter - 67
  names:
    de: Jonafasten
    ar: صوم يونان
    en: Jonah’s Fast
    cop: Ϯⲛⲏⲥⲧⲓⲁ ⲛ̀ⲧⲉ Ⲓⲱⲛⲁ

- id: great-lent
  type: fast
  rank: 7
  rule: Easter - 55 to Easter - 9
  names:
    de: Große Fastenzeit
    ar: الصوم الكبير
    en: Great Lent
    cop: Ϯⲛⲓϣϯ ⲛ̀ⲛⲏⲥⲧⲓⲁ

- id: pascha-fast
  type: fast
  rank: 7
  rule: Easter - 8 to Easter - 1
  names:
    de: Paschafasten
    ar: صوم البصخة
    en: Pascha Fast
    cop: Ϯⲛⲏⲥⲧⲓⲁ ⲛ̀ⲧⲉ ⲡⲓⲡⲁⲥⲭⲁ

- id: apostles-fast
  type: fast
  rank: 7
  rule: Easter + 50 to 4 Epep
  names:
    de: Apostelfasten
    ar: صوم الرسل
    en: Apostles’ Fast
    cop: Ϯⲛⲏⲥⲧⲓⲁ ⲛ̀ⲧⲉ ⲛⲓⲁ̀ⲡⲟⲥⲧⲟⲗⲟⲥ

- id: mary-fast
  type: fast
  rank: 7
  rule: 1 Mesra to 15 Mesra
  names:
    de: Marienfasten
    ar: صوم السيدة العذراء
    en: St Mary’s Fast
    cop: Ϯⲛⲏⲥⲧⲓⲁ ⲛ̀ⲧⲉ ϯⲡⲁⲣⲑⲉⲛⲟⲥ

- id: wednesday-friday-fast
  type: fast
  rank: 9
  rule: every Wednesday, every Friday except holy-fifty, nativity, theophany
  names:
    de: Mittwochs- und Freitagsfasten
    ar: صوم الأربعاء والجمعة
    en: Wednesday and Friday Fast
    cop: Ϯⲛⲏⲥⲧⲓⲁ ⲛ̀ⲧⲉ ⲡⲓϥ̀ⲧⲟⲟⲩ ⲛⲉⲙ ϯⲡⲁⲣⲁⲥⲕⲉⲩⲏ

# Seasons

- id: nayrouz-season
  type: season
  rank: 8
  rule: 1 Thout to 16 Thout
  names:
    de: Nairuz-Zeit
    ar: أيام النيروز
    en: Season of Nayrouz
    cop: Ⲛⲓⲉ̀ϩⲟⲟⲩ ⲛ̀ⲧⲉ ⲡⲓⲭ̀ⲗⲟⲙ ⲛ̀ⲧⲉ ϯⲣⲟⲙⲡⲓ

- id: kiahk-season
  type: season
  rank: 8
  rule: 1 Kiahk to Nativity paramoun - 1, first Sunday of Kiahk
  names:
    de: Kiahk-Zeit
    ar: أيام كيهك
    en: Season of Kiahk
    cop: Ⲛⲓⲉ̀ϩⲟⲟⲩ ⲛ̀ⲧⲉ Ⲭⲟⲓⲁⲕ

- id: nativity-season
  type: season
  rank: 8
  rule: Nativity to 6 Tobe
  names:
    de: Weihnachtszeit
    ar: أيام الميلاد
    en: Season of the Nativity
    cop: Ⲛⲓⲉ̀ϩⲟⲟⲩ ⲛ̀ⲧⲉ ⲡⲓϫⲓⲛⲙⲓⲥⲓ

- id: theophany-season
  type: season
  rank: 8
  rule: 11 Tobe to 13 Tobe
  names:
    de: Zeit der Theophanie
    ar: أيام الغطاس
    en: Season of the Theophany
    cop: Ⲛⲓⲉ̀ϩⲟⲟⲩ ⲛ̀ⲧⲉ ϯⲑⲉⲟ̀ⲫⲁⲛⲓⲁ

- id: holy-week
  type: season
  rank: 8
  rule: Easter - 6 to Easter - 1
  names:
    de: Karwoche
    ar: أسبوع الآلام
    en: Holy Week
    cop: Ⲡⲓⲡⲁⲥⲭⲁ ⲉⲑⲟⲩⲁⲃ

- id: holy-fifty
  type: season
  rank: 8
  rule: Easter to Easter + 49
  names:
    de: Heilige Fünfzig Tage
    ar: الخماسين المقدسة
    en: Holy Fifty Days
    cop: Ⲡⲓⲧⲉⲟⲩⲓ ⲛ̀ⲉ̀ϩⲟⲟⲩ ⲉⲑⲟⲩⲁⲃ

- id: annual-season
  type: season
  rank: 8
  rule: >-
    every day except nayrouz-season, kiahk-season, nativity-season, theophany-season, holy-week,
    holy-fifty, nativity-fast, jonah-fast, great-lent, pascha-fast, apostles-fast, mary-fast
  names:
    de: Jahreskreis
    ar: الأيام السنوية
    en: Annual Season
    cop: Ⲛⲓⲉ̀ϩⲟⲟⲩ ⲛ̀ⲧⲉ ϯⲣⲟⲙⲡⲓ
