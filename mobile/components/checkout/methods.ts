import type { IconName } from "@/components/ui/Icon";
import type { CustomerContact } from "@/lib/api/schema.generated";
import { useAccount } from "@/lib/queries/account";
import { useCanTakeCards } from "@/lib/queries/cardPayments";

export const METHOD_ICONS = {
  cash: "cash-outline",
  card: "card-outline",
  qrCode: "qr-code-outline",
  other: "wallet-outline",
  sms: "chatbubble-outline",
  email: "mail-outline",
  pdf: "share-outline",
} satisfies Record<string, IconName>;

export type CheckoutMethod = keyof typeof METHOD_ICONS;

export function usePaymentMethods(): CheckoutMethod[] {
  const canTakeCards = useCanTakeCards();
  const { paymentLink } = useAccount().business;
  if (canTakeCards) return ["cash", "card", "qrCode", "other"];
  return paymentLink ? ["cash", "qrCode", "other"] : ["cash", "other"];
}

export function listDeliveryMethods({ phone, email }: Pick<CustomerContact, "phone" | "email">): CheckoutMethod[] {
  if (phone) return email ? ["sms", "email"] : ["sms"];
  return email ? ["email"] : ["pdf"];
}
