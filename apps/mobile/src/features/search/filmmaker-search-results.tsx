import type { FilmmakerResult } from "@draftinee/contract/filmmakers";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Avatar } from "@/features/users/avatar";
import { useSearchFilmmakersPagesInfiniteQuery } from "@/shared/api/generated-api";
import { joinDetails } from "@/shared/i18n/format";
import { EmptyState } from "@/shared/ui/empty-state";
import { ListRow } from "@/shared/ui/list-row";
import { PagedList } from "@/shared/ui/paged-list";

import { t } from "./translator";

function FilmmakerRow({ filmmaker }: { filmmaker: FilmmakerResult }): ReactNode {
  const { id, name, role, photoUrl, knownFor } = filmmaker;
  return (
    <ListRow
      leading={<Avatar user={{ id, displayName: name, photoUrl }} />}
      onPress={() => router.navigate(`/filmmakers/${id}`)}
      subtitle={joinDetails(t(role), knownFor.join(", "))}
      title={name}
    />
  );
}

/** An empty `query` lists popular directors. */
export function FilmmakerSearchResults({ query }: { query: string }): ReactNode {
  const filmmakersQuery = useSearchFilmmakersPagesInfiniteQuery({ query });
  return (
    <PagedList
      // The key resets the scroll position.
      key={query}
      keyExtractor={(filmmaker) => filmmaker.id}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          message={t("no_filmmaker_message")}
          title={t("no_filmmaker_title")}
        />
      }
      query={filmmakersQuery}
      renderItem={({ item }) => <FilmmakerRow filmmaker={item} />}
    />
  );
}
