import { router, useLocalSearchParams } from "expo-router";
import type { ComponentType, ReactNode } from "react";

import { useGetProfileQuery } from "@/shared/api/generated-api";
import { Screen } from "@/shared/ui/screen";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

export type MemberView = { value: string; label: string; List: ComponentType<{ userId: string }> };

/** Shows one of a member's lists, selected by the route's `id` and `view` parameters. */
export function MemberViewsScreen({ views }: { views: [MemberView, ...MemberView[]] }): ReactNode {
  const { id, view } = useLocalSearchParams<{ id: string; view?: string }>();
  const { data: profile } = useGetProfileQuery({ id }, { refetchOnMountOrArgChange: false });
  const { value, List } = views.find((candidate) => candidate.value === view) ?? views[0];
  return (
    <Screen title={profile?.displayName}>
      <Toolbar>
        <SegmentedControl
          onChange={(selectedView) => router.setParams({ view: selectedView })}
          segments={views}
          value={value}
        />
      </Toolbar>
      <List userId={id} />
    </Screen>
  );
}
