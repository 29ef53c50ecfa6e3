import type { CeremonyTemplate, PoolSetup } from "@draftinee/contract/pool-setup";
import { nextSunday } from "date-fns/nextSunday";
import { setHours } from "date-fns/setHours";
import { startOfToday } from "date-fns/startOfToday";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCreatePoolMutation, useListCeremonyTemplatesQuery } from "@/shared/api/generated-api";
import { useClientId } from "@/shared/hooks/use-client-id";
import { QueryStatusScreen } from "@/shared/ui/query-status-screen";

import { t } from "../translator";
import { PoolSetupForm } from "./pool-setup-form";
import { applyTemplate } from "./template-field";

const TEMPLATE_COUNT = 5;
const DEFAULT_LOCK_HOUR = 19;

function buildDefaultSetup(template: CeremonyTemplate | undefined): PoolSetup {
  const lockAt = setHours(nextSunday(startOfToday()), DEFAULT_LOCK_HOUR).toISOString();
  return applyTemplate({ name: t("default_name"), lockAt }, template);
}

export function CreatePoolScreen(): ReactNode {
  const poolId = useClientId();
  const templatesQuery = useListCeremonyTemplatesQuery({ limit: TEMPLATE_COUNT });
  const [createPool] = useCreatePoolMutation();
  const templates = templatesQuery.data?.items;

  if (!templates) return <QueryStatusScreen query={templatesQuery} title={t("create")} />;
  return (
    <PoolSetupForm
      initialSetup={buildDefaultSetup(templates[0])}
      onSaved={() => router.replace(`/pools/${poolId}`)}
      saveSetup={(setup) => createPool({ body: { ...setup, id: poolId } }).unwrap()}
      submitLabel={t("create")}
      templates={templates}
      title={t("create")}
    />
  );
}
