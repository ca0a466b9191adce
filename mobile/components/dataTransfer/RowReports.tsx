import { useState } from "react";

import { Badge } from "@/components/ui/Badge";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { ImportRowReport, RowOutcome } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import type { ImportResult } from "@/lib/queries/imports";
import type { Tone } from "@/lib/theme/colors";

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 50;

interface OutcomeSectionProps {
  outcome: RowOutcome;
  tone: Tone;
  /** Exceeds the number of listed rows when the server has truncated them. */
  totalCount: number;
  allRows: ImportRowReport[];
}

function OutcomeSection({ outcome, tone, totalCount, allRows }: OutcomeSectionProps) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ROW_COUNT);
  const rows = allRows.filter((report) => report.outcome === outcome);
  if (rows.length === 0) return null;
  const hasHiddenRows = rows.length > visibleCount;

  return (
    <Section title={t(`dataTransfer.import.outcomes.${outcome}`, { count: totalCount })}>
      <RowGroup>
        {rows.slice(0, visibleCount).map(({ row, cause, name, value }, index) => {
          const causeText = t(`dataTransfer.import.causes.${cause}`, { value });
          return (
            <ListRow
              key={index}
              title={name || causeText}
              titleVariant={name ? "rowTitle" : "body"}
              subtitle={name ? causeText : null}
              trailing={<Badge label={t("dataTransfer.import.row", { row })} tone={tone} />}
            />
          );
        })}
        {hasHiddenRows && (
          <ListRow
            title={t("dataTransfer.import.showMore")}
            titleColor="accent"
            onPress={() => setVisibleCount(visibleCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowGroup>
      {!hasHiddenRows && totalCount > rows.length && (
        <Text variant="secondary">{t("dataTransfer.import.truncated", { count: rows.length })}</Text>
      )}
    </Section>
  );
}

/** Each row that is not added exactly as it stands, with its number and cause. */
export function RowReports({ result }: { result: ImportResult }) {
  return (
    <>
      <OutcomeSection outcome="skipped" tone="danger" totalCount={result.skippedCount} allRows={result.rows} />
      <OutcomeSection outcome="warning" tone="warning" totalCount={result.warningCount} allRows={result.rows} />
      <OutcomeSection outcome="matched" tone="neutral" totalCount={result.matchedCount} allRows={result.rows} />
      <OutcomeSection outcome="merged" tone="neutral" totalCount={result.mergedCount} allRows={result.rows} />
    </>
  );
}
