import { type FieldValues, useController } from "react-hook-form";
import { View } from "react-native";

import type { FieldProps } from "@/components/forms/FieldFrame";
import { RowGroup } from "@/components/ui/Card";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { createStyles } from "@/lib/theme/theme";

interface SwitchRowProps extends ListRowProps {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch's touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <View style={[styles.thumb, value && styles.checkedThumb]} />
    </View>
  );
  return <ListRow role="switch" aria-checked={value} trailing={track} onPress={() => onChange(!value)} {...rowProps} />;
}

export function SwitchField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
}: FieldProps<Values, Output>) {
  const { field } = useController({ control, name });
  return (
    <RowGroup>
      <SwitchRow title={label} subtitle={hint} value={field.value} onChange={(value) => void field.onChange(value)} />
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({
  track: { width: 46, padding: 3, borderWidth: 1, borderColor: colors.outline },
  checkedTrack: { alignItems: "flex-end", backgroundColor: colors.primary, borderColor: colors.primary },
  thumb: { width: 18, height: 18, backgroundColor: colors.outline },
  checkedThumb: { backgroundColor: colors.onPrimary },
}));
