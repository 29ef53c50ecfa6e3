import type { ThemeName } from "@draftinee/design-tokens";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type ThemePreference = ThemeName | "system";

const initialState: { preference: ThemePreference } = { preference: "dark" };

export const themeSlice = createSlice({
  name: "theme",
  initialState,
  reducers: {
    themeSelected: (state, { payload }: PayloadAction<ThemePreference>) => {
      state.preference = payload;
    },
  },
  selectors: { selectThemePreference: (state) => state.preference },
});

export const { themeSelected } = themeSlice.actions;
export const { selectThemePreference } = themeSlice.selectors;
