import type { ReactNode } from "react";
import { View } from "react-native";

import { PositionMarker } from "@/components/map/markers";
import { Column, Row } from "@/components/ui/Flex";
import { TextButton } from "@/components/ui/TextButton";
import { getDevice } from "@/lib/device/device";
import type { MapCanvasProps } from "@/lib/device/map";
import type { Coordinates } from "@/lib/domain/geo";
import { t } from "@/lib/i18n";
import { spacing } from "@/lib/theme/metrics";
import { createStyles, useIsDark } from "@/lib/theme/theme";

interface MapPanelProps extends Omit<MapCanvasProps, "isDark"> {
  /** Marked as "You are here". */
  position?: Coordinates | null;
  /** Drawn over the map's top right corner. */
  control?: ReactNode;
}

/** The map with its attribution. Mount it only if the device's map is available. */
export function MapPanel({ markers, position, control, ...canvasProps }: MapPanelProps) {
  const styles = useStyles();
  const { map, system } = getDevice();
  const positionMarkers = position
    ? [{ key: "position", coordinates: position, label: t("map.youAreHere"), view: <PositionMarker /> }]
    : [];

  return (
    <Column style={styles.panel}>
      <Column fill>
        <map.Canvas markers={[...markers, ...positionMarkers]} isDark={useIsDark()} {...canvasProps} />
        {control ? <View style={styles.control}>{control}</View> : null}
      </Column>
      {map.attributions.length > 0 && (
        <Row gap="sm" justify="center" wrap style={styles.attributions}>
          {map.attributions.map(({ label, url }) => (
            <TextButton key={url} label={label} color="secondaryText" onPress={() => system.openUrl(url)} />
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    flex: 1.4,
    overflow: "hidden",
    backgroundColor: colors.neutralTint,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  control: { position: "absolute", top: spacing.sm, right: spacing.sm, borderWidth: 1, borderColor: colors.primary },
  attributions: { padding: spacing.xs, backgroundColor: colors.surface },
}));
