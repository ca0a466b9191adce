import { type ReactNode, use } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { DetailPaneContext, useCloseScreen } from "@/components/navigation/useCloseScreen";
import { BrandMark } from "@/components/ui/BrandMark";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { HEADER_HEIGHT, MIN_TOUCH_SIZE, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export interface ScreenHeaderProps {
  title: string;
  /** A tab's screen, which has the app's mark instead of a back button. */
  isRoot?: boolean;
  /** `IconButton`s, with an `OverflowMenu` last. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, isRoot, actions }: ScreenHeaderProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasSidebar } = useLayout();
  const isInDetailPane = use(DetailPaneContext) !== null;
  const closeScreen = useCloseScreen();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row style={styles.bar}>
        {!isRoot && !isInDetailPane && (
          <IconButton icon="arrow-back" label={t("common.back")} variant="back" onPress={closeScreen} />
        )}
        {isRoot && !hasSidebar && (
          <View style={styles.mark}>
            <BrandMark size={28} />
          </View>
        )}
        <Text
          variant="header"
          color="onPanel"
          role="heading"
          numberOfLines={isRoot ? 1 : 2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
      </Row>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  header: { backgroundColor: colors.panel },
  bar: { minHeight: HEADER_HEIGHT, padding: 6 },
  mark: { width: MIN_TOUCH_SIZE, alignItems: "center" },
  // Two lines are as high as the buttons beside them.
  title: { flex: 1, paddingHorizontal: spacing.sm, lineHeight: MIN_TOUCH_SIZE / 2 },
}));
