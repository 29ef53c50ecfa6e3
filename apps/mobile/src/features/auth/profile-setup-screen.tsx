import { profileSetupSchema } from "@draftinee/contract/users";
import { HANDLE_LENGTH } from "@draftinee/domain/users";
import type { ReactNode } from "react";

import { useUpdateCurrentUserMutation } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useRuntime } from "@/shared/runtime/runtime";
import { userUpdated } from "@/shared/session/session-slice";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Text } from "@/shared/ui/text";

import { signOut } from "./sign-out";
import { t } from "./translator";

export function ProfileSetupScreen(): ReactNode {
  const runtime = useRuntime();
  const { displayName } = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const { control, setFocus, submitForm, isSubmitting } = useSchemaForm({
    schema: profileSetupSchema,
    defaultValues: { displayName, handle: "" },
    refusalField: "handle",
    onSubmit: async (body) =>
      runtime.store.dispatch(userUpdated(await updateCurrentUser({ body }).unwrap())),
  });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("setup_submit")} onPress={submitForm} />}
      hasBackButton={false}
    >
      <Text role="heading" variant="display">
        {t("setup_title")}
      </Text>
      <Text color="textSecondary">{t("setup_message")}</Text>
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        enterKeyHint="next"
        label={t("name_label")}
        name="displayName"
        onSubmitEditing={() => setFocus("handle")}
        submitBehavior="submit"
      />
      <FormTextField
        autoCapitalize="none"
        autoComplete="username-new"
        autoCorrect={false}
        control={control}
        enterKeyHint="done"
        hint={t("handle_hint", HANDLE_LENGTH)}
        label={t("handle_label")}
        name="handle"
        onSubmitEditing={submitForm}
      />
      <Button label={t("sign_out")} onPress={() => signOut(runtime)} variant="text" />
    </FormScreen>
  );
}
