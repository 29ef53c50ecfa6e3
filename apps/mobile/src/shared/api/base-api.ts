import { createApi } from "@reduxjs/toolkit/query/react";

import { baseQuery } from "./base-query";

/** A screen that opens on older cached data shows it and refetches. */
const MAX_FRESH_AGE_SEC = 5;

/** `generated-api.ts` injects the endpoints. */
export const baseApi = createApi({
  baseQuery,
  endpoints: () => ({}),
  tagTypes: [] as string[],
  keepUnusedDataFor: 600,
  refetchOnMountOrArgChange: MAX_FRESH_AGE_SEC,
  refetchOnReconnect: true,
});
