import type { Scenarios } from "./scenario";

export const guidesScenarios: Scenarios = {};
