import { profileTextSchema } from "@draftinee/contract/users";
import { MAX_BIO_LENGTH, MAX_LOGLINE_LENGTH } from "@draftinee/domain/users";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUpdateCurrentUserMutation } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useDiscardGuard } from "@/shared/forms/use-discard-guard";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { LinkRow } from "@/shared/ui/link-row";

import { ImageEditor } from "./image-editor";
import { t } from "./translator";

export function EditProfileScreen(): ReactNode {
  const { displayName, handle, logline, bio } = useCurrentUser();
  const [updateCurrentUser] = useUpdateCurrentUserMutation();
  const { control, submitForm, isSubmitting, isDirty, isSaved } = useSchemaForm({
    schema: profileTextSchema,
    defaultValues: { displayName, handle: handle ?? "", logline, bio },
    refusalField: "handle",
    onSubmit: (body) => updateCurrentUser({ body }).unwrap(),
  });
  useDiscardGuard({ hasUnsavedInput: isDirty, isSaved, onSaved: navigateBack });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("save")} onPress={submitForm} />}
      title={t("edit_profile")}
    >
      <ImageEditor />
      <LinkRow
        icon="star"
        onPress={() => router.navigate("/profile/top-movies")}
        subtitle={t("top_movies_hint")}
        title={t("top_movies")}
      />
      <FormTextField
        autoCapitalize="words"
        autoComplete="name"
        control={control}
        label={t("name_label")}
        name="displayName"
      />
      <FormTextField
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        control={control}
        label={t("handle_label")}
        name="handle"
      />
      <FormTextField
        control={control}
        hint={t("logline_hint", { max: MAX_LOGLINE_LENGTH })}
        label={t("logline_label")}
        name="logline"
      />
      <FormTextField
        control={control}
        hint={t("bio_hint", { max: MAX_BIO_LENGTH })}
        label={t("bio_label")}
        multiline
        name="bio"
      />
    </FormScreen>
  );
}
