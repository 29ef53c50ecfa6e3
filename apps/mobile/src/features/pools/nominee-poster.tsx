import type { Pool, PoolNominee } from "@draftinee/contract/pools";
import type { ReactNode } from "react";

import { MoviePoster } from "@/features/movies/movie-poster";

import { formatNominee } from "./format-pool";
import { findMovie } from "./pool-selectors";

type Props = { pool: Pool; nominee: PoolNominee; width?: number };

/** A nominee that is linked to no film gets a poster drawn from its own name. */
export function NomineePoster({ pool, nominee, width }: Props): ReactNode {
  const fallback = { id: nominee.id, title: formatNominee(nominee), posterUrl: null };
  return <MoviePoster movie={findMovie(pool, nominee) ?? fallback} width={width} />;
}
