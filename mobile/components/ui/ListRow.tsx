import type { ReactNode } from "react";
import { type AccessibilityProps, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { type Action, useAction } from "@/lib/hooks/useAction";
import { useIsOnline } from "@/lib/hooks/useIsOnline";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import type { ColorName } from "@/lib/theme/colors";
import { CONTROL_HEIGHT, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";
import type { TextVariant } from "@/lib/theme/typography";

/** If `trailing` leaves the text less than this, it moves to a line of its own. */
const MIN_TEXT_WIDTH = 96;

export interface ListRowProps extends AccessibilityProps {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Stacked at the right edge, such as an amount above a badge. */
  trailing?: ReactNode;
  /** Below the subtitle. */
  children?: ReactNode;
  onPress?: Action;
  onLongPress?: () => void;
  hasChevron?: boolean;
  isSelected?: boolean;
  disabled?: boolean;
  needsConnection?: boolean;
}

export function ListRow({
  title,
  titleVariant = "rowTitle",
  titleColor,
  subtitle,
  leading,
  trailing,
  children,
  onPress,
  hasChevron,
  isSelected,
  disabled,
  needsConnection,
  ...accessibilityProps
}: ListRowProps) {
  const styles = useStyles();
  const { isCompact, hasLargeText, fontScale } = useLayout();
  const { run, isPending } = useAction(onPress);
  const lacksConnection = !useIsOnline() && needsConnection;
  const isDisabled = disabled || lacksConnection;
  const secondaryText = lacksConnection ? t("common.needsConnection") : subtitle;
  const hasRoomForChevron = !(isCompact && leading);

  const content = (
    <>
      {leading}
      <Row fill wrap style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <Text variant={titleVariant} color={isDisabled ? "secondaryText" : titleColor}>
            {title}
          </Text>
          {secondaryText ? <Text variant="secondary">{secondaryText}</Text> : null}
          {children}
        </View>
        {trailing ? <View style={hasLargeText ? styles.inlineTrailing : styles.trailing}>{trailing}</View> : null}
      </Row>
      {isPending && <ActivityIndicator size={18} aria-hidden />}
      {hasChevron && hasRoomForChevron && !isPending && <Icon name="chevron-forward" size={18} color="secondaryText" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={run}
      disabled={isDisabled}
      style={[styles.row, isSelected && styles.selected]}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

/** A label with its current value. With `onPress`, a tap edits the value. */
export function ValueRow({ value, ...props }: ListRowProps & { value: string }) {
  const trailing = (
    <Text variant={value ? "rowTitle" : "body"} color={value ? "text" : "secondaryText"} numberOfLines={2}>
      {value || t("common.none")}
    </Text>
  );
  return <ListRow titleVariant="body" trailing={trailing} hasChevron={Boolean(props.onPress)} {...props} />;
}

/** The last row of an editable list. */
export function AddRow(props: ListRowProps) {
  return (
    <ListRow titleColor="accent" leading={<Icon name="add-circle-outline" size={22} color="accent" />} {...props} />
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.accentTint },
  body: { columnGap: spacing.md, rowGap: spacing.xs },
  text: { flexGrow: 1, flexShrink: 1 },
  trailing: { alignItems: "flex-end", gap: 2, maxWidth: "100%" },
  inlineTrailing: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.sm, maxWidth: "100%" },
}));
