import type { Coordinate } from "@/features/content/schema";
import type { PageContent } from "@/features/map/lib/page-messages";
import type { DevicePosition } from "@/services/location-provider";

/** The latest value of each command. The app owns this state; the page only draws it. */
export interface PageState {
  content?: PageContent;
  fittedCoordinates: Coordinate[];
  selectedPinIndex?: number;
  position?: DevicePosition;
}
