import { router } from "expo-router";
import EyeOff from "lucide-react-native/icons/eye-off";
import Signpost from "lucide-react-native/icons/signpost";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { EmptyView } from "@/components/EmptyView";
import { useTripOptionsUpdater } from "@/features/routes/hooks/use-trip-options";

interface NoRoutesViewProps {
  hiddenCount: number;
}

export function NoRoutesView({ hiddenCount }: NoRoutesViewProps): ReactNode {
  const { t } = useTranslation();
  const updateOptions = useTripOptionsUpdater();

  if (hiddenCount === 0) {
    return (
      <EmptyView
        icon={Signpost}
        title={t("routes.compare.noRoutes.title")}
        message={t("routes.compare.noRoutes.message")}
      >
        <Button
          variant="inverse"
          size="medium"
          label={t("routes.compare.noRoutes.action")}
          onPress={() => router.dismissTo("/destinations")}
        />
      </EmptyView>
    );
  }
  return (
    <EmptyView
      icon={EyeOff}
      title={t("routes.compare.noMatch")}
      message={t("routes.compare.hidden", { count: hiddenCount })}
    >
      <Button
        variant="inverse"
        size="medium"
        label={t("routes.compare.clearFilters")}
        onPress={() => updateOptions({ isCardOnly: false, isStepFree: false })}
      />
    </EmptyView>
  );
}
