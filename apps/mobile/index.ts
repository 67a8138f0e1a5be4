import { registerRootComponent } from "expo";
import "@/utils/i18n";
import { App } from "@/app/App";
import { startCrashReports } from "@/device/crashReports";
import { holdSplash } from "@/device/splash";

startCrashReports({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
holdSplash();
registerRootComponent(App);
