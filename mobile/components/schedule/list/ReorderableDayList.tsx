import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import ReorderableList from "react-native-reorderable-list";

import { DayJobRow } from "@/components/schedule/list/DayJobRow";
import { ReorderableJobCard } from "@/components/schedule/list/ReorderableJobCard";
import { useReorderDraft } from "@/components/schedule/list/useReorderDraft";
import { listJobs } from "@/components/schedule/selection";
import type { Workday } from "@/components/schedule/useScheduleQuery";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { isMovable } from "@/lib/domain/schedule";
import { t } from "@/lib/i18n";
import { contentColumn, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const CELL_ANIMATIONS = { opacity: 1 };

/** One assignee's day. Jobs that have started stay above the list, and the rest can be reordered. */
export function ReorderableDayList({ workday }: { workday: Workday }) {
  const styles = useStyles();
  const movableJobs = workday.segments
    .filter(({ job, isContinuation }) => isMovable(job) && !isContinuation)
    .map(({ job }) => job);
  const fixedJobs = listJobs([workday]).filter((job) => !movableJobs.includes(job));
  const { jobs, hasDraft, findOriginalJob, moveItem, saveDraft, discardDraft } = useReorderDraft(movableJobs);

  function dropItem({ from, to }: { from: number; to: number }) {
    void impactAsync(ImpactFeedbackStyle.Light);
    moveItem(from, to);
  }

  return (
    <Column fill>
      <ReorderableList
        data={jobs}
        keyExtractor={(job) => job.id}
        onReorder={dropItem}
        shouldUpdateActiveItem
        cellAnimations={CELL_ANIMATIONS}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <Column gap="md" style={styles.header}>
            {fixedJobs.length > 0 && (
              <RowGroup>
                {fixedJobs.map((job) => (
                  <DayJobRow key={job.id} job={job} />
                ))}
              </RowGroup>
            )}
            {jobs.length > 1 && (
              <Text variant="secondary">{t(hasDraft ? "schedule.reorder.review" : "schedule.reorder.hint")}</Text>
            )}
          </Column>
        }
        renderItem={({ item, index }) => (
          <ReorderableJobCard
            job={item}
            previousStart={findOriginalJob(item)?.start}
            isFirst={index === 0}
            isLast={index === jobs.length - 1}
            onMove={(indexOffset) => moveItem(index, index + indexOffset)}
          />
        )}
      />
      {hasDraft && (
        <Row gap="sm" align="stretch" wrap style={styles.footer}>
          <Button fill label={t("common.cancel")} onPress={discardDraft} />
          <Button fill needsConnection label={t("schedule.reorder.save")} variant="primary" onPress={saveDraft} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  content: { ...contentColumn, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { paddingTop: spacing.sm, paddingBottom: spacing.md },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
