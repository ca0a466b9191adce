import { useState } from "react";
import { SafeAreaView } from "react-native-safe-area-context";

import { PhotoPager } from "@/components/jobs/photos/PhotoPager";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { NotFoundState } from "@/components/ui/ErrorStates";
import { type MenuItem, OverflowMenu } from "@/components/ui/Menu";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { JobDetail, PhotoDetail } from "@/lib/api/schema.generated";
import { useFormatters } from "@/lib/hooks/useFormatters";
import { t } from "@/lib/i18n";
import { joinDetails } from "@/lib/i18n/formatters";
import { useDeletePhoto } from "@/lib/queries/jobActions";
import { useIsPendingAttachment } from "@/lib/queries/jobWrites";
import { requestConfirmation } from "@/lib/store/confirmation";
import { showToast } from "@/lib/store/toast";
import { spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

export function PhotoViewerScreen({ job, initialIndex }: { job: JobDetail; initialIndex: number }) {
  const { photos } = job;
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const deletePhoto = useDeletePhoto(job.id);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const index = Math.min(scrolledIndex, photos.length - 1);
  const photo = photos[index];
  const isPending = useIsPendingAttachment(photo?.clientId ?? null);

  async function confirmAndDelete(shownPhoto: PhotoDetail) {
    const isConfirmed = await requestConfirmation({
      title: t("jobs.photos.deleteTitle"),
      message: t(isPending ? "jobs.photos.deleteUnsentMessage" : "jobs.photos.deleteMessage"),
      confirmLabel: t("common.delete"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePhoto(shownPhoto);
    showToast(t("jobs.photos.deleted"));
    if (photos.length === 1) navigateBack();
  }

  if (!photo) {
    return (
      <Screen title={t("jobs.photos.title")}>
        <NotFoundState />
      </Screen>
    );
  }
  const title = t("jobs.photos.numbered", { number: index + 1, total: photos.length });
  const deleteItem: MenuItem = {
    label: t("jobs.photos.delete"),
    icon: "trash-outline",
    isDestructive: true,
    needsConnection: !isPending,
    onPress: () => confirmAndDelete(photo),
  };
  return (
    <Screen title={title} actions={<OverflowMenu title={title} items={[deleteItem]} />}>
      <PhotoPager photos={photos} index={index} onIndexChange={setScrolledIndex} />
      <SafeAreaView edges={["bottom"]} style={styles.caption}>
        <Text variant="secondary" color="onPanelSecondary" align="center">
          {joinDetails(formatDateTime(photo.createdAt), isPending && t("jobs.photos.notUploaded"))}
        </Text>
      </SafeAreaView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({ caption: { padding: spacing.lg, backgroundColor: colors.panel } }));
