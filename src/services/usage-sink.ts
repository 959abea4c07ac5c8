/** Every event that the app reports. Fields are content ids: never typed text or a position. */
export type UsageEvent =
  | { name: "destination_selected"; destinationId: string }
  | { name: "journey_started"; routeId: string }
  | { name: "journey_completed"; routeId: string }
  | { name: "journey_abandoned"; routeId: string; stepId: string }
  | { name: "phrase_shown"; phraseId: string }
  | { name: "recovery_opened"; scenarioId: string }
  | { name: "guide_opened"; guideId: string };

export type UsageRecord = UsageEvent & { installId: string };

export interface UsageSink {
  /** Returns immediately and never throws. A record that cannot be delivered is dropped. */
  sendRecord: (record: UsageRecord) => void;
}
