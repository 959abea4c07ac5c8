import { destinationsScenarios } from "./destinations";
import { guidesScenarios } from "./guides";
import { homeScenarios } from "./home";
import { journeyScenarios } from "./journey";
import { lodgingScenarios } from "./lodging";
import { mapScenarios } from "./map";
import { phrasesScenarios } from "./phrases";
import { recoveryScenarios } from "./recovery";
import { routesScenarios } from "./routes";
import type { Scenarios } from "./scenario";
import { settingsScenarios } from "./settings";

export const SCENARIOS: Scenarios = {
  ...homeScenarios,
  ...destinationsScenarios,
  ...routesScenarios,
  ...journeyScenarios,
  ...phrasesScenarios,
  ...lodgingScenarios,
  ...recoveryScenarios,
  ...guidesScenarios,
  ...mapScenarios,
  ...settingsScenarios,
};
