import { api } from "@/lib/api/client";
import type { Coordinates } from "@/lib/domain/geo";
import { useApiWrite } from "@/lib/queries/useApiWrite";

/** Passing null removes the pin. */
export function useSaveAddressPin(id: string) {
  return useApiWrite((pin: Coordinates | null, idempotencyKey) =>
    pin
      ? api.put("/addresses/{id}/pin", { id, body: { lat: pin.latitude, lng: pin.longitude }, idempotencyKey })
      : api.delete("/addresses/{id}/pin", { id, idempotencyKey }),
  );
}
