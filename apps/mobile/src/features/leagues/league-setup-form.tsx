import {
  leagueSetupSchema,
  PAST_DRAFT_TIME_MESSAGE,
  type LeagueSetup,
} from "@draftinee/contract/leagues";
import type { ReactNode } from "react";

import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";

import { DraftFields } from "./draft-fields";
import { SeasonFields } from "./season-fields";
import { t } from "./translator";

type Props = {
  title: string;
  submitLabel: string;
  initialSetup: LeagueSetup;
  saveSetup: (setup: LeagueSetup) => Promise<unknown>;
  onSaved: () => void;
};

/** A league that missed its draft time can keep that time while other fields change. */
function createFormSchema(initialDraftAt: string): typeof leagueSetupSchema {
  return leagueSetupSchema.refine(
    ({ draftAt }) => draftAt === initialDraftAt || Date.parse(draftAt) > Date.now(),
    { path: ["draftAt"], error: PAST_DRAFT_TIME_MESSAGE },
  );
}

export function LeagueSetupForm({
  title,
  submitLabel,
  initialSetup,
  saveSetup,
  onSaved,
}: Props): ReactNode {
  const { control, submitForm, isSubmitting, isDirty, isSaved } = useSchemaForm({
    schema: createFormSchema(initialSetup.draftAt),
    defaultValues: initialSetup,
    onSubmit: saveSetup,
  });
  useDiscardGuard({ hasUnsavedInput: isDirty, isSaved, onSaved });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={submitLabel} onPress={submitForm} />}
      title={title}
    >
      <FormTextField
        autoCapitalize="words"
        control={control}
        label={t("name_label")}
        name="name"
        placeholder={t("name_placeholder")}
      />
      <SeasonFields control={control} />
      <DraftFields control={control} />
    </FormScreen>
  );
}
