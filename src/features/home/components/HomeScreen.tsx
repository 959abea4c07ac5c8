import { router } from "expo-router";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { IconTile } from "@/components/IconTile";
import { MenuItem } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { NoticeBanner } from "@/components/NoticeBanner";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { LodgingCard } from "@/features/lodging/components/LodgingCard";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";
import { useActiveJourney } from "@/features/traveler/hooks/use-active-journey";
import { useOriginHub } from "@/features/traveler/hooks/use-origin-hub";
import { useStorageStatus } from "@/features/traveler/stores/traveler-store";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";

import { ContinueCard } from "./ContinueCard";
import { HomeHeader } from "./HomeHeader";
import { HomeIntroduction } from "./HomeIntroduction";
import { HomeShortcuts } from "./HomeShortcuts";
import { QuickPicks } from "./QuickPicks";

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const localize = useLocalize();
  const activeJourney = useActiveJourney();
  const originHub = useOriginHub();
  const hasReadFailed = useStorageStatus("hasReadFailed");
  const openDestinations = () => router.navigate("/destinations");

  return (
    <Screen>
      <HomeHeader />
      <SaveFailureBar />
      <ScrollBody>
        {activeJourney ? (
          <>
            <ContinueCard journey={activeJourney} />
            <MenuSection>
              <MenuItem
                leading={<IconTile icon={PlaneLanding} />}
                title={t("home.start")}
                subtitle={localize(getName(originHub))}
                onPress={openDestinations}
              />
            </MenuSection>
          </>
        ) : (
          <>
            {hasReadFailed && <NoticeBanner message={t("home.readFailed")} />}
            <HomeIntroduction />
            <Button icon={PlaneLanding} label={t("home.start")} onPress={openDestinations} />
          </>
        )}
        <HomeShortcuts />
        {!activeJourney && <QuickPicks hub={originHub} />}
        <LodgingCard variant="home" />
      </ScrollBody>
    </Screen>
  );
}
