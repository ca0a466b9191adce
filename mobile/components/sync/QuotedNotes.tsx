import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** Notes that are not on the job, in full and selectable so that they can be copied. */
export function QuotedNotes({ text }: { text: string }) {
  return (
    <View style={useStyles().quote}>
      <Text selectable>{text}</Text>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  quote: { padding: spacing.md, backgroundColor: colors.background, borderLeftWidth: 3, borderColor: colors.outline },
}));
