import type { phrases as english } from "../en/phrases";

export const phrases: typeof english = {
  title: "회화",
  subtitle: "문장을 눌러 화면을 보여 주세요. 오프라인에서도 돼요.",
  filter: "표, 택시, 화장실…",
  noMatch: {
    title: "맞는 문장이 아직 없어요",
    message: "쉬운 단어 하나로 찾아보거나, 직원에게 관광통역안내전화 연결을 부탁해 보세요.",
  },
  openHint: "큰 한국어 글자로 보여 줘요",
  showKorean: "한국어 보여주기",
  showLandscape: "가로로 보기",
  showPortrait: "세로로 보기",
  speak: "들려주기",
  otherPhrases: "다른 문장",
  answers: { prompt: "답을 눌러 주세요", title: "받은 답변", dismiss: "다시 묻기" },
  sections: {
    currentStep: "이 단계",
    journey: "이 여정",
    lodging: "내 숙소",
    basics: "기본 표현",
    directions: "길 찾기",
    tickets: "승차권",
    payment: "결제",
    train: "기차와 지하철",
    bus: "버스",
    taxi: "택시",
    accessibility: "교통약자",
    emergency: "긴급 상황",
    general: "일반",
  },
};
