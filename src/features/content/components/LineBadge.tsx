import type { ReactNode } from "react";
import { View } from "react-native";

import { ICON_STROKE_WIDTH } from "@/components/AppIcon";
import { AppText } from "@/components/AppText";
import { createStylesHook } from "@/components/use-theme";
import { getLineColors } from "@/features/content/lib/line-colors";
import type { TransitLine } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";

import { MODE_ICONS } from "./mode-icons";

const BADGE_HEIGHT = 28;

interface LineBadgeProps {
  line: TransitLine;
}

export function LineBadge({ line }: LineBadgeProps): ReactNode {
  const styles = useStyles();
  const localize = useLocalize();
  const { background, foreground } = getLineColors(line);
  const label = localize(line.badgeLabel);
  // Station signs show a numbered subway line as a digit in a circle.
  const isRoundel = line.mode === "subway" && label.length === 1;
  const ModeIcon = MODE_ICONS[line.mode];

  return (
    <View
      accessible
      role="img"
      aria-label={localize(getName(line))}
      style={[styles.badge, isRoundel && styles.roundel, { backgroundColor: background }]}
    >
      {!isRoundel && <ModeIcon size={16} color={foreground} strokeWidth={ICON_STROKE_WIDTH} />}
      <AppText variant="controlSmall" style={{ color: foreground }}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ radius, space }) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xxs,
    minHeight: BADGE_HEIGHT,
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
  },
  roundel: { width: BADGE_HEIGHT, paddingHorizontal: 0, borderRadius: radius.pill },
}));
