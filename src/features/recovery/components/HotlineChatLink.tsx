import ExternalLink from "lucide-react-native/icons/external-link";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { IconTile } from "@/components/IconTile";
import { MenuItem } from "@/components/MenuItem";
import { HOTLINE_CHAT_URL, HOTLINE_NUMBER } from "@/constants/help-numbers";
import { useExternalLink } from "@/features/content/hooks/use-external-link";
import { useIsOffline } from "@/services/use-is-offline";

export function HotlineChatLink(): ReactNode {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { openLink, errorMessage } = useExternalLink(HOTLINE_CHAT_URL);
  const subtitle = isOffline ? t("common.offline") : t("recovery.hotlineOptions.chatHint");

  return (
    <MenuItem
      role="link"
      leading={<IconTile icon={MessageCircle} tone={isOffline ? "warning" : "neutral"} />}
      title={t("recovery.hotlineOptions.chat", { phoneNumber: HOTLINE_NUMBER })}
      subtitle={errorMessage ?? subtitle}
      trailingIcon={ExternalLink}
      onPress={openLink}
    />
  );
}
