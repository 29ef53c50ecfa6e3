import Constants from "expo-constants";
import type { ReactNode } from "react";

import { EmptyState } from "@/shared/ui/empty-state";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";
import { TmdbNotice } from "@/shared/ui/tmdb-notice";

import { t } from "./translator";

export function AboutScreen(): ReactNode {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={t("about")}>
      <ScrollContent>
        <EmptyState illustration="projector" message={t("tagline")} title={t("app_name")} />
        <Section title={t("scores")}>
          <Text>{t("scores_message")}</Text>
        </Section>
        <Section title={t("typefaces")}>
          <Text>{t("typefaces_message")}</Text>
        </Section>
        <Section title={t("film_data")}>
          <TmdbNotice />
          <Text color="textSecondary" variant="caption">
            {t("imdb_credit")}
          </Text>
        </Section>
        {version ? (
          <Text color="textSecondary" variant="caption">
            {t("version", { version })}
          </Text>
        ) : null}
      </ScrollContent>
    </Screen>
  );
}
