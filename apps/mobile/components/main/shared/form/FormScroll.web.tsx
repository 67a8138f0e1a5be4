// A browser scrolls the focused field into view by itself.
export { ScrollView as FormScroll } from "react-native";
