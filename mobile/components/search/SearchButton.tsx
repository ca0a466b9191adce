import { router } from "expo-router";

import { IconButton } from "@/components/ui/IconButton";
import { t } from "@/lib/i18n";

export function SearchButton() {
  return <IconButton icon="search-outline" label={t("common.search")} onPress={() => router.push("/search")} />;
}
