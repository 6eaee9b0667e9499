# Ids have Septuagint numbers and verses English ones. The Arabic is the Agpeya's own wording.
agpeya/psalms/95:
  title: { de: "Psalm 95 (96)", ar: "المزمور ٩٥ (٩٦)", en: "Psalm 95 (96)" }
  source: agpeya:psalm_95
  rows:
    - { verse: Ps.96.1, arFrom: 1@1-9 }
    - { verse: Ps.96.2, arFrom: 1@10-19 }
    - { verse: Ps.96.3, arFrom: 1@20-27 }
    - { verse: Ps.96.4, arFrom: 1@28-37 }
    - { verse: Ps.96.5, arFrom: 1@38-46 }
    - { verse: Ps.96.6, arFrom: 1@47-54 }
    - { verse: Ps.96.7, arFrom: 2@1-10 }
    - { verse: Ps.96.8, arFrom: 2@11-18 }
    - { verse: Ps.96.9, arFrom: 2@19-29 }
    - { verse: Ps.96.10, arFrom: 2@30-46 }
    - { verse: Ps.96.11, arFrom: 2@47-54 }
    - { verse: Ps.96.12, arFrom: 2@55-64 }
    - { verse: Ps.96.13, arFrom: 2@65-76 }
    - include: agpeya/alleluia

agpeya/psalms/96:
  title: { de: "Psalm 96 (97)", ar: "المزمور ٩٦ (٩٧)", en: "Psalm 96 (97)" }
  source: agpeya:psalm_96
  rows:
    - { verse: Ps.97.1, arFrom: 1@1-8 }
    - { verse: Ps.97.2, arFrom: 1@9-15 }
    - { verse: Ps.97.3, arFrom: 1@16-24 }
    - { verse: Ps.97.4, arFrom: 1@25-30 }
    - { verse: Ps.97.5, arFrom: 1@31-44 }
    - { verse: Ps.97.6, arFrom: 1@45-51 }
    - { verse: Ps.97.7, arFrom: 2@1-12 }
    - { verse: Ps.97.8, arFrom: 2@13-23 }
    - { verse: Ps.97.9, arFrom: 2@24-36 }
    - { verse: Ps.97.10, arFrom: 3@1-14 }
    - { verse: Ps.97.11, arFrom: 3@15-20 }
    - { verse: Ps.97.12, arFrom: 3@21-27 }
    - include: agpeya/alleluia

agpeya/psalms/97:
  title: { de: "Psalm 97 (98)", ar: "المزمور ٩٧ (٩٨)", en: "Psalm 97 (98)" }
  source: agpeya:psalm_97
  rows:
    - { verse: Ps.98.1, arFrom: 1@1-15 }
    - { verse: Ps.98.2, arFrom: 1@16-22 }
    - { verse: Ps.98.3, arFrom: 1@23-34 }
    - { verse: Ps.98.4, arFrom: 2@1-8 }
    - { verse: Ps.98.5, arFrom: 2@9-14 }
    - { verse: Ps.98.6, arFrom: 2@15-23 }
    - { verse: Ps.98.7, arFrom: 2@24-31 }
    - { verse: Ps.98.8, arFrom: 2@32-36 }
    - { verse: Ps.98.9, arFrom: 2@37-48 }
    - include: agpeya/alleluia

agpeya/psalms/98:
  title: { de: "Psalm 98 (99)", ar: "المزمور ٩٨ (٩٩)", en: "Psalm 98 (99)" }
  source: agpeya:psalm_98
  rows:
    - { verse: Ps.99.1, arFrom: 1@1-10 }
    - { verse: Ps.99.2, arFrom: 1@11-19 }
    - { verse: Ps.99.3, arFrom: 1@20-25 }
    - { verse: Ps.99.4, arFrom: 1@26-39 }
    - { verse: Ps.99.5, arFrom: 2@1-9 }
    - { verse: Ps.99.6, arFrom: 2@10-23 }
    - { verse: Ps.99.7, arFrom: 2@24-33 }
    - { verse: Ps.99.8, arFrom: 2@34-48 }
    - { verse: Ps.99.9, arFrom: 2@49-59 }
    - include: agpeya/alleluia

agpeya/psalms/99:
  title: { de: "Psalm 99 (100)", ar: "المزمور ٩٩ (١٠٠)", en: "Psalm 99 (100)" }
  source: agpeya:psalm_99
  rows:
    - { verse: Ps.100.1, arFrom: 1@1-5 }
    - { verse: Ps.100.2, arFrom: 1@6-11 }
    - { verse: Ps.100.3, arFrom: 1@12-24 }
    - { verse: Ps.100.4, arFrom: 1@25-33 }
    - { verse: Ps.100.5, arFrom: 1@34-44 }
    - include: agpeya/alleluia

agpeya/psalms/100:
  title: { de: "Psalm 100 (101)", ar: "المزمور ١٠٠ (١٠١)", en: "Psalm 100 (101)" }
  source: agpeya:psalm_100
  rows:
    - { verse: Ps.101.1, arFrom: 1@1-7 }
    - { verse: Ps.101.2, arFrom: 1@8-23 }
    - { verse: Ps.101.3, arFrom: 1@24-33 }
    - { verse: Ps.101.4, arFrom: 1@34-45 }
    - { verse: Ps.101.5, arFrom: 1@46-57 }
    - { verse: Ps.101.6, arFrom: 2@1-16 }
    - { verse: Ps.101.7, arFrom: 2@17-28 }
    - { verse: Ps.101.8, arFrom: 2@29-43 }
    - include: agpeya/alleluia

agpeya/psalms/109:
  title: { de: "Psalm 109 (110)", ar: "المزمور ١٠٩ (١١٠)", en: "Psalm 109 (110)" }
  source: agpeya:psalm_109
  rows:
    - { verse: Ps.110.1, arFrom: 1@1-12 }
    - { verse: Ps.110.2, arFrom: 1@13-23 }
    - { verse: Ps.110.3, arFrom: 1@24-37 }
    - { verse: Ps.110.4, arFrom: 2@1-11, fix: { ar: { "الكاهن": "الكاهن إلى الأبد" } } }
    - { verse: Ps.110.5, arFrom: 2@12-19 }
    - { verse: Ps.110.6, arFrom: 2@20-29 }
    - { verse: Ps.110.7, arFrom: 2@30-38 }
    - include: agpeya/alleluia

agpeya/psalms/110:
  title: { de: "Psalm 110 (111)", ar: "المزمور ١١٠ (١١١)", en: "Psalm 110 (111)" }
  source: agpeya:psalm_110
  rows:
    - { verse: Ps.111.1, arFrom: 1@1-12 }
    - { verse: Ps.111.2, arFrom: 1@13-19 }
    - { verse: Ps.111.3, arFrom: 1@20-27 }
    - { verse: Ps.111.4, arFrom: 1@28-35 }
    - { verse: Ps.111.5, arFrom: 1@36-42 }
    - { verse: Ps.111.6, arFrom: 1@43-49 }
    - { verse: Ps.111.7, arFrom: 1@50-56 }
    - { verse: Ps.111.8, arFrom: 1@57-63 }
    - { verse: Ps.111.9, arFrom: 1@64-73 }
    - { verse: Ps.111.10, arFrom: 1@74-87 }
    - include: agpeya/alleluia

agpeya/psalms/111:
  title: { de: "Psalm 111 (112)", ar: "المزمور ١١١ (١١٢)", en: "Psalm 111 (112)" }
  source: agpeya:psalm_111
  rows:
    - { verse: Ps.112.1, arFrom: 1@1-7 }
    - { verse: Ps.112.2, arFrom: 1@8-14 }
    - { verse: Ps.112.3, arFrom: 1@15-22 }
    - { verse: Ps.112.4, arFrom: 1@23-33 }
    - { verse: Ps.112.5, arFrom: 1@34-42 }
    - { verse: Ps.112.6, arFrom: 1@43-52 }
    - { verse: Ps.112.7, arFrom: 1@53-62 }
    - { verse: Ps.112.8, arFrom: 1@63-69 }
    - { verse: Ps.112.9, arFrom: 1@70-80 }
    - { verse: Ps.112.10, arFrom: 1@81-89 }
    - include: agpeya/alleluia

agpeya/psalms/112:
  title: { de: "Psalm 112 (113)", ar: "المزمور ١١٢ (١١٣)", en: "Psalm 112 (113)" }
  source: agpeya:psalm_112
  rows:
    - { verse: Ps.113.1, arFrom: 1@1-7 }
    - { verse: Ps.113.2, arFrom: 1@8-15 }
    - { verse: Ps.113.3, arFrom: 1@16-23 }
    - { verse: Ps.113.4, arFrom: 1@24-31 }
    - { verse: Ps.113.5, arFrom: 1@32-38 }
    - { verse: Ps.113.6, arFrom: 1@39-45 }
    - { verse: Ps.113.7, arFrom: 1@46-53 }
    - { verse: Ps.113.8, arFrom: 1@54-58 }
    - { verse: Ps.113.9, arFrom: 1@59-67 }
    - include: agpeya/alleluia

agpeya/psalms/114:
  title: { de: "Psalm 114 (116,1–9)", ar: "المزمور ١١٤ (١١٦: ١–٩)", en: "Psalm 114 (116:1–9)" }
  source: agpeya:psalm_114
  rows:
    - { verse: Ps.116.1, arFrom: 1@1-6 }
    - { verse: Ps.116.2, arFrom: 1@7-13 }
    - { verse: Ps.116.3, arFrom: 1@14-23 }
    - { verse: Ps.116.4, arFrom: 1@24-30 }
    - { verse: Ps.116.5, arFrom: 1@31-35 }
    - { verse: Ps.116.6, arFrom: 1@36-42 }
    - { verse: Ps.116.7, arFrom: 1@43-53 }
    - { verse: Ps.116.8, arFrom: 1@54-63 }
    - { verse: Ps.116.9, arFrom: 1@64-69 }
    - include: agpeya/alleluia

agpeya/psalms/115:
  title: { de: "Psalm 115 (116,10–19)", ar: "المزمور ١١٥ (١١٦: ١٠–١٩)", en: "Psalm 115 (116:10–19)" }
  source: agpeya:psalm_115
  rows:
    - { verse: Ps.116.10, arFrom: 1@1-6 }
    - { verse: Ps.116.11, arFrom: 1@7-14 }
    - { verse: Ps.116.12, arFrom: 1@15-21 }
    - { verse: Ps.116.13, arFrom: 1@22-27 }
    - { verse: Ps.116.14, arFrom: 1@28-33 }
    - { verse: Ps.116.15, arFrom: 2@1-5 }
    - { verse: Ps.116.16, arFrom: 2@6-15 }
    - { verse: Ps.116.17, arFrom: 2@16-22 }
    - { verse: Ps.116.18-Ps.116.19, arFrom: 2@23-35 }
    - include: agpeya/alleluia

agpeya/psalms/116:
  title: { de: "Psalm 116 (117)", ar: "المزمور ١١٦ (١١٧)", en: "Psalm 116 (117)" }
  source: agpeya:psalm_116
  rows:
    - { verse: Ps.117.1, arFrom: 1@1-8 }
    - { verse: Ps.117.2, arFrom: 1@9-18 }
    - include: agpeya/alleluia

agpeya/psalms/117:
  title: { de: "Psalm 117 (118)", ar: "المزمور ١١٧ (١١٨)", en: "Psalm 117 (118)" }
  source: agpeya:psalm_117
  rows:
    - { verse: Ps.118.1, arFrom: 1@1-8 }
    - { verse: Ps.118.2, arFrom: 1@9-17 }
    - { verse: Ps.118.3, arFrom: 1@18-26 }
    - { verse: Ps.118.4, arFrom: 1@27-35 }
    - { verse: Ps.118.5, arFrom: 2@1-10 }
    - { verse: Ps.118.6, arFrom: 2@11-18 }
    - { verse: Ps.118.7, arFrom: 2@19-24 }
    - { verse: Ps.118.8, arFrom: 2@25-32 }
    - { verse: Ps.118.9, arFrom: 2@33-38 }
    - { verse: Ps.118.10, arFrom: 2@39-46 }
    - { verse: Ps.118.11, arFrom: 2@47-53 }
    - { verse: Ps.118.12, arFrom: 2@54-67 }
    - { verse: Ps.118.13, arFrom: 2@68-71 }
    - { verse: Ps.118.14, arFrom: 2@72-79 }
    - { verse: Ps.118.15, arFrom: 2@80-89 }
    - { verse: Ps.118.16, arFrom: 2@90-96 }
    - { verse: Ps.118.17, arFrom: 2@97-104 }
    - { verse: Ps.118.18, arFrom: 2@105-111 }
    - { verse: Ps.118.19, arFrom: 3@1-9 }
    - { verse: Ps.118.20, arFrom: 3@10-16 }
    - { verse: Ps.118.21, arFrom: 3@17-26 }
    - { verse: Ps.118.22, arFrom: 3@27-34 }
    - { verse: Ps.118.23, arFrom: 3@35-43 }
    - { verse: Ps.118.24, arFrom: 4@1-9 }
    - { verse: Ps.118.25, arFrom: 4@10-16 }
    - { verse: Ps.118.26, arFrom: 4@17-24 }
    - { verse: Ps.118.27, arFrom: 4@25-35 }
    - { verse: Ps.118.28, arFrom: 4@36-52 }
    - { verse: Ps.118.29, arFrom: 4@53-60 }
    - include: agpeya/alleluia
