import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { TextButton, type TextButtonProps } from "@/components/ui/TextButton";
import { spacing } from "@/lib/theme/metrics";

interface SectionProps {
  title: string;
  action?: TextButtonProps | false;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="md" style={styles.section}>
      <Row justify="space-between" gap="md" wrap>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {action && <TextButton {...action} />}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: spacing.sm } });
