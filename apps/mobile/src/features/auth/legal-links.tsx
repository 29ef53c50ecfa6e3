import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useServices } from "@/shared/runtime/runtime";
import { Button } from "@/shared/ui/button";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

const PAGE_NAMES = ["terms", "privacy"] as const;

export function LegalLinks(): ReactNode {
  const { apiUrl, openWebPage } = useServices();
  return (
    <View>
      <Text align="center" color="textSecondary" variant="caption">
        {t("legal_notice")}
      </Text>
      <View style={styles.links}>
        {PAGE_NAMES.map((pageName) => (
          <Button
            isCompact
            key={pageName}
            label={t(pageName)}
            onPress={() => openWebPage(`${apiUrl}/${pageName}`)}
            variant="text"
          />
        ))}
      </View>
      <Button
        isCompact
        label={t("delete_account")}
        onPress={() => openWebPage(`${apiUrl}/delete-account`)}
        variant="text"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
