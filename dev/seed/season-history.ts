import { computeAggregate, sumPoints, type SourceScores } from "@draftinee/domain/scores";
import type { Database } from "@draftinee/server/shared/database/connection";

const SEASON_LENGTH_DAYS = 84;
const SAMPLE_INTERVAL_DAYS = 12;
const NO_SCORES: SourceScores = { lb: null, imdb: null, tmdb: null };
const LETTERBOXD_CHANGES = [0.1, -0.1, 0.2, 0.05, -0.05, 0.1, -0.2];

type RosteredMovie = SourceScores & { id: string; draftSlot: number; lb: number };
type ScoreChange = {
  movieId: string;
  draftSlot: number;
  ageDays: number;
  scores: SourceScores;
  previousScores: SourceScores;
  points: number;
  pointsChange: number;
};

function buildChange(
  movie: RosteredMovie,
  ageDays: number,
  previousScores: SourceScores,
  scores: SourceScores,
): ScoreChange {
  const points = computeAggregate(scores) ?? 0;
  const pointsChange = points - (computeAggregate(previousScores) ?? 0);
  return {
    movieId: movie.id,
    draftSlot: movie.draftSlot,
    ageDays,
    scores,
    previousScores,
    points,
    pointsChange,
  };
}

/** Invents a movie's first scores, and one recent change that ends at its catalog scores. */
function listChanges(movie: RosteredMovie, index: number): ScoreChange[] {
  const scores = { lb: movie.lb, imdb: movie.imdb, tmdb: movie.tmdb };
  const change = LETTERBOXD_CHANGES[index % LETTERBOXD_CHANGES.length] ?? 0;
  const firstScores = { ...scores, lb: Number((movie.lb - change).toFixed(2)) };
  return [
    buildChange(movie, SEASON_LENGTH_DAYS - 2.5 * (index + 1), NO_SCORES, firstScores),
    buildChange(movie, Math.floor(index / 6) + 0.1, firstScores, scores),
  ];
}

async function insertStandings(
  database: Database,
  leagueId: string,
  changes: ScoreChange[],
): Promise<void> {
  const draftSlots = [...new Set(changes.map((change) => change.draftSlot))].toSorted(
    (first, second) => first - second,
  );
  for (let ageDays = SEASON_LENGTH_DAYS; ageDays > 0; ageDays -= SAMPLE_INTERVAL_DAYS) {
    const earlierChanges = changes.filter((change) => change.ageDays >= ageDays);
    const points = draftSlots.map((draftSlot) =>
      sumPoints(
        earlierChanges
          .filter((change) => change.draftSlot === draftSlot)
          .map((change) => change.pointsChange),
      ),
    );
    await database.query(
      `insert into standings_history (league_id, recorded_on, points)
       values ($1, current_date - $2::integer, $3)`,
      [leagueId, ageDays, points],
    );
  }
}

/** Moves a finished draft into the past, and fills the time since with invented score changes. */
export async function backdateSeason(database: Database, leagueId: string): Promise<void> {
  await database.query(
    `with start as (select now() - make_interval(days => $2) as time),
       entries as (update roster_entries set added_at = time from start where league_id = $1),
       inbox as (
         update notifications set created_at = time, is_read = true from start
         where subject_id = $1::text)
     update leagues set draft_at = time from start where id = $1`,
    [leagueId, SEASON_LENGTH_DAYS],
  );
  const { rows: movies } = await database.query<RosteredMovie>(
    `select movies.id, draft_slot as "draftSlot", lb_score as lb, imdb_score as imdb, tmdb_score as tmdb
     from draft_picks join league_members using (league_id, user_id)
     join movies on movies.id = movie_id
     where league_id = $1 and lb_score is not null
     order by round, title`,
    [leagueId],
  );
  const changes = movies.flatMap(listChanges);
  await database.query(
    `insert into score_history (movie_id, recorded_at, scores, previous_scores, points, points_change)
     select "movieId", now() - "ageDays" * interval '1 day', scores, "previousScores", points, "pointsChange"
     from json_to_recordset($1) as input (
       "movieId" uuid, "ageDays" float8, scores jsonb, "previousScores" jsonb, points numeric,
       "pointsChange" numeric)`,
    [JSON.stringify(changes)],
  );
  await insertStandings(database, leagueId, changes);
}
