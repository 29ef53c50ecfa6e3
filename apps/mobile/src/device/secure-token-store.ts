import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/shared/services/services";

const TOKEN_KEY = "session-token";

/** iOS can launch the app on a locked phone, where the default setting makes the token unreadable. */
const WRITE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, WRITE_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
