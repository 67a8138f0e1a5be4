/** The totals in a JSON report: Jest and Vitest share one shape, Playwright has its own. */
export type TestReport =
  { numPassedTests: number; numFailedTests: number } | { stats: { expected: number; unexpected: number } };

interface Counts {
  passed: number;
  failed: number;
}

function countsIn(report: TestReport): Counts {
  return "stats" in report
    ? { passed: report.stats.expected, failed: report.stats.unexpected }
    : { passed: report.numPassedTests, failed: report.numFailedTests };
}

/** A step can fail with no failed test (a lint error, a file that cannot load); that counts as one. */
export function tally(report: TestReport | null, stepFailed: boolean): Counts {
  const { passed, failed } = report ? countsIn(report) : { passed: 0, failed: 0 };
  return { passed, failed: Math.max(failed, stepFailed ? 1 : 0) };
}
