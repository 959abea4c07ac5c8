import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";

interface StartActionsProps {
  routeId: string;
  onStart: () => void;
}

export function StartActions({ routeId, onStart }: StartActionsProps): ReactNode {
  const { t } = useTranslation();
  const isActiveRoute = useActiveJourney()?.routeId === routeId;

  if (!isActiveRoute) {
    return <Button label={t("routes.detail.start")} onPress={onStart} testID="start-journey" />;
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label={t("routes.detail.restart")} onPress={onStart} />
      <Button label={t("routes.detail.continue")} onPress={() => router.navigate("/journey")} />
    </ButtonRow>
  );
}
