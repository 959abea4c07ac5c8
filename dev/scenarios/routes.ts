import type { Scenarios } from "./scenario";

export const routesScenarios: Scenarios = {};
