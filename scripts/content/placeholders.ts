import { josa } from "es-hangul";

import { RouteError } from "./problem";
import type { BilingualText } from "./schema";

export const STEP_PLACEHOLDER_NAMES = [
  "area",
  "line",
  "from",
  "to",
  "toward",
  "ticketStop",
  "bay",
  "exit",
] as const;

export const PARTICLES = ["이/가", "을/를", "은/는", "와/과", "으로/로"] as const;

/** Matches `{fare:ID}`. */
export const FARE_PLACEHOLDER = /\{fare:([^{}|]+)\}/g;

/** Matches `{to}`, and `{to|으로/로}`, which appends the particle that fits the value. */
const STEP_PLACEHOLDER = /\{(\w+)(?:\|([^{}]+))?\}/g;

export type PlaceholderValues = Partial<Record<string, BilingualText>>;

export function listFareIds(text: string): string[] {
  return [...text.matchAll(FARE_PLACEHOLDER)].flatMap(([, fareId]) => fareId ?? []);
}

export function listPlaceholderNames(text: string): string[] {
  return [...text.matchAll(STEP_PLACEHOLDER)].flatMap(([, name]) => name ?? []);
}

export function interpolateHubId(template: string, hubId: string): string {
  return template.replaceAll("{hub}", hubId);
}

/** @throws RouteError if `values` lacks a placeholder of `template`. */
export function interpolateText(template: BilingualText, values: PlaceholderValues): BilingualText {
  const interpolateLanguage = (language: keyof BilingualText) =>
    template[language].replace(STEP_PLACEHOLDER, (placeholder, name: string, particle?: string) => {
      const value = values[name]?.[language];
      if (value === undefined) {
        throw new RouteError(`unfilled placeholder ${placeholder} in "${template[language]}"`);
      }
      return value + selectParticle(value, particle);
    });
  return { en: interpolateLanguage("en"), ko: interpolateLanguage("ko") };
}

function selectParticle(word: string, particleName: string | undefined): string {
  const particle = PARTICLES.find((candidate) => candidate === particleName);
  // A particle agrees with the word before a trailing parenthesis.
  return particle ? josa.pick(word.replace(/\s*\([^()]*\)$/, ""), particle) : "";
}
