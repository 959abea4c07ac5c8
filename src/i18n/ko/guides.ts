import type { guides as english } from "../en/guides";

export const guides: typeof english = {
  title: "가이드",
  subtitle: "비행기에서 미리 읽어 보세요. 오프라인에서도 열려요.",
  topics: "타기 전에",
  bookingSites: "공식 예매 사이트",
  article: "가이드",
  contents: "목차",
};
