import type { content as english } from "../en/content";

export const content: typeof english = {
  stale: "오래된 정보일 수 있음",
  verified: "{{date}} 확인",
  sources: "출처",
  bookOn: "{{site}}에서 예매",
  linkFailed: "브라우저를 열지 못했어요. 주소: {{url}}",
};
