# The communion and the dismissal, in all three Liturgies.

euchologion/distribution:
  title: { de: "Die Kommunion", ar: "التوزيع", en: "The distribution of the Holy Mysteries" }
  source: "coptish:liturgy-st-basil/04-the-distribution-of-the-holy-mysteries/02-psalm-150"
  skip: { duplicate: "2-18" }
  rows:
    - { speaker: people, from: 1, de: "Ehre sei dir, o Herr, Ehre sei dir." }
    - include: euchologion/distribution/before-communion
    - include: euchologion/distribution/giving
    - include: common/psalm-150
    - include: common/communion-hymns
    - { include: euchologion/distribution/our-redeemer, open: never }
    - include: euchologion/distribution/thanksgiving
    - include: euchologion/distribution/laying-on-of-hands
    - include: euchologion/distribution/dismissal

euchologion/distribution/before-communion:
  title: { de: "Stille Gebete vor der Kommunion", ar: "صلوات سرية قبل التناول", en: "Silent prayers before communion" }
  source: "copticio:liturgy/prayers-before-distribution"
  rows:
    - { speaker: priest, silent: true, from: 1, de: "Mache uns alle würdig, o unser Gebieter, deinen heiligen Leib und dein kostbares Blut zu empfangen, zur Reinigung unserer Seelen, unserer Leiber und unseres Geistes und zur Vergebung unserer Sünden und Vergehen, damit wir ein Leib und ein Geist mit dir werden.", fix: { ar: { "وطهارة": "طهارة" } } }
    - { silent: true, from: 2, de: "Ehre sei dir mit deinem guten Vater und dem Heiligen Geist in Ewigkeit. Amen." }
    - { silent: true, from: 3, de: "Löse, vergib und verzeih uns, o Gott, unsere Verfehlungen, die wir willentlich und die wir unwillentlich begangen haben, die wir wissentlich und die wir unwissentlich begangen haben, die verborgenen und die offenbaren. O Herr, vergib sie uns um deines heiligen Namens willen, der über uns ausgerufen ist." }
    - { silent: true, from: 4, de: "Nach deinem Erbarmen, o Herr, und nicht nach unseren Sünden." }
    - { silent: true, from: 5, de: "Du Fürst des Lebens und König der Zeiten, Wort Gottes, des Vaters, unser Herr, Gott und Erlöser Jesus Christus," }
    - { silent: true, from: 6, de: "du wahres Brot, das vom Himmel herabgekommen ist und denen das Leben gibt, die davon empfangen:" }
    - { silent: true, from: 7, de: "Mache uns würdig, deinen heiligen Leib und dein kostbares Blut zu empfangen, ohne dem Gericht zu verfallen." }
    - { silent: true, from: 8, de: "Der Empfang deiner heiligen Geheimnisse mache uns eins mit dir bis ans Ende. Segne uns.", fix: { ar: { "وليصبرنا": "وليصيّرنا" } } }
    - { silent: true, from: 9, de: "Du bist der Sohn Gottes. Dir sei die Herrlichkeit mit ihm und dem lebenspendenden Heiligen Geist in Ewigkeit. Amen." }
    - { silent: true, from: 10, de: "Vater unser …" }
    - { silent: true, from: 11, de: "O unser Herr Jesus Christus, mache uns würdig, deinen heiligen Leib und dein kostbares Blut zu empfangen," }
    - { silent: true, from: 12, de: "und lass uns den Empfang nicht zum Gericht werden." }
    - { silent: true, from: 13, de: "Sondern wie du zu deinen heiligen Jüngern gesagt hast: „Nehmt von meinem Leib und meinem Blut zur Vergebung eurer Sünden“," }
    - { silent: true, from: 14, de: "so lass auch uns durch deine lebenspendenden Geheimnisse Gemeinschaft haben mit deinen heiligen Jüngern," }
    - { silent: true, from: 15, de: "damit wir die Vergebung unserer Sünden empfangen, die Verzeihung unserer Vergehen, die Reinigung unserer Seelen, unserer Leiber und unseres Geistes und Festigkeit im rechten Glauben an deinen heiligen Namen bis zum letzten Atemzug," }
    - { silent: true, from: 16, de: "durch die Bitten der heiligen Herrin Maria und aller deiner Heiligen. Amen." }

euchologion/distribution/giving:
  source: "coptish:liturgy-st-basil/04-the-distribution-of-the-holy-mysteries/01-introduction"
  rows:
    - { rubric: { de: "Der Priester segnet das Volk mit der Patene.", en: "The priest blesses the people with the paten.", ar: "يبارك الكاهن الشعب بالصينية." } }
    - { speaker: priest, from: 1, de: "Das Heilige den Heiligen." }
    - { from: 2, de: "Gepriesen sei der Herr Jesus Christus, der Sohn Gottes. Die Heiligung ist der Heilige Geist. Amen." }
    - { speaker: deacon, from: 3, de: "Gepriesen sei, der da kommt im Namen des Herrn.", fix: { ar: { "رب N.": "الرب" } } }
    - { speaker: priest, from: 4, de: "Heiliger Leib und kostbares, wahres Blut Jesu Christi, des Sohnes unseres Gottes. Amen." }
    - { rubric: { de: "Während die Gläubigen den Leib und das Blut empfangen, wird gesungen.", en: "The hymns are sung while the faithful receive the Body and the Blood.", ar: "تُرتَّل الألحان بينما يتناول المؤمنون الجسد والدم." } }

euchologion/distribution/our-redeemer:
  title: { de: "Unser Erlöser hat uns gerufen", ar: "إن فادينا دعانا", en: "Our Redeemer has called us" }
  source: "coptish:liturgy-st-basil/04-the-distribution-of-the-holy-mysteries/04-our-savior-called-upon-us"
  hymn: true
  rows:
    - { speaker: people, from: 1, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 2, de: "Er nahm das Brot und segnete es, dann dankte er. „Dies ist mein Leib, esst ihn“, so sprach er und brach es." }
    - { from: 3, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 4, de: "Er reichte den Kelch und sprach: „Dies ist ein Bund zum Leben. Dies ist mein Blut, für euch vergossen; es vergibt die Schuld der Sünder.“" }
    - { from: 5, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 6, de: "Es ist das himmlische Manna; es zu essen gibt den Menschen Leben. Es erfüllt die Seele mit Leben, mit Vollkommenheit und Frieden." }
    - { from: 7, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 8, de: "Seht die himmlische Speise, den kostbaren Leib des Erlösers; und das reine Blut wird gegeben gegen die Mächte der Unterwelt." }
    - { from: 9, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 10, de: "Das Erbarmen des Herrn kommt zur Vollendung in diesem wunderbaren Geheimnis, und darin begegnet die Seele ihrem Herrn, dem geliebten Erlöser." }
    - { from: 11, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 12, de: "O welch großes Geheimnis voll Hoheit und Glanz! Es übersteigt den Verstand aller Menschen und die Einsicht der Himmlischen." }
    - { from: 13, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 14, de: "Alles, was Leben hat, und die Heere der Engel beugen sich allesamt vor ihm in Ehrfurcht und Anbetung." }
    - { from: 15, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 16, de: "Unser Herr, der Herr der Gaben, dem die große Herrlichkeit gehört, ist mir nun immer nahe und wohnt in meinem Herzen." }
    - { from: 17, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 18, de: "Darüber freut sich die Seele, und die Eintracht wird vollkommen. Sooft ich mich ihm nahe, mehrt er meine Sehnsucht nach ihm.", fix: { ar: { "منوت": "دنوت" } } }
    - { from: 19, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 20, de: "Ich trinke das Geheimnis des Geliebten, denn er ist mir der beste Arzt. Er ist die Arznei für meine Seele, und durch ihn schwindet der Kummer." }
    - { from: 21, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 22, de: "Von ihm nährt sich mein Herz, und die Hoffnung erstarkt. Durch ihn wächst der Glaube zusammen mit meiner Liebe." }
    - { from: 23, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 24, de: "Das Böse flieht, wenn ich ihm nahe bin, und ebenso fliehen von mir die Trauer und die Schmerzen." }
    - { from: 25, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 26, de: "Wir fürchten den Tod nicht, nein, auch keine Bedrängnis. Vor ihm erschrecken die Sünden, und durch ihn wird die Schuld getilgt." }
    - { from: 27, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }
    - { from: 28, de: "Er ist das Unterpfand des Heils. In ihm liegt ein Schatz des Friedens, in ihm sind Schutz und Keuschheit und am Ende der Sieg." }
    - { from: 29, de: "Unser Erlöser hat uns gerufen, dass wir alle durch ihn leben, und gibt uns einen neuen Bund im Geheimnis seiner Liebe." }

euchologion/distribution/thanksgiving:
  title: { de: "Dankgebet nach der Kommunion", ar: "صلاة الشكر بعد التناول", en: "Thanksgiving after communion" }
  source: "copticio:liturgy/thanksgiving-after-communion"
  rows:
    - { rubric: { de: "Dieses und das nächste Gebet stehen hier in der Fassung der Basiliusliturgie.", en: "This prayer and the next are given as the Liturgy of St Basil has them.", ar: "هذه الصلاة والتي تليها بحسب القداس الباسيلي." } }
    - { speaker: priest, silent: true, from: 1, de: "Unser Mund ist voll Freude und unsere Zunge voll Jubel, weil wir deine unsterblichen Geheimnisse empfangen haben, o Herr." }
    - { silent: true, from: 2, de: "Denn was kein Auge gesehen und kein Ohr gehört hat und was in keines Menschen Herz aufgestiegen ist," }
    - { silent: true, from: 3, de: "was du, o Gott, denen bereitet hast, die deinen heiligen Namen lieben, das hast du den kleinen Kindern deiner heiligen Kirche offenbart." }
    - { silent: true, from: 4, de: "Ja, Vater, so hat es dir wohlgefallen, denn du bist barmherzig." }
    - { silent: true, from: 5, de: "Und zu dir senden wir die Herrlichkeit und die Ehre empor, Vater und Sohn und Heiliger Geist," }
    - { silent: true, from: 6, de: "jetzt und allezeit und in alle Ewigkeit. Amen." }

euchologion/distribution/laying-on-of-hands:
  title: { de: "Gebet der Verneigung nach der Kommunion", ar: "صلاة الخضوع بعد التناول", en: "Prayer of submission after communion" }
  source: "copticio:liturgy/prayer-of-submission"
  rows:
    - { speaker: priest, silent: true, from: 1, de: "Deine Knechte, o Herr, die dir dienen, deinen heiligen Namen anrufen und ihr Haupt vor dir neigen:" }
    - { silent: true, from: 2, de: "Wohne in ihnen, o Herr, wandle unter ihnen und hilf ihnen bei jedem guten Werk." }
    - { silent: true, from: 3, de: "Richte ihr Herz auf aus jedem bösen, irdischen Gedanken." }
    - { silent: true, from: 4, de: "Gib ihnen, dass sie leben, auf das sinnen, was den Lebenden gehört, und verstehen, was dein ist," }
    - { silent: true, from: 5, de: "durch deinen einziggeborenen Sohn, unseren Herrn, Gott und Erlöser Jesus Christus," }
    - { silent: true, from: 6, de: "zu dem wir und dein ganzes Volk rufen und sprechen: „Erbarme dich unser, o Gott, unser Erlöser.“" }

euchologion/distribution/dismissal:
  title: { de: "Die Entlassung", ar: "التسريح", en: "The dismissal" }
  rows:
    - { rubric: { de: "Der Priester reinigt die Gefäße, entlässt den Engel des Opfers und besprengt das Volk mit Wasser.", en: "The priest cleanses the vessels, dismisses the angel of the sacrifice and sprinkles the people with water.", ar: "يغسل الكاهن الأواني، ويصرف ملاك الذبيحة، ويرش الشعب بالماء." } }
    - { lacking: { de: "Das Gebet zur Entlassung des Engels des Opfers", en: "The prayer that dismisses the angel of the sacrifice", ar: "صلاة صرف ملاك الذبيحة" } }
    - { include: common/concluding-hymn, when: not lenten-weekday-hymns }
    - include: common/short-blessing
