import type { Scenarios } from "./scenario";

export const lodgingScenarios: Scenarios = {};
