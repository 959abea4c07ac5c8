# Standard class.

ktx-seoul-busan: { krw: 54400, sources: [korail-fare-table] }
ktx-gwangmyeong-busan: { krw: 52200, sources: [korail-fare-table] }
ktx-suseo-busan: { krw: 52900, sources: [korail-fare-table] }
ktx-seoul-daegu: { krw: 39000, sources: [korail-fare-table] }
ktx-seoul-daejeon: { krw: 21600, sources: [korail-fare-table] }
ktx-gwangmyeong-daejeon: { krw: 19400, sources: [korail-fare-table] }
ktx-yongsan-gwangju: { krw: [38100, 42000], sources: [korail-fare-table, merged-ktx-fare-table] }
ktx-gwangmyeong-gwangju: { krw: 40200, sources: [korail-fare-table] }
ktx-gwangmyeong-jeonju: { krw: 29700, sources: [korail-fare-table] }
ktx-suseo-jeonju: { krw: 30400, sources: [korail-fare-table] }
ktx-seoul-gyeongju: { krw: 44500, sources: [korail-fare-table] }
ktx-seoul-gangneung: { krw: 27600, sources: [merged-ktx-fare-table] }
ktx-gwangmyeong-yeosu: { krw: 43600, sources: [korail-fare-table] }
itx-seoul-suwon: { krw: [2700, 4800], sources: [national-train-data] }
itx-seoul-pyeongtaek: { krw: [4900, 7200], sources: [national-train-data] }
itx-yongsan-chuncheon: { krw: 9800, sources: [national-train-data] }
