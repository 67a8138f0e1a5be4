// A test chooses a day with `fireEvent(picker, "valueChange", {}, date)`.
export { View as default } from "react-native";
