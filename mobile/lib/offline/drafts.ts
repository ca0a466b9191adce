import AsyncStorage from "@react-native-async-storage/async-storage";
import * as z from "zod/mini";
import { create } from "zustand";

import { loadRecords, saveRecord, StorageError } from "@/lib/offline/durableStorage";

const DRAFT_FORMAT_VERSION = 1;

const draftSchema = z.object({
  version: z.literal(DRAFT_FORMAT_VERSION),
  id: z.string(),
  kind: z.enum(["estimates", "invoices"]),
  /** The saved document, at the version that the edits started from. Absent for a new one. */
  document: z.optional(z.object({ id: z.string(), version: z.number() })),
  customer: z.optional(z.object({ id: z.string(), name: z.string() })),
  /** The editor's form values. */
  values: z.record(z.string(), z.unknown()),
  updatedAt: z.number(),
});

/** The unsaved state of an estimate or invoice editor. */
export type Draft = z.output<typeof draftSchema>;

/** The signed-in member's drafts, newest first. */
export const useDrafts = create<{ drafts: Draft[] }>(() => ({ drafts: [] }));

let keyPrefix: string | undefined;

export async function openDrafts(memberId: string, signal: AbortSignal): Promise<void> {
  const memberKeyPrefix = `draft:${memberId}:`;
  const drafts = await loadRecords(memberKeyPrefix, draftSchema);
  if (signal.aborted) return;
  keyPrefix = memberKeyPrefix;
  useDrafts.setState({ drafts: drafts.sort((first, second) => second.updatedAt - first.updatedAt) });
}

export function closeDrafts(): void {
  keyPrefix = undefined;
  useDrafts.setState({ drafts: [] });
}

function listOtherDrafts(draftId: string): Draft[] {
  return useDrafts.getState().drafts.filter(({ id }) => id !== draftId);
}

/** The draft of `documentId`, or of a new document for `customerId`. With neither, the latest of any new document. */
export function findDraft(kind: Draft["kind"], documentId?: string, customerId?: string): Draft | undefined {
  const drafts = useDrafts
    .getState()
    .drafts.filter((draft) => draft.kind === kind && draft.document?.id === documentId);
  if (documentId) return drafts[0];
  return drafts.find((draft) => draft.customer?.id === customerId) ?? (customerId ? undefined : drafts[0]);
}

/** Rejects with `StorageError`. */
export async function saveDraft(fields: Omit<Draft, "version" | "updatedAt">): Promise<void> {
  if (!keyPrefix) throw new StorageError("No member's drafts are open.");
  const draft: Draft = { ...fields, version: DRAFT_FORMAT_VERSION, updatedAt: Date.now() };
  useDrafts.setState({ drafts: [draft, ...listOtherDrafts(draft.id)] });
  await saveRecord(keyPrefix + draft.id, draft);
}

export async function deleteDraft(draftId: string): Promise<void> {
  if (!useDrafts.getState().drafts.some(({ id }) => id === draftId)) return;
  useDrafts.setState({ drafts: listOtherDrafts(draftId) });
  await AsyncStorage.removeItem(keyPrefix + draftId);
}
