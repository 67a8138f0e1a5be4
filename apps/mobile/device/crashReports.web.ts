// The web build talks only to its own server, so it reports nothing and carries none of Sentry's code.
export function startCrashReports(): void {}

export function reportCrash(): void {}
