import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator } from "react-native-paper";

import { Banner } from "@/components/ui/Banner";
import { QueryBoundary } from "@/components/ui/QueryBoundary";
import { toServerUrl } from "@/lib/api/transport";
import { getDevice } from "@/lib/device/device";
import { parseCardFormMessage } from "@/lib/domain/cardForm";
import { t } from "@/lib/i18n";
import { useCardFormQuery } from "@/lib/queries/cardPayments";
import { spacing } from "@/lib/theme/metrics";
import { createStyles, useIsDark } from "@/lib/theme/theme";

const LOADING_HEIGHT = 320;

interface CardFormProps {
  /** Receives the gateway's opaque token for the card. */
  onSubmit: (source: string) => void;
}

function CardFormFrame({ url, onSubmit }: CardFormProps & { url: string }) {
  const styles = useStyles();
  const { WebContent } = getDevice();
  const [height, setHeight] = useState<number>();
  const [hasLoadFailed, setHasLoadFailed] = useState(false);

  function handleMessage(data: string) {
    const message = parseCardFormMessage(data);
    if (message?.type === "resize") setHeight(message.height);
    if (message?.type === "source") onSubmit(message.source);
  }

  if (hasLoadFailed) {
    const action = { label: t("common.retry"), onPress: () => setHasLoadFailed(false) };
    return <Banner tone="danger" message={t("payments.card.loadFailed")} action={action} />;
  }
  return (
    <View style={[styles.frame, { height: height ?? LOADING_HEIGHT }]}>
      <WebContent
        title={t("payments.card.details")}
        source={{ uri: url.startsWith("/") ? toServerUrl(url) : url }}
        isScrollable={false}
        onMessage={handleMessage}
        onLoadError={() => setHasLoadFailed(true)}
      />
      {height === undefined && <ActivityIndicator aria-label={t("common.loading")} style={styles.overlay} />}
    </View>
  );
}

/** The gateway's own form, so that the card's number reaches neither the app nor its server. */
export function CardForm({ onSubmit }: CardFormProps) {
  const styles = useStyles();
  const formQuery = useCardFormQuery(useIsDark() ? "dark" : "light");
  return (
    <QueryBoundary query={formQuery} skeleton={<ActivityIndicator style={[styles.frame, styles.skeleton]} />}>
      {({ url }) =>
        url ? (
          <CardFormFrame url={url} onSubmit={onSubmit} />
        ) : (
          <Banner tone="warning" message={t("errors.card_payments_disabled")} />
        )
      }
    </QueryBoundary>
  );
}

const useStyles = createStyles((colors) => ({
  // The page has its own padding, which replaces the sheet's.
  frame: { margin: -spacing.lg },
  skeleton: { height: LOADING_HEIGHT },
  overlay: { ...StyleSheet.absoluteFill, backgroundColor: colors.surface },
}));
