import { onReconnect } from "@/device/network";
import { phone } from "./support/phone";

test("only the return of a connection is a cue to try again", () => {
  const tryAgain = jest.fn();
  const stop = onReconnect(tryAgain);
  const cuesAfter = (isConnected) => {
    phone.events.emit("connection", { isConnected });
    return tryAgain.mock.calls.length;
  };

  // Null is the library's "not known yet".
  expect([true, false, true, true, null, true, false].map(cuesAfter)).toEqual([0, 0, 1, 1, 1, 2, 2]);
  stop();
  expect(cuesAfter(true)).toBe(2);
});
