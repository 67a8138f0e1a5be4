import { inspect } from "node:util";
import { close, flush, getClient } from "@sentry/react-native";
import { renderAsync, screen, userEvent } from "@testing-library/react-native";
import { sql } from "drizzle-orm";
import { Text } from "react-native";
import "@/utils/i18n";
import { CrashBoundary } from "@/components/main/Crash/CrashBoundary";
import { reportCrash, startCrashReports } from "@/device/crashReports";
import { openConnection } from "@/device/sqlite";
import { openStore } from "@/storage/store";
import { http } from "@/utils/httpClient";

const PRIVATE = {
  name: "Test Rider",
  email: "rider@example.com",
  phone: "+1 555 0100",
  serial: "LW-77120034",
  odometer: "48213.625",
};

/** Starts reports on a transport that keeps them, and returns the way to read them. */
function startLocally(dsn = `${process.env.EXPO_PUBLIC_API_URL.replace("//", "//key@")}/1`) {
  const envelopes = [];
  const send = async (envelope) => ({ statusCode: envelopes.push(envelope) && 200 });
  // As in a release build: in development Sentry would ask a Metro server about each stack.
  const development = jest.replaceProperty(globalThis, "__DEV__", false);
  startCrashReports({ dsn, transport: () => ({ send, flush: async () => true }) });
  development.restore();
  return async () => {
    await flush();
    return envelopes;
  };
}

async function failedQuery() {
  const store = await openStore(await openConnection(), { clock: Date.now, newId: () => "" });
  await store.read((db) => db.run(sql`insert into missing values ${Object.values(PRIVATE)}`));
}

async function refusedRequest() {
  await http.post(`/registrations/${PRIVATE.serial}`, PRIVATE);
}

async function messageThatLooksLikeAStack() {
  const { name, email, phone, serial, odometer } = PRIVATE;
  throw new Error(`Refused\n${name} ${email}\nat ${phone} (${odometer})\nhttps://example.com/${serial}`);
}

afterEach(() => close());

test("without a DSN nothing is started or sent", async () => {
  const sent = startLocally("");
  reportCrash(new Error("unseen"));
  expect(getClient()).toBeUndefined();
  expect(await sent()).toEqual([]);
});

test.each([
  ["a failed query", failedQuery],
  ["a refused request", refusedRequest],
  ["a message that looks like a stack", messageThatLooksLikeAStack],
  [
    "an error's cause",
    () => Promise.reject(new Error("Failed", { cause: new Error(JSON.stringify(PRIVATE)) })),
  ],
  ["a thrown record", () => Promise.reject(PRIVATE)],
  ["a thrown text", () => Promise.reject(JSON.stringify(PRIVATE))],
])("the report of %s holds no contact details, serial or odometer value", async (_name, fail) => {
  const sent = startLocally();
  const error = await fail().catch((thrown) => thrown);

  reportCrash(error);

  const envelopes = await sent();
  expect(envelopes).toHaveLength(1);
  for (const value of [...Object.values(PRIVATE), "example.com"]) {
    expect(inspect(error)).toContain(value);
    expect(JSON.stringify(envelopes)).not.toContain(value);
  }
});

test("a screen that throws is reported by kind and place, and offers a way back", async () => {
  const sent = startLocally();
  const reactsOwnReport = jest.spyOn(console, "error").mockImplementation(() => {});
  let isBroken = true;
  function BrittleScreen() {
    if (isBroken) throw new RangeError(PRIVATE.odometer);
    return <Text>Working</Text>;
  }

  await renderAsync(
    <CrashBoundary>
      <BrittleScreen />
    </CrashBoundary>,
  );
  reactsOwnReport.mockRestore();

  const [[, [[, event]]]] = await sent();
  const [{ type, stacktrace }] = event.exception.values;
  expect(type).toBe("RangeError");
  expect(stacktrace.frames.at(-1)).toMatchObject({ function: "BrittleScreen", lineno: expect.any(Number) });

  isBroken = false;
  await userEvent.press(screen.getByRole("button", { name: "Back to Home" }));
  expect(screen.getByText("Working")).toBeOnTheScreen();
});
