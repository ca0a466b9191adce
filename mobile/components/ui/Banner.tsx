import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { useLayout } from "@/lib/hooks/useLayout";
import type { Tone } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/theme";

interface BannerProps {
  message: string;
  tone: Tone;
  icon?: IconName;
  action?: TextButtonProps | false;
}

export function Banner({ message, tone, icon = "alert-circle-outline", action }: BannerProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  const { hasLargeText } = useLayout();
  const button = action && <TextButton color={tone} {...action} />;
  return (
    <Row gap="md" style={[styles.banner, { backgroundColor }]} aria-live="polite">
      <Icon name={icon} color={tone} />
      <Column fill gap="md">
        <Text color={tone}>{message}</Text>
        {hasLargeText && button && <Row>{button}</Row>}
      </Column>
      {!hasLargeText && button}
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md } });
