import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { MenuSheet } from "@/components/ui/Menu";
import { IconTile } from "@/components/ui/Tile";
import type { InvitationDetail, InvitationStatus } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useResendInvitation, useRevokeInvitation } from "@/lib/queries/invitations";
import { showToast } from "@/lib/store/toast";
import type { Tone } from "@/lib/theme/colors";

const INVITATION_TONES: Record<InvitationStatus, Tone> = {
  queued: "neutral",
  sent: "info",
  failed: "danger",
  expired: "warning",
};

export function InvitationRow({ invitation }: { invitation: InvitationDetail }) {
  const { id, email, role, status, expiresAt } = invitation;
  const { formatDate, toBusinessDate } = useFormatters();
  const resendInvitation = useResendInvitation();
  const revokeInvitation = useRevokeInvitation();
  const { isCompact } = useLayout();
  const menu = useDisclosure();
  const validity =
    status === "sent" && t("staff.invitation.validUntil", { date: formatDate(toBusinessDate(expiresAt)) });

  return (
    <>
      <ListRow
        title={email}
        subtitle={joinDetails(t(`statuses.role.${role}`), validity)}
        leading={!isCompact && <IconTile icon="mail-outline" tone="neutral" />}
        trailing={<Badge label={t(`staff.invitation.statuses.${status}`)} tone={INVITATION_TONES[status]} />}
        onPress={menu.open}
      />
      {menu.isOpen && (
        <MenuSheet
          title={email}
          onClose={menu.close}
          items={[
            {
              label: t("staff.invitation.resend"),
              description: t("staff.invitation.resendHint"),
              icon: "paper-plane-outline",
              needsConnection: true,
              onPress: () => resendInvitation(id).then(() => showToast(t("staff.invite.sent", { email }))),
            },
            {
              label: t("staff.invitation.revoke"),
              description: t("staff.invitation.revokeHint"),
              icon: "close-circle-outline",
              isDestructive: true,
              needsConnection: true,
              onPress: () => revokeInvitation(id).then(() => showToast(t("staff.invitation.revoked"))),
            },
          ]}
        />
      )}
    </>
  );
}
