bus: { krw: 17000, sources: [fare-table] }
subway: { krw: [1550, 1650], sources: [fare-table] }
taxi: { krw: 60000, sources: [fare-table] }
toll: { krw: 3200, sources: [fare-table] }
