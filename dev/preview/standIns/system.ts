import type { NetworkAdapter } from "@/lib/device/network";
import type { PdfAdapter } from "@/lib/device/pdf";
import type { SecureStorageAdapter } from "@/lib/device/secureStorage";
import type { SystemAdapter } from "@/lib/device/system";
import { showToast } from "@/lib/store/toast";

export const browserSecureStorage: SecureStorageAdapter = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

export const browserNetwork: NetworkAdapter = {
  subscribe(listener) {
    const controller = new AbortController();
    const reportState = () => listener(navigator.onLine);
    addEventListener("online", reportState, controller);
    addEventListener("offline", reportState, controller);
    reportState();
    return () => controller.abort();
  },
};

export const browserPdf: PdfAdapter = {
  async share({ html }) {
    open(URL.createObjectURL(new Blob([html], { type: "text/html" })));
  },
};

/** A browser has no other apps to open, so each call says what the phone would do. */
export const browserSystem: SystemAdapter = {
  openUrl: async (url) => void (url.startsWith("http") ? open(url) : showToast(`A phone opens ${url}`)),
  openSettings: async () => showToast("A phone opens its settings"),
  openDirections: async (destination) => showToast(`A phone opens directions to ${destination}`),
  composeText: async (phone, body) => showToast(`A phone opens a text to ${phone}: ${body}`),
  shareText: async (text) => showToast(`A phone shares ${text}`),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === "system" ? "light dark" : scheme;
  },
};
