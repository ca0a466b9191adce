import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";

import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

interface CardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

function Divider() {
  return <View style={useStyles().divider} />;
}

/** A padded surface for free content. */
export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]}>{children}</View>;
}

/** A surface for rows, with a divider between its direct children. */
export function RowGroup({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.divider },
  padded: { padding: spacing.lg, gap: spacing.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
