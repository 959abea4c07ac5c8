import type { Scenarios } from "./scenario";

export const phrasesScenarios: Scenarios = {};
