import type { ProviderName } from "@draftinee/contract/auth";
import { radius, space, textStyles } from "@draftinee/design-tokens";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Divider, Button as PaperButton } from "react-native-paper";

import { useGetSignInOptionsQuery } from "@/shared/api/generated-api";
import { useAction } from "@/shared/hooks/use-action";
import { Text } from "@/shared/ui/text";

import { ProviderLogo } from "./provider-logo";
import { t } from "./translator";
import { useSocialSignIn } from "./use-social-sign-in";

const RETRY_DELAY_MS = 5000;

/** One button for each provider that the server has configured. */
export function SocialSignInButtons(): ReactNode {
  const { data, error, refetch } = useGetSignInOptionsQuery();

  // With no session there is no socket, whose reconnection refetches every other query.
  useEffect(() => {
    if (!error) return undefined;
    const timer = setTimeout(() => void refetch(), RETRY_DELAY_MS);
    return () => clearTimeout(timer);
  }, [error, refetch]);

  if (!data?.providers.length) return null;
  return (
    <View style={styles.container}>
      <View style={styles.separator}>
        <Divider bold style={styles.divider} />
        <Text color="textSecondary" variant="caption">
          {t("or")}
        </Text>
        <Divider bold style={styles.divider} />
      </View>
      {data.providers.map((provider) => (
        <ProviderButton key={provider} provider={provider} />
      ))}
    </View>
  );
}

/** Black on white in both themes, since each provider prescribes its button's colors. */
function ProviderButton({ provider }: { provider: ProviderName }): ReactNode {
  const [signIn, isSigningIn] = useAction(useSocialSignIn());
  return (
    <PaperButton
      buttonColor="white"
      contentStyle={styles.buttonContent}
      icon={() => <ProviderLogo provider={provider} />}
      labelStyle={textStyles.bodyStrong}
      loading={isSigningIn}
      maxFontSizeMultiplier={1.3}
      mode="outlined"
      onPress={() => signIn(provider)}
      style={styles.button}
      textColor="black"
    >
      {t(`continue_with_${provider}`)}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  container: { gap: space[3] },
  separator: { alignItems: "center", flexDirection: "row", gap: space[3] },
  divider: { flex: 1 },
  button: { borderRadius: radius.pill },
  buttonContent: { minHeight: 48 },
});
