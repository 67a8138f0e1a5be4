import { registerRootComponent } from "expo";
import "@/utils/i18n";
import { App } from "@/app/App";
import { startCrashReports } from "@/device/crashReports";

startCrashReports({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN });
registerRootComponent(App);
