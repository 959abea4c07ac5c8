// Constants rather than content, so that no bundle can remove them.
export const HOTLINE_NUMBER = "1330";
export const HOTLINE_INTERNATIONAL_NUMBER = "+82-2-1330";
export const POLICE_NUMBER = "112";
export const AMBULANCE_NUMBER = "119";

/** The Korea Tourism Organization's page for 1330 chat and internet calls. */
export const HOTLINE_CHAT_URL =
  "https://english.visitkorea.or.kr/svc/contents/contentsView.do?vcontsId=140632";
