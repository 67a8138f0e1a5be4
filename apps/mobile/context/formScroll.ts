import { createContext } from "react";
import type { View } from "react-native";

/** Scrolls a phone's form to a field that has no keyboard to do it. A sheet has no such scroll. */
export const ScrollToFieldContext = createContext<((field: View) => void) | null>(null);
