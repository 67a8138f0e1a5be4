import { screen, waitFor } from "@testing-library/react-native";
import { lightFormat } from "date-fns/lightFormat";
import { openSettings } from "expo-linking";
import { AndroidImportance } from "expo-notifications";
import { closeApp, launchApp, phone, returnToApp, tapNotification } from "./support/app";
import { eraseDatabases } from "./support/nativeSqlite";
import { IS_ANDROID, setClock } from "./support/phone";
import {
  fill,
  findPage,
  logReadings,
  press,
  pressOnBasic,
  skipOnboarding,
  startWithBike,
  startWithOverdueBike,
} from "./support/rider";

const BY_DATE = ["Basic service: due at 2026-09-06 09:00", "Basic service: overdue at 2026-09-07 09:00"];
const BY_DISTANCE = ["Basic service: overdue at 2026-03-11 09:00"];

function armedFor(item) {
  return [...phone.alarms]
    .map((identifier) => phone.notifications.get(identifier))
    .filter(({ content }) => content.title.startsWith(item));
}

function expectBasicReminders(expected) {
  const describe = ({ content, trigger }) =>
    `${content.title} at ${lightFormat(trigger.date, "yyyy-MM-dd HH:mm")}`;
  return waitFor(() => expect(armedFor("Basic service").map(describe).sort()).toEqual(expected));
}

beforeEach(() => setClock("2026-03-10T12:00"));

test("permission is asked after the first bike, and its date limits are then scheduled for 09:00", async () => {
  await skipOnboarding();
  await press("Add Bike");
  await fill({ Name: "Commuter" });
  expect(phone.prompts.notifications).toBe(0);
  await press("Save");

  await expectBasicReminders(BY_DATE);
  expect(phone.prompts.notifications).toBe(1);
  const [{ content, trigger }] = armedFor("Basic service");
  expect([content.body, trigger.type]).toEqual([expect.stringContaining("Commuter"), "date"]);
  expect([...phone.channels.keys()]).toEqual(IS_ANDROID ? [trigger.channelId] : []);
});

test("passing a distance limit gives one reminder, a relaunch adds none, and Mark done cancels it", async () => {
  await startWithOverdueBike();
  await expectBasicReminders(BY_DISTANCE);
  const before = new Map(phone.notifications);

  await launchApp();
  await returnToApp();
  await pressOnBasic("Mark done");
  await findPage("Mark done");
  expect(phone.notifications).toEqual(before);
  await press("Save");
  await expectBasicReminders(BY_DATE);
});

test("a tapped reminder opens its item, from a cold start too, and does not come again", async () => {
  await startWithOverdueBike();
  await expectBasicReminders(BY_DISTANCE);
  await logReadings("1,002");
  await closeApp();
  setClock("2026-03-11T09:05");
  await tapNotification(armedFor("Basic service")[0]);
  await launchApp();
  await findPage("Basic service");

  await launchApp();
  await logReadings("1,003");
  expect(armedFor("Basic service")).toEqual([]);
  await tapNotification(armedFor("Tires")[0]);
  await findPage("Tires");
});

test("a refusal is not asked again, and shows a banner that leads to Settings", async () => {
  phone.allows.notifications = false;
  await startWithOverdueBike();
  await screen.findByText("Reminders are off");
  expect(screen.getByTestId("tab-badge", { includeHiddenElements: true })).toHaveTextContent("1");
  await launchApp();
  await press("Open Settings");
  expect([phone.prompts.notifications, phone.alarms.size, openSettings.mock.calls.length]).toEqual([1, 0, 1]);

  phone.allows.notifications = true;
  await returnToApp();
  await expectBasicReminders(BY_DISTANCE);
  await waitFor(() => expect(screen.queryByText("Reminders are off")).not.toBeOnTheScreen());
});

if (IS_ANDROID) {
  test("switching off only the reminders' channel shows the banner too", async () => {
    await startWithBike();
    await expectBasicReminders(BY_DATE);
    for (const channel of phone.channels.values()) channel.importance = AndroidImportance.NONE;
    await returnToApp();
    expect(await screen.findByText("Reminders are off")).toBeOnTheScreen();
  });

  test("the alarms that a force stop drops are set again at the next launch", async () => {
    await startWithBike();
    await expectBasicReminders(BY_DATE);
    await logReadings("5");
    await closeApp();
    phone.alarms.clear();
    await launchApp();
    await expectBasicReminders(BY_DATE);
  });

  test("reminders that a backup restores without their bike are cancelled", async () => {
    await startWithBike();
    await expectBasicReminders(BY_DATE);
    await closeApp();
    eraseDatabases();
    await launchApp();
    await waitFor(() => expect(phone.notifications.size).toBe(0));
  });
}
