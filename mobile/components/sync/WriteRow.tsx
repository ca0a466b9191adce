import { Image } from "expo-image";
import { StyleSheet } from "react-native";

import type { IconName } from "@/components/ui/Icon";
import { ListRow, type ListRowProps } from "@/components/ui/ListRow";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { getDevice } from "@/lib/device/device";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import type { JobChange, QueuedWrite } from "@/lib/offline/queuedWrite";

export function describeChange(change: JobChange): string {
  if (change.kind === "status") return t(`sync.changes.${change.status}`);
  if (change.kind === "signature") return t("sync.changes.signature", { name: change.signerName });
  return t(`sync.changes.${change.kind}`);
}

function getChangeIcon(change: JobChange): IconName {
  if (change.kind === "status") return change.status === "completed" ? "checkmark-outline" : "play-outline";
  return change.kind === "signature" ? "create-outline" : "document-text-outline";
}

export function WriteRow({ write, trailing }: Pick<ListRowProps, "trailing"> & { write: QueuedWrite }) {
  const { formatDateTime } = useFormatters();
  const { change, job } = write;
  return (
    <ListRow
      title={describeChange(change)}
      leading={
        change.kind === "photo" ? (
          <Image source={getDevice().files.getDocumentUri(change.fileName)} alt="" style={styles.thumbnail} />
        ) : (
          <IconTile icon={getChangeIcon(change)} tone={write.refusal ? "danger" : "accent"} />
        )
      }
      trailing={trailing}
    >
      <Text variant="secondary" numberOfLines={1}>
        {joinDetails(job.customerName, job.title)}
      </Text>
      <Text variant="secondary">{formatDateTime(write.occurredAt)}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 40, height: 40 } });
