import { type MouseEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import type { MapAdapter, MapCanvasProps } from "@/lib/device/map";

function getGridBackground(isDark: boolean): string {
  const [lineColor, fillColor] = isDark ? ["#2E333A", "#1D2126"] : ["#FFFFFF", "#E3E8E4"];
  const gradientStops = `${lineColor} 0 3px, transparent 3px 56px`;
  return `repeating-linear-gradient(0deg, ${gradientStops}), repeating-linear-gradient(90deg, ${gradientStops}), ${fillColor}`;
}

/** An equirectangular projection on a plain grid, with no tiles, pan or zoom. */
function BrowserMapCanvas({ region, markers, isDark, onPress }: MapCanvasProps) {
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const longitudeFactor = Math.cos((region.latitude * Math.PI) / 180);
  const pixelsPerLatitude = Math.min(height / region.latitudeDelta, width / (region.longitudeDelta * longitudeFactor));
  const pixelsPerLongitude = pixelsPerLatitude * longitudeFactor;

  function reportClick({ nativeEvent }: MouseEvent) {
    onPress({
      latitude: region.latitude - (nativeEvent.offsetY - height / 2) / pixelsPerLatitude,
      longitude: region.longitude + (nativeEvent.offsetX - width / 2) / pixelsPerLongitude,
    });
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <div
        role="img"
        aria-label="Map"
        onClick={reportClick}
        style={{ flex: 1, background: getGridBackground(isDark) }}
      />
      {markers.map((marker) => (
        <div
          key={marker.key}
          role={marker.onPress ? "button" : "img"}
          aria-label={marker.label}
          onClick={marker.onPress}
          style={{
            position: "absolute",
            left: width / 2 + (marker.coordinates.longitude - region.longitude) * pixelsPerLongitude,
            top: height / 2 - (marker.coordinates.latitude - region.latitude) * pixelsPerLatitude,
            translate: "-50% -50%",
          }}
        >
          {marker.view}
        </div>
      ))}
    </View>
  );
}

export const browserMap: MapAdapter = { isAvailable: () => true, attributions: [], Canvas: BrowserMapCanvas };
