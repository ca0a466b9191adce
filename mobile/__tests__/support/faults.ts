import AsyncStorage from "@react-native-async-storage/async-storage";
import axios from "axios";

export const ANDROID_STORAGE_BYTES = 6 * 1024 * 1024;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const { multiSet } = AsyncStorage;
const httpAdapter = axios.getAdapter("http");

async function readAllRows() {
  return AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
}

function sumRowBytes(rows) {
  return rows.reduce((sum, [key, value]) => sum + Buffer.byteLength(key + value), 0);
}

export async function countStoredBytes() {
  return sumRowBytes(await readAllRows());
}

/** Makes AsyncStorage reject a write that would exceed `maxBytes` in all, or Android's limit for one row. */
export function limitStorage(maxBytes) {
  AsyncStorage.multiSet = async (rows) => {
    const resultingRows = [...new Map([...(await readAllRows()), ...rows])];
    if (sumRowBytes(resultingRows) > maxBytes) throw new Error("database or disk is full");
    if (rows.some((row) => sumRowBytes([row]) > ANDROID_ROW_BYTES)) throw new Error("Row too big");
    return multiSet(rows);
  };
}

/** Routes the app's requests through `handler`, which calls `forward` to reach the real server. */
export function interceptRequests(handler) {
  axios.defaults.adapter = (config) => handler(config, () => httpAdapter(config));
}

export function restoreRequests() {
  axios.defaults.adapter = "http";
}

afterEach(() => {
  AsyncStorage.multiSet = multiSet;
  restoreRequests();
});
