import Svg, { Path, type SvgProps } from "react-native-svg";

import { type Strokes, toStrokesPath } from "@/lib/domain/signature";
import { useColors } from "@/lib/theme/theme";

/** Draws `strokes` with the same line width at any `viewBox`. */
export function SignatureDrawing({ strokes, ...svgProps }: SvgProps & { strokes: Strokes }) {
  return (
    <Svg aria-hidden {...svgProps}>
      <Path
        d={toStrokesPath(strokes)}
        fill="none"
        stroke={useColors().onPaper}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Svg>
  );
}
