/** TMDB's terms prescribe this wording, so it is not in a translation catalog. */
export const TMDB_NOTICE =
  "This application uses TMDB and the TMDB APIs but is not endorsed, certified, or otherwise approved by TMDB.";
