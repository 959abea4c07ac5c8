import Signpost from "lucide-react-native/icons/signpost";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactNode } from "react";
import { View } from "react-native";

import { AppIcon } from "@/components/AppIcon";
import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { MODE_ICONS } from "@/features/content/components/mode-icons";
import type { ItineraryStep } from "@/features/content/lib/itinerary";

/** Longer Korean text takes the smaller variant, to stay within two lines. */
const MAX_LARGE_TEXT_LENGTH = 9;

interface SignPanelProps {
  step: ItineraryStep;
}

/** A sample of the sign to look for. It has no arrow, because the direction is not known. */
export function SignPanel({ step }: SignPanelProps): ReactNode {
  const styles = useStyles();
  const { signTextKo, signTextEn, line } = step;
  if (!signTextKo) return null;
  const platformColor = step.signVariant === "platform" ? line?.color : undefined;

  return (
    <View style={styles.panel}>
      {platformColor ? (
        <View style={[styles.lineStripe, { backgroundColor: platformColor }]} />
      ) : (
        <SignSymbol step={step} />
      )}
      <View style={styles.text}>
        <AppText
          variant={signTextKo.length > MAX_LARGE_TEXT_LENGTH ? "heading" : "title"}
          color="signText"
        >
          {signTextKo}
        </AppText>
        {signTextEn !== undefined && (
          <AppText
            variant="bodyStrong"
            color={platformColor ? "signTextSecondary" : "signHighlight"}
          >
            {signTextEn}
          </AppText>
        )}
      </View>
    </View>
  );
}

function SignSymbol({ step }: SignPanelProps): ReactNode {
  const styles = useStyles();
  const directionIcon =
    step.line && step.signVariant !== "exit" ? MODE_ICONS[step.line.mode] : Signpost;
  const icon = step.stepType === "buy" ? Ticket : directionIcon;

  return (
    <View style={styles.symbol}>
      {step.signCode ? (
        <AppText variant="title" color="onSignHighlight">
          {step.signCode}
        </AppText>
      ) : (
        <AppIcon icon={icon} size={32} color="onSignHighlight" />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ color, radius, space }) => ({
  panel: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.button,
    overflow: "hidden",
    backgroundColor: color.signBackground,
  },
  lineStripe: { alignSelf: "stretch", width: 10 },
  symbol: {
    alignItems: "center",
    justifyContent: "center",
    minWidth: 50,
    maxWidth: "45%",
    minHeight: 50,
    marginLeft: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
    backgroundColor: color.signHighlight,
  },
  text: { flex: 1, padding: space.md },
}));
