import AsyncStorage from "@react-native-async-storage/async-storage";

export async function listRowKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function readRows(keys: string[]): Promise<string[]> {
  return (await AsyncStorage.multiGet(keys)).map(([, text]) => text ?? "");
}

/** Returns undefined if `text` is corrupt. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
