import type { lodging as english } from "../en/lodging";

export const lodging: typeof english = {
  title: "내 숙소",
  show: "숙소 주소 보여주기",
  add: "숙소 주소 추가",
  edit: "수정",
  savePrompt: "기사님께 보여 줄 주소를 저장하세요",
  purpose: { taxi: "기사님께 큰 한국어로 보여 주세요", arrival: "숙소까지 남은 길을 물어보세요" },
  empty: {
    title: "저장된 주소가 없어요",
    message: "머무는 곳을 저장하면 기사님께 큰 한국어 글자로 보여 줄 수 있어요.",
  },
  noHangul: {
    short: "기사님께는 한글 주소가 필요해요. 예약 내역이나 네이버 지도에서 복사하세요.",
    title: "기사님께는 한글 주소가 필요해요",
    message:
      "예약 내역에서 현지어 주소를 찾거나, 숙소에 물어보거나, 네이버 지도나 카카오맵에서 복사하세요. 그때까지는 이 주소를 저장해 둘 수 있어요.",
  },
  form: {
    heading: "어디에서 머무나요?",
    introduction: "예약 내역에서 붙여 넣으세요. 어디에도 전송하지 않아요.",
    name: { label: "숙소 이름 (선택)", placeholder: "호텔 또는 게스트하우스" },
    address: { label: "한글 주소", placeholder: "주소를 입력하거나 붙여 넣으세요" },
    phoneNumber: { label: "전화번호 (선택)", placeholder: "프런트 또는 호스트" },
    save: "저장",
    errors: {
      missing_address: "주소를 입력해 주세요.",
      too_long: "너무 길어요. {{maxLength}}자 이내로 줄여 주세요.",
      invalid_phone_number: "02-123-4567처럼 전화번호 하나만 입력해 주세요.",
    },
  },
  discard: {
    title: "변경 내용을 버릴까요?",
    message: "입력한 내용이 아직 저장되지 않았어요.",
    confirm: "버리기",
    cancel: "계속 입력",
  },
  remove: {
    action: "내 숙소 삭제",
    title: "숙소를 삭제할까요?",
    message: "숙소 이름, 주소, 전화번호가 이 휴대폰에서 지워져요.",
    confirm: "삭제",
    cancel: "그대로 두기",
  },
};
