import { router, useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, KeyboardAvoidingView, Platform, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { NavigationHeader } from "@/components/NavigationHeader";
import { Screen } from "@/components/Screen";
import { ScrollBody } from "@/components/ScrollBody";
import { createStylesHook } from "@/components/use-theme";
import { useLodgingForm } from "@/features/lodging/hooks/use-lodging-form";
import { SaveFailureBar } from "@/features/traveler/components/SaveFailureBar";
import { navigateBack } from "@/lib/navigation";

import { LodgingFields, type LodgingFieldsHandle } from "./LodgingFields";

interface Confirmation {
  type: "discard" | "remove";
  onConfirm: () => void;
}

export function LodgingFormScreen(): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useLodgingForm();
  const fieldsRef = useRef<LodgingFieldsHandle>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);

  // Intercepts the header button, the Android back button and the iOS swipe.
  usePreventRemove(form.hasChanges, ({ data }) =>
    setConfirmation({ type: "discard", onConfirm: () => navigation.dispatch(data.action) }),
  );

  function submitForm(): void {
    const { invalidField } = form.saveDraft();
    if (invalidField) {
      fieldsRef.current?.focusField(invalidField);
      return;
    }
    Keyboard.dismiss();
    // The router dispatches after the next render, in which `form.hasChanges` is false.
    router.dismissTo("/lodging");
  }

  function confirmRemoval(): void {
    form.removeLodging();
    navigateBack();
  }

  const sheet = confirmation && (
    <ConfirmationSheet
      title={t(`lodging.${confirmation.type}.title`)}
      message={t(`lodging.${confirmation.type}.message`)}
      confirmLabel={t(`lodging.${confirmation.type}.confirm`)}
      cancelLabel={t(`lodging.${confirmation.type}.cancel`)}
      onConfirm={confirmation.onConfirm}
      onClose={() => setConfirmation(null)}
    />
  );

  // Edge-to-edge Android does not resize the window for the keyboard, so the screen is padded.
  // On iOS the scroll view adjusts its insets, which also scrolls to the focused input.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === "android"}
      style={styles.container}
    >
      <Screen
        footer={<Button label={t("lodging.form.save")} onPress={submitForm} testID="save" />}
        sheet={sheet}
      >
        <NavigationHeader title={t("lodging.title")} />
        <SaveFailureBar />
        <ScrollBody automaticallyAdjustKeyboardInsets keyboardDismissMode="interactive">
          <View style={styles.introduction}>
            <AppText variant="title" role="heading">
              {t("lodging.form.heading")}
            </AppText>
            <AppText color="textSecondary">{t("lodging.form.introduction")}</AppText>
          </View>
          <LodgingFields ref={fieldsRef} form={form} />
          {form.hasSavedLodging && (
            <Button
              variant="outlineAccent"
              size="medium"
              label={t("lodging.remove.action")}
              onPress={() => setConfirmation({ type: "remove", onConfirm: confirmRemoval })}
              testID="remove-lodging"
              style={styles.removeButton}
            />
          )}
        </ScrollBody>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(({ color, space }) => ({
  container: { flex: 1, backgroundColor: color.background },
  introduction: { gap: space.xxs },
  removeButton: { marginTop: space.xs },
}));
