import { router, usePathname } from "expo-router";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDestinations } from "@/components/navigation/destinations";
import { Badge } from "@/components/ui/Badge";
import { BrandMark } from "@/components/ui/BrandMark";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { ListRow } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { HEADER_HEIGHT, SIDEBAR_WIDTH, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** Dispatches a single action, so that a discard guard that blocks it keeps its form on screen. */
function openDestination(path: string): void {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

export function Sidebar() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useLayout();
  const selectedPath = `/${usePathname().split("/")[1]}`;
  const destinations = useDestinations();

  return (
    <View style={styles.sidebar}>
      <Row gap="md" style={[styles.brand, { paddingTop: insets.top, height: HEADER_HEIGHT + insets.top }]}>
        <BrandMark size={28} />
        <Text variant="header" color="onPanel">
          {t("common.appName")}
        </Text>
      </Row>
      <ScrollView role="tablist" contentContainerStyle={{ paddingBottom: insets.bottom }}>
        {destinations.map(({ name, path, relatedPaths = [], icon, selectedIcon, badge }) => {
          const isSelected = [path, ...relatedPaths].includes(selectedPath);
          return (
            <View key={name} style={[styles.item, isSelected && styles.selectedItem]}>
              <ListRow
                role="tab"
                aria-selected={isSelected}
                aria-label={t(`navigation.${name}`)}
                aria-valuetext={badge?.description}
                title={t(`navigation.${name}`)}
                trailing={badge && <Badge label={String(badge.count)} tone="danger" />}
                titleVariant={isSelected ? "rowTitle" : "body"}
                leading={!hasLargeText && <Icon name={isSelected ? selectedIcon : icon} />}
                isSelected={isSelected}
                onPress={() => openDestination(path)}
              />
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  sidebar: { width: SIDEBAR_WIDTH, backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.divider },
  brand: { paddingHorizontal: spacing.lg, backgroundColor: colors.panel },
  item: { borderLeftWidth: 3, borderColor: colors.surface },
  selectedItem: { borderColor: colors.primary },
}));
