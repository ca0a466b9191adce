import { router } from "expo-router";

import { RowReports } from "@/components/dataTransfer/RowReports";
import type { ImportRun } from "@/components/dataTransfer/useImportFlow";
import { Button } from "@/components/ui/Button";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { t } from "@/lib/i18n";

const LIST_PATHS = { customers: "/customers", catalog: "/settings/catalog" };

export function ImportSummary({ run: { request, result }, onRestart }: { run: ImportRun; onRestart: () => void }) {
  const { kind, file } = request;
  const footer = (
    <ActionBar>
      <Button fill label={t("dataTransfer.import.another")} onPress={onRestart} />
      <Button
        fill
        label={t(`dataTransfer.import.${kind}.open`)}
        variant="primary"
        onPress={() => router.dismissTo(LIST_PATHS[kind])}
      />
    </ActionBar>
  );
  return (
    <Screen title={t("dataTransfer.import.doneTitle")} footer={footer}>
      <ScrollContent>
        <SummaryPanel
          label={t("dataTransfer.import.added")}
          amount={t(`dataTransfer.import.${kind}.count`, { count: result.addedCount })}
          detail={file.name}
        />
        <RowReports result={result} />
      </ScrollContent>
    </Screen>
  );
}
