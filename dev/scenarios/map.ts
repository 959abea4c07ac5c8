import type { Scenarios } from "./scenario";

export const mapScenarios: Scenarios = {};
