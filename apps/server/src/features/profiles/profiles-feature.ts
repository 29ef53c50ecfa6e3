import type { Feature } from "#shared/feature";

import { followRoutes } from "./follow-routes";
import { deleteImagesOfUser } from "./image-queries";
import { createImagePages, imageRoutes } from "./image-routes";
import { findProfileText } from "./profile-queries";
import { profileRoutes } from "./profile-routes";
import { resetProfile } from "./profile-service";

export const profilesFeature: Feature = {
  routes: [...profileRoutes, ...followRoutes, ...imageRoutes],
  createPages: createImagePages,
  reportableContent: [{ targetType: "user", find: findProfileText, remove: resetProfile }],
  deleteUserData: deleteImagesOfUser,
};
