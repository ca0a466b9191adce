import type { MessageDetail } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";

/** Hands the record's newest message to the phone's composer if the server cannot text. Resolves with whether it did. */
export async function openComposerIfNeeded({ messages: [message] }: { messages: MessageDetail[] }): Promise<boolean> {
  if (message?.status !== "composed") return false;
  await getDevice().system.composeText(message.to, message.body);
  return true;
}
