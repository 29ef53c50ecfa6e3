import { randomUUID } from "node:crypto";

import sharp from "sharp";
import { describe, expect, test } from "vitest";

import { createImage, uploadImage } from "#test/factories/images";
import { postEntry } from "#test/factories/journal";
import { createActiveLeague } from "#test/factories/leagues";
import { createMovie, createMovies } from "#test/factories/movies";
import { createUser, createUsers } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

async function getOwnProfile(user) {
  return (await user.get(`/users/${user.id}`)).body;
}

describe("profile", () => {
  test("acceptance 1: logging a movie raises the films count to 1", async () => {
    const user = await createUser(server);
    const movie = await createMovie(server, { runtimeMin: 120 });
    const today = new Date().toISOString().slice(0, 10);

    await postEntry(user, movie, { watchedOn: today, rating: 4.5 });

    expect((await getOwnProfile(user)).stats).toEqual({
      filmCount: 1,
      hours: 2,
      averageRating: 4.5,
    });
  });

  test("lists the four latest viewings by watch date", async () => {
    const user = await createUser(server);
    const movie = await createMovie(server);
    for (const day of [3, 5, 1, 4, 2]) {
      await postEntry(user, movie, { watchedOn: `2024-05-0${day}`, rating: day });
    }

    const { recentViewings } = await getOwnProfile(user);

    expect(recentViewings.map((viewing) => viewing.rating)).toEqual([5, 4, 3, 2]);
  });

  test("omits the email address", async () => {
    const [viewer, owner] = await createUsers(server, 2);

    const { body } = await viewer.get(`/users/${owner.id}`);

    expect(body.handle).toBe(owner.handle);
    expect(JSON.stringify(body)).not.toContain(owner.email);
  });

  test("keeps the fields that an edit omits", async () => {
    const user = await createUser(server, { bio: "Third row.", logline: "One projectionist." });

    await user.patch("/me", { bio: "" });

    expect(await getOwnProfile(user)).toMatchObject({ bio: "", logline: "One projectionist." });
  });

  test.each([
    ["bio", 300, 200],
    ["bio", 301, 400],
    ["logline", 100, 200],
    ["logline", 101, 400],
  ])("answers a %s of %i characters with status %i", async (field, length, expectedStatus) => {
    const user = await createUser(server);

    expect((await user.patch("/me", { [field]: "a".repeat(length) })).status).toBe(expectedStatus);
  });

  test("earns an achievement for a finished draft", async () => {
    const { commissioner } = await createActiveLeague(server);

    const { achievements } = await getOwnProfile(commissioner);

    expect(achievements).toContainEqual({ kind: "first_draft", progress: 1, target: 1 });
  });
});

describe("Top 4", () => {
  test("keeps the chosen order", async () => {
    const user = await createUser(server);
    const [alien, heat, jaws] = await createMovies(server, [
      { title: "Alien" },
      { title: "Heat" },
      { title: "Jaws" },
    ]);

    await user.patch("/me", { top4: [heat.id, jaws.id, alien.id] });

    const { topMovies } = await getOwnProfile(user);
    expect(topMovies.map((movie) => movie.title)).toEqual(["Heat", "Jaws", "Alien"]);
  });

  const unknownId = randomUUID();
  test.each([
    ["Choose up to 4 films", Array.from({ length: 5 }, () => randomUUID())],
    ["Choose each film only once", [unknownId, unknownId]],
    ["One of those films isn't in the catalog", [unknownId]],
  ])("refuses with: %s", async (expectedError, top4) => {
    const user = await createUser(server);

    expect((await user.patch("/me", { top4 })).body).toEqual({ error: expectedError });
  });
});

describe("images", () => {
  async function uploadAndFetch(kind, image) {
    const { body } = await uploadImage(await createUser(server), kind, await image.toBuffer());
    return fetch(server.url + body[`${kind}Url`]);
  }

  test.each([
    ["photo", 400, 600],
    ["banner", 1280, 720],
  ])("stores a %s as a %i by %i JPEG", async (kind, width, height) => {
    const response = await uploadAndFetch(kind, createImage(2000, 1000).png());

    expect(await sharp(await response.bytes()).metadata()).toMatchObject({
      format: "jpeg",
      width,
      height,
    });
  });

  test("strips EXIF data", async () => {
    const image = createImage()
      .withExif({ IFD3: { GPSLatitude: "51/1 30/1 3230/100" } })
      .jpeg();

    const response = await uploadAndFetch("photo", image);

    expect(await sharp(await response.bytes()).metadata()).not.toHaveProperty("exif");
  });

  test("serves an image with immutable caching", async () => {
    const response = await uploadAndFetch("photo", createImage().jpeg());

    expect(response.headers.get("cache-control")).toBe("public, max-age=31536000, immutable");
  });

  test("deletes the image that an upload replaces", async () => {
    const user = await createUser(server);
    const jpeg = await createImage().jpeg().toBuffer();
    const { body: firstUpload } = await uploadImage(user, "photo", jpeg);

    await uploadImage(user, "photo", jpeg);

    expect((await fetch(server.url + firstUpload.photoUrl)).status).toBe(404);
  });

  test("removes an image", async () => {
    const user = await createUser(server);
    await uploadImage(user, "banner", await createImage().jpeg().toBuffer());

    await user.delete("/me/images/banner");

    expect((await getOwnProfile(user)).bannerUrl).toBeNull();
  });

  test.each([
    ["text", async () => "not an image"],
    ["an empty file", async () => ""],
    ["an SVG", async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    [
      "a truncated JPEG",
      async () => (await createImage(900, 900).jpeg().toBuffer()).subarray(0, 900),
    ],
  ])("refuses %s", async (_name, createBytes) => {
    expect(await uploadImage(await createUser(server), "photo", await createBytes())).toEqual({
      status: 400,
      body: { error: "That file isn't a picture we can read. Use a JPEG, PNG or WebP." },
    });
  });

  test("refuses a file over 8 MB", async () => {
    const bytes = Buffer.alloc(8 * 1024 * 1024 + 1);

    expect(await uploadImage(await createUser(server), "photo", bytes)).toEqual({
      status: 413,
      body: { error: "Choose a picture under 8 MB" },
    });
  });

  test("refuses a small file with too many pixels", async () => {
    const jpeg = await createImage(8000, 6500).jpeg().toBuffer();

    const { body } = await uploadImage(await createUser(server), "photo", jpeg);

    expect(body).toEqual({ error: "Choose a picture under 50 megapixels" });
  });
});
