import { router } from "expo-router";

import { MemberSheet } from "@/components/staff/MemberSheet";
import { ROLE_TONES } from "@/components/staff/roles";
import { Badge } from "@/components/ui/Badge";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { Avatar } from "@/components/ui/Tile";
import type { MemberDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

/** The signed-in admin's own row opens Account, so that nobody demotes or removes themselves here. */
export function MemberRow({ member }: { member: MemberDetail }) {
  const { name, email, role } = member;
  const isCurrentMember = useAccount().member.id === member.id;
  const { isCompact } = useLayout();
  const sheet = useDisclosure();
  return (
    <>
      <ListRow
        title={isCurrentMember ? t("staff.you", { name }) : name}
        leading={!isCompact && <Avatar name={name} />}
        trailing={<Badge label={t(`statuses.role.${role}`)} tone={ROLE_TONES[role]} />}
        onPress={isCurrentMember ? () => router.push("/account") : sheet.open}
      >
        <Text variant="secondary" numberOfLines={1}>
          {email}
        </Text>
      </ListRow>
      {sheet.isOpen && <MemberSheet member={member} onClose={sheet.close} />}
    </>
  );
}
