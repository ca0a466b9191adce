import { QuotedNotes } from "@/components/sync/QuotedNotes";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import type { JobDetail, NoteConflictDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { flushJobWrites, queueJobNotes, useDismissNoteConflict } from "@/lib/queries/jobWrites";

export function NoteConflictCard({ job, conflict }: { job: JobDetail; conflict: NoteConflictDetail }) {
  const dismissConflict = useDismissNoteConflict();
  const { author, overwrittenBy, overwrittenNotes } = conflict;

  async function mergeNotes() {
    // An earlier attempt may have added the text and then failed to dismiss the conflict.
    if (!job.notes.endsWith(overwrittenNotes)) {
      await queueJobNotes(job, { notes: `${job.notes}\n\n${overwrittenNotes}`.trim(), baseNotes: job.notes });
    }
    await flushJobWrites(job.id);
    await dismissConflict(conflict.id);
  }

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="git-compare-outline" tone="warning" />
        <Column fill>
          <Text variant="rowTitle">{t("sync.conflict.title")}</Text>
          <Text variant="secondary">
            {author
              ? t("sync.conflict.byAuthor", { overwrittenBy: overwrittenBy.name, author: author.name })
              : t("sync.conflict.withoutAuthor", { overwrittenBy: overwrittenBy.name })}
          </Text>
        </Column>
      </Row>
      <QuotedNotes text={overwrittenNotes} />
      <Row gap="sm" align="stretch">
        <Button
          fill
          label={t("sync.conflict.dismiss")}
          variant="subtle"
          needsConnection
          onPress={() => dismissConflict(conflict.id)}
        />
        <Button fill label={t("sync.conflict.keepBoth")} needsConnection onPress={mergeNotes} />
      </Row>
    </Card>
  );
}
