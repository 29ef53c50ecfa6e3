import { expect, test } from "vitest";

import { createIdentityProviders, createMovieSources } from "./production-adapters";

test("creates no optional adapter without configuration", () => {
  expect({ ...createMovieSources({}), ...createIdentityProviders({}) }).toEqual({});
});

test("switches TMDB on without the other sources", () => {
  expect(createMovieSources({ TMDB_API_TOKEN: "token", IMDB_RATINGS_URL: "" })).toEqual({
    movieProvider: expect.any(Object),
  });
});

test("names the missing variable of a partly configured service", () => {
  expect(() => createMovieSources({ LETTERBOXD_CLIENT_ID: "id" })).toThrow(
    "LETTERBOXD_CLIENT_SECRET: is not set",
  );
});

test("names an Apple private key that cannot be read", () => {
  expect(() => createIdentityProviders({ APPLE_SIGN_IN_PRIVATE_KEY: "AuthKey.p8" })).toThrow(
    "APPLE_SIGN_IN_PRIVATE_KEY: must be the contents of a .p8 file",
  );
});
