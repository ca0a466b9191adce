import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { createStyles } from "@/lib/theme/theme";

/** Only the mark. The control around it has the role, the state and the touch target. */
export function Checkbox({ isChecked }: { isChecked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon name="checkmark-sharp" size={18} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: colors.outline,
  },
  checked: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
