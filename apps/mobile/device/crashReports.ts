import { defaultStackParser } from "@sentry/react";
import {
  captureException,
  init,
  type ErrorEvent,
  type ReactNativeOptions,
  type StackFrame,
} from "@sentry/react-native";

const FRAME_LINE = /^ {4}at .*:\d+:\d+\)?$/gm;

/** A stack begins with the message, and Sentry would read an email address or link in that as a frame. */
function parseFrames(stack: string): StackFrame[] {
  return defaultStackParser(stack.match(FRAME_LINE)?.join("\n") ?? "");
}

/**
 * Keeps the kind of error, its place in the code, and which build and phone model it was. Messages go too:
 * database and HTTP errors quote their parameters, and no pattern can tell a rider's name from other words.
 */
function withoutRiderData(event: ErrorEvent): ErrorEvent {
  const { type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type, event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        stacktrace,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
      })),
    },
  };
}

/** Without a DSN, Sentry is never started. */
export function startCrashReports(options: Pick<ReactNativeOptions, "dsn" | "transport">): void {
  if (!options.dsn) return;
  init({
    ...options,
    stackParser: parseFrames,
    beforeSend: withoutRiderData,
    // Native crashes never pass `beforeSend`, and breadcrumbs hold URLs with serials in them.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    // Nothing is sent unless something breaks.
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
}

export function reportCrash(error: unknown): void {
  captureException(error);
}
