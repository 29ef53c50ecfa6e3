import { codeRequestSchema } from "@draftinee/contract/auth";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSelector } from "react-redux";

import { useRequestSignInCodeMutation } from "@/shared/api/generated-api";
import { FormScreen } from "@/shared/forms/form-screen";
import { FormTextField } from "@/shared/forms/form-text-field";
import { useSchemaForm } from "@/shared/forms/use-schema-form";
import { selectUser } from "@/shared/session/session-slice";
import { Button } from "@/shared/ui/button";
import { Illustration } from "@/shared/ui/illustration";
import { Text } from "@/shared/ui/text";

import { LegalLinks } from "./legal-links";
import { SocialSignInButtons } from "./social-sign-in-buttons";
import { t } from "./translator";

/** In a shorter window, the illustration would push the providers' buttons out of view. */
const MIN_ILLUSTRATED_HEIGHT = 740;

export function SignInScreen(): ReactNode {
  const { height } = useWindowDimensions();
  // The user outlives an expired token, but not a sign-out.
  const previousEmail = useSelector(selectUser)?.email;
  const [requestSignInCode] = useRequestSignInCodeMutation();
  const { control, submitForm, isSubmitting } = useSchemaForm({
    schema: codeRequestSchema,
    defaultValues: { email: previousEmail ?? "" },
    refusalField: "email",
    onSubmit: async (body) => {
      await requestSignInCode({ body }).unwrap();
      router.navigate({ pathname: "/verify-code", params: body });
    },
  });

  return (
    <FormScreen
      footer={<Button isBusy={isSubmitting} label={t("send_code")} onPress={submitForm} />}
      hasBackButton={false}
    >
      <View style={styles.hero}>
        {height >= MIN_ILLUSTRATED_HEIGHT ? <Illustration name="projector" width={180} /> : null}
        <Text maxFontSizeMultiplier={1.2} role="heading" style={styles.wordmark} variant="display">
          {t("app_name")}
        </Text>
        <Text align="center" color="textSecondary">
          {t("tagline")}
        </Text>
      </View>
      <FormTextField
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        control={control}
        enterKeyHint="send"
        hint={t(previousEmail ? "session_ended_hint" : "email_hint")}
        inputMode="email"
        label={t("email_label")}
        name="email"
        onSubmitEditing={submitForm}
        placeholder={t("email_placeholder")}
      />
      <SocialSignInButtons />
      <LegalLinks />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: "center",
    gap: space[2],
    paddingBottom: space[2],
    paddingHorizontal: space[4],
  },
  wordmark: { fontSize: 56, lineHeight: 66 },
});
