import { poolSetupSchema } from "@draftinee/contract/pool-setup";
import type { ReactNode } from "react";

import { useGetPoolQuery, useUpdatePoolMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { t } from "../translator";
import { PoolSetupForm } from "./pool-setup-form";

export function EditPoolScreen(): ReactNode {
  const id = useRouteId();
  const poolQuery = useGetPoolQuery({ id });
  const [updatePool] = useUpdatePoolMutation();

  if (!poolQuery.data) {
    return (
      <Screen title={t("edit")}>
        <QueryView query={poolQuery} />
      </Screen>
    );
  }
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
