import type { LucideIcon } from "lucide-react-native";
import BusFront from "lucide-react-native/icons/bus-front";
import Nfc from "lucide-react-native/icons/nfc";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import TrainFront from "lucide-react-native/icons/train-front";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { createStylesHook } from "@/components/use-theme";
import type { Guide } from "@/features/content/schema";

// Like line colors, these are the same in the light and dark themes.
const TOPIC_STYLES: Record<Guide["topic"], { icon: LucideIcon; backgroundColor: string }> = {
  airport_exit: { icon: PlaneLanding, backgroundColor: "#2B2F37" },
  transit_card: { icon: Nfc, backgroundColor: "#00843D" },
  rail: { icon: TrainFront, backgroundColor: "#1B3F94" },
  express_bus: { icon: BusFront, backgroundColor: "#7A5A2E" },
};

const ICON_SIZES = { banner: 52, tile: 30 };

interface TopicArtworkProps {
  topic: Guide["topic"];
  variant: keyof typeof ICON_SIZES;
}

export function TopicArtwork({ topic, variant }: TopicArtworkProps): ReactNode {
  const styles = useStyles();
  const { icon, backgroundColor } = TOPIC_STYLES[topic];

  return (
    <View style={[styles.artwork, styles[variant], { backgroundColor }]}>
      <AppIcon icon={icon} size={ICON_SIZES[variant]} color="heroText" />
    </View>
  );
}

const useStyles = createStylesHook(({ radius }) => ({
  artwork: { alignItems: "center", justifyContent: "center" },
  banner: { height: 108 },
  tile: { width: 56, height: 56, borderRadius: radius.card },
}));
