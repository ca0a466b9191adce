import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";

import { JobMenuSheet } from "@/components/schedule/JobMenuSheet";
import { DayJobRow, type DayJobRowProps } from "@/components/schedule/list/DayJobRow";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { FLOATING_SHADOW, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

interface ReorderableJobCardProps extends DayJobRowProps {
  isFirst: boolean;
  isLast: boolean;
  onMove: (indexOffset: number) => void;
}

export function ReorderableJobCard({ isFirst, isLast, onMove, ...rowProps }: ReorderableJobCardProps) {
  const styles = useStyles();
  const startListDrag = useReorderableDrag();
  const isDragging = useIsActive();
  const menu = useDisclosure();
  const { job } = rowProps;

  function startDrag() {
    void impactAsync(ImpactFeedbackStyle.Medium);
    startListDrag();
  }

  return (
    <View style={[styles.card, isDragging && styles.dragging]}>
      <Column fill>
        <DayJobRow {...rowProps} onLongPress={startDrag} />
      </Column>
      <IconButton
        icon="ellipsis-vertical"
        label={t("schedule.jobActions", { name: job.customer.name })}
        variant="plain"
        onPress={menu.open}
      />
      {menu.isOpen && (
        <JobMenuSheet
          job={job}
          leadingItems={[
            !isFirst && { label: t("schedule.reorder.earlier"), icon: "arrow-up", onPress: () => onMove(-1) },
            !isLast && { label: t("schedule.reorder.later"), icon: "arrow-down", onPress: () => onMove(1) },
          ]}
          onClose={menu.close}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: "row",
    marginBottom: spacing.sm,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  dragging: { borderColor: colors.primary, boxShadow: FLOATING_SHADOW },
}));
