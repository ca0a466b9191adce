import { router } from "expo-router";

import { MemberPanel } from "@/components/account/MemberPanel";
import { useDestinations } from "@/components/navigation/destinations";
import { Badge } from "@/components/ui/Badge";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { IconTile } from "@/components/ui/Tile";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

export function MoreScreen() {
  const { business } = useAccount();
  const destinations = useDestinations().filter((destination) => !destination.tabRouteName);
  return (
    <Screen isRoot title={t("navigation.more")}>
      <ScrollContent>
        <MemberPanel detail={business.name} />
        <RowGroup>
          {destinations.map(({ name, path, icon, badge }) => (
            <ListRow
              key={name}
              aria-label={t(`navigation.${name}`)}
              aria-valuetext={badge?.description}
              title={t(`navigation.${name}`)}
              trailing={badge && <Badge label={String(badge.count)} tone="danger" />}
              leading={<IconTile icon={icon} />}
              hasChevron
              onPress={() => router.push(path)}
            />
          ))}
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
}
