import { Agent } from "node:http";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native";
import axios from "axios";

import { queryClient } from "@/lib/api/queryClient";

import { setPhoneLocale } from "./phoneLocale";

axios.defaults.adapter = "http";
axios.defaults.proxy = false;
// A long render can outlast the server's keep-alive timeout, and the next request would reuse a closed socket.
axios.defaults.httpAgent = new Agent({ keepAlive: false });
// A route's first render transforms its modules, which takes this long on a cold cache.
configure({ asyncUtilTimeout: 90_000 });

beforeEach(async () => {
  // A real server answers at its own pace, so updates arrive outside `act` and tests wait for their result.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  setPhoneLocale();
  await AsyncStorage.clear();
});

afterEach(async () => {
  jest.useRealTimers();
  await cleanupAsync();
  queryClient.clear();
});
