import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";

import type { LocalFile } from "@/lib/device/files";
import { PermissionDeniedError } from "@/lib/device/permissions";

export interface SourceImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageEncoding {
  format: "jpeg" | "png";
  maxSidePixels: number;
}

/** The pickers resolve with an empty array if the user cancels, and may reject with `PermissionDeniedError`. */
export interface ImageAdapter {
  pickFromGallery(selectionLimit: number): Promise<SourceImage[]>;
  pickFromCamera(): Promise<SourceImage[]>;
  resize(image: SourceImage, encoding: ImageEncoding): Promise<LocalFile>;
  /** Deletes downloaded images, which are cached by URL alone, whoever's token fetched them. */
  clearCache(): Promise<unknown>;
}

export const nativeImages: ImageAdapter = {
  // The system's photo picker needs no permission on either platform.
  async pickFromGallery(selectionLimit) {
    const options = { selectionLimit, allowsMultipleSelection: selectionLimit > 1 };
    return (await ImagePicker.launchImageLibraryAsync(options)).assets ?? [];
  },
  async pickFromCamera() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new PermissionDeniedError("camera");
    return (await ImagePicker.launchCameraAsync({ allowsEditing: true })).assets ?? [];
  },
  async resize({ uri, width, height }, { format, maxSidePixels }) {
    const context = ImageManipulator.manipulate(uri);
    if (Math.max(width, height) > maxSidePixels) {
      context.resize(width > height ? { width: maxSidePixels } : { height: maxSidePixels });
    }
    const image = await context.renderAsync();
    const saved = await image.saveAsync({ format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG, compress: 0.8 });
    return { uri: saved.uri, name: `image.${format}`, mimeType: `image/${format}` };
  },
  clearCache: () => Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
