import AsyncStorage from "@react-native-async-storage/async-storage";
import { configure } from "@testing-library/react-native";
import axios, { AxiosError } from "axios";
import { AppState, Linking } from "react-native";
import "react-native-gesture-handler/jestSetup";
import { eraseDatabases } from "./nativeSqlite";
import { listen, phone, resetPhone } from "./phone";

// These libraries publish their own stand-ins.
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...require("@gorhom/bottom-sheet/mock") }));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => require("react-native-keyboard-controller/jest"));
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
// In development expo-sqlite looks for a debugger.
jest.mock("expo/devtools", () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
jest.mock("@/device/clock", () => ({ systemClock: require("./phone").readClock }));

configure({ asyncUtilTimeout: 20_000 });

// Sentry's timers and a closed app's cache timers would keep Jest waiting.
for (const name of ["setTimeout", "setInterval"]) {
  const startTimer = globalThis[name];
  globalThis[name] = (...timing) => startTimer(...timing).unref();
}

const sendOverHttp = axios.getAdapter("http");
axios.defaults.proxy = false;
axios.defaults.adapter = async (request) => {
  if (!phone.isOnline) throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, request);
  phone.sentRequests.push(request);
  return sendOverHttp(request);
};

beforeEach(async () => {
  // The whole app works in the background, so tests wait for what they expect instead of for `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  jest.clearAllMocks();
  resetPhone();
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((event, listener) => listen(`app ${event}`, listener));
  Linking.addEventListener.mockImplementation((event, listener) => listen(`link ${event}`, listener));
  await AsyncStorage.clear();
  await axios.post(`${process.env.EXPO_PUBLIC_API_URL}/demo/reset`, {}, { adapter: sendOverHttp });
});

afterEach(eraseDatabases);
