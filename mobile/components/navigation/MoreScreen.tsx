import { router } from "expo-router";

import { useDestinations } from "@/components/navigation/destinations";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { SummaryPanel } from "@/components/ui/SummaryPanel";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { t } from "@/lib/i18n";
import { useAccount } from "@/lib/queries/account";

export function MoreScreen() {
  const { business, member } = useAccount();
  const destinations = useDestinations().filter((destination) => !destination.tabRouteName);
  return (
    <Screen isRoot title={t("navigation.more")}>
      <ScrollContent>
        <SummaryPanel label={t(`statuses.role.${member.role}`)}>
          <Text variant="title" color="onPanel">
            {member.name}
          </Text>
          <Text color="onPanelSecondary">{business.name}</Text>
        </SummaryPanel>
        <RowGroup>
          {destinations.map(({ name, path, icon }) => (
            <ListRow
              key={name}
              title={t(`navigation.${name}`)}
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
