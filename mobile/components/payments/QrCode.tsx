import { View } from "react-native";
import Svg, { Path } from "react-native-svg";

import type { QrCode } from "@/lib/api/schema.generated";
import { t } from "@/lib/i18n";
import { createStyles, useColors } from "@/lib/theme/theme";

/** Dark on white in both color schemes, because many scanners cannot read an inverted code. */
export function QrCodeImage({ code }: { code: QrCode }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={t("payments.qrCode.image")} style={styles.paper}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${code.size} ${code.size}`}>
        <Path d={code.path} fill={colors.onPaper} />
      </Svg>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  paper: { width: 248, height: 248, alignSelf: "center", backgroundColor: colors.paper },
}));
