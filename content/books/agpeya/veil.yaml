agpeya/veil:
  title: { de: "Vorhanggebet", ar: "صلاة الستار", en: "Prayer of the Veil" }
  rows:
    - { rubric: { de: "Dieses Gebet verrichten die Mönche zwischen Nachtgebet und Mitternachtsgebet.", en: "Monks pray this hour between Compline and Midnight.", ar: "يصلي الرهبان هذه الصلاة بين صلاة النوم وصلاة نصف الليل." } }
    - include: agpeya/opening
    - include: agpeya/thanksgiving
    - include: common/psalm-51
    - include: agpeya/veil/beginning
    - include: agpeya/psalms/4
    - include: agpeya/psalms/6
    - include: agpeya/psalms/12
    - include: agpeya/psalms/15
    - include: agpeya/psalms/24
    - include: agpeya/psalms/26
    - include: agpeya/psalms/66
    - include: agpeya/psalms/69
    - include: agpeya/psalms/22
    - include: agpeya/psalms/29
    - include: agpeya/psalms/42
    - include: agpeya/psalms/56
    - include: agpeya/psalms/85
    - include: agpeya/psalms/90
    - include: agpeya/psalms/96
    - include: agpeya/psalms/109
    - include: agpeya/psalms/114
    - include: agpeya/psalms/115
    - include: agpeya/psalms/120
    - include: agpeya/psalms/128
    - include: agpeya/psalms/129
    - include: agpeya/psalms/130
    - include: agpeya/psalms/131
    - include: agpeya/psalms/132
    - include: agpeya/psalms/133
    - include: agpeya/psalms/136
    - include: agpeya/psalms/140
    - include: agpeya/psalms/145
    - include: agpeya/veil/psalm-118
    - include: agpeya/veil/gospel
    - include: agpeya/veil/troparia
    - include: agpeya/trisagion-and-creed
    - include: agpeya/lord-have-mercy
    - include: agpeya/veil/absolution
    - include: agpeya/conclusion
    - include: agpeya/our-father

agpeya/veil/beginning:
  title: { de: "Beginn des Gebets", ar: "بدء الصلاة", en: "Beginning of the prayer" }
  source: agpeya:viel_start
  skip: { duplicate: 2 }
  rows:
    - { from: 1, de: "Den Lobpreis des Vorhangs bringe ich Christus dar, meinem König und meinem Gott, und bitte ihn, mir meine Sünden zu vergeben." }
    - include: agpeya/from-the-psalms

agpeya/veil/psalm-118:
  title: { de: "Aus Psalm 118 (119)", ar: "من المزمور ١١٨ (١١٩)", en: "From Psalm 118 (119)" }
  rows:
    - include: agpeya/psalms/118/part-20
    - include: agpeya/psalms/118/part-21
    - include: agpeya/psalms/118/part-22

agpeya/veil/gospel:
  title: { de: "Evangelium: Johannes 6,15–23", ar: "الإنجيل: يوحنا ٦: ١٥–٢٣", en: "Gospel: John 6:15–23" }
  source: agpeya:viel_gospel
  skip: { heading: 2 }
  rows:
    - { speaker: reader, from: 1, de: "Aus dem Evangelium unseres Lehrers Johannes, des Evangelisten. Sein Segen sei mit uns. Amen." }
    - { verse: John.6.15, arFrom: 3 }
    - { verse: John.6.16, arFrom: 4@1-7 }
    - { verse: John.6.17, arFrom: 4@8-27 }
    - { verse: John.6.18, arFrom: 4@28-33 }
    - { verse: John.6.19, arFrom: 4@34-50 }
    - { verse: John.6.20, arFrom: 4@51-56 }
    - { verse: John.6.21, arFrom: 4@57-72 }
    - { verse: John.6.22, arFrom: 5@1-32 }
    - { verse: John.6.23, arFrom: 5@33-47 }
    - include: agpeya/after-the-gospel

agpeya/veil/troparia:
  title: { de: "Troparien", ar: "القطع", en: "Troparia" }
  source: agpeya:viel_pieces
  rows:
    - { from: 1@1-24, de: "Herr, du weißt, wie wachsam meine Feinde sind, und die Schwachheit meiner Natur kennst du, mein Schöpfer. Siehe, ich lege meinen Geist in deine Hände. Bedecke mich mit den Flügeln deiner Güte, damit ich nicht zum Tod entschlafe.", fix: { ar: { "خالقي.لأني": "خالقي. لأني" } } }
    - { from: 1@25-38, de: "Erleuchte meine Augen durch die Größe deiner Worte und richte mich allezeit auf, dich zu verherrlichen; denn du allein bist gut und menschenliebend." }
    - include: agpeya/glory-be
    - { from: 2@1-16, de: "Herr, furchtbar ist dein Gericht, wenn die Menschen versammelt werden und die Engel dastehen, die Bücher geöffnet, die Taten aufgedeckt und die Gedanken geprüft werden." }
    - { from: 2@17-28, de: "Welches Urteil wird mich treffen, der ich in Sünden gefangen bin? Wer löscht mir die Flamme des Feuers?" }
    - { from: 2@29-41, de: "Wer erhellt meine Finsternis, wenn nicht du dich meiner erbarmst, o Herr? Denn du bist voll Mitleid mit den Menschen." }
    - include: agpeya/now-and-ever
    - { from: 3@1-11, de: "O Gottesgebärerin, weil wir auf dich vertrauen, werden wir nicht zuschanden, sondern gerettet." }
    - { from: 3@12-25, de: "Weil wir deine Hilfe und deine Vermittlung erlangt haben, du Reine und Vollkommene, fürchten wir uns nicht, sondern vertreiben und zerstreuen unsere Feinde" }
    - { from: 3@26-35, de: "und nehmen in allem den Schutz deiner starken Hilfe wie einen Schild." }
    - { from: 3@36-55, de: "Wir bitten und flehen dich an und rufen: O Gottesgebärerin, rette uns durch deine Fürsprache und richte uns vom finsteren Schlaf auf zum Lobpreis, durch die Kraft Gottes, der aus dir Fleisch angenommen hat." }

agpeya/veil/absolution:
  title: { de: "Lossprechung", ar: "التحليل", en: "Absolution" }
  source: agpeya:viel_absolution
  rows:
    - { from: 1@1-21, de: "Gebieter, Herr Jesus Christus, unser Gott, gib uns Ruhe in unserem Schlaf, Erquickung für unseren Leib und Reinheit für unsere Seele, und bewahre uns vor der tiefen Finsternis der Sünde." }
    - { from: 1@22-30, de: "Die Regungen der Leidenschaften mögen sich legen, und die Glut des Fleisches erlösche. Stille den Aufruhr des Leibes." }
    - { from: 1@31-43, de: "Schenke uns einen wachen Verstand, demütige Gedanken, einen Wandel voller Tugend, ein unbeflecktes Bett und ein reines Lager." }
    - { from: 2@1-14, de: "Wecke uns zum Lobpreis der Nacht und des Morgens, gefestigt in deinen Geboten und das Gedenken an deine Urteile stets in uns bewahrend." }
    - { from: 2@15-26, de: "Gewähre uns, dich die ganze Nacht zu verherrlichen, damit wir deinen heiligen Namen preisen, der voll Herrlichkeit und Glanz ist," }
    - { from: 2@27-39, de: "mit deinem guten Vater und dem lebenspendenden Heiligen Geist, jetzt und allezeit und in alle Ewigkeit. Amen.", fix: { ar: { "والى": "وإلى" } } }
