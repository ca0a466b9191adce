import { useIsFetching } from "@tanstack/react-query";
import { View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useDebounce } from "use-debounce";

import { t } from "@/lib/i18n";
import { createStyles, useColors } from "@/lib/theme/theme";

const SLOW_FETCH_MS = 800;
const BAR_HEIGHT = 3;

/** A thin bar over the header's lower edge while cached data waits for a slow server. It takes no space. */
export function FetchProgress() {
  const styles = useStyles();
  const colors = useColors();
  const isFetching = useIsFetching({ predicate: ({ state, meta }) => state.data !== undefined && !meta?.isBulk }) > 0;
  const [isSlow] = useDebounce(isFetching, SLOW_FETCH_MS);
  if (!isFetching || !isSlow) return null;
  return (
    <View style={styles.container}>
      <ProgressBar indeterminate color={colors.primary} style={styles.track} aria-label={t("sync.banner.updating")} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { height: BAR_HEIGHT, marginTop: -BAR_HEIGHT },
  track: { height: BAR_HEIGHT, backgroundColor: colors.panelTrack },
}));
