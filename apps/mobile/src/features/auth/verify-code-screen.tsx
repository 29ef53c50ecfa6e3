import { codeVerificationSchema } from "@draftinee/contract/auth";
import { SIGN_IN_CODE } from "@draftinee/domain/auth";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  useRequestSignInCodeMutation,
  useVerifySignInCodeMutation,
} from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { useRuntime } from "@/shared/runtime/runtime";
import { startSession } from "@/shared/session/session";
import { Button } from "@/shared/ui/button";
import { Text } from "@/shared/ui/text";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";
import { useLinkToken } from "./use-social-sign-in";

export function VerifyCodeScreen(): ReactNode {
  const runtime = useRuntime();
  const { email } = useLocalSearchParams<{ email: string }>();
  const linkToken = useLinkToken(email);
  const [verifySignInCode] = useVerifySignInCodeMutation();
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const { control, reset, submitForm, isSubmitting } = useSchemaForm({
    schema: codeVerificationSchema,
    defaultValues: { email, code: "" },
    refusalField: "code",
    onSubmit: async (body) =>
      startSession(runtime, await verifySignInCode({ body: { ...body, linkToken } }).unwrap()),
  });

  function submitIfComplete(code: string): void {
    if (codeVerificationSchema.safeParse({ email, code }).success) submitForm();
  }

  async function resendCode(): Promise<void> {
    await requestSignInCode({ body: { email } }).unwrap();
    reset();
    showToast(t("code_resent"));
  }

  return (
    <FormScreen footer={<Button isBusy={isSubmitting} label={t("sign_in")} onPress={submitForm} />}>
      <Text role="heading" variant="display">
        {t("verify_title")}
      </Text>
      <Text color="textSecondary">
        {t("verify_message", { email, minutes: SIGN_IN_CODE.lifetimeMinutes })}
      </Text>
      <FormTextField
        autoComplete="one-time-code"
        autoFocus
        isCode
        control={control}
        inputMode="numeric"
        label={t("code_label")}
        name="code"
        onChangeText={submitIfComplete}
        onSubmitEditing={submitForm}
      />
      <Button label={t("resend_code")} onPress={resendCode} variant="text" />
    </FormScreen>
  );
}
