import type { ImageAdapter, SourceImage } from "@/lib/device/images";

import { chooseFiles } from "./files";

async function chooseImages(selectionLimit: number): Promise<SourceImage[]> {
  const files = await chooseFiles("image/*", selectionLimit > 1);
  return Promise.all(
    files.map(async (file) => {
      const { width, height } = await createImageBitmap(file);
      return { uri: URL.createObjectURL(file), width, height };
    }),
  );
}

export const browserImages: ImageAdapter = {
  pickFromGallery: chooseImages,
  pickFromCamera: () => chooseImages(1),
  async resize({ uri, width, height }, { format, maxSidePixels }) {
    const scale = Math.min(1, maxSidePixels / Math.max(width, height));
    const canvas = Object.assign(document.createElement("canvas"), { width: width * scale, height: height * scale });
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    canvas.getContext("2d")?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return { uri: canvas.toDataURL(`image/${format}`, 0.7), name: `image.${format}`, mimeType: `image/${format}` };
  },
  clearCache: async () => undefined,
};
