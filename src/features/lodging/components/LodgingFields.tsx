import { useImperativeHandle, useRef, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";

import { NoticeBanner } from "@/components/NoticeBanner";
import { TextField, type TextFieldProps } from "@/components/TextField";
import type { LodgingForm } from "@/features/lodging/hooks/use-lodging-form";
import { MAX_FIELD_LENGTHS, type LodgingField } from "@/features/lodging/lib/lodging-form";

export interface LodgingFieldsHandle {
  focusField: (field: LodgingField) => void;
}

interface LodgingFieldsProps {
  form: LodgingForm;
  ref: Ref<LodgingFieldsHandle>;
}

export function LodgingFields({ form, ref }: LodgingFieldsProps): ReactNode {
  const { t } = useTranslation();
  const nameRef = useRef<TextInput>(null);
  const addressRef = useRef<TextInput>(null);
  const phoneNumberRef = useRef<TextInput>(null);

  function focusField(field: LodgingField): void {
    const inputRefs = { name: nameRef, address: addressRef, phoneNumber: phoneNumberRef };
    inputRefs[field].current?.focus();
  }

  useImperativeHandle(ref, () => ({ focusField }));

  // No input has `maxLength`, which would truncate pasted text silently.
  function getFieldProps(field: LodgingField): TextFieldProps {
    const errorCode = form.getVisibleError(field);
    const maxLength = MAX_FIELD_LENGTHS[field];
    return {
      label: t(`lodging.form.${field}.label`),
      placeholder: t(`lodging.form.${field}.placeholder`),
      errorMessage: errorCode && t(`lodging.form.errors.${errorCode}`, { maxLength }),
      value: form.draft[field],
      onChangeText: (text) => form.updateField(field, text),
      // Autofill would offer the traveler's own name, home address and phone number.
      autoComplete: "off",
      autoCorrect: false,
      testID: `lodging-${field}`,
    };
  }

  return (
    <>
      <TextField
        {...getFieldProps("name")}
        ref={nameRef}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("address")}
      />
      <TextField
        {...getFieldProps("address")}
        ref={addressRef}
        multiline
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => focusField("phoneNumber")}
      />
      {form.hasNonKoreanAddress && (
        <NoticeBanner title={t("lodging.noHangul.title")} message={t("lodging.noHangul.message")} />
      )}
      <TextField
        {...getFieldProps("phoneNumber")}
        ref={phoneNumberRef}
        inputMode="tel"
        enterKeyHint="done"
      />
    </>
  );
}
