import type { IconName } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { IconTile } from "@/components/ui/Tile";
import type { Action } from "@/lib/hooks/useAction";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";

export interface MenuItem {
  label: string;
  description?: string;
  icon: IconName;
  onPress: Action;
  isDestructive?: boolean;
  needsConnection?: boolean;
}

interface MenuProps {
  title: string;
  /** `false` entries are left out, so an item can be written as `condition && item`. Destructive ones go last. */
  items: (MenuItem | false)[];
}

export function MenuSheet({ title, items, onClose }: MenuProps & { onClose: () => void }) {
  return (
    <Sheet title={title} layout="rows" onClose={onClose}>
      {items
        .filter((item) => item !== false)
        .sort((first, second) => Number(first.isDestructive ?? false) - Number(second.isDestructive ?? false))
        .map(({ label, description, icon, onPress, isDestructive, needsConnection }) => (
          <ListRow
            key={label}
            role="menuitem"
            title={label}
            subtitle={description}
            titleColor={isDestructive ? "danger" : "text"}
            leading={<IconTile icon={icon} tone={isDestructive ? "danger" : "accent"} size={36} />}
            needsConnection={needsConnection}
            onPress={() => {
              onClose();
              return onPress();
            }}
          />
        ))}
    </Sheet>
  );
}

/** The header button for a screen's rare and destructive actions. */
export function OverflowMenu({ title, items }: MenuProps) {
  const menu = useDisclosure();
  if (!items.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t("common.moreActions")} onPress={menu.open} />
      {menu.isOpen && <MenuSheet title={title} items={items} onClose={menu.close} />}
    </>
  );
}
