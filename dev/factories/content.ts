import type {
  ContentBundle,
  Destination,
  Guide,
  Hub,
  Phrase,
  Route,
  Source,
  Station,
  Step,
  StuckScenario,
  TransitLine,
} from "@/features/content/schema";

// Test data. Each default has only the required fields, and the default ids refer to each other.

export function buildHub(overrides: Partial<Hub> = {}): Hub {
  return {
    id: "hub",
    nameEn: "Test Airport",
    nameKo: "시험공항",
    city: "Incheon",
    lat: 37.45,
    lng: 126.45,
    ...overrides,
  };
}

export function buildDestination(overrides: Partial<Destination> = {}): Destination {
  return {
    id: "destination",
    hubId: "hub",
    nameEn: "Myeongdong",
    nameKo: "명동",
    city: "Seoul",
    ...overrides,
  };
}

export function buildRoute(overrides: Partial<Route> = {}): Route {
  return {
    id: "route",
    hubId: "hub",
    destinationId: "destination",
    titleEn: "Test train",
    titleKo: "시험 열차",
    timeMinMin: 60,
    timeMaxMin: 80,
    fareMinKrw: 4000,
    fareMaxKrw: 5000,
    foreignCard: "yes",
    cashNeeded: false,
    luggage: "easy",
    transferRisk: "low",
    transfers: 0,
    stepIds: ["step-1", "step-2", "step-3", "step-4"],
    sourceIds: ["source"],
    verifiedAt: "2026-12-01",
    alternativeRouteIds: [],
    ...overrides,
  };
}

export function buildStep(overrides: Partial<Step> = {}): Step {
  const order = overrides.order ?? 1;
  return {
    id: `step-${order}`,
    order,
    instructionEn: `Instruction ${order}`,
    instructionKo: `안내 ${order}`,
    checks: [],
    payMethod: "none",
    fareMinKrw: null,
    fareMaxKrw: null,
    signTextKo: null,
    phraseId: null,
    bookingUrl: null,
    lat: null,
    lng: null,
    pins: [],
    ...overrides,
  };
}

/** Returns the four steps of the default route, with `firstStepOverrides` applied to the first. */
export function buildSteps(firstStepOverrides: Partial<Step> = {}): Step[] {
  return [buildStep(firstStepOverrides), ...[2, 3, 4].map((order) => buildStep({ order }))];
}

export function buildPhrase(overrides: Partial<Phrase> = {}): Phrase {
  return {
    id: "phrase",
    en: "Please help me.",
    ko: "도와주세요.",
    category: "general",
    ...overrides,
  };
}

export function buildStuckScenario(overrides: Partial<StuckScenario> = {}): StuckScenario {
  return {
    id: "sold-out",
    type: "sold_out",
    titleEn: "The train is sold out",
    titleKo: "열차가 매진됐어요",
    actions: [{ en: "Ask for a standing ticket.", ko: "입석표를 문의하세요." }],
    phraseId: "phrase",
    offersAlternative: true,
    ...overrides,
  };
}

export function buildGuide(overrides: Partial<Guide> = {}): Guide {
  return {
    id: "guide",
    topic: "transit_card",
    titleEn: "Transit card",
    titleKo: "교통카드",
    sections: [
      {
        headingEn: "Where to buy one",
        headingKo: "사는 곳",
        bodyEn: "At a convenience store.",
        bodyKo: "편의점에서 삽니다.",
      },
    ],
    sourceIds: ["source"],
    verifiedAt: "2026-12-01",
    ...overrides,
  };
}

export function buildSource(overrides: Partial<Source> = {}): Source {
  return {
    id: "source",
    label: "Test source",
    url: "https://example.com/fares",
    verifiedAt: "2026-12-01",
    ...overrides,
  };
}

export function buildTransitLine(overrides: Partial<TransitLine> = {}): TransitLine {
  return {
    id: "line",
    nameEn: "Line 4",
    nameKo: "4호선",
    badgeLabel: { en: "4", ko: "4" },
    mode: "subway",
    color: "#00A5DE",
    ...overrides,
  };
}

export function buildStation(overrides: Partial<Station> = {}): Station {
  return { id: "station", nameEn: "Seoul Station", nameKo: "서울역", kind: "rail", ...overrides };
}

export function buildBundle(overrides: Partial<ContentBundle> = {}): ContentBundle {
  return {
    version: "2027.01.1",
    publishedAt: "2027-01-08",
    checksum: "",
    hubs: [buildHub()],
    destinations: [buildDestination()],
    routes: [buildRoute()],
    steps: buildSteps(),
    phrases: [buildPhrase()],
    stuckScenarios: [buildStuckScenario()],
    guides: [buildGuide()],
    sources: [buildSource()],
    transitLines: [],
    stations: [],
    runways: [],
    operatorContacts: [],
    unsupportedDestinations: [],
    holidays: [],
    ...overrides,
  };
}
