import type { LucideIcon } from "lucide-react-native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import Banknote from "lucide-react-native/icons/banknote";
import CreditCard from "lucide-react-native/icons/credit-card";
import Luggage from "lucide-react-native/icons/luggage";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { StatusBadge } from "@/components/StatusBadge";
import type { Route } from "@/features/content/schema";
import { listBadges, type RouteBadge } from "@/features/routes/lib/route-labels";

const CELL_PADDING = 3;

const BADGE_ICONS: Record<RouteBadge["kind"], LucideIcon> = {
  foreignCard: CreditCard,
  cash: Banknote,
  luggage: Luggage,
  risk: ArrowLeftRight,
};

interface RouteBadgesProps {
  route: Route;
}

/** The four badges in two columns. One that is wider than its column takes a whole row. */
export function RouteBadges({ route }: RouteBadgesProps): ReactNode {
  const { t } = useTranslation();

  return (
    <View style={styles.grid}>
      {listBadges(route, t).map(({ kind, label, tone }) => (
        <View key={kind} style={styles.cell}>
          <StatusBadge icon={BADGE_ICONS[kind]} label={label} tone={tone} style={styles.badge} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
  // Just under half, so that rounding to pixels never wraps a pair that fits.
  cell: { flexGrow: 1, minWidth: "49.9%", maxWidth: "100%", padding: CELL_PADDING },
  badge: { gap: 5, paddingRight: 2 },
});
