import { Image } from "expo-image";

import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Avatar, IconTile } from "@/components/ui/Tile";
import type { InvitationPreview } from "@/lib/api/schema.generated";
import { toServerUrl } from "@/lib/api/transport";
import { t } from "@/lib/i18n";
import { createStyles } from "@/lib/theme/theme";

export function InvitationCard({ invitation }: { invitation: InvitationPreview }) {
  const styles = useStyles();
  const { businessName, logoUrl, inviterName, role } = invitation;
  return (
    <RowGroup>
      <ListRow
        title={businessName}
        titleVariant="heading"
        subtitle={t("auth.join.invitedBy", { name: inviterName })}
        leading={
          logoUrl ? (
            <Image source={toServerUrl(logoUrl)} alt="" contentFit="contain" style={styles.logo} />
          ) : (
            <Avatar name={businessName} />
          )
        }
      />
      <ListRow
        title={t(`statuses.role.${role}`)}
        subtitle={t(`staff.roles.${role}`)}
        leading={<IconTile icon="id-card-outline" />}
      />
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({ logo: { width: 40, height: 40, backgroundColor: colors.paper } }));
