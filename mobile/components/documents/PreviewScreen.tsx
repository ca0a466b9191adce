import { Button } from "@/components/ui/Button";
import { QueryScreen } from "@/components/ui/QueryBoundary";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { getDevice } from "@/lib/device/device";
import { t } from "@/lib/i18n";
import { type PrintableKind, usePrintableQuery } from "@/lib/queries/documents";

export function PreviewScreen({ kind, id }: { kind: PrintableKind; id: string }) {
  const { WebContent, pdf } = getDevice();
  return (
    <QueryScreen title={t("documents.preview")} query={usePrintableQuery(kind, id)}>
      {(printable) => (
        <Screen
          title={printable.title}
          footer={
            <ActionBar>
              <Button
                fill
                label={t("documents.sharePdf")}
                icon="share-outline"
                variant="primary"
                onPress={() => pdf.share(printable)}
              />
            </ActionBar>
          }
        >
          <WebContent title={printable.title} source={{ html: printable.html }} />
        </Screen>
      )}
    </QueryScreen>
  );
}
