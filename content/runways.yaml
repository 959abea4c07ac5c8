# Incheon Airport. © OpenStreetMap contributors.
icn-15l-33r: { thresholds: [[37.48392, 126.44019], [37.45638, 126.4647]] }
icn-15r-33l: { thresholds: [[37.48176, 126.43639], [37.45428, 126.46082]] }
icn-16l-34r: { thresholds: [[37.47282, 126.41559], [37.44345, 126.44172]] }
icn-16r-34l: { thresholds: [[37.46882, 126.41338], [37.44127, 126.4379]] }
