import { useState } from "react";
import * as z from "zod/mini";

import { ValueSheet } from "@/components/forms/ValueSheet";
import { PendingLabel } from "@/components/sync/PendingLabel";
import { Card } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { JobDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { queueJobNotes } from "@/lib/queries/jobWrites";

const MAX_NOTES_LENGTH = 10_000;
const notesSchema = z.string().check(z.trim(), z.maxLength(MAX_NOTES_LENGTH, t("jobs.notes.tooLong")));

export function JobNotes({ job }: { job: JobDetail }) {
  // The notes when the sheet opened, or null while it is closed. A refetch meanwhile must not hide a conflict.
  const [baseNotes, setBaseNotes] = useState<string | null>(null);
  const editAction = {
    label: t(job.notes ? "jobs.notes.edit" : "jobs.notes.add"),
    onPress: () => setBaseNotes(job.notes),
  };

  return (
    <Section title={t("jobs.notes.title")} action={editAction}>
      <Card>
        <Text selectable color={job.notes ? "text" : "secondaryText"}>
          {job.notes || t("jobs.notes.empty")}
        </Text>
        <PendingLabel jobId={job.id} kind="notes" />
      </Card>
      {baseNotes !== null && (
        <ValueSheet
          title={job.title}
          label={t("jobs.notes.title")}
          hint={t("customers.fields.notesHint")}
          kind="multiline"
          initialText={baseNotes}
          schema={notesSchema}
          onSubmit={(notes) => notes !== baseNotes && queueJobNotes(job, { notes, baseNotes })}
          onClose={() => setBaseNotes(null)}
        />
      )}
    </Section>
  );
}
