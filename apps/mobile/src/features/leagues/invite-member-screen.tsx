import { leagueInviteRequestSchema } from "@draftinee/contract/leagues";
import type { ReactNode } from "react";

import { useInviteLeagueMemberMutation } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { Button } from "@/shared/ui/button";

import { t } from "./translator";

export function InviteMemberScreen(): ReactNode {
  const leagueId = useRouteId();
  const [inviteLeagueMember] = useInviteLeagueMemberMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: leagueInviteRequestSchema,
    defaultValues: { handle: "" },
    refusalField: "handle",
    onSubmit: async (body) => {
      await inviteLeagueMember({ id: leagueId, body }).unwrap();
      navigateBack();
    },
  });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("send_invite")} onPress={submitForm} />}
      title={t("invite_title")}
    >
      <FormTextField
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        control={control}
        hint={t("handle_hint")}
        label={t("handle_label")}
        name="handle"
        onSubmitEditing={submitForm}
      />
    </FormScreen>
  );
}
