import type { ErrorBoundaryProps } from "expo-router";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { t } from "@/lib/i18n";
import { createStyles } from "@/lib/theme/theme";

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={t("common.states.crashTitle")}
        message={t("common.states.crashMessage")}
      >
        <Button label={t("common.retry")} variant="primary" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.background } }));
