import type { ReactNode } from "react";

import { getErrorMessage, isNetworkError } from "@/shared/api/api-error";
import { t } from "@/shared/i18n/translator";

import { EmptyState } from "./empty-state";

export function ErrorState({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  return (
    <EmptyState
      action={{ label: t("retry"), onPress: onRetry }}
      illustration="tornFilm"
      message={getErrorMessage(error)}
      title={t(isNetworkError(error) ? "offline_title" : "error_title")}
    />
  );
}
