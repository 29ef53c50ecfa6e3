import sharp from "sharp";
import { expect, test } from "vitest";

import { createImage, uploadImage } from "#test/factories/images";
import { createUser } from "#test/factories/users";
import { setUpTestServer } from "#test/test-server";

const server = setUpTestServer();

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

  expect((await user.get(`/users/${user.id}`)).body.bannerUrl).toBeNull();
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
