import { createContentIndex } from "@/features/content/lib/content-index";
import type { RecoveryAction, TransportMode } from "@/features/content/schema";
import type { RecoveryContext } from "@/features/recovery/lib/recovery-context";
import { createRecoveryPlan } from "@/features/recovery/lib/recovery-plan";
import {
  buildBundle,
  buildPhrase,
  buildStuckScenario,
  buildTransitLine,
} from "@dev/factories/content";
import { buildOperatorContact, buildRecoveryAction } from "@dev/factories/recovery";

const contact = buildOperatorContact({ sourceIds: ["source", "contact-source"] });
const content = createContentIndex(
  buildBundle({
    phrases: [buildPhrase(), buildPhrase({ id: "taxi-phrase" })],
    operatorContacts: [contact],
  }),
);
const line = buildTransitLine({ mode: "subway", operatorContactId: "contact" });
const subwayContext = { line, hubId: "hub" };

const scenario = buildStuckScenario({
  phraseIdByMode: { taxi: "taxi-phrase" },
  actions: [
    buildRecoveryAction({ en: "taxi", modes: ["taxi"] }),
    buildRecoveryAction({ en: "subway", modes: ["subway"] }),
    buildRecoveryAction({ en: "this line", lineIds: ["line"] }),
    buildRecoveryAction({ en: "other line", lineIds: ["other-line"] }),
    buildRecoveryAction({ en: "this hub", hubIds: ["hub"] }),
    buildRecoveryAction({ en: "subway at other hub", modes: ["subway"], hubIds: ["other-hub"] }),
    buildRecoveryAction({ en: "general" }),
  ],
});

function listActionTexts(context: RecoveryContext, selectedMode?: TransportMode) {
  const { actions } = createRecoveryPlan(content, scenario, context, selectedMode);
  return actions.map((action) => action.text.en);
}

function createSingleActionPlan(action: Partial<RecoveryAction>, context: RecoveryContext) {
  const actions = [buildRecoveryAction(action)];
  return createRecoveryPlan(
    content,
    buildStuckScenario({ actions, sourceIds: ["source"] }),
    context,
  );
}

describe("the actions of a recovery plan", () => {
  it("match the mode, line and hub, in the scenario's order", () => {
    expect(listActionTexts(subwayContext)).toEqual(["subway", "this line", "this hub", "general"]);
  });

  it("omit those for a line or hub when another mode is selected", () => {
    expect(listActionTexts(subwayContext, "taxi")).toEqual(["taxi", "general"]);
  });

  it("are restored when the step's own mode is selected again", () => {
    expect(listActionTexts(subwayContext, "subway")).toEqual(listActionTexts(subwayContext));
  });

  it("use the first mode without a journey", () => {
    expect(listActionTexts({})).toEqual(["taxi", "general"]);
  });
});

describe("the modes of a recovery plan", () => {
  it("start with the mode of the current line", () => {
    expect(createRecoveryPlan(content, scenario, subwayContext).modes).toEqual(["subway", "taxi"]);
  });

  it("are empty if no action names one", () => {
    expect(createSingleActionPlan({}, subwayContext).modes).toEqual([]);
  });
});

describe("the phrase of a recovery plan", () => {
  it("follows the selected mode", () => {
    const plan = createRecoveryPlan(content, scenario, subwayContext, "taxi");

    expect(plan.phrase.id).toBe("taxi-phrase");
  });

  it("is the scenario's own for a mode without one", () => {
    expect(createRecoveryPlan(content, scenario, subwayContext).phrase.id).toBe("phrase");
  });
});

describe("the contacts of a recovery plan", () => {
  it("include an action's fixed contact", () => {
    const plan = createSingleActionPlan({ operatorContactId: "contact" }, {});

    expect(plan.actions).toMatchObject([{ contact }]);
  });

  it("include the operator of the current line", () => {
    const plan = createSingleActionPlan({ showsLineOperator: true }, subwayContext);

    expect(plan.actions).toMatchObject([{ line, contact }]);
  });

  it("omit an operator that only a retired route's snapshot names", () => {
    const retiredLine = buildTransitLine({ operatorContactId: "removed-contact" });

    const plan = createSingleActionPlan({ showsLineOperator: true }, { line: retiredLine });

    expect(plan.actions).toMatchObject([{ contact: undefined }]);
  });

  it("add their sources to the scenario's, without duplicates", () => {
    const plan = createSingleActionPlan({ operatorContactId: "contact" }, {});

    expect(plan.sourceIds).toEqual(["source", "contact-source"]);
  });
});
