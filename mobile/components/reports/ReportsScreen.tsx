import { useState } from "react";

import { PeriodPicker } from "@/components/reports/PeriodPicker";
import { JobsByTechnician, OutstandingByAge } from "@/components/reports/ReportBreakdowns";
import { ReportTiles } from "@/components/reports/ReportTiles";
import { RevenueCard } from "@/components/reports/RevenueCard";
import { SettingsRow } from "@/components/settings/SettingsRow";
import { ShareableText } from "@/components/settings/ShareableText";
import { RowGroup } from "@/components/ui/Card";
import { Column } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Sheet } from "@/components/ui/Sheet";
import { RowsSkeleton } from "@/components/ui/Skeleton";
import type { ReportInterval } from "@/lib/api/schema.generated";
import { toServerUrl } from "@/lib/api/transport";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { shareReport } from "@/lib/queries/exports";
import { DEFAULT_PERIOD, type ReportPeriod, useReportQuery } from "@/lib/queries/reports";
import { createStyles } from "@/lib/theme/theme";

function ComputerLinkRow() {
  const sheet = useDisclosure();
  const title = t("reports.computer.title");
  return (
    <>
      <RowGroup>
        <SettingsRow
          icon="desktop-outline"
          title={title}
          subtitle={t("reports.computer.summary")}
          onPress={sheet.open}
        />
      </RowGroup>
      {sheet.isOpen && (
        <Sheet title={title} onClose={sheet.close}>
          <ShareableText text={toServerUrl("/reports")} hint={t("reports.computer.hint")} />
        </Sheet>
      )}
    </>
  );
}

function ReportSkeleton() {
  return (
    <>
      <Column style={useStyles().chartSkeleton} />
      <RowsSkeleton rowCount={3} />
    </>
  );
}

export function ReportsScreen() {
  const styles = useStyles();
  const { hasSidebar, hasDetailPane: hasTwoColumns } = useLayout();
  const [{ period, interval }, setOptions] = useState<{ period: ReportPeriod; interval?: ReportInterval }>({
    period: DEFAULT_PERIOD,
  });
  const reportQuery = useReportQuery(period, interval);
  const { isPlaceholderData, isPaused } = reportQuery;
  const currentReport = isPlaceholderData ? undefined : reportQuery.data;
  // The previous selection's report stays, dimmed, only while the new one is being fetched.
  const visibleReport = isPaused ? currentReport : reportQuery.data;

  return (
    <Screen
      title={t("navigation.reports")}
      isRoot={hasSidebar}
      actions={
        currentReport && (
          <IconButton
            icon="download-outline"
            label={t("reports.exportCsv")}
            onPress={() => shareReport(currentReport)}
          />
        )
      }
    >
      <ScrollContent query={reportQuery}>
        <PeriodPicker period={period} range={currentReport} onChange={(value) => setOptions({ period: value })} />
        <QueryBoundary query={{ ...reportQuery, data: visibleReport }} skeleton={<ReportSkeleton />}>
          {(report) => (
            <Column gap="md" style={[hasTwoColumns && styles.twoColumns, isPlaceholderData && styles.dimmed]}>
              <Column gap="md" style={hasTwoColumns && styles.mainColumn}>
                <RevenueCard report={report} onIntervalChange={(value) => setOptions({ period, interval: value })} />
                <ReportTiles report={report} />
              </Column>
              <Column gap="md" fill={hasTwoColumns}>
                <JobsByTechnician report={report} />
                <OutstandingByAge report={report} />
                <ComputerLinkRow />
              </Column>
            </Column>
          )}
        </QueryBoundary>
      </ScrollContent>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  twoColumns: { flexDirection: "row" },
  mainColumn: { flex: 1.4 },
  dimmed: { opacity: 0.5 },
  chartSkeleton: { height: 300, backgroundColor: colors.divider },
}));
