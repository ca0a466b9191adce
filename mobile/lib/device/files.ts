import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

export interface FileAdapter {
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Resolves with null if the user cancels. */
  pickDocument(): Promise<LocalFile | null>;
  downloadAndShare(url: string, headers: Record<string, string>, fileName: string): Promise<void>;
  /** Copies `sourceUri` to the document directory, which the system never clears. */
  saveDocument(sourceUri: string, fileName: string): Promise<void>;
  /** Store `fileName`, not this URI: the directory's path changes when iOS updates the app. */
  getDocumentUri(fileName: string): string;
  deleteDocument(fileName: string): void;
}

export const nativeFiles: FileAdapter = {
  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native's XMLHttpRequest streams a `{ uri }` part from disk.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
  async pickDocument() {
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? { uri: asset.uri, name: asset.name, mimeType: asset.mimeType ?? "application/octet-stream" } : null;
  },
  async downloadAndShare(url, headers, fileName) {
    const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true });
    await shareAsync(file.uri, { dialogTitle: fileName });
  },
  saveDocument: (sourceUri, fileName) => new File(sourceUri).copy(new File(Paths.document, fileName)),
  getDocumentUri: (fileName) => new File(Paths.document, fileName).uri,
  deleteDocument(fileName) {
    const file = new File(Paths.document, fileName);
    if (file.exists) file.delete();
  },
};
