import type { MovieSummary } from "@draftinee/contract/movies";
import type { ReactNode } from "react";

import { Poster } from "@/shared/ui/poster";

type Props = {
  movie: Pick<MovieSummary, "id" | "title" | "posterUrl">;
  width?: number;
  children?: ReactNode;
};

/** The default width is that of a row's thumbnail. */
export function MoviePoster({ movie, width = 38, children }: Props): ReactNode {
  return (
    <Poster id={movie.id} imageUrl={movie.posterUrl} title={movie.title} width={width}>
      {children}
    </Poster>
  );
}
