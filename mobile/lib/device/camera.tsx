import { Camera, CameraView } from "expo-camera";
import { type ComponentType, type Ref, useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import type { SourceImage } from "@/lib/device/images";
import { PermissionDeniedError } from "@/lib/device/permissions";

export interface ViewfinderHandle {
  takePicture(): Promise<SourceImage>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isFlashOn: boolean;
  /** `takePicture` may be called only after this. */
  onReady: () => void;
  onError: () => void;
}

export interface CameraAdapter {
  /** Rejects with `PermissionDeniedError` unless the user allows the camera. */
  requestPermission(): Promise<void>;
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function NativeViewfinder({ ref, isFlashOn, onReady, onError }: ViewfinderProps) {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({ takePicture: () => cameraRef.current!.takePictureAsync() }));
  return (
    <CameraView
      ref={cameraRef}
      flash={isFlashOn ? "on" : "off"}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: CameraAdapter = {
  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError("camera");
  },
  Viewfinder: NativeViewfinder,
};
