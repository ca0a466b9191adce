import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDragController } from "@/components/schedule/drag/DragContext";
import { UnscheduledList, type UnscheduledProps } from "@/components/schedule/unscheduled/UnscheduledList";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import type { Disclosure } from "@/lib/hooks/useDisclosure";
import { useToastClearance } from "@/lib/hooks/useToastClearance";
import { t } from "@/lib/i18n";
import { TAB_BAR_HEIGHT } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** Renders nothing while every job has a time. */
export function UnscheduledTray({ query, disclosure }: UnscheduledProps & { disclosure: Disclosure }) {
  const styles = useStyles();
  const { isEnabled, unscheduledRef } = useDragController();
  const { isOpen, open, close } = disclosure;
  const count = query.data?.length ?? 0;
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useToastClearance(count > 0 ? insets.bottom + TAB_BAR_HEIGHT + height : 0);
  if (count === 0) return null;

  return (
    <View
      ref={unscheduledRef}
      testID="unscheduled"
      style={styles.tray}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <ListRow
        title={t(query.hasNextPage ? "schedule.unscheduled.many" : "schedule.unscheduled.count", { count })}
        subtitle={isOpen && isEnabled ? t("schedule.unscheduled.dragHint") : null}
        leading={<Icon name="file-tray-outline" color="accent" />}
        trailing={<Icon name={isOpen ? "chevron-down" : "chevron-up"} />}
        aria-expanded={isOpen}
        onPress={isOpen ? close : open}
      />
      {isOpen && <UnscheduledList horizontal query={query} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  tray: { backgroundColor: colors.accentTint, borderTopWidth: 1, borderColor: colors.primary },
}));
