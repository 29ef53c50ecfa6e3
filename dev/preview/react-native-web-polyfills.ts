import { Appearance, TextInput } from "react-native";

// React Native functions that the app or its libraries call and react-native-web lacks.
Object.assign(Appearance, { setColorScheme: () => {} });
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
