import Constants from "expo-constants";

/** A development build finds the server on Metro's host. A release build takes `API_URL`, which must be https. */
export function resolveServerUrl(isDevelopmentBuild: boolean): string {
  const { extra, hostUri } = Constants.expoConfig ?? {};
  const apiUrl: string | undefined = extra?.apiUrl?.replace(/\/+$/, "");
  if (isDevelopmentBuild) {
    return apiUrl ?? `http://${hostUri?.replace(/:\d+$/, "") ?? "localhost"}:${extra?.devApiPort}`;
  }
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`API_URL must start with https:// in a release build, but is ${apiUrl}.`);
  }
  return apiUrl;
}
