import * as z from "zod/mini";

/** A phone may hold unsent writes across any update, so the schema must keep reading every released version. */
export const QUEUE_FORMAT_VERSION = 1;

const changeSchema = z.discriminatedUnion("kind", [
  z.object({ kind: z.literal("status"), status: z.enum(["in_progress", "completed"]) }),
  z.object({ kind: z.literal("notes"), notes: z.string(), baseNotes: z.string() }),
  z.object({ kind: z.literal("photo"), fileName: z.string(), mimeType: z.string() }),
  z.object({
    kind: z.literal("signature"),
    signerName: z.string(),
    strokes: z.array(z.array(z.tuple([z.number(), z.number()]))),
  }),
]);

export const queuedWriteSchema = z.object({
  version: z.literal(QUEUE_FORMAT_VERSION),
  /** Also the idempotency key, and the `clientId` of a photo or signature. */
  id: z.string(),
  /** Decides the replay order, which the phone's clock must not. */
  sequence: z.number(),
  occurredAt: z.string(),
  /** Names the job even after the member has lost access to it. */
  job: z.object({ id: z.string(), title: z.string(), customerName: z.string() }),
  change: changeSchema,
  /** Set when the server has refused the write. Without it, the write is pending. */
  refusal: z.optional(z.object({ code: z.string(), details: z.record(z.string(), z.unknown()) })),
});

export type JobChange = z.output<typeof changeSchema>;
export type QueuedWrite = z.output<typeof queuedWriteSchema>;
