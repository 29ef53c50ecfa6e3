import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { isRefusal } from "@/shared/api/api-error";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { t } from "../translator";
import { useList } from "../use-list";
import { ListItems } from "./list-items";
import { ListMenu } from "./list-menu";
import { ShareListButton } from "./share-list-button";

function ListDetail({ idOrSlug }: { idOrSlug: string }): ReactNode {
  const { listQuery, itemsQuery } = useList(idOrSlug);
  const headerActions = listQuery.data && !isRefusal(listQuery.error) && (
    <>
      <ShareListButton list={listQuery.data} />
      <ListMenu list={listQuery.data} />
    </>
  );
  return (
    <Screen headerActions={headerActions}>
      <QueryView query={listQuery}>
        {(list) => (
          <>
            <ListItems list={list} query={itemsQuery} />
            {list.canEdit && (
              <Footer>
                <Button
                  label={t("add_films")}
                  onPress={() => router.navigate(`/lists/${list.id}/add`)}
                />
              </Footer>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

export function ListScreen(): ReactNode {
  return <ListDetail idOrSlug={useRouteId()} />;
}

export function SharedListScreen(): ReactNode {
  const { slug } = useLocalSearchParams<{ slug: string }>();
  return <ListDetail idOrSlug={slug} />;
}
