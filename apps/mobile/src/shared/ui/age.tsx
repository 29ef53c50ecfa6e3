import { usePolledValue } from "@/shared/hooks/use-polled-value";
import { formatAge } from "@/shared/i18n/format-age";

/** The age of `timestamp`, for use inside `Text`. It stays current in a tab that never unmounts. */
export function Age({ timestamp }: { timestamp: string }): string {
  return usePolledValue(() => formatAge(timestamp));
}
