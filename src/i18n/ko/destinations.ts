import type { destinations as english } from "../en/destinations";

export const destinations: typeof english = {
  title: "어디로 가세요?",
  searchPlaceholder: "지역, 명소, 도시 검색",
  sections: {
    all: "목적지",
    otherCities: "다른 도시",
    matches: "검색 결과",
    suggestions: "이곳을 찾으세요?",
    completions: "아직 입력 중인가요?",
  },
  origin: {
    change: "출발지 변경, 현재 {{origin}}",
    title: "어디서 출발하세요?",
    airports: "공항",
    transferPoints: "이미 시내에 있나요?",
  },
  terminal: {
    label: "터미널",
    question: "여기가 어느 터미널인가요?",
    instruction: "타고 온 항공사를 눌러 주세요.",
    airline: "{{airline}}, {{terminal}}",
  },
  uncovered: {
    title: "아직 안내하지 않는 곳이에요",
    message: "“{{place}}” 경로는 아직 확인하지 못했어요. 안내 데스크 직원에게 물어보세요.",
    otherOriginMessage: "“{{place}}” 경로는 {{origin}} 출발로 안내해요.",
    emptyOriginMessage: "여기서 출발하는 경로는 아직 없어요. 위에서 다른 출발지를 골라 주세요.",
    switchOrigin: "{{origin}} 출발로 바꾸기",
    askInKorean: "한국어로 물어보기",
    cities: "여기서 안내하는 도시",
  },
};
