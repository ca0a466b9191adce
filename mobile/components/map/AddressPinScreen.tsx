import { useState } from "react";

import { MapPanel } from "@/components/map/MapPanel";
import { AddressMarker } from "@/components/map/markers";
import { useCurrentPosition } from "@/components/map/useCurrentPosition";
import { useServiceRegion } from "@/components/map/useServiceRegion";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { ListRow } from "@/components/ui/ListRow";
import { type MenuItem, OverflowMenu } from "@/components/ui/Menu";
import { ActionBar, Screen } from "@/components/ui/Screen";
import type { AddressDetail } from "@/lib/api/schema.generated";
import { getDevice } from "@/lib/device/device";
import { type Coordinates, getEnclosingRegion, getPinCoordinates } from "@/lib/domain/geo";
import { t } from "@/lib/i18n";
import { useSaveAddressPin } from "@/lib/queries/addresses";
import { showToast } from "@/lib/store/toast";

export function AddressPinScreen({ address }: { address: AddressDetail }) {
  const savedPin = getPinCoordinates(address);
  const saveAddressPin = useSaveAddressPin(address.id);
  const serviceRegion = useServiceRegion();
  const { position, requestPosition } = useCurrentPosition();
  const [pin, setPin] = useState(savedPin);
  // Separate from `pin`, so that a tap moves the pin without moving the map.
  const [center, setCenter] = useState(savedPin);

  async function movePinToPosition() {
    const currentPosition = await requestPosition();
    if (!currentPosition) return;
    setPin(currentPosition);
    setCenter(currentPosition);
  }

  async function saveAndClose(coordinates: Coordinates | null) {
    await saveAddressPin(coordinates);
    showToast(t(coordinates ? "map.pin.saved" : "map.pin.removed"));
    navigateBack();
  }

  const removeItem: MenuItem = {
    label: t("map.pin.remove"),
    icon: "trash-outline",
    isDestructive: true,
    needsConnection: true,
    onPress: () => saveAndClose(null),
  };
  const footer = (
    <ActionBar>
      <Button fill label={t("map.pin.useMyLocation")} icon="locate-outline" onPress={movePinToPosition} />
      <Button
        fill
        label={t("map.pin.save")}
        variant="primary"
        disabled={!pin}
        needsConnection
        onPress={() => saveAndClose(pin)}
      />
    </ActionBar>
  );

  return (
    <Screen
      title={t("map.pin.title")}
      actions={savedPin && <OverflowMenu title={address.line} items={[removeItem]} />}
      footer={footer}
    >
      <RowGroup>
        <ListRow title={address.line} subtitle={getDevice().map.isAvailable() ? t("map.pin.tapHint") : null} />
      </RowGroup>
      {getDevice().map.isAvailable() ? (
        <MapPanel
          region={getEnclosingRegion([center ?? position]) ?? serviceRegion}
          markers={pin ? [{ key: "pin", coordinates: pin, label: t("map.pin.marker"), view: <AddressMarker /> }] : []}
          onPress={setPin}
        />
      ) : (
        <EmptyState
          icon="location-outline"
          tone={pin ? "success" : "neutral"}
          title={t(pin ? "map.pin.placedTitle" : "map.unpinnedSection")}
          message={pin ? `${pin.latitude.toFixed(5)}, ${pin.longitude.toFixed(5)}` : t("map.pin.locationHint")}
        />
      )}
    </Screen>
  );
}
