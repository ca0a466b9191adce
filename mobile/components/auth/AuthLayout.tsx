import type { ReactNode } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandMark } from "@/components/ui/BrandMark";
import { Column, Row } from "@/components/ui/Flex";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

// Keeps the submit button visible below the focused field.
const KEYBOARD_OFFSET = 110;

export function AuthLayout({ tagline, children }: { tagline: string; children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm" style={[styles.column, styles.hero]}>
          <Row gap="sm">
            <BrandMark size={46} />
            <Text variant="amount" color="onPanel" role="heading">
              {t("common.appName")}
            </Text>
          </Row>
          <Text color="onPanelSecondary" maxFontSizeMultiplier={1.3} style={styles.tagline}>
            {tagline}
          </Text>
        </Column>
        <View style={[styles.form, { paddingBottom: insets.bottom }]}>
          <Column gap="lg" style={styles.column}>
            {children}
          </Column>
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.panel },
  content: { flexGrow: 1 },
  column: { width: "100%", maxWidth: 460, alignSelf: "center", padding: spacing.xl },
  hero: { paddingTop: 72 },
  tagline: { maxWidth: 290, fontSize: 17, lineHeight: 24 },
  form: { flexGrow: 1, backgroundColor: colors.background },
}));
