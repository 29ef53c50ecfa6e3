import type { ReactNode } from "react";

import { useSavedMovie } from "@/features/movies/use-saved-movies";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { joinDetails } from "@/shared/i18n/format";
import { Screen } from "@/shared/ui/screen";

import { PostThoughtFooter } from "./post-thought-footer";
import { SubjectThoughts } from "./subject-thoughts";
import { t } from "./translator";

export function MovieThoughtsScreen(): ReactNode {
  const movieId = useRouteId();
  const movie = useSavedMovie(movieId);
  return (
    <Screen title={joinDetails(t("title"), movie?.title)}>
      <SubjectThoughts subjectId={movieId} subjectType="movie" />
      <PostThoughtFooter subjectId={movieId} subjectType="movie" />
    </Screen>
  );
}
