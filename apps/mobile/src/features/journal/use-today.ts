import { usePolledValue } from "@/shared/hooks/use-polled-value";
import { formatIsoDate } from "@/shared/i18n/format";

/** Returns today's YYYY-MM-DD date for a screen that can stay mounted past midnight. */
export function useToday(): string {
  return usePolledValue(() => formatIsoDate(new Date()));
}
