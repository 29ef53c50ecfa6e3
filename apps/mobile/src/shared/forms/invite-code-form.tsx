import { joinRequestSchema } from "@draftinee/contract/common";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/shared/ui/button";

import { FormScreen } from "./form-screen";
import { FormTextField } from "./form-text-field";
import { useSchemaForm } from "./use-schema-form";

type Props = {
  title: string;
  label: string;
  hint: string;
  submitLabel: string;
  onSubmit: (body: { inviteCode: string }) => Promise<unknown>;
};

/** A screen that takes an invite code. The route's `code` parameter fills it in. */
export function InviteCodeForm({ title, submitLabel, onSubmit, ...field }: Props): ReactNode {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: joinRequestSchema,
    defaultValues: { inviteCode: code },
    refusalField: "inviteCode",
    onSubmit,
  });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={submitLabel} onPress={submitForm} />}
      title={title}
    >
      <FormTextField
        {...field}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus={!code}
        control={control}
        enterKeyHint="go"
        isCode
        name="inviteCode"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
