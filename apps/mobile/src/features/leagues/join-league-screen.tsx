import { router } from "expo-router";
import type { ReactNode } from "react";

import { useJoinLeagueMutation } from "@/shared/api/generated-api";
import { InviteCodeForm } from "@/shared/forms/invite-code-form";

import { t } from "./translator";

export function JoinLeagueScreen(): ReactNode {
  const [joinLeague] = useJoinLeagueMutation();
  return (
    <InviteCodeForm
      hint={t("invite_code_hint")}
      label={t("invite_code")}
      onSubmit={async (body) => {
        const league = await joinLeague({ body }).unwrap();
        router.replace(`/leagues/${league.id}`);
      }}
      submitLabel={t("join")}
      title={t("join_title")}
    />
  );
}
