import { router } from "expo-router";
import { View } from "react-native";

import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { t } from "@/lib/i18n";
import { useUnreadCount } from "@/lib/queries/notifications";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

const MAX_BADGE_COUNT = 99;

export function NotificationBell() {
  const styles = useStyles();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={t("notifications.bell", { count })}
      onPress={() => router.push("/notifications")}
    >
      {count > 0 && (
        <View style={styles.badge}>
          <Text variant="caption" color="onPrimary" align="center" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const useStyles = createStyles((colors) => ({
  badge: {
    position: "absolute",
    top: spacing.xs,
    right: 2,
    minWidth: 16,
    paddingHorizontal: 3,
    backgroundColor: colors.primary,
  },
}));
