import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { describeMatch } from "@/components/bookings/describeMatch";
import { FormSheet } from "@/components/forms/FormSheet";
import { RadioListField } from "@/components/forms/RadioListField";
import { requiredText } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import type { BookingDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useAcceptBooking } from "@/lib/queries/bookings";
import { showToast } from "@/lib/store/toast";

const NEW_CUSTOMER = "new";
const acceptanceSchema = z.object({
  /** A matched customer's id, or `NEW_CUSTOMER`. */
  customerId: z.string().check(z.minLength(1, t("errors.booking_customer_ambiguous"))),
  title: requiredText,
});

/** Of several matches, none is preselected. */
function getDefaultCustomerId({ matches }: BookingDetail): string {
  return matches.length > 1 ? "" : (matches[0]?.customer.id ?? NEW_CUSTOMER);
}

export function AcceptSheet({ booking, onClose }: { booking: BookingDetail; onClose: () => void }) {
  const acceptBooking = useAcceptBooking(booking.id);
  const form = useForm({
    resolver: zodResolver(acceptanceSchema),
    defaultValues: { customerId: getDefaultCustomerId(booking), title: booking.suggestedTitle },
  });
  const customerOptions = [
    ...booking.matches.map((match) => ({
      value: match.customer.id,
      label: match.customer.name,
      description: describeMatch(match),
    })),
    { value: NEW_CUSTOMER, label: booking.name, description: t("bookings.accept.newCustomer") },
  ];

  async function createJob({ customerId, title }: z.output<typeof acceptanceSchema>) {
    await acceptBooking(customerId === NEW_CUSTOMER ? { title, createCustomer: true } : { title, customerId });
    showToast(t("bookings.accept.done"));
  }

  return (
    <FormSheet
      title={t("bookings.accept.title")}
      form={form}
      submitLabel={t("bookings.accept.submit")}
      needsConnection
      onSubmit={createJob}
      onClose={onClose}
    >
      <RadioListField
        control={form.control}
        name="customerId"
        label={t("customers.customer")}
        hint={booking.matches.length > 0 ? t("bookings.accept.matchHint") : undefined}
        options={customerOptions}
      />
      <TextField control={form.control} name="title" label={t("bookings.accept.jobTitle")} />
    </FormSheet>
  );
}
