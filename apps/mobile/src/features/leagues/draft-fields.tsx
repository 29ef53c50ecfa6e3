import { space } from "@draftinee/design-tokens";
import { PICK_TIMER_SEC, ROUNDS, TEAM_COUNT } from "@draftinee/domain/leagues";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";

import { FormDateTimeField } from "@/shared/forms/form-date-time-field";
import { FieldRow } from "@/shared/ui/field-row";
import { Section } from "@/shared/ui/section";
import { Stepper } from "@/shared/ui/stepper";

import type { SetupFieldsProps } from "./setup-form-types";
import { t } from "./translator";

const PICK_TIMER_STEP_SEC = 15;

type StepperFieldProps = SetupFieldsProps & {
  name: "teamCount" | "rounds" | "pickTimerSec";
  label: string;
  hint?: string;
  range: { min: number; max: number };
  step?: number;
};

function StepperField({ control, name, hint, ...stepper }: StepperFieldProps): ReactNode {
  const { field } = useController({ control, name });
  return (
    <FieldRow hint={hint} label={stepper.label}>
      <Stepper {...stepper} onChange={field.onChange} value={field.value ?? stepper.range.min} />
    </FieldRow>
  );
}

export function DraftFields({ control }: SetupFieldsProps): ReactNode {
  return (
    <Section gap={space[2]} title={t("draft")}>
      <StepperField control={control} label={t("teams")} name="teamCount" range={TEAM_COUNT} />
      <StepperField
        control={control}
        hint={t("rounds_hint")}
        label={t("rounds")}
        name="rounds"
        range={ROUNDS}
      />
      <StepperField
        control={control}
        hint={t("pick_timer_hint")}
        label={t("pick_timer")}
        name="pickTimerSec"
        range={PICK_TIMER_SEC}
        step={PICK_TIMER_STEP_SEC}
      />
      <FormDateTimeField
        control={control}
        dateLabel={t("draft_date")}
        name="draftAt"
        timeLabel={t("draft_time")}
      />
    </Section>
  );
}
