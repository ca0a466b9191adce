import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export const APPEARANCES = ["system", "light", "dark"] as const;
type AppearanceSetting = (typeof APPEARANCES)[number];

interface Preferences {
  appearance: AppearanceSetting;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ appearance: "system" }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
