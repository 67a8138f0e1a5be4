import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderAsync, waitFor } from "@testing-library/react-native";
import { hide } from "expo-splash-screen";
import { App } from "@/app/App";
import { findPage } from "./support/rider";

test.each([
  ["Keep your e-bike ready to ride", "resolve"],
  ["Couldn't open your data", "reject"],
])('the splash stays until launch has "%s" to show', async (heading, outcome) => {
  let reading;
  AsyncStorage.getItem.mockReturnValueOnce(new Promise((resolve, reject) => (reading = { resolve, reject })));
  await renderAsync(<App />);
  expect(hide).not.toHaveBeenCalled();

  reading[outcome](null);
  await findPage(heading);
  await waitFor(() => expect(hide).toHaveBeenCalled());
});
