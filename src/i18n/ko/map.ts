import type { map as english } from "../en/map";

export const map: typeof english = {
  title: "지도",
  open: "지도에서 보기",
  drawing: "이 단계의 지도",
  loading: "지도 불러오는 중",
  offline: "오프라인이에요. 지도와 목록은 그대로 볼 수 있어요.",
  failed: {
    title: "지도를 표시하지 못했어요",
    message: "이 단계의 장소는 아래 목록에서 볼 수 있어요.",
    retry: "다시 시도",
  },
  zoomIn: "확대",
  zoomOut: "축소",
  fitView: "핀 모두 보기",
  caption: {
    noStreets: "도로 표시 없음",
    schematic: "실제 경로 아님",
    credit: "©\u00A0OpenStreetMap 기여자",
  },
  pins: {
    title: "이 단계의 장소",
    spokenLetter: "핀 {{letter}}",
    approximate: "대략적인 위치",
    spokenDistance: "{{distance}} 거리",
  },
  legend: {
    exit: "출구",
    approximate: "대략적인 위치",
    elevator: "엘리베이터",
    busStop: "버스 정류장",
    position: "내 위치",
    trackNote: "노선은 역과 역 사이를 직선으로 이었어요.",
    schematicNote: "점선은 정차 지점만 이은 선이에요. 실제 도로나 선로와는 달라요.",
    distanceNote: "거리는 직선거리예요.",
  },
  position: {
    show: "내 위치 보기",
    update: "내 위치 새로고침",
    locating: "위치 찾는 중…",
    denied: "위치 권한이 꺼져 있어요. 휴대폰 설정에서 허용할 수 있어요.",
    disabled: "휴대폰의 위치 서비스가 꺼져 있어요. 켠 뒤 다시 시도해 주세요.",
    unavailable: "위치를 찾지 못했어요. 실외나 창가에서 다시 시도해 주세요.",
    far: "약 {{distance}} 떨어져 있어요. 가까이 오면 내 위치가 표시돼요.",
  },
};
