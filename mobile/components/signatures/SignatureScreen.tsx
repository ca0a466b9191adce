import { zodResolver } from "@hookform/resolvers/zod";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { Controller, useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import * as z from "zod/mini";

import { FieldErrorText } from "@/components/forms/FieldFrame";
import { requiredText } from "@/components/forms/schemas";
import { submitForm } from "@/components/forms/submitForm";
import { TextField } from "@/components/forms/TextField";
import { useDiscardGuard } from "@/components/forms/useDiscardGuard";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { SignaturePad } from "@/components/signatures/SignaturePad";
import { Button } from "@/components/ui/Button";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { hasLine, type Strokes } from "@/lib/domain/signature";
import { t } from "@/lib/i18n";
import { textVariants } from "@/lib/theme/typography";

// The server's limit. A queued signature that broke it would be refused after the signer has left.
const MAX_NAME_LENGTH = 200;

const signatureSchema = z.object({
  signerName: requiredText,
  strokes: z.custom<Strokes>().check(z.refine(hasLine, t("signatures.required"))),
});

export type Signature = z.infer<typeof signatureSchema>;

interface SignatureScreenProps {
  title: string;
  initialSignerName: string;
  /** What is being signed. */
  summary?: ReactNode;
  needsConnection?: boolean;
  /** The screen closes once this succeeds. */
  onSave: (signature: Signature) => Promise<unknown>;
}

export function SignatureScreen({ title, initialSignerName, summary, needsConnection, onSave }: SignatureScreenProps) {
  const form = useForm({
    resolver: zodResolver(signatureSchema),
    defaultValues: { signerName: initialSignerName, strokes: [] },
  });
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  useDiscardGuard(isDirty && !isSubmitting && !isSubmitSuccessful);

  async function saveAndClose(signature: Signature) {
    await onSave(signature);
    navigateBack();
  }

  const footer = (
    <ActionBar>
      <Button fill label={t("signatures.clear")} onPress={() => form.resetField("strokes")} />
      <Button
        fill
        label={t("common.save")}
        icon="checkmark"
        variant="primary"
        needsConnection={needsConnection}
        onPress={() => submitForm(form, saveAndClose)}
      />
    </ActionBar>
  );

  return (
    <Screen title={title} footer={footer}>
      {/* A stroke from left to right must not start the swipe back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScrollContent>
        {summary}
        <TextField
          control={form.control}
          name="signerName"
          kind="name"
          label={t("signatures.signerName")}
          inputProps={{
            maxLength: MAX_NAME_LENGTH,
            selectTextOnFocus: true,
            returnKeyType: "done",
            submitBehavior: "blurAndSubmit",
          }}
        />
        <Controller
          control={form.control}
          name="strokes"
          render={({ field, fieldState }) => (
            <>
              <SignaturePad
                strokes={field.value}
                hasError={fieldState.invalid}
                onChange={(updateStrokes) => field.onChange(updateStrokes(form.getValues("strokes")))}
              />
              <View style={styles.error}>
                <FieldErrorText message={fieldState.error?.message} />
              </View>
            </>
          )}
        />
      </ScrollContent>
    </Screen>
  );
}

// The reserved line keeps the pad from resizing when the first stroke clears the error.
const styles = StyleSheet.create({ error: { minHeight: textVariants.label.lineHeight } });
