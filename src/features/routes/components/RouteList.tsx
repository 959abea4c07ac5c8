import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useCallback, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";

import { IconLabel } from "@/components/IconLabel";
import { SectionLabel } from "@/components/SectionLabel";
import { useScrollContentStyle } from "@/components/use-column-style";
import { createStylesHook } from "@/components/use-theme";
import { serializePlannedTime } from "@/features/routes/lib/planned-time";
import type { RouteRanking } from "@/features/routes/lib/rank-routes";

import { HolidayNotice } from "./HolidayNotice";
import { NoRoutesView } from "./NoRoutesView";
import { RouteRow } from "./RouteRow";
import { TimetableNote } from "./TimetableNote";

/** Enough rows to fill a tablet's screen. */
const INITIAL_ROW_COUNT = 6;

interface RouteListProps {
  ranking: RouteRanking;
  instant: Date;
  isPlanned: boolean;
  /** The chips that scroll with the list, above its notices. */
  controls: ReactNode;
}

export function RouteList({ ranking, instant, isPlanned, controls }: RouteListProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useScrollContentStyle();
  const { t } = useTranslation();
  const { mainRoutes, notRunningRoutes, hiddenCount } = ranking;
  const routes = [...mainRoutes, ...notRunningRoutes];

  const openRoute = useCallback(
    (routeId: string) => {
      const params = isPlanned
        ? { routeId, plannedAt: serializePlannedTime(instant) }
        : { routeId };
      router.navigate({ pathname: "/routes/[routeId]", params });
    },
    [instant, isPlanned],
  );

  return (
    <FlatList
      data={routes}
      keyExtractor={(route) => route.id}
      initialNumToRender={INITIAL_ROW_COUNT}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <View style={styles.header}>
          {controls}
          <View style={styles.notices}>
            <TimetableNote instant={instant} isPlanned={isPlanned} />
            {hiddenCount > 0 && routes.length > 0 && (
              <IconLabel icon={EyeOff} label={t("routes.compare.hidden", { count: hiddenCount })} />
            )}
            {routes.some((route) => route.isIntercity) && <HolidayNotice instant={instant} />}
          </View>
        </View>
      }
      ListEmptyComponent={<NoRoutesView hiddenCount={hiddenCount} />}
      renderItem={({ item: route }) => (
        <>
          {route === notRunningRoutes[0] && (
            <SectionLabel label={t("routes.compare.notRunning")} style={styles.sectionLabel} />
          )}
          <RouteRow route={route} instant={instant} onOpen={openRoute} />
        </>
      )}
    />
  );
}

const useStyles = createStylesHook(({ space }) => ({
  header: { paddingTop: space.xs, paddingBottom: space.sm },
  notices: { gap: space.xs, paddingTop: space.xxs },
  sectionLabel: { marginTop: space.xs, marginBottom: space.sm },
}));
