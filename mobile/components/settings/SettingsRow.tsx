import type { IconName } from "@/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { IconTile } from "@/components/ui/Tile";

interface SettingsRowProps extends ListRowProps {
  icon: IconName;
  isDestructive?: boolean;
}

export function SettingsRow({ icon, isDestructive, ...rowProps }: SettingsRowProps) {
  return (
    <ListRow
      titleColor={isDestructive ? "danger" : "text"}
      leading={<IconTile icon={icon} tone={isDestructive ? "danger" : "accent"} />}
      hasChevron={Boolean(rowProps.onPress)}
      {...rowProps}
    />
  );
}
