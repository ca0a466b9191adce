export type CameraAdapter = object;

export const nativeCamera: CameraAdapter = {};
