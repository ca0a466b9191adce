import * as z from "zod/mini";

const messageSchema = z.union([
  z.object({ type: z.literal("resize"), height: z.number().check(z.positive()) }),
  z.object({ type: z.literal("source"), source: z.string() }),
]);

/** Returns undefined for anything else that the gateway's page posts. */
export function parseCardFormMessage(data: string): z.infer<typeof messageSchema> | undefined {
  try {
    return messageSchema.parse(JSON.parse(data));
  } catch {
    return undefined;
  }
}
