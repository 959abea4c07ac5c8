import type { Scenarios } from "./scenario";

export const destinationsScenarios: Scenarios = {};
