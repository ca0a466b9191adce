import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import NativeFormData from "react-native/Libraries/Network/FormData";

import { nativeFiles } from "@/lib/device/files";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-file-system", () => ({
  Paths: { cache: "file:///cache" },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);
    constructor(...segments) {
      this.uri = segments.join("/");
    }
  },
}));

const EXPORT_URL = "https://example.com/customers.csv";
const HEADERS = { Authorization: "Bearer token" };

beforeEach(() => jest.clearAllMocks());

test("pickDocument resolves with null when the picker is cancelled", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await nativeFiles.pickDocument()).toBeNull();
});

test("pickDocument gives a generic MIME type to a file without one", async () => {
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: "file:///cache/1", name: "clients" }] });

  expect(await nativeFiles.pickDocument()).toMatchObject({ name: "clients", mimeType: "application/octet-stream" });
});

test("downloadAndShare sends the headers and overwrites an earlier download", async () => {
  await nativeFiles.downloadAndShare(EXPORT_URL, HEADERS, "customers.csv");

  expect(File.downloadFileAsync).toHaveBeenCalledWith(EXPORT_URL, expect.any(File), {
    headers: HEADERS,
    idempotent: true,
  });
});

test("downloadAndShare shares the downloaded file", async () => {
  await nativeFiles.downloadAndShare(EXPORT_URL, HEADERS, "customers.csv");

  expect(shareAsync).toHaveBeenCalledWith("file:///cache/customers.csv", expect.anything());
});

test("downloadAndShare shares nothing after a failed download", async () => {
  File.downloadFileAsync.mockRejectedValueOnce(new Error("UnableToDownload"));

  await expect(nativeFiles.downloadAndShare(EXPORT_URL, HEADERS, "customers.csv")).rejects.toThrow();
  expect(shareAsync).not.toHaveBeenCalled();
});

describe("the phone's build of axios", () => {
  async function postFile() {
    const request = { onloadend: null, open: jest.fn(), setRequestHeader: jest.fn(), status: 200 };
    request.send = jest.fn(() => request.onloadend());
    globalThis.XMLHttpRequest = jest.fn(() => request);
    globalThis.FormData = NativeFormData;
    const form = new FormData();
    await nativeFiles.appendToForm(form, "file", { uri: "file:///a.jpeg", name: "a.jpeg", mimeType: "image/jpeg" });
    await jest.requireActual("axios/dist/browser/axios.cjs").post("/photos", form, { adapter: "xhr" });
    return request;
  }

  test("sends a file part by URI", async () => {
    const request = await postFile();

    expect(request.send.mock.lastCall[0].getParts()).toMatchObject([{ uri: "file:///a.jpeg", type: "image/jpeg" }]);
  });

  test("leaves the multipart header to React Native", async () => {
    const request = await postFile();

    expect(request.setRequestHeader).not.toHaveBeenCalledWith("Content-Type", expect.anything());
  });
});
