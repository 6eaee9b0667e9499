# The build generates the parts of the year from content/calendar/katameros.tsv.
katameros:
  title: { de: Katameros, ar: القطمارس, en: Katameros, cop: Ⲕⲁⲧⲁⲙⲉⲣⲟⲥ }
  folder:
    - katameros/day
    - katameros/days
    - katameros/sundays
    - katameros/jonah
    - katameros/lent
    - katameros/holy-week
    - katameros/holy-fifty
    - katameros/feasts
    - katameros/synaxarium
