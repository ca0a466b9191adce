import { useEffect, useImperativeHandle } from "react";

import { SAMPLE_IMAGE } from "../sampleImage";

function FakeViewfinder({ ref, onReady }) {
  useImperativeHandle(ref, () => ({ takePicture: async () => SAMPLE_IMAGE }));
  useEffect(() => onReady(), [onReady]);
  return null;
}

export function createFakeCamera() {
  return { requestPermission: jest.fn(async () => undefined), Viewfinder: FakeViewfinder };
}
