import { router } from "expo-router";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTabDestinations } from "@/components/navigation/destinations";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { t } from "@/lib/i18n";
import { TAB_BAR_HEIGHT } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export function TabBar({ selectedRouteName }: { selectedRouteName: string | undefined }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabs = useTabDestinations();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(({ name, path, icon, selectedIcon, tabRouteName, badge }) => {
        const isSelected = tabRouteName === selectedRouteName;
        const color = isSelected ? "text" : "secondaryText";
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={isSelected}
            aria-label={t(`navigation.${name}`)}
            aria-valuetext={badge?.description}
            style={styles.tab}
            onPress={() => router.navigate(path)}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon name={isSelected ? selectedIcon : icon} size={24} color={color} />
            <Text variant="caption" color={color} numberOfLines={1} allowFontScaling={false} style={styles.label}>
              {t(`navigation.${name}`)}
            </Text>
            {badge && (
              <Text variant="caption" color="surface" align="center" allowFontScaling={false} style={styles.badge}>
                {badge.count}
              </Text>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: "row", backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.divider },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: "center", justifyContent: "center", gap: 1 },
  indicator: { position: "absolute", top: -1, width: 28, height: 3, backgroundColor: colors.primary },
  badge: {
    position: "absolute",
    top: 5,
    left: "50%",
    marginLeft: 10,
    minWidth: 16,
    paddingHorizontal: 3,
    backgroundColor: colors.danger,
  },
  label: { fontSize: 11, letterSpacing: -0.1 },
}));
