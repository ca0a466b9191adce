import { ActivityIndicator } from "react-native-paper";

import type { ImportProgress } from "@/components/dataTransfer/useImportFlow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Meter } from "@/components/ui/Meter";
import { Screen } from "@/components/ui/Screen";
import { t } from "@/lib/i18n";

function describeStep({ isDryRun, uploadedFraction }: ImportProgress): string {
  if (uploadedFraction < 1) return t("dataTransfer.import.uploading", { percent: Math.floor(uploadedFraction * 100) });
  return t(isDryRun ? "dataTransfer.import.reading" : "dataTransfer.import.importing");
}

/** The server reports no progress of its own, so a spinner follows the upload's bar. */
export function ImportProgressScreen({ progress }: { progress: ImportProgress }) {
  const { request, uploadedFraction } = progress;
  return (
    <Screen title={t("dataTransfer.import.title")}>
      <EmptyState icon="cloud-upload-outline" title={describeStep(progress)} message={request.file.name}>
        {uploadedFraction < 1 ? <Meter fraction={uploadedFraction} color="primary" /> : <ActivityIndicator />}
      </EmptyState>
    </Screen>
  );
}
