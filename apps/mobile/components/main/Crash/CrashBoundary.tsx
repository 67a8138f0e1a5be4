import type { PropsWithChildren, ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { reportCrash } from "@/device/crashReports";
import { CrashPage } from "./CrashPage";

/** Goes around the navigator, so that the way back starts it afresh at Home on the data already open. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={CrashPage} onError={reportCrash}>
      {children}
    </ErrorBoundary>
  );
}
