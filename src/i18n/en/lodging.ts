export const lodging = {
  title: "My stay",
  show: "Show my address",
  add: "Add my address",
  edit: "Edit",
  savePrompt: "Save your address to show a driver",
  purpose: { taxi: "In large Korean, for the driver", arrival: "For the last few streets" },
  empty: {
    title: "No address saved",
    message: "Save where you are staying, and show it to a driver in large Korean text.",
  },
  noHangul: {
    short: "Drivers need the Korean address. Copy it from your booking or Naver Map.",
    title: "Drivers need the Korean address",
    message:
      "Look for the address in the local language in your booking, ask your host, or copy it from Naver Map or Kakao Map. You can save this one until then.",
  },
  form: {
    heading: "Where are you staying?",
    introduction: "Paste it from your booking. Iriro never sends it anywhere.",
    name: { label: "Name (optional)", placeholder: "Hotel or guesthouse" },
    address: { label: "Address in Korean", placeholder: "Type or paste the address" },
    phoneNumber: { label: "Phone number (optional)", placeholder: "Front desk or host" },
    save: "Save",
    errors: {
      missing_address: "Enter the address.",
      too_long: "That is too long. Keep it to {{maxLength}} characters.",
      invalid_phone_number: "Enter one phone number, such as 02-123-4567.",
    },
  },
  discard: {
    title: "Discard your changes?",
    message: "What you typed has not been saved.",
    confirm: "Discard",
    cancel: "Keep editing",
  },
  remove: {
    action: "Remove my stay",
    title: "Remove your stay?",
    message: "Its name, address and phone number will be deleted from this phone.",
    confirm: "Remove",
    cancel: "Keep it",
  },
};
