import type { ReactNode } from "react";

import { useRouteId } from "@/shared/hooks/use-route-id";
import { Screen } from "@/shared/ui/screen";

import { PostThoughtFooter } from "./post-thought-footer";
import { SubjectThoughts } from "./subject-thoughts";
import { t } from "./translator";

export function MovieThoughtsScreen(): ReactNode {
  const movieId = useRouteId();
  return (
    <Screen title={t("title")}>
      <SubjectThoughts subjectId={movieId} subjectType="movie" />
      <PostThoughtFooter subjectId={movieId} subjectType="movie" />
    </Screen>
  );
}
