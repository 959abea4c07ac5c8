import Phone from "lucide-react-native/icons/phone";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconTile } from "@/components/IconTile";
import { createStylesHook } from "@/components/use-theme";
import type { OperatorContact } from "@/features/content/schema";
import { useLocalize } from "@/i18n/use-localize";
import { getName } from "@/lib/localized-text";

interface ContactCardProps {
  contact: OperatorContact;
  onCall: (phoneNumber: string) => void;
}

export function ContactCard({ contact, onCall }: ContactCardProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const localize = useLocalize();
  const { phoneNumber } = contact;
  const name = localize(getName(contact));
  const openingHours = contact.openingHours && localize(contact.openingHours);

  return (
    <Card
      aria-label={t("recovery.callContact", { name, phoneNumber })}
      accessibilityHint={openingHours}
      onPress={() => onCall(phoneNumber)}
      testID="call-contact"
      style={styles.card}
    >
      <View style={styles.text}>
        <AppText variant="captionStrong" color="textSecondary">
          {name}
        </AppText>
        <AppText variant="controlLarge">{phoneNumber}</AppText>
        {openingHours !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {openingHours}
          </AppText>
        )}
      </View>
      <IconTile icon={Phone} tone="success" />
    </Card>
  );
}

const useStyles = createStylesHook(({ space }) => ({
  card: { flexDirection: "row", alignItems: "center", gap: space.xs, padding: space.sm },
  text: { flex: 1, gap: 2 },
}));
