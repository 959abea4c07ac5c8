import { en } from "@/i18n/en";
import { ko } from "@/i18n/ko";

/** Replaces each string of `resources` with its sorted, distinct placeholders. */
function extractPlaceholders(resources: object) {
  return JSON.parse(JSON.stringify(resources), (_key, value) =>
    typeof value === "string" ? [...new Set(value.match(/{{.*?}}/g))].sort() : value,
  );
}

it("uses the same placeholders in Korean as in English", () => {
  expect(extractPlaceholders(ko)).toEqual(extractPlaceholders(en));
});
