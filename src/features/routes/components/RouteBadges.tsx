import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import Luggage from "lucide-react-native/icons/luggage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatusBadge } from "@/components/StatusBadge";
import { useTextScaledWidth } from "@/components/use-text-scaled-width";
import type { Route } from "@/features/content/schema";
import { listBadges, type RouteBadge } from "@/features/routes/lib/route-labels";

/** Fits the icon and the longest word at 100% text size. */
const MIN_BADGE_WIDTH = 100;

const BADGE_ICONS: Record<RouteBadge["kind"], LucideIcon> = {
  foreignCard: CreditCard,
  cash: Banknote,
  luggage: Luggage,
  risk: ArrowLeftRight,
};

interface RouteBadgesProps {
  route: Route;
}

/** The four badges in two equal columns, or in one at a large text size. */
export function RouteBadges({ route }: RouteBadgesProps): ReactNode {
  const { t } = useTranslation();
  const minWidth = useTextScaledWidth(MIN_BADGE_WIDTH);

  return (
    <View style={styles.grid}>
      {listBadges(route, t).map(({ kind, label, tone }) => (
        <StatusBadge
          key={kind}
          icon={BADGE_ICONS[kind]}
          label={label}
          tone={tone}
          style={[styles.badge, { minWidth }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  badge: { flexBasis: "40%", flexGrow: 1, gap: 4, paddingLeft: 6, paddingRight: 2 },
});
