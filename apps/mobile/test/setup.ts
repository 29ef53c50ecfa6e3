jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/src"));
jest.mock("expo-crypto", () => ({
  ...jest.requireActual("expo-crypto"),
  randomUUID: () => require("node:crypto").randomUUID(),
}));

// On Android a symbol is a hidden text glyph, which Testing Library would add to a row's name.
jest.mock("expo-symbols", () => ({
  ...jest.requireActual("expo-symbols"),
  SymbolView: "SymbolView",
}));

// Jest has no layout engine, so FlashList is given a tall viewport and a fixed row height.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 2000 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 80 }),
}));

// The sheet and the reorderable list cause these at each render, which would bury other warnings.
const LIBRARY_WARNING = /scrollable node handle id|Dependencies should only be used on the web/;
const printWarning = console.warn;
console.warn = (message, ...values) => {
  if (!LIBRARY_WARNING.test(message)) printWarning(message, ...values);
};

// Node has all of Intl and Hermes only these, so code that needs more fails here as on a phone.
const HERMES_INTL_MEMBERS = ["Collator", "DateTimeFormat", "NumberFormat", "getCanonicalLocales"];
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!HERMES_INTL_MEMBERS.includes(name)) delete Intl[name];
}
