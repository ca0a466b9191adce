import { useState } from "react";

import { ImportProgressScreen } from "@/components/dataTransfer/ImportProgressScreen";
import { ImportReview } from "@/components/dataTransfer/ImportReview";
import { ImportStart } from "@/components/dataTransfer/ImportStart";
import { ImportSummary } from "@/components/dataTransfer/ImportSummary";
import { useImportFlow } from "@/components/dataTransfer/useImportFlow";
import type { ImportKind } from "@/lib/queries/imports";

export function ImportScreen({ initialKind }: { initialKind: ImportKind }) {
  const [kind, setKind] = useState(initialKind);
  const flow = useImportFlow();

  if (flow.progress) return <ImportProgressScreen progress={flow.progress} />;
  if (!flow.run) return <ImportStart kind={kind} onKindChange={setKind} onChooseFile={() => flow.chooseFile(kind)} />;
  if (flow.run.result.dryRun) return <ImportReview run={flow.run} flow={flow} />;
  return <ImportSummary run={flow.run} onRestart={flow.resetFlow} />;
}
