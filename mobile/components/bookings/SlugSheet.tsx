import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { TextField } from "@/components/forms/TextField";
import { Banner } from "@/components/ui/Banner";
import { t } from "@/lib/i18n";
import { useUpdateBookingLink } from "@/lib/queries/bookings";

const SLUG_PATTERN = /^(?=.{3,60}$)[a-z0-9]+(-[a-z0-9]+)*$/i;
const slugSchema = z.object({
  slug: z.string().check(z.trim(), z.regex(SLUG_PATTERN, t("bookings.settings.invalidSlug"))),
});

export function SlugSheet({ slug, onClose }: { slug: string; onClose: () => void }) {
  const updateLink = useUpdateBookingLink();
  const form = useForm({ resolver: zodResolver(slugSchema), defaultValues: { slug } });
  return (
    <FormSheet
      title={t("bookings.settings.editTitle")}
      form={form}
      submitLabel={t("common.save")}
      needsConnection
      onSubmit={updateLink}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="slug"
        kind="url"
        label={t("bookings.settings.slug")}
        inputProps={{ autoFocus: true }}
      />
      <Banner tone="warning" message={t("bookings.settings.slugHint")} />
    </FormSheet>
  );
}
