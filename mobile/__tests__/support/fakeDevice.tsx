import { TextInput, View } from "react-native";

import { createFakeCamera } from "./fakes/camera";
import { createFakeLocation, createFakeMap } from "./fakes/map";
import { createFakePush } from "./fakes/push";
import { SAMPLE_IMAGE } from "./sampleImage";

/** A phone whose adapters are Jest mocks. Reuse one across `renderApp` calls to simulate a restart. */
export function createFakeDevice(overrides = {}) {
  const secrets = new Map();
  const documents = new Map();
  const networkListeners = new Set();
  let isOnline = true;

  return {
    serverUrl: process.env.TEST_SERVER_URL,
    setOnline(value) {
      isOnline = value;
      networkListeners.forEach((listener) => listener(value));
    },
    network: {
      subscribe(listener) {
        networkListeners.add(listener);
        listener(isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    // Files are data URLs.
    files: {
      appendToForm: async (form, fieldName, { uri, name }) =>
        form.append(fieldName, new Blob([Buffer.from(uri.split(",")[1], "base64")]), name),
      pickDocument: jest.fn(async () => null),
      downloadAndShare: jest.fn(async () => undefined),
      saveDocument: jest.fn(async (uri, fileName) => void documents.set(fileName, uri)),
      getDocumentUri: (fileName) => documents.get(fileName),
      deleteDocument: (fileName) => documents.delete(fileName),
    },
    images: {
      pickFromGallery: jest.fn(async () => [SAMPLE_IMAGE]),
      pickFromCamera: jest.fn(async () => [SAMPLE_IMAGE]),
      resize: jest.fn(async ({ uri }) => ({ uri, name: "image.png", mimeType: "image/png" })),
      clearCache: jest.fn(async () => undefined),
    },
    pdf: { share: jest.fn(async () => undefined) },
    system: {
      openUrl: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      openDirections: jest.fn(async () => undefined),
      composeText: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
      setColorScheme: jest.fn(),
    },
    camera: createFakeCamera(),
    location: createFakeLocation(),
    map: createFakeMap(),
    push: createFakePush(),
    // Changing its text to a local date and time, such as "2031-03-01T12:00", picks it.
    DatePicker: ({ onPick }) => <TextInput aria-label="Date picker" onChangeText={(text) => onPick(new Date(text))} />,
    WebContent: (props) => <View testID="web-content" {...props} />,
    ...overrides,
  };
}
