import { buffer } from "node:stream/consumers";
import { setTimeout } from "node:timers/promises";

import { fromBufferPromise } from "yauzl";
import { ZipFile } from "yazl";

const POLL_INTERVAL_MS = 25;

export const DIARY_HEADER = "Date,Name,Year,Letterboxd URI,Rating,Rewatch,Tags,Watched Date";
export const REVIEWS_HEADER =
  "Date,Name,Year,Letterboxd URI,Rating,Rewatch,Review,Tags,Watched Date";
export const RATINGS_HEADER = "Date,Name,Year,Letterboxd URI,Rating";
export const FILMS_HEADER = "Date,Name,Year,Letterboxd URI";
export const PROFILE_HEADER = "Date Joined,Username,Email Address,Bio,Favorite Films";
export const IMDB_RATINGS_HEADER = "Const,Your Rating,Date Rated,Title,Title Type,Year";

export function buildListLines(title, ...itemLines) {
  return [
    "Letterboxd list export v7",
    "Date,Name,Tags,URL,Description",
    `2026-02-14,${title},,https://boxd.it/list-${title},`,
    "",
    "Position,Name,Year,URL,Description",
    ...itemLines,
  ];
}

/** `content` is bytes, text or an array of lines. */
export function encodeContent(content) {
  return Buffer.from(Array.isArray(content) ? content.join("\r\n") : content);
}

export function buildZip(contentsByPath) {
  const archive = new ZipFile();
  for (const [path, content] of Object.entries(contentsByPath)) {
    archive.addBuffer(encodeContent(content), path);
  }
  archive.end();
  return buffer(archive.outputStream);
}

export async function readZip(bytes) {
  const archive = await fromBufferPromise(bytes);
  const textsByPath = {};
  for await (const entry of archive.eachEntry()) {
    textsByPath[entry.fileName] = String(await buffer(await archive.openReadStreamPromise(entry)));
  }
  return textsByPath;
}

export function buildUpload(fileName, content, id?) {
  const body = new FormData();
  if (id) body.append("id", id);
  body.append("file", new Blob([encodeContent(content)]), fileName);
  return body;
}

export async function waitForImport(user, importId) {
  for (;;) {
    const { body } = await user.get(`/imports/${importId}`);
    if (body.state !== "running") return body;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/** Uploads a file and returns the summary of its finished import. */
export async function importFile(user, fileName, content) {
  const { status, body } = await user.post("/imports", buildUpload(fileName, content));
  if (status !== 200) throw new Error(`POST /imports returned ${status}: ${body.error}`);
  return waitForImport(user, body.id);
}

export async function importZip(user, contentsByPath) {
  return importFile(user, "letterboxd.zip", await buildZip(contentsByPath));
}

export async function listUnmatchedFilms(user, summary) {
  return (await user.get(`/imports/${summary.id}/unmatched-films`)).body.items;
}

export async function listImportRows(user, summary, filter) {
  return (await user.get(`/imports/${summary.id}/rows?filter=${filter}`)).body.items;
}

/** Chooses `movie` for the import's first unmatched film. */
export async function matchFirstFilm(user, summary, movie) {
  const [{ filmKey }] = await listUnmatchedFilms(user, summary);
  return user.put(`/imports/${summary.id}/matches/${filmKey}`, { movieId: movie.id });
}

export async function downloadExport(server, user) {
  const headers = { authorization: `Bearer ${user.token}` };
  const response = await fetch(`${server.url}/me/export`, { headers });
  if (!response.ok) throw new Error(`GET /me/export returned ${response.status}`);
  return Buffer.from(await response.arrayBuffer());
}

export async function getRating(server, user, movie) {
  const { rows } = await server.database.query(
    "select rating from ratings where user_id = $1 and movie_id = $2",
    [user.id, movie.id],
  );
  return rows[0]?.rating;
}
