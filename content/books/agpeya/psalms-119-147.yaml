# Ids have Septuagint numbers and verses English ones. The Arabic is the Agpeya's own wording.
agpeya/psalms/119:
  title: { de: "Psalm 119 (120)", ar: "المزمور ١١٩ (١٢٠)", en: "Psalm 119 (120)" }
  source: agpeya:psalm_119
  rows:
    - { verse: Ps.120.1, arFrom: 1@1-8 }
    - { verse: Ps.120.2, arFrom: 1@9-18 }
    - { verse: Ps.120.3, arFrom: 1@19-25 }
    - { verse: Ps.120.4, arFrom: 1@26-31 }
    - { verse: Ps.120.5, arFrom: 1@32-42 }
    - { verse: Ps.120.6, arFrom: 1@43-50 }
    - { verse: Ps.120.7, arFrom: 1@51-59 }
    - include: agpeya/alleluia

agpeya/psalms/120:
  title: { de: "Psalm 120 (121)", ar: "المزمور ١٢٠ (١٢١)", en: "Psalm 120 (121)" }
  source: agpeya:psalm_120
  rows:
    - { verse: Ps.121.1, arFrom: 1@1-8 }
    - { verse: Ps.121.2, arFrom: 1@9-16 }
    - { verse: Ps.121.3, arFrom: 1@17-23 }
    - { verse: Ps.121.4, arFrom: 1@24-30 }
    - { verse: Ps.121.5, arFrom: 1@31-37 }
    - { verse: Ps.121.6, arFrom: 1@38-44 }
    - { verse: Ps.121.7, arFrom: 1@45-52 }
    - { verse: Ps.121.8, arFrom: 1@53-60 }
    - include: agpeya/alleluia

agpeya/psalms/121:
  title: { de: "Psalm 121 (122)", ar: "المزمور ١٢١ (١٢٢)", en: "Psalm 121 (122)" }
  source: agpeya:psalm_121
  rows:
    - { verse: Ps.122.1, arFrom: 1@1-7 }
    - { verse: Ps.122.2, arFrom: 1@8-12 }
    - { verse: Ps.122.3, arFrom: 1@13-19 }
    - { verse: Ps.122.4, arFrom: 1@20-30 }
    - { verse: Ps.122.5, arFrom: 1@31-37 }
    - { verse: Ps.122.6, arFrom: 2@1-5 }
    - { verse: Ps.122.7, arFrom: 2@6-13 }
    - { verse: Ps.122.8, arFrom: 2@14-21 }
    - { verse: Ps.122.9, arFrom: 2@22-29 }
    - include: agpeya/alleluia

agpeya/psalms/122:
  title: { de: "Psalm 122 (123)", ar: "المزمور ١٢٢ (١٢٣)", en: "Psalm 122 (123)" }
  source: agpeya:psalm_122
  rows:
    - { verse: Ps.123.1, arFrom: 1@1-6 }
    - { verse: Ps.123.2, arFrom: 1@7-28 }
    - { verse: Ps.123.3, arFrom: 1@29-37 }
    - { verse: Ps.123.4, arFrom: 1@38-48 }
    - include: agpeya/alleluia

agpeya/psalms/123:
  title: { de: "Psalm 123 (124)", ar: "المزمور ١٢٣ (١٢٤)", en: "Psalm 123 (124)" }
  source: agpeya:psalm_123
  rows:
    - { verse: Ps.124.1, arFrom: 1@1-7 }
    - { verse: Ps.124.2, arFrom: 1@8-16 }
    - { verse: Ps.124.3, arFrom: 1@17-23 }
    - { verse: Ps.124.4, arFrom: 1@24-30 }
    - { verse: Ps.124.5, arFrom: 1@31-38 }
    - { verse: Ps.124.6, arFrom: 1@39-45 }
    - { verse: Ps.124.7, arFrom: 1@46-56 }
    - { verse: Ps.124.8, arFrom: 1@57-63 }
    - include: agpeya/alleluia

agpeya/psalms/124:
  title: { de: "Psalm 124 (125)", ar: "المزمور ١٢٤ (١٢٥)", en: "Psalm 124 (125)" }
  source: agpeya:psalm_124
  rows:
    - { verse: Ps.125.1, arFrom: 1@1-13 }
    - { verse: Ps.125.2, arFrom: 1@14-22 }
    - { verse: Ps.125.3, arFrom: 1@23-38 }
    - { verse: Ps.125.4, arFrom: 2@1-8 }
    - { verse: Ps.125.5, arFrom: 2@9-21 }
    - include: agpeya/alleluia

agpeya/psalms/125:
  title: { de: "Psalm 125 (126)", ar: "المزمور ١٢٥ (١٢٦)", en: "Psalm 125 (126)" }
  source: agpeya:psalm_125
  rows:
    - { verse: Ps.126.1, arFrom: 1@1-8 }
    - { verse: Ps.126.2, arFrom: 1@9-24 }
    - { verse: Ps.126.3, arFrom: 1@25-30 }
    - { verse: Ps.126.4, arFrom: 1@31-38 }
    - { verse: Ps.126.5, arFrom: 1@39-43 }
    - { verse: Ps.126.6, arFrom: 1@44-54 }
    - include: agpeya/alleluia

agpeya/psalms/126:
  title: { de: "Psalm 126 (127)", ar: "المزمور ١٢٦ (١٢٧)", en: "Psalm 126 (127)" }
  source: agpeya:psalm_126
  rows:
    - { verse: Ps.127.1, arFrom: 1@1-16 }
    - { verse: Ps.127.2, arFrom: 1@17-32 }
    - { verse: Ps.127.3, arFrom: 2@1-7 }
    - { verse: Ps.127.4, arFrom: 2@8-13 }
    - { verse: Ps.127.5, arFrom: 2@14-28, fix: { ar: { "يملا": "يملأ" } } }
    - include: agpeya/alleluia

agpeya/psalms/127:
  title: { de: "Psalm 127 (128)", ar: "المزمور ١٢٧ (١٢٨)", en: "Psalm 127 (128)" }
  source: agpeya:psalm_127
  rows:
    - { verse: Ps.128.1, arFrom: 1@1-8 }
    - { verse: Ps.128.2, arFrom: 1@9-17 }
    - { verse: Ps.128.3, arFrom: 1@18-32 }
    - { verse: Ps.128.4, arFrom: 1@33-37 }
    - { verse: Ps.128.5, arFrom: 1@38-47 }
    - { verse: Ps.128.6, arFrom: 1@48-53 }
    - include: agpeya/alleluia

agpeya/psalms/128:
  title: { de: "Psalm 128 (129)", ar: "المزمور ١٢٨ (١٢٩)", en: "Psalm 128 (129)" }
  source: agpeya:psalm_128
  rows:
    - { verse: Ps.129.1, arFrom: 1@1-7 }
    - { verse: Ps.129.2, arFrom: 1@8-16 }
    - { verse: Ps.129.3, arFrom: 1@17-22 }
    - { verse: Ps.129.4, arFrom: 1@23-28 }
    - { verse: Ps.129.5, arFrom: 1@29-36 }
    - { verse: Ps.129.6, arFrom: 1@37-45 }
    - { verse: Ps.129.7, arFrom: 1@46-56 }
    - { verse: Ps.129.8, arFrom: 1@57-66 }
    - include: agpeya/alleluia

agpeya/psalms/129:
  title: { de: "Psalm 129 (130)", ar: "المزمور ١٢٩ (١٣٠)", en: "Psalm 129 (130)" }
  source: agpeya:psalm_129
  rows:
    - { verse: Ps.130.1, arFrom: 1@1-6 }
    - { verse: Ps.130.2, arFrom: 1@7-16 }
    - { verse: Ps.130.3, arFrom: 1@17-26 }
    - { verse: Ps.130.4, arFrom: 1@27-30 }
    - { verse: Ps.130.5, arFrom: 1@31-40 }
    - { verse: Ps.130.6, arFrom: 1@41-48 }
    - { verse: Ps.130.7, arFrom: 1@49-62 }
    - { verse: Ps.130.8, arFrom: 1@63-68 }
    - include: agpeya/alleluia

agpeya/psalms/130:
  title: { de: "Psalm 130 (131)", ar: "المزمور ١٣٠ (١٣١)", en: "Psalm 130 (131)" }
  source: agpeya:psalm_130
  rows:
    - { verse: Ps.131.1, arFrom: 1@1-19 }
    - { verse: Ps.131.2, arFrom: 1@20-36 }
    - { verse: Ps.131.3, arFrom: 1@37-44 }
    - include: agpeya/alleluia

agpeya/psalms/131:
  title: { de: "Psalm 131 (132)", ar: "المزمور ١٣١ (١٣٢)", en: "Psalm 131 (132)" }
  source: agpeya:psalm_131
  rows:
    - { verse: Ps.132.1, arFrom: 1@1-6 }
    - { verse: Ps.132.2, arFrom: 1@7-12 }
    - { verse: Ps.132.3, arFrom: 1@13-23 }
    - { verse: Ps.132.4, arFrom: 1@24-33 }
    - { verse: Ps.132.5, arFrom: 1@34-41 }
    - { verse: Ps.132.6, arFrom: 1@42-51 }
    - { verse: Ps.132.7, arFrom: 1@52-61 }
    - { verse: Ps.132.8, arFrom: 2@1-9 }
    - { verse: Ps.132.9, arFrom: 2@10-14 }
    - { verse: Ps.132.10, arFrom: 2@15-23 }
    - { verse: Ps.132.11, arFrom: 2@24-35 }
    - { verse: Ps.132.12, arFrom: 2@36-50 }
    - { verse: Ps.132.13, arFrom: 2@51-57 }
    - { verse: Ps.132.14, arFrom: 2@58-68 }
    - { verse: Ps.132.15, arFrom: 2@69-74 }
    - { verse: Ps.132.16, arFrom: 2@75-80 }
    - { verse: Ps.132.17, arFrom: 2@81-87 }
    - { verse: Ps.132.18, arFrom: 2@88-93 }
    - include: agpeya/alleluia

agpeya/psalms/132:
  title: { de: "Psalm 132 (133)", ar: "المزمور ١٣٢ (١٣٣)", en: "Psalm 132 (133)" }
  source: agpeya:psalm_132
  rows:
    - { verse: Ps.133.1, arFrom: 1@1-9, fix: { ar: { "أحلي": "أحلى" } } }
    - { verse: Ps.133.2, arFrom: 1@10-23 }
    - { verse: Ps.133.3, arFrom: 1@24-38 }
    - include: agpeya/alleluia

agpeya/psalms/133:
  title: { de: "Psalm 133 (134)", ar: "المزمور ١٣٣ (١٣٤)", en: "Psalm 133 (134)" }
  source: agpeya:psalm_133
  rows:
    - { verse: Ps.134.1, arFrom: 1@1-13 }
    - { verse: Ps.134.2, arFrom: 1@14-21 }
    - { verse: Ps.134.3, arFrom: 1@22-29 }
    - include: agpeya/alleluia

agpeya/psalms/136:
  title: { de: "Psalm 136 (137)", ar: "المزمور ١٣٦ (١٣٧)", en: "Psalm 136 (137)" }
  source: agpeya:psalm_136
  rows:
    - { verse: Ps.137.1, arFrom: 1@1-9 }
    - { verse: Ps.137.2, arFrom: 1@10-15 }
    - { verse: Ps.137.3, arFrom: 1@16-33 }
    - { verse: Ps.137.4, arFrom: 2@1-7 }
    - { verse: Ps.137.5, arFrom: 2@8-13 }
    - { verse: Ps.137.6, arFrom: 2@14-26 }
    - { verse: Ps.137.7, arFrom: 3@1-14 }
    - { verse: Ps.137.8, arFrom: 3@15-24 }
    - { verse: Ps.137.9, arFrom: 3@25-31 }
    - include: agpeya/alleluia

agpeya/psalms/137:
  title: { de: "Psalm 137 (138)", ar: "المزمور ١٣٧ (١٣٨)", en: "Psalm 137 (138)" }
  source: agpeya:psalm_137
  rows:
    - { verse: Ps.138.1, arFrom: 1@1-16 }
    - { verse: Ps.138.2, arFrom: 1@17-32 }
    - { verse: Ps.138.3, arFrom: 1@33-43 }
    - { verse: Ps.138.4, arFrom: 2@1-13 }
    - { verse: Ps.138.5, arFrom: 2@14-21 }
    - { verse: Ps.138.6, arFrom: 2@22-30 }
    - { verse: Ps.138.7, arFrom: 2@31-44 }
    - { verse: Ps.138.8, arFrom: 2@45-59 }
    - include: agpeya/alleluia

agpeya/psalms/140:
  title: { de: "Psalm 140 (141)", ar: "المزمور ١٤٠ (١٤١)", en: "Psalm 140 (141)" }
  source: agpeya:psalm_140
  rows:
    - { verse: Ps.141.1, arFrom: 1@1-14 }
    - { verse: Ps.141.2, arFrom: 1@15-23, fix: { ar: { "لتسقم": "لتستقم" } } }
    - { verse: Ps.141.3, arFrom: 1@24-31 }
    - { verse: Ps.141.4, arFrom: 1@32-49 }
    - { verse: Ps.141.5, arFrom: 1@50-63 }
    - { verse: Ps.141.6, arFrom: 1@64-72 }
    - { verse: Ps.141.7, arFrom: 1@73-82 }
    - { verse: Ps.141.8, arFrom: 1@83-94 }
    - { verse: Ps.141.9, arFrom: 1@95-105 }
    - { verse: Ps.141.10, arFrom: 1@106-115 }
    - include: agpeya/alleluia

agpeya/psalms/141:
  title: { de: "Psalm 141 (142)", ar: "المزمور ١٤١ (١٤٢)", en: "Psalm 141 (142)" }
  source: agpeya:psalm_141
  rows:
    - { verse: Ps.142.1, arFrom: 1@1-8 }
    - { verse: Ps.142.2, arFrom: 1@9-14 }
    - { verse: Ps.142.3, arFrom: 1@15-28 }
    - { verse: Ps.142.4, arFrom: 1@29-44 }
    - { verse: Ps.142.5, arFrom: 1@45-56 }
    - { verse: Ps.142.6, arFrom: 1@57-72 }
    - { verse: Ps.142.7, arFrom: 1@73-86 }
    - include: agpeya/alleluia

agpeya/psalms/142:
  title: { de: "Psalm 142 (143)", ar: "المزمور ١٤٢ (١٤٣)", en: "Psalm 142 (143)" }
  source: agpeya:psalm_142
  rows:
    - { verse: Ps.143.1, arFrom: 1@1-11 }
    - { verse: Ps.143.2, arFrom: 1@12-23 }
    - { verse: Ps.143.3, arFrom: 1@24-39 }
    - { verse: Ps.143.4, arFrom: 1@40-45 }
    - { verse: Ps.143.5, arFrom: 1@46-57 }
    - { verse: Ps.143.6, arFrom: 1@58-67 }
    - { verse: Ps.143.7, arFrom: 2@1-16 }
    - { verse: Ps.143.8, arFrom: 2@17-34 }
    - { verse: Ps.143.9, arFrom: 2@35-42 }
    - { verse: Ps.143.10, arFrom: 2@43-55 }
    - { verse: Ps.143.11, arFrom: 2@56-66 }
    - { verse: Ps.143.12, arFrom: 2@67-78 }
    - include: agpeya/alleluia

agpeya/psalms/145:
  title: { de: "Psalm 145 (146)", ar: "المزمور ١٤٥ (١٤٦)", en: "Psalm 145 (146)" }
  source: agpeya:psalm_145
  rows:
    - { verse: Ps.146.1, arFrom: 1@1-4 }
    - { verse: Ps.146.2, arFrom: 1@5-13 }
    - { verse: Ps.146.3, arFrom: 1@14-25 }
    - { verse: Ps.146.4, arFrom: 1@26-36 }
    - { verse: Ps.146.5, arFrom: 2@1-9 }
    - { verse: Ps.146.6, arFrom: 2@10-21 }
    - { verse: Ps.146.7, arFrom: 2@22-30 }
    - { verse: Ps.146.8, arFrom: 2@31-39 }
    - { verse: Ps.146.9, arFrom: 2@40-48 }
    - { verse: Ps.146.10, arFrom: 2@49-59 }
    - include: agpeya/alleluia

agpeya/psalms/146:
  title: { de: "Psalm 146 (147,1–11)", ar: "المزمور ١٤٦ (١٤٧: ١–١١)", en: "Psalm 146 (147:1–11)" }
  source: agpeya:psalm_146
  rows:
    - { verse: Ps.147.1, arFrom: 1@1-8 }
    - { verse: Ps.147.2, arFrom: 1@9-15 }
    - { verse: Ps.147.3, arFrom: 1@16-22 }
    - { verse: Ps.147.4, arFrom: 1@23-28 }
    - { verse: Ps.147.5, arFrom: 1@29-37 }
    - { verse: Ps.147.6, arFrom: 1@38-44 }
    - { verse: Ps.147.7, arFrom: 2@1-6 }
    - { verse: Ps.147.8, arFrom: 2@7-22 }
    - { verse: Ps.147.9, arFrom: 2@23-29 }
    - { verse: Ps.147.10, arFrom: 2@30-37 }
    - { verse: Ps.147.11, arFrom: 2@38-43 }
    - include: agpeya/alleluia

agpeya/psalms/147:
  title: { de: "Psalm 147 (147,12–20)", ar: "المزمور ١٤٧ (١٤٧: ١٢–٢٠)", en: "Psalm 147 (147:12–20)" }
  source: agpeya:psalm_147
  rows:
    - { verse: Ps.147.12, arFrom: 1@1-8 }
    - { verse: Ps.147.13, arFrom: 1@9-16 }
    - { verse: Ps.147.14, arFrom: 1@17-25 }
    - { verse: Ps.147.15, arFrom: 1@26-34 }
    - { verse: Ps.147.16, arFrom: 1@35-40 }
    - { verse: Ps.147.17, arFrom: 1@41-49 }
    - { verse: Ps.147.18, arFrom: 1@50-56 }
    - { verse: Ps.147.19, arFrom: 1@57-62 }
    - { verse: Ps.147.20, arFrom: 1@63-71 }
    - include: agpeya/alleluia
