// Replaces only the native half of the date picker on Android.
import { phone } from "./phone";

export default {
  open: (options) => new Promise((answer) => (phone.dateDialog ??= { ...options, answer })),
  async dismiss() {
    phone.dateDialog?.answer({ action: "dismissedAction" });
    phone.dateDialog = null;
  },
};
