import { listen, phone } from "../support/phone";

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    listener({ isConnected: phone.isOnline });
    return listen("connection", listener).remove;
  },
};
