import { listSampleProblems, type Edit } from "./support/sample";

const ENTRY_CASES: [problemName: string, edit: Edit, expectedMessage: string][] = [
  [
    "a range with min above max",
    ["fares.yaml", "[1550, 1650]", "[1650, 1550]"],
    'fares.yaml:2: "subway": krw: min (1650) exceeds max (1550)',
  ],
  [
    "a fare with a thousands separator",
    ["fares.yaml", "17000", '"17,000"'],
    'fares.yaml:1: "bus": krw: expected a non-negative integer or [min, max] but received "17,000"',
  ],
  [
    "an unquoted fare with a thousands separator",
    ["fares.yaml", "17000", "17,000"],
    'fares.yaml:1: "bus": 000: unknown key; write numbers without a thousands separator',
  ],
  [
    "an unsupported destination that is also an area",
    ["unsupported-destinations.yaml", "", "center: { name: { en: Downtown, ko: 도심 } }"],
    'unsupported-destinations.yaml:1: "center": name: area "downtown" has the same name',
  ],
  [
    "a dangling reference",
    ["legs.yaml", "to: south", "to: sout"],
    'legs.yaml:8: "north-south": to: stations has no entry "sout"',
  ],
  [
    "a dangling fare in running text",
    ["guides.yaml", "{fare:bus}", "{fare:tram}"],
    'guides.yaml:8: "airport": sections.0.body.en: fares has no entry "tram"',
  ],
  [
    "a missing language",
    ["areas.yaml", ", ko: 도심", ""],
    'areas.yaml:2: "downtown": name.ko: missing key',
  ],
  [
    "a blank text",
    ["areas.yaml", "도심", '" "'],
    'areas.yaml:2: "downtown": name.ko: text is empty',
  ],
  [
    "an unknown key",
    ["legs.yaml", "weekendHours", "sundayHours"],
    'legs.yaml:11: "north-south": sundayHours: unknown key',
  ],
  [
    "a URL that is not https",
    ["sources.yaml", "https://example.com/tickets", "http://example.com/tickets"],
    'sources.yaml:18: "ticket-site": url: expected an https URL but received "http://example.com/tickets"',
  ],
  [
    "a booking link to a source that is not a booking site",
    ["segments.yaml", "bookingSource: ticket-site", "bookingSource: timetable"],
    'segments.yaml:11: "trip": steps.buy.bookingSource: source "timetable" is not of the type "booking"',
  ],
  [
    "a fare that cites a booking site",
    ["fares.yaml", "[fare-table]", "[ticket-site]"],
    'fares.yaml:1: "bus": sources.0: source "ticket-site" is a booking site, not evidence',
  ],
  [
    "a verifiedAt after publishedAt",
    ["sources.yaml", "2026-12-01", "2027-01-09"],
    'sources.yaml:4: "fare-table": verifiedAt: 2027-01-09 is after publishedAt (2027-01-08)',
  ],
  [
    "a position outside Korea",
    ["stations.yaml", "[37.56, 126.97]", "[126.97, 37.56]"],
    'stations.yaml:3: "plaza": position: [126.97, 37.56] is outside Korea',
  ],
  [
    "departures out of order",
    ["lines.yaml", "25:20", "01:20"],
    'lines.yaml:9: "bus": boarding.t2.departures.1: expected a time after the previous one; write 01:20 on the following night as 25:20',
  ],
  [
    "a misspelled placeholder",
    ["segments.yaml", "Ride to {to}", "Ride to {too}"],
    'segments.yaml:14: "trip": steps.ride.instruction.en: unknown placeholder {too}',
  ],
  [
    "a step placeholder outside a template",
    ["guides.yaml", "Buy first.", "Go to {to}."],
    'guides.yaml:8: "airport": sections.0.body.en: unknown placeholder {to}',
  ],
  [
    "an unused entry",
    ["fares/rail.yaml", "", "tram: { krw: 900, sources: [fare-table] }"],
    'fares/rail.yaml:1: "tram": unused entry of fares',
  ],
  [
    "an id that two files define",
    ["fares/rail.yaml", "", "bus: { krw: 900, sources: [fare-table] }"],
    'fares/rail.yaml:1: "bus": duplicate id, also in fares.yaml',
  ],
  [
    "a file of no collection",
    ["prices.yaml", "", "bus: 900"],
    'prices.yaml:1: "bus": unknown collection "prices"',
  ],
  [
    "an empty file",
    ["guides/rail.yaml", "", ""],
    "guides/rail.yaml:1: expected a map from ids to entries",
  ],
  [
    "a file that is not a map",
    ["fares/rail.yaml", "", "- 900"],
    "fares/rail.yaml:1: expected a map from ids to entries",
  ],
  [
    "invalid YAML",
    ["fares.yaml", "taxi:", "bus:"],
    "fares.yaml:3: invalid YAML: Map keys must be unique",
  ],
  [
    "an alias without an anchor",
    ["hubs.yaml", "*airport", "*port"],
    "hubs.yaml:13: invalid YAML: *port has no anchor",
  ],
  [
    "a missing release",
    ["bundle.yaml", "release:", "draft:"],
    'bundle.yaml:1: "release": missing entry',
  ],
];

const ROUTE_CASES: typeof ENTRY_CASES = [
  [
    "an unfilled placeholder",
    ["segments.yaml", "Ride to {to}", "Wait at {bay}"],
    'routes.yaml:8: "t1-downtown-taxi": unfilled placeholder {bay} in "Wait at {bay}"',
  ],
  [
    "a leg that leaves its line",
    ["legs.yaml", "to: south", "to: plaza"],
    'routes.yaml:1: "t1-downtown-bus": stops of line "loop" have no path from "north" to "plaza"',
  ],
  [
    "a loop leg without a direction",
    ["legs.yaml", "via: west", ""],
    'routes.yaml:1: "t1-downtown-bus": line "loop" is a loop, so the leg to "south" needs "via"',
  ],
  [
    "a hub where the line does not board",
    ["lines.yaml", "t2: {", "t3: {"],
    'routes.yaml:1: "t2-downtown-bus": leg "bus-plaza": line "bus" has no boarding at hub "t2"',
  ],
  [
    "a route without a fare",
    ["segments.yaml", "chargesFare: true", ""],
    'routes.yaml:8: "t1-downtown-taxi": no step charges a fare',
  ],
  [
    "a step without checks",
    ["segments.yaml", "[{ en: Keep it, ko: 표를 챙기세요 }]", "[]"],
    'routes.yaml:8: "t1-downtown-taxi": step "buy" of leg "taxi-plaza" has 0 checks; expected 1 to 3 from its segment and checks.buy of its leg and line',
  ],
  [
    "a connection that no departure makes",
    ["legs.yaml", '"23:30"', '"22:00"'],
    'routes.yaml:1: "t2-downtown-bus": no weekend departure makes every connection',
  ],
  [
    "a route id that lacks its hub and area",
    ["routes.yaml", "t1-downtown-taxi", "cab"],
    'routes.yaml:8: "cab": expected an id that starts with "t1-downtown-"',
  ],
];

it.each([...ENTRY_CASES, ...ROUTE_CASES])("reports %s", async (_name, edit, expectedMessage) => {
  expect(await listSampleProblems(edit)).toContain(`content/${expectedMessage}`);
});

it("reports nothing for valid content", async () => {
  expect(await listSampleProblems()).toEqual([]);
});

it("reports the problems of several files at once, each only where it arises", async () => {
  const problems = await listSampleProblems(
    ["fares.yaml", "[1550, 1650]", "[1650, 1550]"],
    ["areas.yaml", ", ko: 도심", ""],
    ["sources.yaml", "2026-12-01", "2027-01-09"],
  );

  expect(problems).toHaveLength(3);
});
