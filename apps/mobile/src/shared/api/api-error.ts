import { t } from "@/shared/i18n/translator";

/** `status` is null when no response arrived: the device is offline or the request timed out. */
export type ApiError = { status: number | null; message: string };

function isApiError(error: unknown): error is ApiError {
  return typeof error === "object" && error !== null && "status" in error && "message" in error;
}

export function isNetworkError(error: unknown): boolean {
  return isApiError(error) && error.status === null;
}

/** Whether the server rejected the request itself, so that repeating it cannot succeed. */
export function isRefusal(error: unknown): error is ApiError {
  if (!isApiError(error) || error.status === null) return false;
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return isApiError(error) ? error.message : t("error_unknown");
}
