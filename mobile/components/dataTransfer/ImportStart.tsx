import { Button } from "@/components/ui/Button";
import { ChoiceGroup } from "@/components/ui/ChoiceGroup";
import { EmptyState } from "@/components/ui/EmptyState";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Text } from "@/components/ui/Text";
import type { Action } from "@/lib/hooks/useAction";
import { t } from "@/lib/i18n";
import type { ImportKind } from "@/lib/queries/imports";

const KINDS: ImportKind[] = ["customers", "catalog"];
const KIND_CHOICES = KINDS.map((value) => ({ value, label: t(`dataTransfer.import.kinds.${value}`) }));

interface ImportStartProps {
  kind: ImportKind;
  onKindChange: (kind: ImportKind) => void;
  onChooseFile: Action;
}

export function ImportStart({ kind, onKindChange, onChooseFile }: ImportStartProps) {
  const footer = (
    <ActionBar>
      <Button
        fill
        label={t("dataTransfer.import.chooseFile")}
        icon="document-outline"
        variant="primary"
        needsConnection
        onPress={onChooseFile}
      />
    </ActionBar>
  );
  return (
    <Screen title={t("dataTransfer.import.title")} footer={footer}>
      <ScrollContent>
        <ChoiceGroup choices={KIND_CHOICES} value={kind} onChange={onKindChange} />
        <EmptyState
          icon={kind === "customers" ? "people-outline" : "pricetags-outline"}
          title={t(`dataTransfer.import.${kind}.heading`)}
          message={t(`dataTransfer.import.${kind}.intro`)}
        >
          <Text variant="secondary" align="center">
            {t("dataTransfer.import.limits")}
          </Text>
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}
