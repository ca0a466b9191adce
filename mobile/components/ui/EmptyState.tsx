import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column } from "@/components/ui/Flex";
import type { IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { t } from "@/lib/i18n";
import type { Tone } from "@/lib/theme/colors";
import { spacing } from "@/lib/theme/metrics";

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps) {
  return (
    <Column align="center" justify="center" gap="lg" style={styles.container}>
      <IconTile icon={icon} tone={tone} size={88} />
      <Column gap="sm" style={styles.content}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondaryText" align="center">
          {message}
        </Text>
      </Column>
      <Column gap="sm" style={styles.content}>
        {children}
      </Column>
    </Column>
  );
}

export function NoResults({ query }: { query: string }) {
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t("common.states.noResultsTitle")}
      message={t("common.states.noResultsMessage", { query })}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  content: { width: "100%", maxWidth: 330 },
});
