import { router } from "expo-router";
import Hotel from "lucide-react-native/icons/hotel";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { useTravelerState } from "@/features/traveler/stores/traveler-store";

interface LodgingCardProps {
  variant: "home" | "taxi" | "arrival";
}

/** Opens the saved address in large text, or the form if there is none. */
export function LodgingCard({ variant }: LodgingCardProps): ReactNode {
  const { t } = useTranslation();
  const lodging = useTravelerState((state) => state.lodging);

  function getLabels(): { title: string; subtitle: string } {
    if (!lodging) return { title: t("lodging.title"), subtitle: t("lodging.savePrompt") };
    if (variant === "home") {
      return { title: t("lodging.title"), subtitle: lodging.name || lodging.address };
    }
    return { title: t("lodging.show"), subtitle: t(`lodging.purpose.${variant}`) };
  }

  return (
    <MenuSection>
      <MenuItem
        {...getLabels()}
        leading={<IconTile icon={Hotel} />}
        onPress={() => router.navigate(lodging ? "/lodging" : "/lodging/edit")}
      />
    </MenuSection>
  );
}
