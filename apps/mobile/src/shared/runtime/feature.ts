import type { Reducer } from "@reduxjs/toolkit";
import type { ComponentType } from "react";
import type { MigrationManifest } from "redux-persist";

export type PersistedSlice = {
  slice: { reducerPath: string; reducer: Reducer };
  /** The stored format. Raise it, and add a migration, whenever the state's shape changes. */
  version: number;
  migrations?: MigrationManifest;
  /** Top-level keys of the state that are not stored. */
  transientKeys?: string[];
};

/** What a feature contributes besides its screens. Its state is cleared when the user changes. */
export type Feature = {
  name: string;
  persistedSlices?: PersistedSlice[];
  /** Mounted once, while a member is signed in. */
  SessionEffect?: ComponentType;
  /** A button in the header of every tab. */
  HeaderAction?: ComponentType;
};
