import { getEntity, type ContentIndex } from "@/features/content/lib/content-index";
import type {
  OperatorContact,
  Phrase,
  RecoveryAction,
  StuckScenario,
  TransitLine,
  TransportMode,
} from "@/features/content/schema";
import type { LocalizedText } from "@/lib/localized-text";

import { matchesConstraint } from "./constraint";
import type { RecoveryContext } from "./recovery-context";

export interface ResolvedAction {
  text: LocalizedText;
  /** The line that `contact` operates. Absent for a fixed contact. */
  line?: TransitLine;
  contact?: OperatorContact;
}

/** A scenario narrowed to one mode, line and hub. */
interface RecoveryPlan {
  /** The modes that the traveler can choose, the default first. Empty if no action names one. */
  modes: TransportMode[];
  mode?: TransportMode;
  actions: ResolvedAction[];
  phrase: Phrase;
  sourceIds: string[];
}

export function createRecoveryPlan(
  content: ContentIndex,
  scenario: StuckScenario,
  context: RecoveryContext,
  selectedMode?: TransportMode,
): RecoveryPlan {
  const modes = listModes(scenario, context.line);
  const defaultMode = context.line?.mode ?? modes[0];
  const mode = selectedMode ?? defaultMode;
  // The journey's line and hub say nothing about a trip on another mode.
  const { line, hubId }: RecoveryContext = mode === defaultMode ? context : {};

  const actions = scenario.actions
    .filter(
      (action) =>
        matchesConstraint(action.modes, mode) &&
        matchesConstraint(action.lineIds, line?.id) &&
        matchesConstraint(action.hubIds, hubId),
    )
    .map((action) => resolveAction(content, action, line));
  const phraseId = (mode && scenario.phraseIdByMode?.[mode]) ?? scenario.phraseId;
  const sourceIds = [scenario, ...actions.map((action) => action.contact)].flatMap(
    (entity) => entity?.sourceIds ?? [],
  );

  return {
    modes,
    mode,
    actions,
    phrase: getEntity(content.phrases, phraseId),
    sourceIds: [...new Set(sourceIds)],
  };
}

function listModes(scenario: StuckScenario, line?: TransitLine): TransportMode[] {
  const actionModes = scenario.actions.flatMap((action) => action.modes ?? []);
  if (actionModes.length === 0) return [];
  return [...new Set(line ? [line.mode, ...actionModes] : actionModes)];
}

function resolveAction(
  content: ContentIndex,
  action: RecoveryAction,
  currentLine?: TransitLine,
): ResolvedAction {
  const line = action.showsLineOperator ? currentLine : undefined;
  const contactId = line?.operatorContactId ?? action.operatorContactId;
  // The line may come from a retired route's snapshot, and its contact may be gone.
  const contact = contactId === undefined ? undefined : content.operatorContacts.get(contactId);
  return { text: action, line, contact };
}
