import {
  configureStore,
  type Reducer,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from "@reduxjs/toolkit";
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type PersistMigrate,
  type Storage,
} from "redux-persist";

import { baseApi } from "@/shared/api/base-api";
import { createHttpClient, type ThunkExtra } from "@/shared/api/base-query";
import { connectivitySlice } from "@/shared/api/connectivity-slice";
import type { Services } from "@/shared/services/services";
import { sessionSlice, userDataCleared } from "@/shared/session/session-slice";
import { themeSlice } from "@/shared/theme/theme-slice";

import type { Feature, PersistedSlice } from "./feature";

/** The shared state. A feature reads its own slice through that slice's selectors. */
export type AppState = {
  api: ReturnType<typeof baseApi.reducer>;
  connectivity: ReturnType<typeof connectivitySlice.reducer>;
  session: ReturnType<typeof sessionSlice.reducer>;
  theme: ReturnType<typeof themeSlice.reducer>;
};

export type AppStore = Store<AppState> & {
  dispatch: ThunkDispatch<AppState, ThunkExtra, UnknownAction>;
};

/**
 * redux-persist overwrites a slice whose migration throws. This keeps the old state in the slice's
 * `unmigratedState`, from which a later release's migration can recover it.
 */
function createLosslessMigrate(migrations: MigrationManifest): PersistMigrate {
  const migrate = createMigrate(migrations);
  return (state, version) =>
    migrate(state, version).catch(() => ({
      _persist: { version, rehydrated: false },
      unmigratedState: state,
    }));
}

/** Each slice has its own storage key, so that a change rewrites only that slice. */
function persistSlice(storage: Storage, options: PersistedSlice): Reducer {
  const { slice, version, migrations = {}, transientKeys } = options;
  return persistReducer(
    {
      key: slice.reducerPath,
      storage,
      version,
      migrate: createLosslessMigrate(migrations),
      blacklist: transientKeys,
      // The default timeout replaces stored state with the initial state after a slow read.
      timeout: 0,
    },
    slice.reducer,
  );
}

function persistUserSlice(storage: Storage, { slice, ...options }: PersistedSlice): Reducer {
  const reducer: Reducer = (state, action) =>
    slice.reducer(userDataCleared.match(action) ? undefined : state, action);
  return persistSlice(storage, { ...options, slice: { reducerPath: slice.reducerPath, reducer } });
}

export function createStore(services: Services, features: Feature[]): AppStore {
  const { storage } = services;
  const featureReducers = features
    .flatMap((feature) => feature.persistedSlices ?? [])
    .map((options) => [options.slice.reducerPath, persistUserSlice(storage, options)] as const);
  const extraArgument: ThunkExtra = { httpClient: createHttpClient(services) };

  return configureStore({
    reducer: {
      ...Object.fromEntries(featureReducers),
      api: baseApi.reducer,
      connectivity: connectivitySlice.reducer,
      session: persistUserSlice(storage, {
        slice: sessionSlice,
        version: 1,
        transientKeys: ["token"],
      }),
      theme: persistSlice(storage, { slice: themeSlice, version: 1 }),
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // Both checks walk the whole cache on each action, and redux-persist's actions hold functions.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware),
  });
}
