import { splitSearchWords } from "@/lib/search-text";

/** Words that follow a place name, with or without a space, and do not change the place. */
const SUFFIXES = splitSearchWords(`
  station stn yeok terminal airport hotel city island si gun gu dong do
  역 터미널 공항 호텔 특별시 광역시 시 군 구 동 도
  站 駅 市 酒店 ホテル
`);

const GENERIC_WORDS = new Set([
  ...SUFFIXES,
  ...splitSearchWords(`
    the my to in at of for from near around go get how
    south korea province county district downtown area
    train ktx srt subway metro bus express intercity stop exit
    hotels hostel guesthouse motel airbnb
    한국 대한민국 근처 시내 숙소 기차역 버스 버스터미널
  `),
]);

/** The number of a terminal, exit or building. */
const NUMBER_PATTERN = /^\d+$/;

export function isGenericWord(word: string): boolean {
  return GENERIC_WORDS.has(word) || NUMBER_PATTERN.test(word);
}

export function removeGenericWords(words: string[]): string[] {
  return words.filter((word) => !isGenericWord(word));
}

/** Returns the keys that `words` have without their generic words, and without a suffix. */
export function listBaseKeys(words: string[]): string[] {
  const key = removeGenericWords(words).join("");
  const suffixes = SUFFIXES.filter((suffix) => key.endsWith(suffix));
  return [key, ...suffixes.map((suffix) => key.slice(0, -suffix.length))];
}
