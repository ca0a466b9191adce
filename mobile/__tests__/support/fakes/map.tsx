import { Pressable, View } from "react-native";

export const PHONE_POSITION = { latitude: 40, longitude: -75 };

export function createFakeLocation() {
  return { requestPermission: jest.fn(async () => undefined), findPosition: jest.fn(async () => PHONE_POSITION) };
}

/** `fireEvent.press(screen.getByLabelText("Map"), coordinates)` taps the map. */
function FakeMapCanvas({ markers, onPress }) {
  return (
    <View>
      <Pressable aria-label="Map" onPress={onPress} />
      {markers.map((marker) => (
        <Pressable key={marker.key} aria-label={marker.label} onPress={marker.onPress}>
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}

export function createFakeMap() {
  return { isAvailable: jest.fn(() => true), attributions: [], Canvas: FakeMapCanvas };
}
