import MapPin from "lucide-react-native/icons/map-pin";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { IconLabel } from "@/components/IconLabel";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { LineSequence } from "@/features/content/components/LineSequence";
import { SourceChip } from "@/features/content/components/SourceChip";
import { getEntity } from "@/features/content/lib/content-index";
import { resolveItinerary } from "@/features/content/lib/itinerary";
import { useContent } from "@/features/content/stores/content-store";
import { useStartJourney } from "@/features/journey/hooks/use-start-journey";
import type { Alternative } from "@/features/recovery/lib/rank-alternatives";
import { FareNotes } from "@/features/routes/components/FareNotes";
import { RouteBadges } from "@/features/routes/components/RouteBadges";
import { RouteRowFigures } from "@/features/routes/components/RouteRowFigures";
import { ServiceStatusLabel } from "@/features/routes/components/ServiceStatusLabel";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import { quoteFare } from "@/features/routes/lib/fares";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";

interface AlternativeCardProps {
  alternative: Alternative;
  now: Date;
  isSuggested: boolean;
}

export function AlternativeCard({
  alternative: { route, status },
  now,
  isSuggested,
}: AlternativeCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const content = useContent();
  const startJourney = useStartJourney();
  const quote = quoteFare(route, now, useTripOptions().travelerCount);
  const hubName = localize(getName(getEntity(content.hubs, route.hubId)));

  return (
    <Card style={styles.card}>
      <SplitRow style={styles.header}>
        <LineSequence itinerary={resolveItinerary(content, route)} />
        <IconLabel
          icon={MapPin}
          label={t("recovery.alternatives.origin", { hub: hubName })}
          color="textPrimary"
        />
      </SplitRow>
      <RouteRowFigures route={route} quote={quote} />
      <FareNotes quote={quote} />
      <RouteBadges route={route} />
      <ServiceStatusLabel status={status} />
      <SourceChip entity={route} />
      <Button
        variant={isSuggested ? "primary" : "outlineAccent"}
        size="medium"
        label={t("recovery.alternatives.switch")}
        onPress={() => startJourney(route)}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: { gap: space.xs },
  header: { rowGap: space.xs },
  button: { marginTop: space.xxs },
}));
