import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/Button";
import { ButtonRow } from "@/components/ButtonRow";
import { AMBULANCE_NUMBER, POLICE_NUMBER } from "@/constants/help-numbers";

const EMERGENCY_SERVICES = [
  { labelKey: "police", phoneNumber: POLICE_NUMBER },
  { labelKey: "ambulance", phoneNumber: AMBULANCE_NUMBER },
] as const;

interface EmergencyButtonsProps {
  onCall: (phoneNumber: string) => void;
}

export function EmergencyButtons({ onCall }: EmergencyButtonsProps): ReactNode {
  const { t } = useTranslation();

  return (
    <ButtonRow>
      {EMERGENCY_SERVICES.map(({ labelKey, phoneNumber }) => (
        <Button
          key={labelKey}
          variant="outlineAccent"
          size="medium"
          label={t(`recovery.emergency.${labelKey}`, { phoneNumber })}
          onPress={() => onCall(phoneNumber)}
          testID={`call-${labelKey}`}
        />
      ))}
    </ButtonRow>
  );
}
