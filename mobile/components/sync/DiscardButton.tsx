import { confirmDiscardUnsent } from "@/components/sync/confirmDiscardUnsent";
import { IconButton } from "@/components/ui/IconButton";
import { t } from "@/lib/i18n";

export function DiscardButton({ description, onDiscard }: { description: string; onDiscard: () => Promise<void> }) {
  return (
    <IconButton
      icon="trash-outline"
      label={t("sync.discard.label", { change: description })}
      variant="plain"
      onPress={() => confirmDiscardUnsent(onDiscard)}
    />
  );
}
