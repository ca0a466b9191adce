import { useEffect, useState } from "react";

import { getDevice } from "@/lib/device/device";
import type { Coordinates } from "@/lib/domain/geo";
import { t } from "@/lib/i18n";
import { showToast } from "@/lib/store/toast";

/** The phone's position if location is already allowed. Only `requestPosition` prompts for the permission. */
export function useCurrentPosition() {
  const [position, setPosition] = useState<Coordinates | null>(null);

  useEffect(() => {
    void getDevice().location.findPosition().then(setPosition);
  }, []);

  async function requestPosition(): Promise<Coordinates | null> {
    await getDevice().location.requestPermission();
    const currentPosition = await getDevice().location.findPosition();
    setPosition(currentPosition);
    if (!currentPosition) showToast(t("map.positionUnknown"), { isError: true });
    return currentPosition;
  }

  return { position, requestPosition };
}
