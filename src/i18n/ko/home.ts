import type { home as english } from "../en/home";

export const home: typeof english = {
  headline: "방금 도착했나요?\n이리로 오세요.",
  tagline: "인터넷이 없어도 한 단계씩 안내해요.",
  start: "공항에서 출발",
  readFailed: "저장된 여정과 설정을 읽지 못했어요. 경로를 다시 골라 주세요.",
  continue: "여정 이어가기",
  destination: "{{destination}}까지",
  currentStep: "지금: {{instruction}}",
  readSteps: "단계 보기",
  guides: { title: "가이드", subtitle: "교통카드, 기차, 버스" },
  stuck: { title: "도움이 필요해요", subtitle: "문제 바로 해결하기" },
  quickPicks: "{{hub}}에서 바로 가기",
  illustration: { airport: "인천공항", hongdae: "홍대", myeongdong: "명동", busan: "부산" },
};
