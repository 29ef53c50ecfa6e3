import type { BaseQueryFn } from "@reduxjs/toolkit/query";
import { create as createAxios, isAxiosError, type AxiosInstance } from "axios";

import { t } from "@/shared/i18n/translator";
import type { Services } from "@/shared/services/services";
import { selectToken, tokenRefused } from "@/shared/session/session-slice";

import type { ApiError } from "./api-error";
import { connectivityChanged } from "./connectivity-slice";

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

type ApiRequest = { url: string; method?: string; params?: object; body?: unknown };
type SessionRootState = Parameters<typeof selectToken>[0];
export type ThunkExtra = { httpClient: AxiosInstance };

export function createHttpClient({ apiUrl, httpAdapter }: Services): AxiosInstance {
  return createAxios({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
}

export const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = async (
  { body, ...request },
  { dispatch, getState, extra },
) => {
  const token = selectToken(getState() as SessionRootState);
  try {
    const response = await (extra as ThunkExtra).httpClient.request({
      ...request,
      data: body,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      timeout: body instanceof FormData ? UPLOAD_TIMEOUT_MS : undefined,
    });
    dispatch(connectivityChanged({ isOffline: false }));
    return { data: response.data };
  } catch (error) {
    if (!isAxiosError<{ error?: string } | null>(error)) throw error;
    const { response } = error;
    dispatch(connectivityChanged({ isOffline: !response }));
    if (!response) return { error: { status: null, message: t("error_unreachable") } };

    if (response.status === 401 && token) dispatch(tokenRefused(token));
    return {
      error: { status: response.status, message: response.data?.error ?? t("error_unknown") },
    };
  }
};
