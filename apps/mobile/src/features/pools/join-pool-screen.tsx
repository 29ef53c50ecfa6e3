import { router } from "expo-router";
import type { ReactNode } from "react";

import { useJoinPoolMutation } from "@/shared/api/generated-api";
import { InviteCodeForm } from "@/shared/forms/invite-code-form";

import { t } from "./translator";

export function JoinPoolScreen(): ReactNode {
  const [joinPool] = useJoinPoolMutation();
  return (
    <InviteCodeForm
      hint={t("invite_code_hint")}
      label={t("invite_code")}
      onSubmit={async (body) => {
        const pool = await joinPool({ body }).unwrap();
        router.replace(`/pools/${pool.id}`);
      }}
      submitLabel={t("join")}
      title={t("join_title")}
    />
  );
}
