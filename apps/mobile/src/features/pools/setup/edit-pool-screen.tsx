import { poolSetupSchema } from "@draftinee/contract/pool-setup";
import type { ReactNode } from "react";

import { useGetPoolQuery, useUpdatePoolMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { QueryStatusScreen } from "@/shared/ui/query-status-screen";

import { t } from "../translator";
import { PoolSetupForm } from "./pool-setup-form";

export function EditPoolScreen(): ReactNode {
  const id = useRouteId();
  const poolQuery = useGetPoolQuery({ id });
  const [updatePool] = useUpdatePoolMutation();

  if (!poolQuery.data) return <QueryStatusScreen query={poolQuery} title={t("edit")} />;
  return (
    <PoolSetupForm
      initialSetup={poolSetupSchema.parse(poolQuery.data)}
      onSaved={navigateBack}
      saveSetup={(body) => updatePool({ id, body }).unwrap()}
      submitLabel={t("save")}
      title={t("edit")}
    />
  );
}
