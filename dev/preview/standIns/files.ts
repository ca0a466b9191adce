import type { FileAdapter } from "@/lib/device/files";

const DOCUMENT_KEY_PREFIX = "document:";

export function chooseFiles(accept: string, multiple: boolean): Promise<File[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement("input"), { type: "file", accept, multiple });
    input.onchange = input.oncancel = () => resolve(Array.from(input.files ?? []));
    input.click();
  });
}

export const browserFiles: FileAdapter = {
  async appendToForm(form, fieldName, { uri, name }) {
    form.append(fieldName, await (await fetch(uri)).blob(), name);
  },
  async pickDocument() {
    const [file] = await chooseFiles("", false);
    return file ? { uri: URL.createObjectURL(file), name: file.name, mimeType: file.type } : null;
  },
  async downloadAndShare(url, headers, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned ${response.status}.`);
    const href = URL.createObjectURL(await response.blob());
    Object.assign(document.createElement("a"), { href, download: fileName }).click();
  },
  // `browserImages.resize` returns data URLs, so the URI is the file's content.
  saveDocument: async (sourceUri, fileName) => localStorage.setItem(DOCUMENT_KEY_PREFIX + fileName, sourceUri),
  getDocumentUri: (fileName) => localStorage.getItem(DOCUMENT_KEY_PREFIX + fileName) ?? "",
  deleteDocument: (fileName) => localStorage.removeItem(DOCUMENT_KEY_PREFIX + fileName),
};
