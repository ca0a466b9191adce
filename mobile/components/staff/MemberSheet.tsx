import { useForm } from "react-hook-form";

import { PhoneRow } from "@/components/customers/ContactRows";
import { FormSheet } from "@/components/forms/FormSheet";
import { RadioListField } from "@/components/forms/RadioListField";
import { ROLE_OPTIONS } from "@/components/staff/roles";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import type { MemberDetail } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { useChangeMemberRole, useRemoveMember } from "@/lib/queries/members";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";

export function MemberSheet({ member, onClose }: { member: MemberDetail; onClose: () => void }) {
  const { id, name, phone, role, openJobCount } = member;
  const changeRole = useChangeMemberRole(id);
  const removeMember = useRemoveMember();
  const form = useForm({ defaultValues: { role } });

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: t("staff.remove.title", { name }),
      message: t("staff.remove.message", { count: openJobCount }),
      confirmLabel: t("common.remove"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await removeMember(id);
    onClose();
    showToast(t("staff.remove.done", { name }));
  }

  return (
    <FormSheet
      title={name}
      form={form}
      submitLabel={t("common.save")}
      needsConnection
      secondaryButton={
        <Button fill label={t("common.remove")} icon="person-remove-outline" needsConnection onPress={confirmRemoval} />
      }
      onSubmit={changeRole}
      onClose={onClose}
    >
      {phone ? (
        <RowGroup>
          <PhoneRow phone={phone} />
        </RowGroup>
      ) : null}
      <RadioListField control={form.control} name="role" label={t("staff.role")} options={ROLE_OPTIONS} />
    </FormSheet>
  );
}
