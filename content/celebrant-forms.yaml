# How {partners} and {fathers} name the bishops present, by language and grammatical case.
# Lists of three are for one, two, and more. A case takes what it leaves out from the first.
# Several of one rank are named under that rank together; otherwise each keeps his own.

de:
  nom:
    partners: [sein Mitbruder im apostolischen Dienst, seine Mitbrüder im apostolischen Dienst, seine Mitbrüder im apostolischen Dienst]
    fathers: [unser Vater, unsere Väter, unsere Väter]
    ranks:
      pope: [Papst, die Päpste, die Päpste]
      metropolitan: [Metropolit, die Metropoliten, die Metropoliten]
      bishop: [Bischof, die Bischöfe, die Bischöfe]
    addresses: { his holiness: Seine Heiligkeit, his eminence: Seine Eminenz, his grace: Seine Exzellenz }
    person: "{address} {rank} Anba {name}"
    comma: ", "
    and: " und "
  acc:
    partners: [seinen Mitbruder im apostolischen Dienst, seine Mitbrüder im apostolischen Dienst, seine Mitbrüder im apostolischen Dienst]
    fathers: [unseren Vater, unsere Väter, unsere Väter]
  gen:
    partners: [seines Mitbruders im apostolischen Dienst, seiner Mitbrüder im apostolischen Dienst, seiner Mitbrüder im apostolischen Dienst]
    fathers: [unseres Vaters, unserer Väter, unserer Väter]
    ranks:
      pope: [Papst, der Päpste, der Päpste]
      metropolitan: [Metropolit, der Metropoliten, der Metropoliten]
      bishop: [Bischof, der Bischöfe, der Bischöfe]
    addresses: &oblique { his holiness: Seiner Heiligkeit, his eminence: Seiner Eminenz, his grace: Seiner Exzellenz }
  dat:
    partners: [seinem Mitbruder im apostolischen Dienst, seinen Mitbrüdern im apostolischen Dienst, seinen Mitbrüdern im apostolischen Dienst]
    fathers: [unserem Vater, unseren Vätern, unseren Vätern]
    ranks:
      pope: [Papst, den Päpsten, den Päpsten]
      metropolitan: [Metropolit, den Metropoliten, den Metropoliten]
      bishop: [Bischof, den Bischöfen, den Bischöfen]
    addresses: *oblique

cop:
  nom:
    partners: [ⲡⲉϥⲕⲉϣ̀ⲫⲏⲣ ⲛ̀ⲗⲓⲧⲟⲩⲣⲅⲟⲥ, ⲛⲉϥⲕⲉϣ̀ⲫⲏⲣ ⲛ̀ⲗⲓⲧⲟⲩⲣⲅⲟⲥ, ⲛⲉϥⲕⲉϣ̀ⲫⲏⲣ ⲛ̀ⲗⲓⲧⲟⲩⲣⲅⲟⲥ]
    fathers: [ⲡⲉⲛⲓⲱⲧ, ⲛⲉⲛⲓⲟϯ, ⲛⲉⲛⲓⲟϯ]
    ranks:
      pope: [Ⲡⲁⲡⲁ, ⲛⲓⲠⲁⲡⲁ, ⲛⲓⲠⲁⲡⲁ]
      metropolitan: [ⲡⲓⲙⲏⲧⲣⲟⲡⲟⲗⲓⲧⲏⲥ, ⲛ̀ⲙⲏⲧⲣⲟⲡⲟⲗⲓⲧⲏⲥ, ⲛ̀ⲙⲏⲧⲣⲟⲡⲟⲗⲓⲧⲏⲥ]
      bishop: [ⲡⲓⲉ̀ⲡⲓⲥⲕⲟⲡⲟⲥ, ⲛ̀ⲉ̀ⲡⲓⲥⲕⲟⲡⲟⲥ, ⲛ̀ⲉ̀ⲡⲓⲥⲕⲟⲡⲟⲥ]
    addresses: { his holiness: ⲫⲏⲉⲑⲟⲩⲁⲃ, his eminence: ⲫⲏⲉⲧⲧⲁⲓⲏⲟⲩⲧ, his grace: ⲫⲏⲉⲧⲧⲁⲓⲏⲟⲩⲧ }
    person: "{address} {rank} ⲁⲃⲃⲁ {name}"
    comma: " "
    and: " ⲛⲉⲙ "
  # The deacon's biddings are Greek.
  greek:
    partners: [ⲧⲟⲩ ⲥⲩⲗⲗⲓⲧⲟⲩⲣⲅⲟⲩ ⲁⲩⲧⲟⲩ, ⲧⲱⲛ ⲥⲩⲗⲗⲓⲧⲟⲩⲣⲅⲱⲛ ⲁⲩⲧⲟⲩ, ⲧⲱⲛ ⲥⲩⲗⲗⲓⲧⲟⲩⲣⲅⲱⲛ ⲁⲩⲧⲟⲩ]
    fathers: [ⲧⲟⲩ ⲡⲁⲧⲣⲟⲥ ⲏ̀ⲙⲱⲛ, ⲧⲱⲛ ⲡⲁⲧⲉⲣⲱⲛ ⲏ̀ⲙⲱⲛ, ⲧⲱⲛ ⲡⲁⲧⲉⲣⲱⲛ ⲏ̀ⲙⲱⲛ]
    ranks:
      pope: [Ⲡⲁⲡⲁ, ⲧⲱⲛ Ⲡⲁⲡⲱⲛ, ⲧⲱⲛ Ⲡⲁⲡⲱⲛ]
      metropolitan: [ⲙⲏⲧⲣⲟⲡⲟⲗⲓⲧⲟⲩ, ⲧⲱⲛ ⲙⲏⲧⲣⲟⲡⲟⲗⲓⲧⲱⲛ, ⲧⲱⲛ ⲙⲏⲧⲣⲟⲡⲟⲗⲓⲧⲱⲛ]
      bishop: [ⲉ̀ⲡⲓⲥⲕⲟⲡⲟⲩ, ⲧⲱⲛ ⲉ̀ⲡⲓⲥⲕⲟⲡⲱⲛ, ⲧⲱⲛ ⲉ̀ⲡⲓⲥⲕⲟⲡⲱⲛ]
    addresses: { his holiness: ⲧⲟⲩ ⲁ̀ⲅⲓⲟⲩ, his eminence: ⲧⲟⲩ ⲧⲓⲙⲓⲟⲩ, his grace: ⲧⲟⲩ ⲧⲓⲙⲓⲟⲩ }
    and: " ⲕⲉ "

ar:
  gen:
    partners: [شريكه في الخدمة الرسولية, شريكيه في الخدمة الرسولية, شركائه في الخدمة الرسولية]
    fathers: [أبينا, أبوينا, آبائنا]
    ranks:
      pope: [البابا, البطريركين, البطاركة]
      metropolitan: [المطران, المطرانين, المطارنة]
      bishop: [الأسقف, الأسقفين, الأساقفة]
    addresses: { his holiness: قداسة, his eminence: نيافة الحبر الجليل, his grace: نيافة }
    person: "{address} {rank} الأنبا {name}"
    comma: " "
    and: " و"
  acc:
    partners: [شريكه في الخدمة الرسولية, شريكيه في الخدمة الرسولية, شركاءه في الخدمة الرسولية]
    fathers: [أبانا, أبوينا, آباءنا]
  nom:
    partners: [شريكه في الخدمة الرسولية, شريكاه في الخدمة الرسولية, شركاؤه في الخدمة الرسولية]
    fathers: [أبونا, أبوانا, آباؤنا]
    ranks:
      pope: [البابا, البطريركان, البطاركة]
      metropolitan: [المطران, المطرانان, المطارنة]
      bishop: [الأسقف, الأسقفان, الأساقفة]
