euchologion:
  title: { de: "Euchologion", ar: "الخولاجي", en: "Euchologion", cop: "Ⲡⲓⲉⲩⲭⲟⲗⲟⲅⲓⲟⲛ" }
  folder:
    - euchologion/vespers
    - euchologion/matins
    - euchologion/basil
    - euchologion/gregory
    - euchologion/cyril
    - euchologion/fractions
    - euchologion/evening
