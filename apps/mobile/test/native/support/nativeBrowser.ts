// Replaces only the native half of expo-web-browser. Android answers as the page opens, and iOS as it closes.
import { IS_ANDROID, phone, setAppState } from "./phone";

function show(url, onLeft) {
  phone.browser = {
    url,
    /** By a link back into the app or, without one, by the close button. */
    leave(link) {
      phone.browser = null;
      onLeft(link);
    },
  };
}

async function openCustomTab(url) {
  setAppState("background");
  show(url, (link) => {
    if (link) phone.events.emit("link url", { url: link });
    setAppState("active");
  });
  return { type: "opened" };
}

function presentSafari(url) {
  return new Promise((resolve) =>
    show(url, (link) => resolve(link ? { type: "success", url: link } : { type: "cancel" })),
  );
}

export default IS_ANDROID
  ? { openBrowserAsync: jest.fn(openCustomTab) }
  : { openBrowserAsync: jest.fn(presentSafari), openAuthSessionAsync: presentSafari };
