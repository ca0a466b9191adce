import { useState } from "react";
import { type FieldValues, useController } from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";

import { FieldFrame, type FieldProps, useInputStyles } from "@/components/forms/FieldFrame";
import { IconButton } from "@/components/ui/IconButton";
import { type Action, useAction } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import { useColors } from "@/lib/theme/theme";
import { MAX_FONT_SCALE } from "@/lib/theme/typography";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false } satisfies TextInputProps;

const INPUT_PRESETS = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  multiline: { multiline: true, returnKeyType: "default", submitBehavior: "newline", onSubmitEditing: undefined },
  email: { ...VERBATIM, inputMode: "email" },
  url: { ...VERBATIM, inputMode: "url" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
  password: { ...VERBATIM, autoComplete: "current-password" },
  newPassword: { ...VERBATIM, autoComplete: "new-password" },
} satisfies Record<string, TextInputProps>;

interface TextFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  kind?: keyof typeof INPUT_PRESETS;
  /** Runs on the return key, which otherwise moves to the next field. */
  onSubmit?: Action;
  inputProps?: TextInputProps;
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  kind = "text",
  onSubmit,
  inputProps,
  ...frameProps
}: TextFieldProps<Values, Output>) {
  const styles = useInputStyles();
  const colors = useColors();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const { run: submit } = useAction(onSubmit);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === "password" || kind === "newPassword";

  return (
    <FieldFrame error={error?.message} {...frameProps}>
      <View style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={frameProps.label}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          returnKeyType={onSubmit ? "go" : "next"}
          submitBehavior="submit"
          onSubmitEditing={onSubmit ? submit : () => KeyboardController.setFocusTo("next")}
          secureTextEntry={isSecret && !isRevealed}
          placeholderTextColor={colors.secondaryText}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, kind === "multiline" && styles.multilineInput]}
          {...INPUT_PRESETS[kind]}
          {...inputProps}
        />
        {isSecret && (
          <IconButton
            icon={isRevealed ? "eye-off-outline" : "eye-outline"}
            label={t(isRevealed ? "common.hidePassword" : "common.showPassword")}
            variant="plain"
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
    </FieldFrame>
  );
}
