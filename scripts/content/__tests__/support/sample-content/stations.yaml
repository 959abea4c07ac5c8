t1-stop: { name: { en: Terminal 1, ko: 제1터미널 }, kind: bus_stop, hub: t1 }
t2-stop: { name: { en: Terminal 2, ko: 제2터미널 }, kind: bus_stop, hub: t2 }
plaza: { name: { en: Plaza, ko: 플라자 }, kind: bus_stop, position: [37.56, 126.97] }
north: { name: { en: North, ko: 북문 } }
east: { name: { en: East, ko: 동문 } }
south: { name: { en: South, ko: 남문 } }
west: { name: { en: West, ko: 서문 } }
