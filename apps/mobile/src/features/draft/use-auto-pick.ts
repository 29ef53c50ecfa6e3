import type { Draft } from "@draftinee/contract/draft";

import { useSetAutoPickMutation } from "@/shared/api/generated-api";

import { useDraftSetting } from "./use-draft-setting";

export type AutoPickSetting = { value: boolean; onChange: (autoPick: boolean) => void };

export function useAutoPick(draft: Draft): AutoPickSetting {
  const [setAutoPick] = useSetAutoPickMutation();
  const [value, onChange] = useDraftSetting(draft, "autoPick", (autoPick) =>
    setAutoPick({ id: draft.league.id, body: { autoPick } }).unwrap(),
  );
  return { value, onChange };
}
