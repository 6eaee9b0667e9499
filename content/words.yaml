# What the tokens in the books stand for. Of a list, the first entry whose condition holds is used.

# The three patriarchs. "Anba", "Mar Ignatius" and "Abuna" stand in the prayers themselves.
pope:
  - { de: Tawadros II., cop: Ⲑⲉⲟ̀ⲇⲱⲣⲟⲥ ⲡⲓⲙⲁϩⲥ̀ⲛⲁⲩ, ar: تواضروس الثاني }
antioch:
  - { de: Aphrem II., cop: Ⲉⲫⲣⲉⲙ ⲡⲓⲙⲁϩⲥ̀ⲛⲁⲩ, ar: أفرام الثاني }
eritrea:
  - { de: Basilios, cop: Ⲃⲁⲥⲓⲗⲓⲟⲥ, ar: باسيليوس }

# "For You have … and saved us."
come:
  - { when: word:born, de: wurdest geboren, cop: ⲁⲩⲙⲁⲥⲕ, ar: وُلدت }
  - { when: word:baptised, de: wurdest getauft, cop: ⲁⲕϭⲓⲱⲙⲥ, ar: اعتمدت }
  - { when: word:crucified, de: wurdest gekreuzigt, cop: ⲁⲩⲁϣⲕ, ar: صُلبت }
  - { when: word:risen, de: bist auferstanden, cop: ⲁⲕⲧⲱⲛⲕ, ar: قمت }
  - { de: bist gekommen, cop: ⲁⲕⲓ̀, ar: أتيت }
