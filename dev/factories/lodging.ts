import type { Lodging } from "@/features/traveler/lib/traveler-state";

export const ROMANIZED_ADDRESS = "123 Toegye-ro, Jung-gu, Seoul";

export function buildLodging(overrides: Partial<Lodging> = {}): Lodging {
  return {
    name: "이리로 호텔 명동",
    address: "서울특별시 중구 퇴계로 123",
    phoneNumber: "+82 2-123-4567",
    ...overrides,
  };
}
