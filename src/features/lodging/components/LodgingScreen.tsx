import { router } from "expo-router";
import Languages from "lucide-react-native/icons/languages";
import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { WarningBar } from "@/components/WarningBar";
import { DRIVER_REQUEST, getLodgingParagraphs } from "@/features/lodging/lib/lodging-paragraphs";
import { FittedText } from "@/features/phrases/components/FittedText";
import { LargeTextScreen } from "@/features/phrases/components/LargeTextScreen";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";
import { containsHangul } from "@/lib/hangul";

import { EmptyLodgingScreen } from "./EmptyLodgingScreen";

/** The saved lodging in large text, for a driver. */
export function LodgingScreen(): ReactNode {
  const { t } = useTranslation();
  const lodging = useTravelerState((state) => state.lodging);
  if (!lodging) return <EmptyLodgingScreen />;

  return (
    <LargeTextScreen
      title={t("lodging.title")}
      spokenText={`${DRIVER_REQUEST.ko}. ${lodging.address}`}
      renderContent={() => (
        <FittedText paragraphs={getLodgingParagraphs(lodging)} caption={DRIVER_REQUEST.en} />
      )}
      warnings={
        <>
          <SaveFailureBar />
          {!containsHangul(lodging.address) && (
            <WarningBar icon={Languages} message={t("lodging.noHangul.short")} />
          )}
        </>
      }
      action={
        <Button
          variant="outline"
          icon={Pencil}
          label={t("lodging.edit")}
          onPress={() => router.navigate("/lodging/edit")}
        />
      }
    />
  );
}
