import type { Coordinate, Pin } from "@/features/content/schema";

import type { Catalog } from "../load/catalog";
import { interpolateText } from "../placeholders";
import type { BilingualText } from "../schema";
import type { PlannedStep } from "./plan";
import type { StepValues } from "./step-values";

interface PinTarget {
  name: BilingualText;
  position?: Coordinate;
  isApproximate?: boolean;
}

/** Omits each pin whose position is unknown. An exit without a position takes its station's. */
export function compilePins(step: PlannedStep, values: StepValues, catalog: Catalog): Pin[] {
  const { template, ride, hubId } = step;
  const exitNumber = ride.to.arrival?.exit;
  const entrance = ride.to.entrances?.find(({ exit }) => exit !== undefined && exit === exitNumber);
  const targets: Record<string, PinTarget | undefined> = {
    hub: catalog.hubs.get(hubId ?? ""),
    from: ride.from,
    to: ride.to,
    exit: entrance ? { name: ride.to.name, ...entrance } : { ...ride.to, isApproximate: true },
  };

  return template.pins.flatMap((targetName, pinIndex) => {
    const target = targets[targetName];
    if (!target?.position) return [];
    const pinLabel = pinIndex === 0 ? template.pinLabel : undefined;
    const label = pinLabel ? interpolateText(pinLabel, values) : target.name;
    // A counter, machine or stand has no position of its own and takes that of its building.
    const isFacility = pinLabel !== undefined && targetName !== "exit";
    return {
      label: label.en,
      labelKo: label.ko,
      ...target.position,
      isApproximate: isFacility || target.isApproximate,
    };
  });
}
