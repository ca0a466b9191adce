import { ExportRow } from "@/components/dataTransfer/ExportRow";
import { RowGroup } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { ScrollContent } from "@/components/ui/ScrollContent";
import { Section } from "@/components/ui/Section";
import { t } from "@/lib/i18n";

export function ExportScreen() {
  return (
    <Screen title={t("dataTransfer.export.title")}>
      <ScrollContent>
        <Section title={t("dataTransfer.export.spreadsheets")}>
          <RowGroup>
            <ExportRow kind="customers" />
            <ExportRow kind="invoices" />
            <ExportRow kind="payments" />
            <ExportRow kind="catalog" />
          </RowGroup>
        </Section>
        <Section title={t("dataTransfer.export.archive")}>
          <RowGroup>
            <ExportRow kind="business" />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
