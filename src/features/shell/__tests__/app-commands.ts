import type { AsyncCommand } from "fast-check";

import { advanceJourney, rewindJourney } from "@/features/journey/lib/journey-transitions";

import type { AppDriver } from "./app-driver";
import {
  applyRoutes,
  moveByOffset,
  startRoute,
  type JourneyModel,
  type RouteTable,
} from "./journey-model";

export interface AppModel {
  journeys: JourneyModel;
  routes: RouteTable;
  /** What a restart may restore: the last completed write, or any later one that failed. */
  restorableJourneys: JourneyModel[];
  restorableRoutes: RouteTable[];
}

type AppCommand = AsyncCommand<AppModel, AppDriver>;

/** Makes `journeys` the model's saved state, and asserts that the app agrees with it. */
function expectJourneys(model: AppModel, app: AppDriver, journeys: JourneyModel) {
  model.journeys = journeys;
  model.restorableJourneys = [journeys];
  expect(app.summarizeJourneys()).toEqual(journeys);

  const activeJourneys = app.getJourneys().filter((journey) => journey.status === "active");
  expect(activeJourneys.length).toBeLessThanOrEqual(1);
  for (const { routeSnapshot, currentStepIndex, currentStepId } of activeJourneys) {
    expect(routeSnapshot.steps[currentStepIndex]?.id).toBe(currentStepId);
  }
}

/** While a journey is active, this is a switch of route. */
export function createStartCommand(routeId: string): AppCommand {
  return {
    check: (model) => routeId in model.routes,
    async run(model, app) {
      app.startJourney(routeId);
      expectJourneys(model, app, startRoute(model.journeys, routeId, model.routes[routeId] ?? []));
    },
    toString: () => `start(${routeId})`,
  };
}

export function createMoveCommand(offset: 1 | -1): AppCommand {
  return {
    // A journey on a retired route is read-only.
    check: ({ journeys, routes }) =>
      journeys.active !== undefined && journeys.active.routeId in routes,
    async run(model, app) {
      app.applyTransition(offset === 1 ? advanceJourney : rewindJourney);
      expectJourneys(model, app, moveByOffset(model.journeys, offset));
    },
    toString: () => (offset === 1 ? "done" : "back"),
  };
}

export const clearCommand: AppCommand = {
  check: () => true,
  async run(model, app) {
    app.clearHistory();
    expectJourneys(model, app, { ...model.journeys, history: [] });
  },
  toString: () => "clear",
};

export function createUpdateCommand(routes: RouteTable): AppCommand {
  return {
    check: () => true,
    async run(model, app) {
      const outcome = await app.updateBundle(routes);
      model.restorableRoutes = [routes];
      if (outcome !== "write_failed") model.routes = routes;
      expect(app.getRoutes()).toEqual(model.routes);
      // Without an active journey an update does not write the state file.
      if (model.journeys.active)
        expectJourneys(model, app, applyRoutes(model.journeys, model.routes));
    },
    toString: () => `update(${JSON.stringify(routes)})`,
  };
}

export const restartCommand: AppCommand = {
  check: () => true,
  async run(model, app) {
    await app.restartApp();

    const routes = app.getRoutes();
    expect(model.restorableRoutes).toContainEqual(routes);
    model.routes = routes;
    model.restorableRoutes = [routes];

    const journeys = app.summarizeJourneys();
    const expectedJourneys = model.restorableJourneys.map((saved) => applyRoutes(saved, routes));
    expect(expectedJourneys).toContainEqual(journeys);
    expectJourneys(model, app, journeys);
  },
  toString: () => "restart",
};

/** Runs `command` with a write that fails at `pointIndex`. The app keeps running. */
export function createFailedWriteCommand(command: AppCommand, pointIndex: number): AppCommand {
  return {
    check: command.check,
    async run(model, app) {
      const { restorableJourneys, restorableRoutes } = model;
      const previousFaultCount = app.fileStorage.getFaultCount();
      app.fileStorage.injectFault(pointIndex);
      await command.run(model, app);
      app.fileStorage.cancelFault();

      if (app.fileStorage.getFaultCount() > previousFaultCount) {
        model.restorableJourneys = [...restorableJourneys, model.journeys];
        model.restorableRoutes = [...new Set([...restorableRoutes, ...model.restorableRoutes])];
      }
    },
    toString: () => `failedWrite(${command}, ${pointIndex})`,
  };
}

/** Runs `command` in a process that is killed at `pointIndex`, and then restarts the app. */
export function createInterruptedWriteCommand(command: AppCommand, pointIndex: number): AppCommand {
  return {
    check: command.check,
    async run(model, app) {
      await createFailedWriteCommand(command, pointIndex).run(model, app);
      await restartCommand.run(model, app);
    },
    toString: () => `interruptedWrite(${command}, ${pointIndex})`,
  };
}
