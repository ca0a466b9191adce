import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import type { SignatureDetail } from "@/lib/api/schema.generated";
import { getStrokesViewBox, toStrokesPath } from "@/lib/domain/signature";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { spacing } from "@/lib/theme/metrics";
import { createStyles, useColors } from "@/lib/theme/theme";

export function SignatureCard({
  signature,
}: {
  signature: Pick<SignatureDetail, "signerName" | "signedAt" | "strokes">;
}) {
  const { signerName, signedAt, strokes } = signature;
  const styles = useStyles();
  const colors = useColors();
  const { formatDateTime } = useFormatters();
  return (
    <RowGroup>
      <View style={styles.paper}>
        <Svg width="100%" height={72} viewBox={getStrokesViewBox(strokes)} aria-hidden>
          <Path
            d={toStrokesPath(strokes)}
            fill="none"
            stroke={colors.onPaper}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
            vectorEffect="non-scaling-stroke"
          />
        </Svg>
      </View>
      <ListRow title={signerName} subtitle={formatDateTime(signedAt)} />
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({ paper: { padding: spacing.md, backgroundColor: colors.paper } }));
