import type { Scenarios } from "./scenario";

export const recoveryScenarios: Scenarios = {};
