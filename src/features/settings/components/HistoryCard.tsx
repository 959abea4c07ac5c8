import { router } from "expo-router";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconLabel } from "@/components/IconLabel";
import { SplitRow } from "@/components/SplitRow";
import { StatusBadge } from "@/components/StatusBadge";
import { LineSequence } from "@/features/content/components/LineSequence";
import { resolveItinerary } from "@/features/content/lib/itinerary";
import { useContent } from "@/features/content/stores/content-store";
import type { EndedJourney } from "@/features/traveler/lib/traveler-state";
import { formatDate } from "@/i18n/format";
import { useLanguage, useLocalize } from "@/i18n/use-localize";
import { getKoreaDate } from "@/lib/korea-time";

const STATUS_APPEARANCE = {
  completed: { icon: CircleCheck, color: "successText" },
  abandoned: { icon: CircleSlash, color: "textSecondary" },
} as const;

interface HistoryCardProps {
  journey: EndedJourney;
}

/** A past journey. The whole card is its "Go again" button, unless the route is retired. */
export function HistoryCard({ journey }: HistoryCardProps): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const content = useContent();
  const route = content.routes.get(journey.routeId);
  const title = t("settings.history.destination", {
    destination: localize(journey.destinationName),
  });
  const routeTitle = localize(journey.routeTitle);
  const statusLabel = t(`settings.history.status.${journey.status}`);
  const date = formatDate(getKoreaDate(new Date(journey.startedAt)), useLanguage());
  const actionLabel = t("settings.history.goAgain");

  const summary = (
    <>
      <SplitRow>
        <IconLabel {...STATUS_APPEARANCE[journey.status]} label={statusLabel} />
        <AppText variant="caption" color="textSecondary">
          {date}
        </AppText>
      </SplitRow>
      <View>
        <AppText variant="heading">{title}</AppText>
        <AppText color="textSecondary">{routeTitle}</AppText>
      </View>
    </>
  );

  if (!route) {
    return (
      <Card accessible>
        {summary}
        <StatusBadge
          icon={TriangleAlert}
          tone="warning"
          label={t("journey.retired.title")}
          style={styles.badge}
        />
      </Card>
    );
  }
  return (
    <Card
      aria-label={[title, routeTitle, statusLabel, date, actionLabel].join(", ")}
      onPress={() =>
        router.navigate({ pathname: "/routes/[routeId]", params: { routeId: route.id } })
      }
    >
      {summary}
      <SplitRow style={styles.footer}>
        <LineSequence itinerary={resolveItinerary(content, route)} />
        <IconLabel icon={RotateCw} label={actionLabel} color="primaryText" style={styles.action} />
      </SplitRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: "flex-start" },
  footer: { flexWrap: "nowrap" },
  action: { flexShrink: 0 },
});
