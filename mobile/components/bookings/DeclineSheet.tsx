import { useForm, useWatch } from "react-hook-form";

import { FormSheet } from "@/components/forms/FormSheet";
import { SwitchField } from "@/components/forms/SwitchField";
import { TextField } from "@/components/forms/TextField";
import { openComposerIfNeeded } from "@/components/messages/composer";
import type { BookingDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";
import { useDeclineBooking } from "@/lib/queries/bookings";
import { showToast } from "@/lib/store/toast";

interface DeclineValues {
  notifiesCustomer: boolean;
  message: string;
}

export function DeclineSheet({
  booking: { id, email, phone },
  onClose,
}: {
  booking: BookingDetail;
  onClose: () => void;
}) {
  const { business } = useAccount();
  const { formatPhone } = useFormatters();
  const declineBooking = useDeclineBooking(id);
  const form = useForm<DeclineValues>({
    defaultValues: {
      notifiesCustomer: true,
      message: t("bookings.decline.defaultMessage", { business: business.name }),
    },
  });
  const notifiesCustomer = useWatch({ control: form.control, name: "notifiesCustomer" });

  async function submitDecline(values: DeclineValues) {
    const { message } = await declineBooking({ message: values.notifiesCustomer ? values.message : "" });
    showToast(t("bookings.decline.done"));
    if (message) await openComposerIfNeeded({ messages: [message] });
  }

  return (
    <FormSheet
      title={t("bookings.decline.title")}
      form={form}
      submitLabel={t("bookings.decline.title")}
      isDestructive
      needsConnection
      onSubmit={submitDecline}
      onClose={onClose}
    >
      <SwitchField
        control={form.control}
        name="notifiesCustomer"
        label={t("bookings.decline.notify")}
        hint={
          email ? t("bookings.decline.byEmail", { email }) : t("bookings.decline.byText", { phone: formatPhone(phone) })
        }
      />
      {notifiesCustomer && (
        <TextField control={form.control} name="message" kind="multiline" label={t("bookings.decline.message")} />
      )}
    </FormSheet>
  );
}
