import type { ColoredParagraph } from "@/features/phrases/components/FittedText";
import type { Lodging } from "@/features/traveler/lib/traveler-state";

import { formatLocalPhoneNumber } from "./phone-number";

export const DRIVER_REQUEST = { ko: "이 주소로 가 주세요", en: "Please take me to this address." };

/** The address is the largest paragraph: it is what a driver enters in the navigation system. */
export function getLodgingParagraphs({ name, address, phoneNumber }: Lodging): ColoredParagraph[] {
  const paragraphs: ColoredParagraph[] = [
    { text: DRIVER_REQUEST.ko, relativeSize: 0.6, color: "primaryText" },
    { text: name, relativeSize: 0.7 },
    { text: attachBuildingNumber(address) },
    { text: formatLocalPhoneNumber(phoneNumber), relativeSize: 0.7, color: "textSecondary" },
  ];
  return paragraphs.filter(({ text }) => text !== "");
}

/** Keeps a road name and its building number, such as "퇴계로 123", on one line. */
function attachBuildingNumber(address: string): string {
  return address.replace(/([로길]) (?=\d)/g, "$1\u00A0");
}
