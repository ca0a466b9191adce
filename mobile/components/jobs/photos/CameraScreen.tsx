import { impactAsync } from "expo-haptics";
import { useRef, useState } from "react";
import { View } from "react-native";

import { addPhoto } from "@/components/jobs/photos/addPhoto";
import { PhotoImage } from "@/components/jobs/photos/PhotoImage";
import { navigateBack } from "@/components/navigation/useCloseScreen";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Row } from "@/components/ui/Flex";
import { IconButton } from "@/components/ui/IconButton";
import { ActionBar, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { JobDetail } from "@/lib/api/schema.generated";
import type { ViewfinderHandle } from "@/lib/device/camera";
import { getDevice } from "@/lib/device/device";
import { t } from "@/lib/i18n";
import { CONTROL_HEIGHT, spacing } from "@/lib/theme/metrics";
import { createStyles } from "@/lib/theme/theme";

/** Stays open between shots. Each one is added to the job as it is taken. */
export function CameraScreen({ job }: { job: JobDetail }) {
  const styles = useStyles();
  const { camera } = getDevice();
  const viewfinderRef = useRef<ViewfinderHandle>(null);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const lastPhotoUri = photoUris.at(-1);

  async function takePhoto() {
    const image = await viewfinderRef.current!.takePicture();
    void impactAsync();
    await addPhoto(job, image);
    setPhotoUris([...photoUris, image.uri]);
  }

  if (cameraState === "failed") {
    return (
      <Screen title={t("jobs.camera.title")}>
        <EmptyState
          icon="camera-outline"
          tone="danger"
          title={t("jobs.camera.failedTitle")}
          message={t("jobs.camera.failedMessage")}
        >
          <Button label={t("common.retry")} icon="refresh-outline" onPress={() => setCameraState("starting")} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("jobs.camera.title")}
      actions={
        <IconButton
          icon={isFlashOn ? "flash" : "flash-off-outline"}
          label={t(isFlashOn ? "jobs.camera.flashOff" : "jobs.camera.flashOn")}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      }
      footer={
        <ActionBar>
          <Button fill label={t("common.done")} onPress={navigateBack} />
          <Button
            fill
            label={t("jobs.photos.take")}
            icon="camera"
            variant="primary"
            disabled={cameraState !== "ready"}
            onPress={takePhoto}
          />
        </ActionBar>
      }
    >
      <View style={styles.viewfinder}>
        <camera.Viewfinder
          ref={viewfinderRef}
          isFlashOn={isFlashOn}
          onReady={() => setCameraState("ready")}
          onError={() => setCameraState("failed")}
        />
        {lastPhotoUri ? (
          <Row gap="md" aria-live="polite" style={styles.counter}>
            <View style={styles.thumbnail}>
              <PhotoImage url={lastPhotoUri} contentFit="cover" />
            </View>
            <Text variant="label" color="onPanel">
              {t("jobs.camera.photoCount", { count: photoUris.length })}
            </Text>
          </Row>
        ) : null}
      </View>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  viewfinder: { flex: 1, backgroundColor: colors.panel },
  counter: {
    position: "absolute",
    left: spacing.lg,
    bottom: spacing.lg,
    padding: spacing.xs,
    paddingRight: spacing.md,
    backgroundColor: colors.panel,
  },
  thumbnail: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT },
}));
