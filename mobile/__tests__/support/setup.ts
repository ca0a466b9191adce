import AsyncStorage from "@react-native-async-storage/async-storage";
import { cleanupAsync, configure } from "@testing-library/react-native";
import axios from "axios";

import { queryClient } from "@/lib/api/queryClient";

import { setPhoneLocale } from "./phoneLocale";

axios.defaults.adapter = "http";
axios.defaults.proxy = false;
configure({ asyncUtilTimeout: 15_000 });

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
