import type { LucideIcon } from "lucide-react-native";
import BusFront from "lucide-react-native/icons/bus-front";
import CarTaxiFront from "lucide-react-native/icons/car-taxi-front";
import TrainFront from "lucide-react-native/icons/train-front";
import TramFront from "lucide-react-native/icons/tram-front";

import type { TransportMode } from "@/features/content/schema";

export const MODE_ICONS: Record<TransportMode, LucideIcon> = {
  airport_express: TrainFront,
  airport_rail: TrainFront,
  subway: TramFront,
  train: TrainFront,
  airport_bus: BusFront,
  intercity_bus: BusFront,
  taxi: CarTaxiFront,
};
