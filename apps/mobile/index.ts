import { registerRootComponent } from "expo";
import "@/utils/i18n";
import { App } from "@/app/App";

registerRootComponent(App);
