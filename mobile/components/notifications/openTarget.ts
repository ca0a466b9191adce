import { router } from "expo-router";
import * as z from "zod/mini";

const targetSchema = z.object({
  targetType: z.enum(["job", "estimate", "invoice", "booking", "schedule"]),
  targetId: z.uuid(),
});

/** Opens what a notification is about. A push payload is untyped, and one with an unknown target opens the list. */
export function openTarget(notification: unknown): void {
  const target = targetSchema.safeParse(notification).data;
  if (!target) router.navigate("/notifications");
  else if (target.targetType === "schedule") router.dismissTo("/schedule");
  else router.push(`/${target.targetType}s/${target.targetId}`);
}
