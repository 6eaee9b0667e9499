# Which source files the German column is measured against. The first group that matches counts.
# In a group with `whole`, a row without Coptic counts only in the files listed there: the
# Arabic-only madayeh, expositions and homilies stay Arabic.

- name: Agpeya
  files: ["agpeya:*", "7tunes:AgpeyaPrayers/*"]

- name: Kiahk, propers, Lent, Holy Week
  files:
    - 7tunes:Kiahk/*
    - 7tunes:LentPraises/*
    - 7tunes:Pascha/*
    - 7tunes:Veneration/*
    - 7tunes:Doxologies/*Melody
    - 7tunes:Liturgy/Distribution/Melodies/*
    - 7tunes:RaisingOfIncense/PalmSundayProcession/*
  whole: ["*Litan*", "7tunes:Pascha/Friday/FridayDay/*Exposition*"]

- name: Matrimony, fractions, St Gregory
  files: ["7tunes:Matrimony/*", "*/Fractions/*", "coptish:fractions/*", "*/StGregory/*"]

- name: Annual Psalmody and doxologies
  files:
    - 7tunes:Praises/*
    - 7tunes:Theotokias/*
    - 7tunes:Doxologies/*
    - coptish:psalmody/*
    - coptish:doxologies/*
    - copticio:tasbeha/*

- name: Incense and St Basil
  files: ["*"]
