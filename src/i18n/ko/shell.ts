import type { shell as english } from "../en/shell";

export const shell: typeof english = {
  tabs: { home: "홈", guides: "가이드", phrases: "회화", settings: "설정" },
  renderError: {
    title: "문제가 생겼어요",
    message: "화면을 열지 못했어요. 여정은 그대로 저장되어 있어요.",
  },
  startupError: {
    title: "이리로를 시작하지 못했어요",
    message:
      "여정은 그대로 저장되어 있어요. 지금 도움이 필요하면 관광안내전화 {{phoneNumber}}번으로 전화하세요.",
    retry: "다시 시도",
  },
};
