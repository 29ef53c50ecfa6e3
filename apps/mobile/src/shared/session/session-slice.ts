import type { SignInResult } from "@draftinee/contract/auth";
import type { CurrentUser } from "@draftinee/contract/users";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `user` outlives an expired token, since it identifies the owner of the persisted state. */
type SessionState = { token: string | null; user: CurrentUser | null };
type SessionStage = "signedOut" | "profileSetup" | "member";

const initialState: SessionState = { token: null, user: null };

/** Resets the session and every feature's slice. */
export const userDataCleared = createAction("session/userDataCleared");

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_state, { payload }: PayloadAction<SignInResult>) => payload,
    tokenRestored: (state, { payload }: PayloadAction<string | null>) => {
      state.token = state.user && payload;
    },
    /** A late refusal of an earlier token leaves the current one alone. */
    tokenRefused: (state, { payload }: PayloadAction<string>) => {
      if (state.token === payload) state.token = null;
    },
    userUpdated: (state, { payload }: PayloadAction<CurrentUser>) => {
      if (state.user?.id === payload.id) state.user = payload;
    },
  },
  selectors: {
    selectToken: (state) => state.token,
    selectUser: (state) => state.user,
    selectSessionStage: ({ token, user }): SessionStage => {
      if (!token || !user) return "signedOut";
      return user.handle ? "member" : "profileSetup";
    },
  },
});

export const { signedIn, tokenRestored, tokenRefused, userUpdated } = sessionSlice.actions;
export const { selectToken, selectUser, selectSessionStage } = sessionSlice.selectors;
