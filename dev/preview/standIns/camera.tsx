import { useImperativeHandle, useRef } from "react";

import type { CameraAdapter, ViewfinderProps } from "@/lib/device/camera";

const SCENE_SIZE = { width: 900, height: 1200 };
const SCENE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 90 120">
  <path d="M0 0h90v98H0z" fill="#B9B4A8"/><path d="M0 98h90v22H0z" fill="#6F6B63"/>
  <path d="M37 30V14H0M53 30V8h37M63 44h9v54" fill="none" stroke="#B4693A" stroke-width="2.5"/>
  <rect x="26" y="28" width="38" height="78" rx="6" fill="#EEF0F2"/>
  <path d="M36 46h18v16H36z" fill="#F2C94C"/><path d="M39 84h12v11H39z" fill="#39414B"/>
  <circle cx="45" cy="89.5" r="3" fill="#C8402F"/><path d="M14 10h9v2.5h-9z" fill="#2F66C8"/>
</svg>`;

/** Shows a drawing of a water heater, and photographs it. */
function BrowserViewfinder({ ref, onReady }: ViewfinderProps) {
  const imageRef = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const canvas = Object.assign(document.createElement("canvas"), SCENE_SIZE);
      canvas.getContext("2d")?.drawImage(imageRef.current!, 0, 0);
      return { uri: canvas.toDataURL("image/jpeg"), ...SCENE_SIZE };
    },
  }));
  return (
    <img
      ref={imageRef}
      src={`data:image/svg+xml,${encodeURIComponent(SCENE_SVG)}`}
      alt=""
      onLoad={onReady}
      style={{ position: "absolute", width: "100%", height: "100%", objectFit: "cover" }}
    />
  );
}

export const browserCamera: CameraAdapter = { requestPermission: async () => undefined, Viewfinder: BrowserViewfinder };
