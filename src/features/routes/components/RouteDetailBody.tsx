import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "@/components/Card";
import { ScrollBody } from "@/components/ScrollBody";
import { Section } from "@/components/Section";
import { createStylesHook } from "@/components/use-theme";
import { SourceList } from "@/features/content/components/SourceList";
import type { Itinerary } from "@/features/content/lib/itinerary";
import { StepTimeline } from "@/features/journey/components/StepTimeline";
import { useTripOptions } from "@/features/routes/hooks/use-trip-options";
import type { ServiceStatus } from "@/features/routes/lib/service-status";

import { HolidayNotice } from "./HolidayNotice";
import { PreparationList } from "./PreparationList";
import { RouteSummary } from "./RouteSummary";
import { ServiceStatusLabel } from "./ServiceStatusLabel";
import { StepFreeSection } from "./StepFreeSection";
import { TimetableNote } from "./TimetableNote";

interface RouteDetailBodyProps {
  itinerary: Itinerary;
  status: ServiceStatus;
  instant: Date;
  isPlanned: boolean;
}

export function RouteDetailBody({
  itinerary,
  status,
  instant,
  isPlanned,
}: RouteDetailBodyProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStepFree } = useTripOptions();
  const { route, steps } = itinerary;

  return (
    <ScrollBody>
      <RouteSummary itinerary={itinerary} instant={instant} />
      <Card variant="filled" style={styles.hours}>
        <ServiceStatusLabel status={status} />
        <TimetableNote instant={instant} isPlanned={isPlanned} />
      </Card>
      {route.isIntercity && <HolidayNotice instant={instant} />}
      {isStepFree && <StepFreeSection route={route} />}
      <PreparationList itinerary={itinerary} />
      <Section label={t("routes.detail.steps", { count: steps.length })}>
        <StepTimeline steps={steps} />
      </Section>
      {!isStepFree && <StepFreeSection route={route} />}
      <SourceList sourceIds={route.sourceIds} />
    </ScrollBody>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  hours: { gap: space.xxs, paddingVertical: space.sm },
}));
