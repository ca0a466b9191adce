import { useEffect } from "react";
import { Keyboard, ScrollView } from "react-native";

import { Button } from "@/components/ui/Button";
import { Column, Row } from "@/components/ui/Flex";
import { Overlay } from "@/components/ui/Overlay";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { resolveConfirmation, useConfirmation } from "@/lib/store/confirmation";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** A longer label wraps in half the width of the dialog, so the buttons are stacked. */
const MAX_LABEL_LENGTH = 17;
const MAX_COMPACT_LABEL_LENGTH = 12;

export function ConfirmationDialog() {
  const styles = useStyles();
  const { confirmation } = useConfirmation();
  const maxLabelLength = useLayout().isCompact ? MAX_COMPACT_LABEL_LENGTH : MAX_LABEL_LENGTH;
  useEffect(() => {
    if (confirmation) Keyboard.dismiss();
  }, [confirmation]);
  if (!confirmation) return null;

  const { title, message, confirmLabel, cancelLabel = t("common.cancel"), isDestructive } = confirmation;
  const isStacked = Math.max(confirmLabel.length, cancelLabel.length) > maxLabelLength;
  const ButtonGroup = isStacked ? Column : Row;
  return (
    <Overlay onDismiss={() => resolveConfirmation(false)}>
      <ScrollView bounces={false} style={styles.dialog}>
        <Column role="alertdialog" aria-label={title} gap="xl" style={styles.content}>
          <Column gap="sm">
            <Text variant="header" role="heading">
              {title}
            </Text>
            <Text color="secondaryText">{message}</Text>
          </Column>
          <ButtonGroup gap="sm" align="stretch" wrap={!isStacked}>
            <Button fill={!isStacked} label={cancelLabel} onPress={() => resolveConfirmation(false)} />
            <Button
              fill={!isStacked}
              label={confirmLabel}
              variant={isDestructive ? "destructive" : "primary"}
              onPress={() => resolveConfirmation(true)}
            />
          </ButtonGroup>
        </Column>
      </ScrollView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  dialog: {
    flexGrow: 0,
    width: "90%",
    maxWidth: 420,
    maxHeight: "80%",
    alignSelf: "center",
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  content: { margin: spacing.xl },
}));
