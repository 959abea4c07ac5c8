import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/Button";
import { createStylesHook } from "@/components/use-theme";
import { HOTLINE_NUMBER } from "@/constants/help-numbers";

interface HotlineButtonsProps {
  onCall: (phoneNumber: string) => void;
  onOpenOptions: () => void;
}

export function HotlineButtons({ onCall, onOpenOptions }: HotlineButtonsProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <Button
        variant="inverse"
        icon={Phone}
        label={t("recovery.hotline.call", { phoneNumber: HOTLINE_NUMBER })}
        onPress={() => onCall(HOTLINE_NUMBER)}
        testID="call-hotline"
        style={styles.call}
      />
      <Button
        variant="secondary"
        label={t("recovery.hotline.chat")}
        onPress={onOpenOptions}
        testID="hotline-options"
      />
    </View>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  row: { flexDirection: "row", gap: space.xs },
  call: { flex: 1 },
}));
