import type { AddressDetail } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";

export function startCall(phone: string): Promise<void> {
  return getDevice().system.openUrl(`tel:${phone}`);
}

export function startText(phone: string): Promise<void> {
  return getDevice().system.openUrl(`sms:${phone}`);
}

export function startEmail(email: string): Promise<void> {
  return getDevice().system.openUrl(`mailto:${email.split("@").map(encodeURIComponent).join("@")}`);
}

export function navigateToAddress({ line }: Pick<AddressDetail, "line">): Promise<void> {
  return getDevice().system.openDirections(line);
}
