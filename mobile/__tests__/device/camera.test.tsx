import { render } from "@testing-library/react-native";
import { createRef } from "react";

import { nativeCamera } from "@/lib/device/camera";

jest.mock("expo-camera", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  return {
    Camera: { requestCameraPermissionsAsync: async () => ({ granted: false }) },
    CameraView({ ref, flash }) {
      useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: `file:///flash-${flash}.jpg` }) }));
      return null;
    },
  };
});

test("a refused prompt rejects with the camera permission", async () => {
  await expect(nativeCamera.requestPermission()).rejects.toMatchObject({ permission: "camera" });
});

test("the viewfinder takes a picture with the chosen flash mode", async () => {
  const ref = createRef();
  render(<nativeCamera.Viewfinder ref={ref} isFlashOn onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current.takePicture()).toEqual({ uri: "file:///flash-on.jpg" });
});
