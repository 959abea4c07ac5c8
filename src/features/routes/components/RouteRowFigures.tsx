import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { RangeText } from "@/components/RangeText";
import { SplitRow } from "@/components/SplitRow";
import { createStylesHook } from "@/components/use-theme";
import { getRouteTime } from "@/features/content/lib/entity-fields";
import type { Route } from "@/features/content/schema";
import type { FareQuote } from "@/features/routes/lib/fares";
import { formatFareBasis } from "@/features/routes/lib/route-labels";
import { useLocalize } from "@/i18n/use-localize";
import { getTitle } from "@/lib/localized-text";

interface RouteRowFiguresProps {
  route: Route;
  quote: FareQuote;
}

/** A row's time and fare, over the route title and the fare's basis. */
export function RouteRowFigures({ route, quote }: RouteRowFiguresProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const fareBasis = formatFareBasis(quote, t);

  return (
    <View>
      <SplitRow>
        <RangeText range={getRouteTime(route)} unit="minutes" variant="heading" />
        <RangeText range={quote.unitFare} unit="krw" variant="subheading" />
      </SplitRow>
      <View style={styles.captions}>
        <AppText variant="caption" color="textSecondary" style={styles.title}>
          {localize(getTitle(route))}
        </AppText>
        {fareBasis !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {fareBasis}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  captions: { flexDirection: "row", gap: space.sm },
  title: { flex: 1 },
}));
