import { space } from "@draftinee/design-tokens";
import { getPickCount } from "@draftinee/domain/leagues";
import { parseISO } from "date-fns/parseISO";
import { useState, type ReactNode } from "react";
import { useController, useWatch } from "react-hook-form";

import { useCountEligibleMoviesQuery } from "@/shared/api/generated-api";
import { formatIsoDate } from "@/shared/i18n/format";
import { ChipGroup } from "@/shared/ui/chip-group";
import { DateField } from "@/shared/ui/date-field";
import { Notice } from "@/shared/ui/notice";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { listSeasonPresets } from "./season-presets";
import type { SetupFieldsProps } from "./setup-form-types";
import { t } from "./translator";

function EligibleCount({ control }: SetupFieldsProps): ReactNode {
  const [windowStart, windowEnd, teamCount, rounds] = useWatch({
    control,
    name: ["windowStart", "windowEnd", "teamCount", "rounds"],
  });
  const { data, isError } = useCountEligibleMoviesQuery({ windowStart, windowEnd });
  if (!data || isError) return null;

  const pickCount = getPickCount({ teamCount, rounds });
  const summary = t("eligible", { count: data.eligibleCount, pickCount });
  if (data.eligibleCount < pickCount)
    return <Notice message={t("eligible_too_few")} title={summary} />;
  return (
    <Text aria-live="polite" color="success" variant="captionStrong">
      {summary}
    </Text>
  );
}

export function SeasonFields({ control }: SetupFieldsProps): ReactNode {
  const { field: start } = useController({
    control,
    name: "windowStart",
    rules: { deps: "windowEnd" },
  });
  const { field: end, fieldState } = useController({ control, name: "windowEnd" });
  const [presets] = useState(() => listSeasonPresets(new Date()));

  function applyPreset(index: number): void {
    start.onChange(presets[index]?.windowStart);
    end.onChange(presets[index]?.windowEnd);
  }

  return (
    <Section gap={space[2]} title={t("season")}>
      <ChipGroup
        label={t("season")}
        onChange={applyPreset}
        options={presets.map(({ label }, index) => ({ value: index, label }))}
        value={presets.findIndex(
          ({ windowStart, windowEnd }) => windowStart === start.value && windowEnd === end.value,
        )}
      />
      <DateField
        label={t("window_start")}
        mode="date"
        onChange={(date) => start.onChange(formatIsoDate(date))}
        value={parseISO(start.value)}
      />
      <DateField
        error={fieldState.error?.message}
        label={t("window_end")}
        mode="date"
        onChange={(date) => end.onChange(formatIsoDate(date))}
        value={parseISO(end.value)}
      />
      <EligibleCount control={control} />
    </Section>
  );
}
