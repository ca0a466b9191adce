import { router, useIsFocused } from "expo-router";
import { createContext, use } from "react";
import { StyleSheet, View } from "react-native";
import { useDebounce } from "use-debounce";

import { FetchProgress } from "@/components/sync/FetchProgress";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useConnectivity } from "@/lib/api/connectivity";
import { useLayout } from "@/lib/hooks/useLayout";
import { t } from "@/lib/i18n";
import { useWriteQueue } from "@/lib/offline/writeQueue";
import { AccountContext } from "@/lib/queries/account";
import type { Tone } from "@/lib/theme/colors";
import { MIN_TOUCH_SIZE, spacing } from "@/lib/theme/metrics";
import { useColors } from "@/lib/theme/theme";

/** On a good connection a write syncs sooner than this, so the banner never moves the screen. */
const SLOW_SYNC_MS = 3000;

/** True inside a screen that states the sync status itself. */
export const HidesSyncBannerContext = createContext(false);

function useSyncNotice(): { message: string; tone: Tone; icon: IconName } | null {
  const connectivity = useConnectivity();
  const { pendingWrites, refusedWrites } = useWriteQueue();
  const count = pendingWrites.length;
  const [isSlow] = useDebounce(count > 0, SLOW_SYNC_MS);

  if (connectivity !== "online") {
    return { message: t(`sync.banner.${connectivity}`, { count }), tone: "warning", icon: "cloud-offline-outline" };
  }
  if (refusedWrites.length > 0) {
    const message = t("sync.banner.refused", { count: refusedWrites.length });
    return { message, tone: "danger", icon: "alert-circle-outline" };
  }
  if (count === 0 || !isSlow) return null;
  return { message: t("sync.banner.sending", { count }), tone: "info", icon: "cloud-upload-outline" };
}

function SyncNotice() {
  const colors = useColors();
  const notice = useSyncNotice();
  const { isCompact } = useLayout();
  const isMember = use(AccountContext) !== null;
  if (!notice) return null;

  const { message, tone, icon } = notice;
  const style = [styles.notice, { backgroundColor: colors[`${tone}Tint`] }];
  const content = (
    <>
      <Icon name={icon} size={18} color={tone} />
      <Text variant="label" color={tone} style={styles.message} aria-live="polite">
        {message}
      </Text>
    </>
  );
  if (!isMember) return <View style={style}>{content}</View>;
  return (
    <Touchable style={style} onPress={() => router.push("/sync")}>
      {content}
      {!isCompact && <Icon name="chevron-forward" size={16} color={tone} />}
    </Touchable>
  );
}

/** Sits under every screen's header, signed in or not. */
export function SyncBanner() {
  const isFocused = useIsFocused();
  const isHidden = use(HidesSyncBannerContext);
  return (
    <>
      {isFocused && <FetchProgress />}
      {!isHidden && <SyncNotice />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  message: { flex: 1 },
});
