import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import * as z from "zod/mini";

import { FormSheet } from "@/components/forms/FormSheet";
import { RadioListField } from "@/components/forms/RadioListField";
import { email } from "@/components/forms/schemas";
import { TextField } from "@/components/forms/TextField";
import { ROLE_OPTIONS, ROLES } from "@/components/staff/roles";
import type { InvitationInput } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useCreateInvitation } from "@/lib/queries/invitations";
import { showToast } from "@/lib/store/toast";

const invitationSchema = z.object({ email, role: z.enum(ROLES) });

export function InviteSheet({ onClose }: { onClose: () => void }) {
  const createInvitation = useCreateInvitation();
  const form = useForm<InvitationInput>({
    resolver: zodResolver(invitationSchema),
    defaultValues: { email: "", role: "technician" },
  });

  async function sendInvitation(invitation: InvitationInput) {
    await createInvitation(invitation);
    showToast(t("staff.invite.sent", { email: invitation.email }));
  }

  return (
    <FormSheet
      title={t("staff.invite.title")}
      form={form}
      submitLabel={t("staff.invite.submit")}
      needsConnection
      onSubmit={sendInvitation}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="email"
        kind="email"
        label={t("auth.email")}
        hint={t("staff.invite.emailHint")}
      />
      <RadioListField control={form.control} name="role" label={t("staff.role")} options={ROLE_OPTIONS} />
    </FormSheet>
  );
}
