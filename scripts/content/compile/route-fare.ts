import { getEntity } from "@/features/content/lib/content-index";
import type { Route, Step } from "@/features/content/schema";
import type { NumberRange } from "@/lib/number-range";

import type { Catalog } from "../load/catalog";
import { RouteError } from "../problem";
import { roundUp, sumRanges } from "./ranges";
import type { Ride } from "./ride";

/** Covers the deposit on a single-journey card. */
const CASH_MARGIN_KRW = 500;
const SMALLEST_BANKNOTE_KRW = 1000;

type VehicleFare = Pick<
  Route,
  "fareBasis" | "vehicleCapacity" | "fareSurcharges" | "surchargeExemptKrw"
>;
type RouteFare = Pick<Route, "fareMinKrw" | "fareMaxKrw" | "cashNeeded" | "cashAmountKrw"> &
  VehicleFare;

export function compileRouteFare(steps: Step[], rides: Ride[], catalog: Catalog): RouteFare {
  const totalKrw = sumStepFares(steps);
  const cashSteps = steps.filter(({ payMethod }) => payMethod === "cash");
  const cashNeeded = cashSteps.length > 0;
  const cashAmountKrw = sumStepFares(cashSteps).max + CASH_MARGIN_KRW;
  return {
    fareMinKrw: totalKrw.min,
    fareMaxKrw: totalKrw.max,
    cashNeeded,
    cashAmountKrw: cashNeeded ? roundUp(cashAmountKrw, SMALLEST_BANKNOTE_KRW) : undefined,
    ...compileVehicleFare(rides, catalog),
  };
}

function sumStepFares(steps: Step[]): NumberRange {
  return sumRanges(steps.map((step) => ({ min: step.fareMinKrw ?? 0, max: step.fareMaxKrw ?? 0 })));
}

function compileVehicleFare(rides: Ride[], catalog: Catalog): VehicleFare {
  const ride = rides.find(({ line }) => line.vehicleCapacity !== undefined);
  if (!ride) return {};
  if (rides.length > 1) {
    throw new RouteError(`leg "${ride.legId}" is priced per vehicle, so it must be the only leg`);
  }
  const { vehicleCapacity, surcharges, toll } = ride.line;
  return {
    fareBasis: "per_vehicle",
    vehicleCapacity,
    fareSurcharges: surcharges?.map(({ start, end, percent }) => ({
      startMinute: start,
      endMinute: end,
      percent,
    })),
    surchargeExemptKrw: toll === undefined ? undefined : getEntity(catalog.fares, toll).krw.max,
  };
}
