import Check from "lucide-react-native/icons/check";
import Copy from "lucide-react-native/icons/copy";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { useServices } from "@/services/services-context";

const STATUS_ICONS = { idle: Copy, copied: Check, failed: TriangleAlert };

interface CopyNumberButtonProps {
  phoneNumber: string;
}

export function CopyNumberButton({ phoneNumber }: CopyNumberButtonProps): ReactNode {
  const { t } = useTranslation();
  const { clipboard, haptics } = useServices();
  const [copyStatus, setCopyStatus] = useState<keyof typeof STATUS_ICONS>("idle");

  async function copyNumber() {
    try {
      await clipboard.copyText(phoneNumber);
      haptics.playSuccess();
      setCopyStatus("copied");
    } catch {
      setCopyStatus("failed");
    }
  }

  return (
    <Button
      variant="inverse"
      icon={STATUS_ICONS[copyStatus]}
      label={t(`recovery.cannotCall.copy.${copyStatus}`)}
      onPress={copyNumber}
      testID="copy-number"
    />
  );
}
