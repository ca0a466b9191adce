import { useState } from "react";

import { getDevice } from "@/lib/device/device";
import {
  type ImportKind,
  type ImportRequest,
  type ImportResult,
  previewImport,
  useRunImport,
} from "@/lib/queries/imports";

/** A request and the server's answer to it. `result.dryRun` is true until the records are stored. */
export interface ImportRun {
  request: ImportRequest;
  result: ImportResult;
}

export interface ImportProgress {
  request: ImportRequest;
  isDryRun: boolean;
  uploadedFraction: number;
}

/** The state of one import: choose a file, revise its dry run any number of times, then confirm it. */
export function useImportFlow() {
  const [run, setRun] = useState<ImportRun>();
  const [progress, setProgress] = useState<ImportProgress>();
  const [isRevising, setIsRevising] = useState(false);

  function reportUpload(uploadedFraction: number) {
    setProgress((current) => current && { ...current, uploadedFraction });
  }
  const runImport = useRunImport(reportUpload);

  async function sendWithProgress(request: ImportRequest, isDryRun: boolean) {
    setProgress({ request, isDryRun, uploadedFraction: 0 });
    try {
      setRun({ request, result: await (isDryRun ? previewImport(request, reportUpload) : runImport(request)) });
    } finally {
      setProgress(undefined);
    }
  }

  async function chooseFile(kind: ImportKind) {
    const file = await getDevice().files.pickDocument();
    if (file) await sendWithProgress({ kind, file }, true);
  }

  async function reviseRequest(request: ImportRequest) {
    setIsRevising(true);
    try {
      setRun({ request, result: await previewImport(request) });
    } finally {
      setIsRevising(false);
    }
  }

  return {
    run,
    progress,
    isRevising,
    chooseFile,
    reviseRequest,
    confirmImport: (request: ImportRequest) => sendWithProgress(request, false),
    resetFlow: () => setRun(undefined),
  };
}

export type ImportFlow = ReturnType<typeof useImportFlow>;
