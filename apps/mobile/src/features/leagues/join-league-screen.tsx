import { joinRequestSchema } from "@draftinee/contract/common";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useJoinLeagueMutation } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { Button } from "@/shared/ui/button";

import { t } from "./translator";

export function JoinLeagueScreen(): ReactNode {
  const { code = "" } = useLocalSearchParams<{ code?: string }>();
  const [joinLeague] = useJoinLeagueMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: joinRequestSchema,
    defaultValues: { inviteCode: code },
    refusalField: "inviteCode",
    onSubmit: async (body) => {
      const league = await joinLeague({ body }).unwrap();
      router.replace(`/leagues/${league.id}`);
    },
  });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("join")} onPress={submitForm} />}
      title={t("join_title")}
    >
      <FormTextField
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus={!code}
        control={control}
        hint={t("invite_code_hint")}
        isCode
        label={t("invite_code")}
        name="inviteCode"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
