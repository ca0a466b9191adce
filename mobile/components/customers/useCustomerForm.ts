import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { optionalEmail, requiredText } from "@/components/forms/schemas";
import type { CustomerInput, CustomerSummary } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";

export const BLANK_ADDRESS = { id: null, line: "", accessNotes: "" };

// A blank address is left out, unless that would drop its access notes.
const addressSchema = z
  .object({ id: z.nullable(z.string()), line: z.string().check(z.trim()), accessNotes: z.string().check(z.trim()) })
  .check(
    z.refine(({ line, accessNotes }) => line !== "" || accessNotes === "", {
      path: ["line"],
      error: t("common.validation.required"),
    }),
  );

const customerSchema = z.pipe(
  z.object({
    name: requiredText,
    phone: z.string(),
    email: optionalEmail,
    notes: z.string(),
    receivesMessages: z.boolean(),
    addresses: z.array(addressSchema),
  }),
  z.transform(({ receivesMessages, addresses, ...values }): CustomerInput => ({
    ...values,
    messagesOptedOut: !receivesMessages,
    addresses: addresses.filter((address) => address.line !== ""),
  })),
);

export function useCustomerForm({
  name,
  phone,
  email,
  notes,
  messagesOptedOut,
  addresses = [],
}: Partial<CustomerSummary>) {
  const { formatPhone } = useFormatters();
  return useForm({
    resolver: zodResolver(customerSchema),
    defaultValues: {
      name: name ?? "",
      phone: phone ? formatPhone(phone) : "",
      email: email ?? "",
      notes: notes ?? "",
      receivesMessages: !messagesOptedOut,
      addresses:
        addresses.length > 0
          ? addresses.map(({ id, line, accessNotes }) => ({ id, line, accessNotes }))
          : [BLANK_ADDRESS],
    },
  });
}

export type CustomerFormControl = ReturnType<typeof useCustomerForm>["control"];
