import { screen } from "@testing-library/react-native";
import axios from "axios";
import { closeApp, findBrowserPage, launchApp, leaveBrowser } from "./support/app";
import { CONTACT, fill, findPage, press, pressCard, skipOnboarding } from "./support/rider";

/** Gives the address of the payment page that opens. */
async function payWithConfirmation() {
  await skipOnboarding();
  await press("Shop", "tab");
  await press("Locks", "radio");
  await pressCard("product-u-lock");
  await press("Add to cart");
  await press(/^Cart/);
  await press("Checkout");
  await fill({ ...CONTACT, "Street address": "1 Example Road", City: "Exampleton", Country: "Ireland" });
  await press("Needs confirming", "radio");
  await press(/^Pay /);
  return findBrowserPage();
}

/** Presses a button on the page, and gives the link that the page then follows. */
async function decide(page, decision) {
  const { headers } = await axios.post(`${page}/${decision}`, "");
  return headers.refresh.split("url=")[1];
}

test("a closed payment page can be reopened, and approving it leads back to the confirmation", async () => {
  const page = await payWithConfirmation();
  await leaveBrowser();
  await press("Open payment page");
  expect(await findBrowserPage()).toBe(page);

  await leaveBrowser(await decide(page, "approve"));
  await findPage("Order Confirmation");
});

test("a payment refused on its page fails the order and keeps the cart", async () => {
  await leaveBrowser(await decide(await payWithConfirmation(), "refuse"));
  await screen.findByText("Payment declined");
  expect(screen.getByText(/^1 × /)).toBeOnTheScreen();
});

test("a payment approved after the system ended the app is found at the next launch", async () => {
  const page = await payWithConfirmation();
  await closeApp();
  await leaveBrowser(await decide(page, "approve"));
  await launchApp();
  await press("Account", "tab");
  expect(await screen.findByText("Paid")).toBeOnTheScreen();
});
