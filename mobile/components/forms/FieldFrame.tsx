import type { ReactNode } from "react";
import type { Control, FieldPath, FieldValues } from "react-hook-form";

import { Column, Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/lib/i18n";
import { CONTROL_HEIGHT, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";
import { inputText } from "@/lib/theme/typography";

interface FieldLabelProps {
  label: string;
  hint?: string;
  isOptional?: boolean;
  labelAction?: TextButtonProps | false;
}

export interface FieldProps<Values extends FieldValues, Output> extends FieldLabelProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

export function FieldErrorText({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Text variant="label" color="danger" role="alert" aria-live="polite">
      {message}
    </Text>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  isOptional,
  labelAction,
  error,
  children,
}: FieldLabelProps & { error?: string; children: ReactNode }) {
  return (
    <Column style={useInputStyles().frame}>
      <Row justify="space-between" gap="md" wrap>
        <Text variant="label">
          {label}
          {isOptional && <Text variant="secondary"> {t("common.optional")}</Text>}
        </Text>
        {labelAction && <TextButton {...labelAction} />}
      </Row>
      {children}
      <FieldErrorText message={error} />
      {hint && !error ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

interface PickerButtonProps {
  label: string;
  valueText: string | undefined;
  icon: IconName;
  hasError?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a text input, and opens a picker. */
export function PickerButton({ label, valueText, icon, hasError, disabled, onPress }: PickerButtonProps) {
  const styles = useInputStyles();
  const text = valueText ?? t("common.choose");
  return (
    <Touchable
      aria-label={`${label}: ${text}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.box, styles.picker, hasError && styles.invalid]}
    >
      <Text color={valueText && !disabled ? "text" : "secondaryText"} style={inputText}>
        {text}
      </Text>
      <Icon name={disabled ? "lock-closed-outline" : icon} color="secondaryText" />
    </Touchable>
  );
}

export const useInputStyles = createStyles((colors) => ({
  frame: { gap: 6 },
  box: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: CONTROL_HEIGHT,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  focused: { borderColor: colors.emphasis, boxShadow: `inset 0 0 0 1px ${colors.emphasis}` },
  invalid: { borderColor: colors.danger, boxShadow: `inset 0 0 0 1px ${colors.danger}` },
  picker: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  input: { ...inputText, alignSelf: "stretch", padding: spacing.md, color: colors.text },
  multilineInput: { minHeight: 88, maxHeight: 220, textAlignVertical: "top" },
}));
