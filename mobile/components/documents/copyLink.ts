import { setStringAsync } from "expo-clipboard";

import { t } from "@/lib/i18n";
import { showToast } from "@/lib/store/toast";

export async function copyLink(url: string): Promise<void> {
  await setStringAsync(url);
  showToast(t("documents.linkCopied"));
}
