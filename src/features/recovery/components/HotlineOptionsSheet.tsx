import Globe from "lucide-react-native/icons/globe";
import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { IconTile } from "@/components/IconTile";
import { MenuItem, TILE_DIVIDER_INDENT } from "@/components/MenuItem";
import { MenuSection } from "@/components/MenuSection";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { HOTLINE_INTERNATIONAL_NUMBER, HOTLINE_NUMBER } from "@/constants/help-numbers";
import { PhraseCard } from "@/features/phrases/components/PhraseCard";
import { HOTLINE_PHRASE } from "@/features/phrases/lib/app-phrases";

import { HotlineChatLink } from "./HotlineChatLink";

interface HotlineOptionsSheetProps {
  onCall: (phoneNumber: string) => void;
  onClose: () => void;
}

/** For a phone whose dialer opens but cannot connect, which the app is unable to detect. */
export function HotlineOptionsSheet({ onCall, onClose }: HotlineOptionsSheetProps): ReactNode {
  const { t } = useTranslation();

  return (
    <Sheet
      title={t("recovery.hotlineOptions.title", { phoneNumber: HOTLINE_NUMBER })}
      onClose={onClose}
    >
      <AppText color="textSecondary">{t("recovery.hotlineOptions.message")}</AppText>
      <MenuSection dividerIndent={TILE_DIVIDER_INDENT}>
        <HotlineChatLink />
        <MenuItem
          leading={<IconTile icon={Globe} />}
          title={t("recovery.hotlineOptions.call", { phoneNumber: HOTLINE_INTERNATIONAL_NUMBER })}
          subtitle={t("recovery.hotlineOptions.callHint")}
          trailingIcon={Phone}
          onPress={() => onCall(HOTLINE_INTERNATIONAL_NUMBER)}
        />
      </MenuSection>
      <Section label={t("recovery.hotlineOptions.askStaff")}>
        <PhraseCard phrase={HOTLINE_PHRASE} variant="filled" />
      </Section>
    </Sheet>
  );
}
