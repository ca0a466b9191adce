import Constants from "expo-constants";
import { type ComponentType, type ReactElement, useEffect, useRef, useState } from "react";
import { Image, Platform, StyleSheet } from "react-native";
import MapView, { Marker, UrlTile } from "react-native-maps";

import type { Coordinates, Region } from "@/lib/domain/geo";

// Mapbox's terms require its unaltered logo on the map. This is the one in its mapbox-gl package.
const MAPBOX_LOGO = require("@/assets/mapbox-logo.png");

export interface MapMarker {
  /** Must change with the look of `view`, because Android draws a marker as a bitmap. */
  key: string;
  coordinates: Coordinates;
  label: string;
  /** Drawn centered on `coordinates`. */
  view: ReactElement;
  onPress?: () => void;
}

export interface MapCanvasProps {
  /** The map moves to it whenever its values change. In between, the user pans and zooms freely. */
  region: Region;
  markers: MapMarker[];
  isDark: boolean;
  onPress: (coordinates: Coordinates) => void;
}

export interface MapAdapter {
  /** `Canvas` must not be mounted unless this is true. */
  isAvailable(): boolean;
  /** Links that the tile provider requires on the map. */
  attributions: { label: string; url: string }[];
  /** Fills its parent. */
  Canvas: ComponentType<MapCanvasProps>;
}

function getMapConfig(): { mapboxToken?: string; hasGoogleMapsKey?: boolean } {
  return Constants.expoConfig?.extra ?? {};
}

function getTileUrlTemplate(isDark: boolean): string {
  const styleUrl = `https://api.mapbox.com/styles/v1/mapbox/${isDark ? "dark-v11" : "streets-v12"}`;
  return `${styleUrl}/tiles/256/{z}/{x}/{y}@2x?access_token=${getMapConfig().mapboxToken}`;
}

function NativeMapCanvas({ region, markers, isDark, onPress }: MapCanvasProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;

  useEffect(() => {
    if (isReady) mapRef.current?.animateToRegion({ latitude, longitude, latitudeDelta, longitudeDelta });
  }, [isReady, latitude, longitude, latitudeDelta, longitudeDelta]);

  return (
    <>
      <MapView
        ref={mapRef}
        initialRegion={region}
        // Android hides its own tiles by `mapType`, and iOS by `shouldReplaceMapContent`.
        mapType={Platform.OS === "android" ? "none" : "standard"}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        rotateEnabled={false}
        pitchEnabled={false}
        onMapReady={() => setIsReady(true)}
        onPress={({ nativeEvent }) => {
          if (nativeEvent.action !== "marker-press") onPress(nativeEvent.coordinate);
        }}
        style={StyleSheet.absoluteFill}
      >
        <UrlTile urlTemplate={getTileUrlTemplate(isDark)} shouldReplaceMapContent />
        {markers.map((marker) => (
          <Marker
            key={marker.key}
            coordinate={marker.coordinates}
            accessibilityLabel={marker.label}
            anchor={{ x: 0.5, y: 0.5 }}
            stopPropagation
            onPress={marker.onPress}
          >
            {marker.view}
          </Marker>
        ))}
      </MapView>
      <Image source={MAPBOX_LOGO} accessible aria-label="Mapbox" style={styles.logo} />
    </>
  );
}

export const nativeMap: MapAdapter = {
  isAvailable() {
    const { mapboxToken, hasGoogleMapsKey } = getMapConfig();
    // Android draws the tiles with Google's map view, which crashes without a key.
    return Boolean(mapboxToken && (Platform.OS !== "android" || hasGoogleMapsKey));
  },
  attributions: [
    { label: "© Mapbox", url: "https://www.mapbox.com/about/maps/" },
    { label: "© OpenStreetMap", url: "https://www.openstreetmap.org/copyright" },
    { label: "Improve this map", url: "https://apps.mapbox.com/feedback/" },
  ],
  Canvas: NativeMapCanvas,
};

// Apple and Google draw their own logos in the bottom left corner.
const styles = StyleSheet.create({ logo: { position: "absolute", top: 8, left: 8, width: 88, height: 23 } });
