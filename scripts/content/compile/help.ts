import type { OperatorContact, StuckScenario } from "@/features/content/schema";

import type { ContactEntry, StuckScenarioEntry } from "../schema";

export function compileStuckScenario(id: string, scenario: StuckScenarioEntry): StuckScenario {
  return {
    id,
    type: scenario.type,
    titleEn: scenario.title.en,
    titleKo: scenario.title.ko,
    actions: scenario.actions.map(({ lines, hubs, contact, ...action }) => ({
      ...action,
      lineIds: lines,
      hubIds: hubs,
      operatorContactId: contact,
    })),
    phraseId: scenario.phrase,
    phraseIdByMode: scenario.phraseByMode,
    offersAlternative: scenario.offersAlternative,
    modes: scenario.modes,
    stepTypes: scenario.stepTypes,
    sourceIds: scenario.sources,
  };
}

export function compileContact(id: string, contact: ContactEntry): OperatorContact {
  return {
    id,
    nameEn: contact.name.en,
    nameKo: contact.name.ko,
    phoneNumber: contact.phoneNumber,
    openingHours: contact.openingHours,
    sourceIds: contact.sources,
  };
}
