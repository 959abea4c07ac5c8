import type { TransportMode } from "@/features/content/schema";

import { rateLuggage, rateStepFreeAccess, rateTransferRisk } from "../compile/badges";

it.each<[TransportMode[], string]>([
  [["airport_bus"], "easy"],
  [["airport_rail"], "medium"],
  [["airport_express", "train"], "medium"],
  [["airport_rail", "subway"], "hard"],
])("rates luggage on %j as %s", (modes, expectedRating) => {
  expect(rateLuggage(modes)).toBe(expectedRating);
});

it.each<[TransportMode[], string]>([
  [["taxi"], "low"],
  [["airport_express", "train"], "med"],
  [["airport_rail", "subway", "train"], "high"],
])("rates the transfer risk of %j as %s", (modes, expectedRating) => {
  expect(rateTransferRisk(modes)).toBe(expectedRating);
});

it.each<[TransportMode, boolean, string]>([
  ["airport_bus", true, "no"],
  ["subway", false, "unknown"],
  ["subway", true, "yes"],
])("rates step-free access by %s (confirmed: %s) as %s", (mode, isConfirmed, expectedRating) => {
  expect(rateStepFreeAccess([mode], isConfirmed)).toBe(expectedRating);
});
