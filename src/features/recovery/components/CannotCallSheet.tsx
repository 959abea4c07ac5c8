import Languages from "lucide-react-native/icons/languages";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { MenuSection } from "@/components/MenuSection";
import { Sheet } from "@/components/Sheet";
import { useContent } from "@/features/content/stores/content-store";
import { openPhrase } from "@/features/phrases/lib/open-phrase";
import { getCallPhrase, isHotlineNumber } from "@/features/recovery/lib/call-phrase";

import { CopyNumberButton } from "./CopyNumberButton";
import { HotlineChatLink } from "./HotlineChatLink";
import { PhoneNumberCard } from "./PhoneNumberCard";

interface CannotCallSheetProps {
  phoneNumber: string;
  onClose: () => void;
}

export function CannotCallSheet({ phoneNumber, onClose }: CannotCallSheetProps): ReactNode {
  const { t } = useTranslation();
  const phrase = getCallPhrase(useContent(), phoneNumber);

  return (
    <Sheet
      title={t("recovery.cannotCall.title")}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon={Languages}
            label={t("recovery.cannotCall.askInKorean")}
            onPress={() => openPhrase(phrase)}
          />
          <CopyNumberButton phoneNumber={phoneNumber} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{t("recovery.cannotCall.message")}</AppText>
      <PhoneNumberCard phoneNumber={phoneNumber} />
      {isHotlineNumber(phoneNumber) && (
        <MenuSection>
          <HotlineChatLink />
        </MenuSection>
      )}
    </Sheet>
  );
}
