import { useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { SignatureDrawing } from "@/components/signatures/SignatureDrawing";
import { Text } from "@/components/ui/Text";
import {
  BASELINE_RATIO,
  extendStroke,
  getPadViewBox,
  startStroke,
  type Strokes,
  toStrokePoint,
} from "@/lib/domain/signature";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

interface SignaturePadProps {
  strokes: Strokes;
  hasError: boolean;
  /** Takes an updater, because several touch events can arrive between two renders. */
  onChange: (updateStrokes: (strokes: Strokes) => Strokes) => void;
}

export function SignaturePad({ strokes, hasError, onChange }: SignaturePadProps) {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 1, height: 1 });

  const panGesture = Gesture.Pan()
    .withTestId("signature-pad")
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((touch) => {
      Keyboard.dismiss();
      onChange((current) => startStroke(current, toStrokePoint(touch, size)));
    })
    .onUpdate((touch) => onChange((current) => extendStroke(current, toStrokePoint(touch, size))));

  return (
    <GestureDetector gesture={panGesture}>
      <View
        accessible
        role="img"
        aria-label={t("signatures.pad")}
        style={[styles.pad, hasError && styles.invalid]}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
      >
        <View style={styles.baseline}>
          <Text variant="secondary" color="onPaper" align="center">
            {t("signatures.hint")}
          </Text>
        </View>
        <SignatureDrawing
          strokes={strokes}
          width="100%"
          height="100%"
          viewBox={getPadViewBox(size)}
          style={StyleSheet.absoluteFill}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyles((colors) => ({
  pad: { flexGrow: 1, minHeight: 220, backgroundColor: colors.paper, borderWidth: 1, borderColor: colors.outline },
  invalid: { borderColor: colors.danger },
  baseline: {
    position: "absolute",
    top: `${BASELINE_RATIO * 100}%`,
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.outline,
  },
}));
