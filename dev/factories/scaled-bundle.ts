import type { ContentBundle } from "@/features/content/schema";

const ID_KEY_PATTERN = /^id$|Ids?$/;
const HUB_KEY_PATTERN = /^hubIds?$/;
const NAME_KEY_PATTERN = /^(nameEn|nameKo|aliases)$/;

const LETTERS = { pattern: /[a-z]/g, firstCode: 0x61, size: 26, stride: 1 };
const SYLLABLES = { pattern: /[가-힣]/g, firstCode: 0xac00, size: 11_172, stride: 616 };

/** Returns `bundle` with `factor - 1` renamed copies of its entities, all served by the same hubs. */
export function scaleBundle(bundle: ContentBundle, factor: number): ContentBundle {
  const copies = Array.from({ length: factor }, (_, copyIndex) =>
    copyIndex === 0 ? bundle : copyBundle(bundle, copyIndex),
  );
  return {
    ...bundle,
    destinations: copies.flatMap((copy) => copy.destinations),
    routes: copies.flatMap((copy) => copy.routes),
    steps: copies.flatMap((copy) => copy.steps),
    phrases: copies.flatMap((copy) => copy.phrases),
    stuckScenarios: copies.flatMap((copy) => copy.stuckScenarios),
    guides: copies.flatMap((copy) => copy.guides),
    sources: copies.flatMap((copy) => copy.sources),
    transitLines: copies.flatMap((copy) => copy.transitLines),
    stations: copies.flatMap((copy) => copy.stations),
    operatorContacts: copies.flatMap((copy) => copy.operatorContacts),
    unsupportedDestinations: copies.flatMap((copy) => copy.unsupportedDestinations),
  };
}

function copyBundle(bundle: ContentBundle, copyIndex: number): ContentBundle {
  function convertValue(key: string, value: unknown): unknown {
    if (Array.isArray(value)) return value.map((item) => convertValue(key, item));
    if (typeof value !== "string" || HUB_KEY_PATTERN.test(key)) return value;
    if (ID_KEY_PATTERN.test(key)) return `${value}-${copyIndex}`;
    return NAME_KEY_PATTERN.test(key) ? rotateCharacters(value, copyIndex) : value;
  }

  return JSON.parse(JSON.stringify(bundle), convertValue);
}

/** Produces a distinct name of the same length, so that the search index grows with each copy. */
function rotateCharacters(name: string, copyIndex: number): string {
  let rotatedName = name.toLowerCase();
  for (const { pattern, firstCode, size, stride } of [LETTERS, SYLLABLES]) {
    rotatedName = rotatedName.replace(pattern, (character) => {
      const offset = character.charCodeAt(0) - firstCode + copyIndex * stride;
      return String.fromCharCode(firstCode + (offset % size));
    });
  }
  return rotatedName;
}
