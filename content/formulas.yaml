# What is said before and after each kind of reading. Model-written.
# {book} is the entry under `books`; a book without one takes its ordinary name.

prophecy:
  opening:
    de: "Lesung aus dem Buch {book}. Sein Segen sei mit uns. Amen."
    cop: "Ⲉ̀ⲃⲟⲗ ϧⲉⲛ {book}: ⲉ̀ⲣⲉ ⲡⲉϥⲥ̀ⲙⲟⲩ ⲉⲑⲟⲩⲁⲃ ϣⲱⲡⲓ ⲛⲉⲙⲁⲛ: ⲁ̀ⲙⲏⲛ."
    ar: "من سفر {book}، بركته تكون معنا. آمين."
  closing:
    de: "Ehre sei der Heiligen Dreifaltigkeit, unserem Gott, in alle Ewigkeit. Amen."
    cop: "Ⲟⲩⲱ̀ⲟⲩ ⲛ̀Ϯⲧ̀ⲣⲓⲁⲥ ⲉⲑⲟⲩⲁⲃ Ⲡⲉⲛⲛⲟⲩϯ ϣⲁ ⲉ̀ⲛⲉϩ ⲛⲉⲙ ϣⲁ ⲉ̀ⲛⲉϩ ⲛ̀ⲧⲉ ⲛⲓⲉ̀ⲛⲉϩ ⲧⲏⲣⲟⲩ: ⲁ̀ⲙⲏⲛ."
    ar: "مجداً للثالوث القدوس إلهنا إلى الأبد وإلى أبد الآبدين كلها. آمين."
  books:
    Gen: { de: Genesis des Propheten Mose }
    Exod: { de: Exodus des Propheten Mose }
    Lev: { de: Levitikus des Propheten Mose }
    Num: { de: Numeri des Propheten Mose }
    Deut: { de: Deuteronomium des Propheten Mose }
    1Sam: { de: Samuel, ar: صموئيل الأول }
    2Sam: { de: Samuel, ar: صموئيل الثاني }
    1Kgs: { de: der Könige, ar: الملوك الأول }
    2Kgs: { de: der Könige, ar: الملوك الثاني }
    Prov: { de: der Sprüche Salomos }
    Lam: { de: der Klagelieder des Propheten Jeremia }
    Wis: { de: der Weisheit Salomos }
    Bel: &daniel { de: Daniel, cop: Ⲇⲁⲛⲓⲏⲗ, ar: دانيال }
    Sus: *daniel
    PrAzar: *daniel
    Rev: { de: der Offenbarung des Johannes }

pauline:
  opening:
    de: "Paulus, Knecht unseres Herrn Jesus Christus, zum Apostel berufen und auserwählt, das Evangelium Gottes zu verkünden. Lesung aus seinem {book}. Sein Segen sei mit uns. Amen."
    cop: "Ⲡⲁⲩⲗⲟⲥ ⲫ̀ⲃⲱⲕ ⲙ̀Ⲡⲉⲛϭⲟⲓⲥ Ⲓⲏⲥⲟⲩⲥ Ⲡⲓⲭ̀ⲣⲓⲥⲧⲟⲥ: ⲡⲓⲁ̀ⲡⲟⲥⲧⲟⲗⲟⲥ ⲉⲧⲑⲁϩⲉⲙ: ⲫⲏⲉ̀ⲧⲁⲩⲑⲁϣϥ ⲉ̀ⲡⲓϩⲓϣⲉⲛⲛⲟⲩϥⲓ ⲛ̀ⲧⲉ Ⲫ̀ⲛⲟⲩϯ: ⲡ̀ⲣⲟⲥ {book}."
    ar: "بولس عبد ربنا يسوع المسيح، الرسول المدعو، المفرز لإنجيل الله. فصل من رسالته {book}، بركته تكون معنا. آمين."
  closing:
    de: "Die Gnade Gottes, des Vaters, sei mit euch allen. Amen."
    cop: "Ⲡⲓϩ̀ⲙⲟⲧ ⲅⲁⲣ ⲛⲉⲙⲱⲧⲉⲛ ⲛⲉⲙ ⲧ̀ϩⲓⲣⲏⲛⲏ ⲉⲩⲥⲟⲡ: ϫⲉ ⲁ̀ⲙⲏⲛ ⲉⲥⲉ̀ϣⲱⲡⲓ."
    ar: "نعمة الله الآب تكون مع جميعكم. آمين."
  books:
    Rom: { de: Brief an die Römer, cop: Ⲣⲱⲙⲉⲟⲥ, ar: إلى أهل رومية }
    1Cor: { de: ersten Brief an die Korinther, cop: Ⲕⲟⲣⲓⲛⲑⲓⲟⲥ ⲁ̅, ar: الأولى إلى أهل كورنثوس }
    2Cor: { de: zweiten Brief an die Korinther, cop: Ⲕⲟⲣⲓⲛⲑⲓⲟⲥ ⲃ̅, ar: الثانية إلى أهل كورنثوس }
    Gal: { de: Brief an die Galater, cop: Ⲅⲁⲗⲁⲧⲏⲥ, ar: إلى أهل غلاطية }
    Eph: { de: Brief an die Epheser, cop: Ⲉⲫⲉⲥⲓⲟⲥ, ar: إلى أهل أفسس }
    Phil: { de: Brief an die Philipper, cop: Ⲫⲓⲗⲓⲡⲡⲏⲥⲓⲟⲥ, ar: إلى أهل فيلبي }
    Col: { de: Brief an die Kolosser, cop: Ⲕⲟⲗⲁⲥⲥⲓⲁⲥ, ar: إلى أهل كولوسي }
    1Thess: { de: ersten Brief an die Thessalonicher, cop: Ⲑⲉⲥⲥⲁⲗⲟⲛⲓⲕⲏ ⲁ̅, ar: الأولى إلى أهل تسالونيكي }
    2Thess: { de: zweiten Brief an die Thessalonicher, cop: Ⲑⲉⲥⲥⲁⲗⲟⲛⲓⲕⲏ ⲃ̅, ar: الثانية إلى أهل تسالونيكي }
    1Tim: { de: ersten Brief an Timotheus, cop: Ⲧⲓⲙⲟⲑⲉⲟⲥ ⲁ̅, ar: الأولى إلى تيموثاوس }
    2Tim: { de: zweiten Brief an Timotheus, cop: Ⲧⲓⲙⲟⲑⲉⲟⲥ ⲃ̅, ar: الثانية إلى تيموثاوس }
    Titus: { de: Brief an Titus, cop: Ⲧⲓⲧⲟⲥ, ar: إلى تيطس }
    Phlm: { de: Brief an Philemon, cop: Ⲫⲓⲗⲏⲙⲱⲛ, ar: إلى فليمون }
    Heb: { de: Brief an die Hebräer, cop: Ϩⲉⲃⲣⲉⲟⲥ, ar: إلى العبرانيين }

catholic:
  opening:
    de: "Katholikon aus dem {book}. Sein Segen sei mit uns. Amen."
    cop: "Ⲕⲁⲑⲟⲗⲓⲕⲟⲛ ⲉ̀ⲃⲟⲗ ϧⲉⲛ {book}: ⲁ̀ⲙⲏⲛ. Ⲛⲁⲙⲉⲛⲣⲁϯ."
    ar: "الكاثوليكون من رسالة معلمنا {book}، بركته تكون معنا. آمين."
  closing:
    de: "Liebt nicht die Welt und was in der Welt ist. Die Welt vergeht mit ihrer Begierde; wer aber den Willen Gottes tut, bleibt in Ewigkeit. Amen."
    cop: "Ⲛⲁⲥ̀ⲛⲏⲟⲩ ⲙ̀ⲡⲉⲣⲙⲉⲛⲣⲉ ⲡⲓⲕⲟⲥⲙⲟⲥ ⲟⲩⲇⲉ ⲛⲏⲉⲧϣⲟⲡ ϧⲉⲛ ⲡⲓⲕⲟⲥⲙⲟⲥ: ⲡⲓⲕⲟⲥⲙⲟⲥ ⲛⲁⲥⲓⲛⲓ ⲛⲉⲙ ⲧⲉϥⲉ̀ⲡⲓⲑⲩⲙⲓⲁ: ⲫⲏ ⲇⲉ ⲉⲧⲓ̀ⲣⲓ ⲙ̀ⲫ̀ⲟⲩⲱϣ ⲙ̀Ⲫ̀ⲛⲟⲩϯ ϥ̀ⲛⲁϣⲱⲡⲓ ϣⲁ ⲉ̀ⲛⲉϩ: ⲁ̀ⲙⲏⲛ."
    ar: "لا تحبوا العالم ولا الأشياء التي في العالم. العالم يمضي وشهوته، وأما الذي يصنع مشيئة الله فيثبت إلى الأبد. آمين."
  books:
    Jas: { de: Brief unseres Vaters Jakobus, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲓⲁⲕⲱⲃⲟⲥ, ar: يعقوب }
    1Pet: { de: ersten Brief unseres Vaters Petrus, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲛ̀ϩⲟⲩⲓϯ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲡⲉⲧⲣⲟⲥ, ar: بطرس الأولى }
    2Pet: { de: zweiten Brief unseres Vaters Petrus, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲙ̀ⲙⲁϩⲥ̀ⲛⲟⲩϯ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲡⲉⲧⲣⲟⲥ, ar: بطرس الثانية }
    1John: { de: ersten Brief unseres Vaters Johannes, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲛ̀ϩⲟⲩⲓϯ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲓⲱⲁⲛⲛⲏⲥ, ar: يوحنا الأولى }
    2John: { de: zweiten Brief unseres Vaters Johannes, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲙ̀ⲙⲁϩⲥ̀ⲛⲟⲩϯ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲓⲱⲁⲛⲛⲏⲥ, ar: يوحنا الثانية }
    3John: { de: dritten Brief unseres Vaters Johannes, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲙ̀ⲙⲁϩϣⲟⲙϯ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲓⲱⲁⲛⲛⲏⲥ, ar: يوحنا الثالثة }
    Jude: { de: Brief unseres Vaters Judas, cop: ⲧ̀ⲉ̀ⲡⲓⲥⲧⲟⲗⲏ ⲛ̀ⲧⲉ ⲡⲉⲛⲓⲱⲧ Ⲓⲟⲩⲇⲁⲥ, ar: يهوذا }

acts:
  opening:
    de: "Aus den Taten unserer Väter, der Apostel. Ihr heiliger Segen sei mit uns. Amen."
    cop: "Ⲡ̀ⲣⲁⲝⲓⲥ ⲛ̀ⲧⲉ ⲛⲉⲛⲓⲟϯ ⲛ̀ⲁ̀ⲡⲟⲥⲧⲟⲗⲟⲥ: ⲉ̀ⲣⲉ ⲡⲟⲩⲥ̀ⲙⲟⲩ ⲉⲑⲟⲩⲁⲃ ϣⲱⲡⲓ ⲛⲉⲙⲁⲛ: ⲁ̀ⲙⲏⲛ."
    ar: "من أعمال آبائنا الرسل، بركتهم المقدسة تكون معنا. آمين."
  closing:
    de: "Das Wort des Herrn wachse und mehre sich, es werde stark und fest in der heiligen Kirche Gottes. Amen."
    cop: "Ⲡⲓⲥⲁϫⲓ ⲇⲉ ⲛ̀ⲧⲉ Ⲡ̀ϭⲟⲓⲥ ⲉϥⲉ̀ⲁⲓⲁⲓ ⲟⲩⲟϩ ⲉϥⲉ̀ⲁ̀ϣⲁⲓ: ⲉϥⲉ̀ⲁ̀ⲙⲁϩⲓ ⲟⲩⲟϩ ⲉϥⲉ̀ⲧⲁϫⲣⲟ: ϧⲉⲛ ϯⲁ̀ⲅⲓⲁ ⲛ̀ⲉⲕⲕⲗⲏⲥⲓⲁ ⲛ̀ⲧⲉ Ⲫ̀ⲛⲟⲩϯ: ⲁ̀ⲙⲏⲛ."
    ar: "لم تزل كلمة الرب تنمو وتزداد وتعتز وتثبت في بيعة الله المقدسة. آمين."

psalm:
  opening:
    de: "Ein Psalm Davids. Sein Segen sei mit uns. Amen."
    cop: "Ⲯⲁⲗⲙⲟⲥ ⲧⲱ Ⲇⲁⲩⲓⲇ."
    ar: "من مزامير أبينا داود النبي، بركته تكون معنا. آمين."
  closing: { de: "Halleluja.", cop: "Ⲁⲗⲗⲏⲗⲟⲩⲓⲁ.", ar: "هلليلويا." }

gospel:
  opening:
    de: "Lesung aus dem heiligen Evangelium nach {book}."
    cop: "Ⲟⲩⲁ̀ⲛⲁⲅⲛⲱⲥⲓⲥ ⲉ̀ⲃⲟⲗ ϧⲉⲛ ⲡⲓⲉⲩⲁⲅⲅⲉⲗⲓⲟⲛ ⲉⲑⲟⲩⲁⲃ ⲕⲁⲧⲁ {book} ⲁ̀ⲅⲓⲟⲩ."
    ar: "فصل من الإنجيل المقدس لمعلمنا {book} البشير."
  closing:
    de: "Ehre sei unserem Gott in alle Ewigkeit. Amen."
    cop: "Ⲡⲓⲱ̀ⲟⲩ ⲫⲁ Ⲡⲉⲛⲛⲟⲩϯ ⲡⲉ ϣⲁ ⲉ̀ⲛⲉϩ ⲛ̀ⲧⲉ ⲛⲓⲉ̀ⲛⲉϩ: ⲁ̀ⲙⲏⲛ."
    ar: "والمجد لله دائماً أبدياً. آمين."
  books:
    Matt: { cop: Ⲙⲁⲧⲑⲉⲟⲛ }
    Mark: { cop: Ⲙⲁⲣⲕⲟⲛ }
    Luke: { cop: Ⲗⲟⲩⲕⲁⲛ }
    John: { cop: Ⲓⲱⲁⲛⲛⲏⲛ }
