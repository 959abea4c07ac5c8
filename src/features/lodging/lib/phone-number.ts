const MIN_DIGIT_COUNT = 7;
/** The limit of ITU-T E.164. */
const MAX_DIGIT_COUNT = 15;

/** An optional label such as "Tel:", then digits with spaces, parentheses, dots and dashes. */
const PHONE_NUMBER_PATTERN = /^[^\d+]{0,15}\+?[\d ().\u2010-\u2015\u2212-]+$/;
/** Captures the digits after Korea's country code, without the "0" of "+82 (0)2". */
const INTERNATIONAL_PATTERN = /^(?:\+|00)?820?(\d{8,11})$/;
/** A nationwide business number, such as 1588-1234, has no leading "0". */
const BUSINESS_PATTERN = /^(1[568]\d{2})(\d{4})$/;
/** The prefix has two digits in Seoul, four for a 050 relay number, and otherwise three. */
const SUBSCRIBER_PATTERN = /^(02|050\d|0[13-8]\d)(\d{3,4})(\d{4})$/;

export function isPhoneNumber(text: string): boolean {
  // NFKC converts full-width digits and punctuation to ASCII.
  const asciiText = text.normalize("NFKC");
  const digitCount = asciiText.replace(/\D/g, "").length;
  return (
    digitCount >= MIN_DIGIT_COUNT &&
    digitCount <= MAX_DIGIT_COUNT &&
    PHONE_NUMBER_PATTERN.test(asciiText)
  );
}

/** Returns a Korean number as it is dialed in Korea, and any other `phoneNumber` unchanged. */
export function formatLocalPhoneNumber(phoneNumber: string): string {
  const digits = removeCountryCode(phoneNumber.normalize("NFKC").replace(/[^\d+]/g, ""));
  const match = BUSINESS_PATTERN.exec(digits) ?? SUBSCRIBER_PATTERN.exec(digits);
  return match ? match.slice(1).join("-") : phoneNumber;
}

function removeCountryCode(digits: string): string {
  const nationalNumber = INTERNATIONAL_PATTERN.exec(digits)?.[1];
  if (nationalNumber === undefined) return digits;
  return BUSINESS_PATTERN.test(nationalNumber) ? nationalNumber : `0${nationalNumber}`;
}
