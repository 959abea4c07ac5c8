import type { common as english } from "../en/common";

export const common: typeof english = {
  home: "홈",
  language: "언어",
  saveFailed: "아직 저장하지 못했어요. 저장 공간을 비우면 다음 변경 때 함께 저장돼요.",
  dismiss: { back: "뒤로 가기", close: "닫기", sheet: "창 닫기" },
  clearText: "입력 지우기",
  offline: "오프라인 상태예요. 연결되면 링크를 열 수 있어요.",
  notFound: {
    title: "페이지를 찾을 수 없어요",
    message: "오래된 링크이거나 경로가 바뀌었을 수 있어요.",
  },
  minutes: "{{range}}분",
  spoken: {
    krw: { single: "{{min}}원", range: "{{min}}원에서 {{max}}원" },
    minutes: { single: "{{min}}분", range: "{{min}}분에서 {{max}}분" },
  },
};
