import type { FieldPath } from "../problem";

interface StringField {
  path: FieldPath;
  /** The innermost key: "sources" for both `sources: a` and `sources: [a, b]`. */
  key: string;
  text: string;
}

/** Lists every string within `value`, which may be invalid, so that checks need no schema. */
export function listStringFields(value: unknown, path: FieldPath = [], key = ""): StringField[] {
  if (typeof value === "string") return [{ path, key, text: value }];
  if (Array.isArray(value)) {
    return value.flatMap((item, index) => listStringFields(item, [...path, index], key));
  }
  if (typeof value !== "object" || value === null) return [];
  return Object.entries(value).flatMap(([childKey, child]) =>
    listStringFields(child, [...path, childKey], childKey),
  );
}
