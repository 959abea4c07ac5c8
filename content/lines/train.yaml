# Trains from Seoul and Yongsan also call at Gwangmyeong, so they sell out together.
ktx:
  name: { en: KTX, ko: KTX }
  badge: { en: KTX, ko: KTX }
  mode: train
  color: "#1B3F94"
  contact: korail

ktx-suseo:
  name: { en: KTX from Suseo, ko: 수서발 KTX }
  badge: { en: KTX, ko: KTX }
  mode: train
  color: "#1B3F94"
  contact: korail
  checks:
    reserve:
      - en: The ticket must start at Suseo. These former SRT trains now sell as KTX
        ko: 출발역이 수서인지 확인하세요. 예전 SRT로, 지금은 KTX로 판매해요
  sources: [epickor-srt-merger]

itx:
  name: { en: ITX / Mugunghwa, ko: ITX·무궁화호 }
  badge: { en: ITX, ko: ITX }
  mode: train
  color: "#1B3F94"
  contact: korail

itx-cheongchun:
  name: { en: ITX-Cheongchun, ko: ITX-청춘 }
  badge: { en: ITX, ko: ITX }
  mode: train
  color: "#1B3F94"
  contact: korail
