import type { ReactNode } from "react";

import { Column } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { getInitials } from "@/lib/domain/text";
import type { Tone } from "@/lib/theme/colors";
import { useColors } from "@/lib/theme/theme";

const DEFAULT_SIZE = 40;

function Tile({ tone, size, children }: { tone: Tone; size: number; children: ReactNode }) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Column align="center" justify="center" style={{ width: size, height: size, backgroundColor }} aria-hidden>
      {children}
    </Column>
  );
}

export function IconTile({
  icon,
  tone = "accent",
  size = DEFAULT_SIZE,
}: {
  icon: IconName;
  tone?: Tone;
  size?: number;
}) {
  return (
    <Tile tone={tone} size={size}>
      <Icon name={icon} size={size / 2} color={tone} />
    </Tile>
  );
}

export function Avatar({ name, tone = "accent" }: { name: string; tone?: Tone }) {
  return (
    <Tile tone={tone} size={DEFAULT_SIZE}>
      <Text variant="rowAmount" color={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </Tile>
  );
}
