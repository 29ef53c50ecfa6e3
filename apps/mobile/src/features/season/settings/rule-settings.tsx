import type { League } from "@draftinee/contract/leagues";
import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { api, useUpdateLeagueMutation } from "@/shared/api/generated-api";
import { undoOnFailure } from "@/shared/api/undo-on-failure";
import { formatDate, joinDetails } from "@/shared/i18n/format";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { FieldRow } from "@/shared/ui/field-row";
import { LinkRow } from "@/shared/ui/link-row";
import { ListRow } from "@/shared/ui/list-row";
import { Section } from "@/shared/ui/section";
import { SwitchField } from "@/shared/ui/switch";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

type Props = { league: League; isCommissioner: boolean };

function EvenTradesSwitch({ league }: { league: League }): ReactNode {
  const { id } = league;
  const dispatch = useAppDispatch();
  const [updateLeague] = useUpdateLeagueMutation();

  function saveSetting(evenTradesOnly: boolean): void {
    const patch = dispatch(
      api.util.updateQueryData("getLeagueHome", { id }, (home) => {
        home.league.evenTradesOnly = evenTradesOnly;
      }),
    );
    undoOnFailure(patch, updateLeague({ id, body: { evenTradesOnly } }));
  }
  return (
    <SwitchField
      hint={t("even_trades_hint")}
      label={t("even_trades")}
      onChange={saveSetting}
      value={league.evenTradesOnly}
    />
  );
}

function SetupRow({ league, isCommissioner }: Props): ReactNode {
  const isFinal = league.state !== "setup";
  const summary = t("setup_summary", {
    rounds: league.rounds,
    windowStart: formatDate(league.windowStart),
    windowEnd: formatDate(league.windowEnd),
  });
  if (isFinal || !isCommissioner) {
    return (
      <ListRow subtitle={joinDetails(summary, isFinal && t("setup_final"))} title={t("setup")} />
    );
  }
  return (
    <LinkRow
      onPress={() => router.navigate(`/leagues/${league.id}/setup`)}
      subtitle={summary}
      title={t("edit_setup")}
    />
  );
}

export function RuleSettings({ league, isCommissioner }: Props): ReactNode {
  return (
    <Section gap={space[3]} title={t("rules")}>
      <SetupRow isCommissioner={isCommissioner} league={league} />
      {isCommissioner && league.state !== "complete" ? (
        <EvenTradesSwitch league={league} />
      ) : (
        <FieldRow hint={t("even_trades_hint")} label={t("even_trades")}>
          <Text color="textSecondary">{t(league.evenTradesOnly ? "on" : "off")}</Text>
        </FieldRow>
      )}
    </Section>
  );
}
