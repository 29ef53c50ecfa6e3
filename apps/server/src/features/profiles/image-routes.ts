import { idParamsSchema } from "@draftinee/contract/common";
import { imageKindParamsSchema, imageUploadSchema } from "@draftinee/contract/profiles";
import { currentUserSchema } from "@draftinee/contract/users";
import { MAX_IMAGE_MEGABYTES } from "@draftinee/domain/images";
import { Hono } from "hono";

import type { ServerContext } from "#shared/context";
import { NotFoundError } from "#shared/http/errors";
import { defineRoute, type Route } from "#shared/http/route";
import { parseInput } from "#shared/http/validation";

import { findImage } from "./image-queries";
import { setProfileImage } from "./image-service";

export const imageRoutes: Route[] = [
  defineRoute({
    operationId: "uploadProfileImage",
    method: "put",
    path: "/me/images/:kind",
    cacheTags: ["users"],
    rateLimit: { name: "image-upload", maxCount: 30, windowSec: 900 },
    params: imageKindParamsSchema,
    body: imageUploadSchema,
    bodyFormat: "multipart",
    bodyLimit: {
      maxBytes: MAX_IMAGE_MEGABYTES * 1024 * 1024,
      message: `Choose a picture under ${MAX_IMAGE_MEGABYTES} MB`,
    },
    response: currentUserSchema,
    handle: ({ database }, { userId, params, body }) =>
      setProfileImage(database, userId, params.kind, body.file),
  }),
  defineRoute({
    operationId: "removeProfileImage",
    method: "delete",
    path: "/me/images/:kind",
    cacheTags: ["users"],
    params: imageKindParamsSchema,
    response: currentUserSchema,
    handle: ({ database }, { userId, params }) =>
      setProfileImage(database, userId, params.kind, null),
  }),
];

/** Serves images without a session: an id is unguessable, and its content never changes. */
export function createImagePages({ database }: ServerContext): Hono {
  return new Hono().get("/images/:id", async (http) => {
    const image = await findImage(database, parseInput(idParamsSchema, http.req.param()).id);
    if (!image) throw new NotFoundError("Picture not found");
    return http.body(image.jpeg, 200, {
      "content-type": "image/jpeg",
      "cache-control": "public, max-age=31536000, immutable",
    });
  });
}
