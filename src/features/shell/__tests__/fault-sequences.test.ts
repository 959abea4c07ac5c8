import * as fc from "fast-check";

import { FAULT_POINTS } from "@dev/fakes/faulty-file-storage";

import {
  clearCommand,
  createFailedWriteCommand,
  createInterruptedWriteCommand,
  createMoveCommand,
  createStartCommand,
  createUpdateCommand,
  restartCommand,
  type AppModel,
} from "./app-commands";
import { createAppDriver } from "./app-driver";

const STEP_IDS = ["step-1", "step-2", "step-3", "step-4"];
const SHIPPED_ROUTES = { train: STEP_IDS, bus: ["step-1", "step-4"], taxi: ["step-2"] };

const routeId = fc.constantFrom(...Object.keys(SHIPPED_ROUTES));
const routeTable = fc.dictionary(routeId, fc.shuffledSubarray(STEP_IDS, { minLength: 1 }), {
  maxKeys: 3,
});
// An update writes two files: the bundle, and then the state.
const pointIndex = fc.nat({ max: 2 * FAULT_POINTS.length - 1 });

const command = fc.oneof(
  { weight: 3, arbitrary: routeId.map(createStartCommand) },
  { weight: 5, arbitrary: fc.constant(createMoveCommand(1)) },
  { weight: 2, arbitrary: fc.constant(createMoveCommand(-1)) },
  { weight: 1, arbitrary: fc.constant(clearCommand) },
  { weight: 2, arbitrary: routeTable.map(createUpdateCommand) },
  { weight: 2, arbitrary: fc.constant(restartCommand) },
);

const commandSequence = fc.commands(
  [
    command,
    fc.tuple(command, pointIndex).map((args) => createFailedWriteCommand(...args)),
    fc.tuple(command, pointIndex).map((args) => createInterruptedWriteCommand(...args)),
  ],
  { maxCommands: 60, size: "max" },
);

async function createFreshInstall() {
  const journeys = { history: [] };
  const model: AppModel = {
    journeys,
    routes: SHIPPED_ROUTES,
    restorableJourneys: [journeys],
    restorableRoutes: [SHIPPED_ROUTES],
  };
  return { model, real: await createAppDriver(SHIPPED_ROUTES) };
}

it("matches the journey model through random actions, updates, faults and restarts", async () => {
  await fc.assert(
    fc.asyncProperty(commandSequence, (commands) => fc.asyncModelRun(createFreshInstall, commands)),
    { seed: 1330, numRuns: 200 },
  );
});
