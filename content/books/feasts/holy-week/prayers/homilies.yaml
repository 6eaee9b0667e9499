# The words that open and close a homily, by its author.
feasts/holy-week/prayers/homily-of-shenouda/introduction:
  source: 7tunes:Pascha/HomilyIntro
  rows:
    - { speaker: people, from: 1, de: "Eine Predigt unseres heiligen Vaters Anba Schenuda, des Archimandriten. Sein heiliger Segen sei mit uns. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ϣⲉⲛⲟⲩϯ ⲡⲓⲁⲣⲭⲏⲙⲁⲛⲇ̀ⲣⲓⲧⲏⲥ" }, ar: { "[*HOMILY_FATHER*]": "الأنبا شنودة رئيس المتوحدين." } } }

feasts/holy-week/prayers/homily-of-shenouda/conclusion:
  source: 7tunes:Pascha/HomilyConclusion
  rows:
    - { speaker: people, from: 1, de: "Lasst uns die Predigt unseres heiligen Vaters Anba Schenuda, des Archimandriten, besiegeln, der unseren Verstand und die Augen unserer Herzen erleuchtet hat, im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲁⲃⲃⲁ Ϣⲉⲛⲟⲩϯ ⲡⲓⲁⲣⲭⲏⲙⲁⲛⲇ̀ⲣⲓⲧⲏⲥ" }, ar: { "[*HOMILY_FATHER*]": "الأنبا شنودة رئيس المتوحدين", "الآب الإبن": "الآب والإبن" } } }

feasts/holy-week/prayers/homily-of-john/introduction:
  source: 7tunes:Pascha/HomilyIntro
  rows:
    - { speaker: people, from: 1, de: "Eine Predigt unseres heiligen Vaters Anba Johannes Chrysostomus. Sein heiliger Segen sei mit uns. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲓⲱⲁⲛⲛⲏⲥ ⲡⲓⲭ̀ⲣⲩⲥⲟⲥⲧⲟⲙⲟⲥ" }, ar: { "[*HOMILY_FATHER*]": "يوحنا ذهبي الفم." } } }

feasts/holy-week/prayers/homily-of-john/conclusion:
  source: 7tunes:Pascha/HomilyConclusion
  rows:
    - { speaker: people, from: 1, de: "Lasst uns die Predigt unseres heiligen Vaters Anba Johannes Chrysostomus besiegeln, der unseren Verstand und die Augen unserer Herzen erleuchtet hat, im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲁⲃⲃⲁ Ⲓⲱⲁⲛⲛⲏⲥ ⲡⲓⲭ̀ⲣⲩⲥⲟⲥⲧⲟⲙⲟⲥ" }, ar: { "[*HOMILY_FATHER*]": "يوحنا ذهبي الفم", "الآب الإبن": "الآب والإبن" } } }

feasts/holy-week/prayers/homily-of-severus/introduction:
  source: 7tunes:Pascha/HomilyIntro
  rows:
    - { speaker: people, from: 1, de: "Eine Predigt unseres heiligen Vaters Anba Severus. Sein heiliger Segen sei mit uns. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲥⲉⲩⲏⲣⲟⲥ" }, ar: { "[*HOMILY_FATHER*]": "الأنبا ساويرس." } } }

feasts/holy-week/prayers/homily-of-severus/conclusion:
  source: 7tunes:Pascha/HomilyConclusion
  rows:
    - { speaker: people, from: 1, de: "Lasst uns die Predigt unseres heiligen Vaters Anba Severus besiegeln, der unseren Verstand und die Augen unserer Herzen erleuchtet hat, im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲁⲃⲃⲁ Ⲥⲉⲩⲏⲣⲟⲥ" }, ar: { "[*HOMILY_FATHER*]": "الأنبا ساويرس", "الآب الإبن": "الآب والإبن" } } }

feasts/holy-week/prayers/homily-of-athanasius/introduction:
  source: 7tunes:Pascha/HomilyIntro
  rows:
    - { speaker: people, from: 1, de: "Eine Predigt unseres heiligen Vaters Anba Athanasius, des Apostolischen. Sein heiliger Segen sei mit uns. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲁⲑⲁⲛⲁⲥⲓⲟⲥ ⲡⲓⲁ̀ⲡⲟⲥⲧⲟⲗⲓⲕⲟⲥ" }, ar: { "[*HOMILY_FATHER*]": "أثناسيوس الرسولي." } } }

feasts/holy-week/prayers/homily-of-athanasius/conclusion:
  source: 7tunes:Pascha/HomilyConclusion
  rows:
    - { speaker: people, from: 1, de: "Lasst uns die Predigt unseres heiligen Vaters Anba Athanasius, des Apostolischen, besiegeln, der unseren Verstand und die Augen unserer Herzen erleuchtet hat, im Namen des Vaters und des Sohnes und des Heiligen Geistes, des einen Gottes. Amen.", fix: { cop: { "[*HOMILY_FATHER*]": "Ⲁⲃⲃⲁ Ⲁⲑⲁⲛⲁⲥⲓⲟⲥ ⲡⲓⲁ̀ⲡⲟⲥⲧⲟⲗⲓⲕⲟⲥ" }, ar: { "[*HOMILY_FATHER*]": "أثناسيوس الرسولي", "الآب الإبن": "الآب والإبن" } } }
