import * as SecureStore from "expo-secure-store";

import type { TokenStore } from "@/shared/services/services";

const TOKEN_KEY = "session-token";

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
