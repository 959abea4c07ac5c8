import type { ContentBundle, Destination, Hub } from "@/features/content/schema";

import { buildBundle, buildDestination, buildHub, buildRoute } from "./content";

const SEOUL = { city: "Seoul", cityKo: "서울" };

const AREAS = {
  myeongdong: {
    ...SEOUL,
    nameEn: "Myeongdong",
    nameKo: "명동",
    aliases: ["明洞"],
    summary: { en: "Shopping streets", ko: "쇼핑 거리" },
    landmarks: [{ nameEn: "Namsan Tower", nameKo: "남산타워" }],
  },
  hongdae: { ...SEOUL, nameEn: "Hongdae", nameKo: "홍대" },
  busan: { city: "Busan", nameEn: "Busan", nameKo: "부산", aliases: ["Pusan"] },
  jeonju: {
    city: "Jeonju",
    nameEn: "Jeonju",
    nameKo: "전주",
    landmarks: [{ nameEn: "Jeonju Hanok Village", nameKo: "전주한옥마을" }],
  },
  daegu: {
    city: "Daegu",
    nameEn: "Daegu",
    nameKo: "대구",
    landmarks: [{ nameEn: "Suseong Lake", nameKo: "수성못" }],
  },
  haeundae: { city: "Busan", nameEn: "Haeundae", nameKo: "해운대" },
} satisfies Record<string, Partial<Destination>>;

function buildTerminal(terminalNumber: number, airline: string): Hub {
  return buildHub({
    id: `t${terminalNumber}`,
    nameEn: `Incheon Airport Terminal ${terminalNumber}`,
    shortName: { en: `Terminal ${terminalNumber}`, ko: `제${terminalNumber}터미널` },
    airport: { code: "ICN", name: { en: "Incheon Airport", ko: "인천공항" } },
    airlines: [{ en: airline, ko: "" }],
  });
}

function buildDestinations(hubId: string, areaIds: (keyof typeof AREAS)[]): Destination[] {
  return areaIds.map((areaId) =>
    buildDestination({ ...AREAS[areaId], id: `${hubId}-${areaId}`, hubId, areaId }),
  );
}

/** A bundle with an airport of two terminals, a second airport and a transfer point. */
export function buildPickerBundle(): ContentBundle {
  const routeEnds = { hubId: "t1", destinationId: "t1-myeongdong" };
  return buildBundle({
    hubs: [
      buildTerminal(1, "First Air"),
      buildTerminal(2, "Second Air"),
      buildHub({ id: "gimhae", nameEn: "Gimhae Airport", city: "Busan" }),
      buildHub({ id: "station", nameEn: "Test Station", isTransferPoint: true }),
    ],
    destinations: [
      ...buildDestinations("t1", ["myeongdong", "hongdae", "busan", "jeonju", "daegu"]),
      ...buildDestinations("t2", ["myeongdong"]),
      ...buildDestinations("gimhae", ["haeundae"]),
    ],
    routes: [
      buildRoute({ ...routeEnds, id: "train", timeMinMin: 60, timeMaxMin: 80 }),
      buildRoute({ ...routeEnds, id: "bus", timeMinMin: 70, timeMaxMin: 100 }),
    ],
    unsupportedDestinations: [
      { nameEn: "Jeju", nameKo: "제주" },
      { nameEn: "Cheongju", nameKo: "청주" },
      { nameEn: "Mapo", nameKo: "마포" },
      { nameEn: "Suseo", nameKo: "수서" },
    ],
  });
}
