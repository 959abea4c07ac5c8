import { formatLocalPhoneNumber, isPhoneNumber } from "../phone-number";

describe("formatLocalPhoneNumber", () => {
  it.each([
    ["+82 2-123-4567", "02-123-4567"],
    ["+82 (0)2-1234-5678", "02-1234-5678"],
    ["(+82) 02.123.4567", "02-123-4567"],
    ["+821012345678", "010-1234-5678"],
    ["0082 51 123 4567", "051-123-4567"],
    ["82-32-123-4567", "032-123-4567"],
    ["+82 1588 1234", "1588-1234"],
    ["+82 507-1234-5678", "0507-1234-5678"],
    ["+82 70 1234 5678", "070-1234-5678"],
    ["＋８２ ２ １２３ ４５６７", "02-123-4567"],
    ["Tel: 021234567", "02-123-4567"],
  ])("formats %s as %s", (phoneNumber, expected) => {
    expect(formatLocalPhoneNumber(phoneNumber)).toBe(expected);
  });

  it.each(["+1 415 555 0100", "8212-3456", "+82 2 123", ""])(
    "leaves %j unchanged",
    (phoneNumber) => {
      expect(formatLocalPhoneNumber(phoneNumber)).toBe(phoneNumber);
    },
  );
});

describe("isPhoneNumber", () => {
  it.each([
    "02-123-4567",
    "(+82) 2\u2011123\u20134567",
    "Tel. +82 (0)2 123 4567",
    "+1 415 555 0100",
  ])("accepts %s", (text) => {
    expect(isPhoneNumber(text)).toBe(true);
  });

  it.each(["123", "front desk", "02-123-4567 02-123-4568", "02-123-4567 ext 9"])(
    "rejects %s",
    (text) => {
      expect(isPhoneNumber(text)).toBe(false);
    },
  );
});
