import type { ReactNode } from "react";
import { View } from "react-native";

import { SignatureDrawing } from "@/components/signatures/SignatureDrawing";
import { RowGroup } from "@/components/ui/Card";
import { ListRow } from "@/components/ui/ListRow";
import type { SignatureDetail } from "@/lib/api/schema.generated";
import { getStrokesViewBox } from "@/lib/domain/signature";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

interface SignatureCardProps {
  signature: Pick<SignatureDetail, "signerName" | "signedAt" | "strokes">;
  /** Below the signer's name and the time. */
  children?: ReactNode;
}

export function SignatureCard({ signature: { signerName, signedAt, strokes }, children }: SignatureCardProps) {
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  return (
    <RowGroup>
      <View style={styles.paper}>
        <SignatureDrawing strokes={strokes} width="100%" height={72} viewBox={getStrokesViewBox(strokes)} />
      </View>
      <ListRow title={signerName} subtitle={formatDateTime(signedAt)}>
        {children}
      </ListRow>
    </RowGroup>
  );
}

const useStyles = createStyles((colors) => ({ paper: { padding: spacing.md, backgroundColor: colors.paper } }));
