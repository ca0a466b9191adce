import { router } from "expo-router";
import { View } from "react-native";

import { AddPhotoSheet } from "@/components/jobs/photos/AddPhotoSheet";
import { PhotoImage } from "@/components/jobs/photos/PhotoImage";
import { PendingLabel } from "@/components/sync/PendingLabel";
import { Row } from "@/components/ui/Flex";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { IconTile } from "@/components/ui/Tile";
import { Touchable } from "@/components/ui/Touchable";
import type { JobDetail, PhotoDetail } from "@/lib/api/schema.generated";
import { useDisclosure } from "@/lib/hooks/useDisclosure";
import { t } from "@/lib/i18n";
import { useIsPendingAttachment } from "@/lib/queries/jobWrites";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

function Thumbnail({ photo, label, onPress }: { photo: PhotoDetail; label: string; onPress: () => void }) {
  const styles = useStyles();
  const isPending = useIsPendingAttachment(photo.clientId);
  return (
    <View style={styles.cell}>
      <Touchable aria-label={label} onPress={onPress} style={styles.thumbnail}>
        <PhotoImage url={photo.thumbnailUrl} contentFit="cover" />
        {isPending && (
          <View style={styles.pendingMark}>
            <IconTile icon="time-outline" tone="warning" size={28} />
          </View>
        )}
      </Touchable>
    </View>
  );
}

export function JobPhotos({ job }: { job: JobDetail }) {
  const styles = useStyles();
  const addSheet = useDisclosure();
  return (
    <Section title={t("jobs.photos.title")}>
      <Row wrap style={styles.grid}>
        <View style={styles.cell}>
          <Touchable aria-label={t("jobs.photos.add")} onPress={addSheet.open} style={styles.addTile}>
            <Icon name="camera-outline" size={24} color="accent" />
            <Text variant="label" color="accent" maxFontSizeMultiplier={1.4}>
              {t("common.add")}
            </Text>
          </Touchable>
        </View>
        {job.photos.map((photo, index) => (
          <Thumbnail
            key={photo.clientId ?? photo.id}
            photo={photo}
            label={t("jobs.photos.numbered", { number: index + 1, total: job.photos.length })}
            onPress={() => router.push(`/jobs/${job.id}/photos?index=${index}`)}
          />
        ))}
      </Row>
      <PendingLabel jobId={job.id} kind="photo" />
      {addSheet.isOpen && <AddPhotoSheet job={job} onClose={addSheet.close} />}
    </Section>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { margin: -spacing.xs },
  cell: { width: "25%", maxWidth: 132, padding: spacing.xs },
  thumbnail: { aspectRatio: 1, backgroundColor: colors.neutralTint },
  addTile: {
    aspectRatio: 1,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  pendingMark: { position: "absolute", right: 0, bottom: 0 },
}));
