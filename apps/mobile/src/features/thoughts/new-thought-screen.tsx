import { newThoughtSchema, type SubjectKey } from "@draftinee/contract/thoughts";
import { MAX_THOUGHT_LENGTH } from "@draftinee/domain/social";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

import { useCreateThoughtMutation, useGetThoughtSubjectQuery } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useClientId } from "@/shared/hooks/use-client-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";
import { ListRow } from "@/shared/ui/list-row";
import { Poster } from "@/shared/ui/poster";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";

function closeScreen(): void {
  // The previous screen lists the Thought below its fold.
  showToast(t("posted"));
  navigateBack();
}

export function NewThoughtScreen(): ReactNode {
  const { subjectType, subjectId } = useLocalSearchParams<SubjectKey>();
  const id = useClientId();
  const { data: subject } = useGetThoughtSubjectQuery({ subjectType, subjectId });
  const [createThought] = useCreateThoughtMutation();
  const { control, submitForm, isSubmitting, isSaved } = useSchemaForm({
    schema: newThoughtSchema.pick({ body: true }),
    defaultValues: { body: "" },
    onSubmit: ({ body }) => createThought({ body: { id, subjectType, subjectId, body } }).unwrap(),
  });
  const { length } = useWatch({ control, name: "body" });
  useDiscardGuard({ hasUnsavedInput: length > 0, isSaved, onSaved: closeScreen });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("post")} onPress={submitForm} />}
      title={t("new_title")}
    >
      {subject && (
        <ListRow
          leading={
            <Poster id={subjectId} imageUrl={subject.imageUrl} title={subject.name} width={38} />
          }
          title={subject.name}
        />
      )}
      <FormTextField
        autoFocus
        control={control}
        hint={t("character_count", { length, maxLength: MAX_THOUGHT_LENGTH })}
        label={t("body_label")}
        multiline
        name="body"
        placeholder={t("body_placeholder")}
      />
    </FormScreen>
  );
}
