import { plusDays } from "@ebike/core/day";
import { lightFormat } from "date-fns";
import { afterEach, expect, test, vi } from "vitest";
import "@/utils/i18n";
import { editBike } from "@/storage/bikes";
import { logPage } from "@/storage/readings";
import { deleteRecord } from "@/storage/records";
import { refreshReminders } from "@/storage/reminders";
import { recordingNotifier, type RecordedReminder } from "../support/recordingNotifier";
import { atHour, openTestPhone, TODAY } from "../support/testPhone";
import { addTestBike } from "../support/testRider";

vi.mock("expo-localization", () => ({ getLocales: () => [{ languageTag: "en-GB", regionCode: "GB" }] }));
afterEach(() => void vi.unstubAllEnvs());

const listed = (reminders: RecordedReminder[], item = "") =>
  reminders
    .filter(({ title }) => title.startsWith(item))
    .map(({ title, at }) => `${title} ${lightFormat(at, "yyyy-MM-dd HH:mm")}`);

async function setUp() {
  const phone = await openTestPhone();
  const bike = await addTestBike(phone);
  const notifier = recordingNotifier();
  const refresh = () => refreshReminders(phone.store, notifier, phone.now);
  async function openOn(daysAhead: number, hour = 12) {
    phone.now = atHour(plusDays(TODAY, daysAhead), hour);
    notifier.advanceTo(phone.now);
    await phone.relaunch();
    phone.store.subscribe(refresh);
    await refresh();
  }
  await openOn(0);
  return { phone, bike, notifier, openOn };
}

test("950 km and then 1,001 km notify exactly once, at the next 09:00", async () => {
  const { bike, notifier, openOn } = await setUp();
  await bike.log(950);
  await openOn(1);
  await bike.log(1001);
  for (const day of [2, 3, 4, 200]) await openOn(day);
  expect(listed(notifier.shown)).toEqual(["Basic service: overdue 2027-01-08 09:00"]);
});

test("a limit reached before 09:00 notifies that morning, and again on being passed", async () => {
  const { bike, notifier, openOn } = await setUp();
  await openOn(1, 7);
  await bike.log(1000);
  await openOn(3);
  await bike.log(1010);
  await openOn(9);
  expect(listed(notifier.shown)).toEqual([
    "Basic service: due 2027-01-07 09:00",
    "Basic service: overdue 2027-01-10 09:00",
  ]);
});

test("a date limit is scheduled ahead, fires with the app closed and is not repeated", async () => {
  const { notifier, openOn } = await setUp();
  const expected = ["Basic service: due 2027-07-05 09:00", "Basic service: overdue 2027-07-06 09:00"];
  expect(listed(notifier.pending, "Basic")).toEqual(expected);
  await openOn(200);
  await openOn(210);
  expect(listed(notifier.shown)).toEqual(expected);
});

test("five relaunches add none", async () => {
  const { bike, notifier, openOn } = await setUp();
  await bike.log(1001);
  const calls = [...notifier.calls];
  for (const hour of [13, 14, 15, 16, 17]) await openOn(0, hour);
  expect(notifier.calls).toEqual(calls);
});

test("Mark done cancels what is pending and schedules the next cycle", async () => {
  const { bike, notifier, openOn } = await setUp();
  await openOn(10);
  await bike.log(1001);
  await bike.markDone("basic", 1001);
  expect(listed(notifier.pending, "Basic")).toEqual([
    "Basic service: due 2027-07-15 09:00",
    "Basic service: overdue 2027-07-16 09:00",
  ]);
});

test("after a typo is corrected, really passing the limit notifies", async () => {
  const { phone, bike, notifier, openOn } = await setUp();
  await bike.log(1100);
  await openOn(1);
  const { entries } = await phone.store.read((db) => logPage(db, bike.id, 0));
  await bike.log(110, TODAY, entries[0]!.id);
  await openOn(50);
  await bike.log(1005);
  await openOn(60);
  expect(listed(notifier.shown)).toEqual([
    "Basic service: overdue 2027-01-07 09:00",
    "Basic service: overdue 2027-02-26 09:00",
  ]);
});

test("renaming a bike rewords its reminders, and deleting it cancels them", async () => {
  const { phone, bike, notifier } = await setUp();
  await phone.store.write((tx) => editBike(tx, bike.id, { name: "$t(common.save) <b>" }));
  expect(notifier.pending.map(({ body }) => body.split(" needs")[0])).toEqual(
    Array(8).fill("$t(common.save) <b>"),
  );
  await phone.store.write((tx) => deleteRecord(tx, "bikes", bike.id));
  expect(notifier.pending).toEqual([]);
});

test("reminders that the system has lost are scheduled again", async () => {
  const { notifier, openOn } = await setUp();
  const before = listed(notifier.pending);
  notifier.pending = [];
  await openOn(1);
  expect(listed(notifier.pending)).toEqual(before);
});

test("09:00 holds across a daylight-saving change and a change of zone", async () => {
  vi.stubEnv("TZ", "Europe/Berlin");
  const { notifier, openOn } = await setUp();
  const basicDue = () =>
    notifier.pending.find(({ title }) => title === "Basic service: due")?.at.toISOString();
  expect(basicDue()).toBe("2027-07-05T07:00:00.000Z");
  vi.stubEnv("TZ", "America/New_York");
  await openOn(1);
  expect(basicDue()).toBe("2027-07-05T13:00:00.000Z");
});

test("twenty bikes stay within the iOS limit, soonest first, and the rest follow", async () => {
  const { phone, notifier, openOn } = await setUp();
  for (let count = 1; count < 20; count++) await addTestBike(phone);
  expect(notifier.pending).toHaveLength(60);
  expect(listed(notifier.pending, "Basic")).toHaveLength(40);
  await openOn(200);
  expect(notifier.pending).toHaveLength(60);
});
