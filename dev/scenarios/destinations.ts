import type { Scenario, Scenarios } from "./scenario";

const path = "/destinations";

function buildSearchScenario(query: string): Scenario {
  return { path, actions: [{ testId: "search-field", text: query }] };
}

export const destinationsScenarios: Scenarios = {
  destinations: { path },
  "destinations-gimhae": { path, buildState: () => ({ originHubId: "pus" }) },
  "destinations-origin-sheet": { path, actions: [{ testId: "change-origin" }] },
  "destinations-terminal-sheet": { path, actions: [{ testId: "terminal-help" }] },
  "destinations-landmark": buildSearchScenario("hanok village"),
  "destinations-typo": buildSearchScenario("gangam"),
  "destinations-uncovered": buildSearchScenario("Andong"),
  "destinations-uncovered-prefix": buildSearchScenario("Suseo"),
  "destinations-other-origin": {
    ...buildSearchScenario("Myeongdong"),
    buildState: () => ({ originHubId: "pus" }),
  },
};
