import { Appearance, TextInput } from "react-native";

// React Native functions that the app or its libraries call and react-native-web lacks.
Object.assign(Appearance, { setColorScheme: () => {} });
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// On a phone, a multiline input grows with its text, and a focused input has no outline.
document.head.insertAdjacentHTML(
  "beforeend",
  "<style>textarea { field-sizing: content } input, textarea { outline: none }</style>",
);
