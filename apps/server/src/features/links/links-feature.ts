import { Hono } from "hono";

import type { Feature } from "#shared/feature";

import { createAssociationFiles } from "./association-files";
import { createLinkPages } from "./link-pages";

export const linksFeature: Feature = {
  createPages: (context) =>
    new Hono()
      .route("/.well-known", createAssociationFiles(context.config))
      .route("/s", createLinkPages(context)),
};
