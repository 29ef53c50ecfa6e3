export type AuthBrowser = object;
