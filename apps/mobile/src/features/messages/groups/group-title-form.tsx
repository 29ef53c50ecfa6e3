import { groupTitleSchema } from "@draftinee/contract/messages";
import type { ReactNode } from "react";

import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";

import { t } from "../translator";

type Props = {
  screenTitle: string;
  submitLabel: string;
  initialTitle: string;
  saveTitle: (title: string) => Promise<unknown>;
  onSaved: () => void;
};

export function GroupTitleForm({
  screenTitle,
  submitLabel,
  initialTitle,
  saveTitle,
  onSaved,
}: Props): ReactNode {
  const { control, submitForm, isSubmitting, isDirty, isSaved } = useSchemaForm({
    schema: groupTitleSchema,
    defaultValues: { title: initialTitle },
    onSubmit: ({ title }) => saveTitle(title),
  });
  useDiscardGuard({ hasUnsavedInput: isDirty, isSaved, onSaved });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={submitLabel} onPress={submitForm} />}
      title={screenTitle}
    >
      <FormTextField
        autoFocus
        control={control}
        label={t("group_name")}
        name="title"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
