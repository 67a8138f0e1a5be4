// A browser manages its own keyboard.
export { Fragment as KeyboardProvider } from "react";
