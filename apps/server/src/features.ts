import { authFeature } from "#features/auth/auth-feature";
import { draftFeature } from "#features/draft/draft-feature";
import { leaguesFeature } from "#features/leagues/leagues-feature";
import { movieDetailFeature } from "#features/movie-detail/movie-detail-feature";
import { moviesFeature } from "#features/movies/movies-feature";
import { usersFeature } from "#features/users/users-feature";
import type { Feature } from "#shared/feature";
import { infrastructureFeature } from "#shared/infrastructure-feature";

export const features: Feature[] = [
  infrastructureFeature,
  usersFeature,
  moviesFeature,
  authFeature,
  leaguesFeature,
  draftFeature,
  movieDetailFeature,
];
