export const PROFILE_IMAGE_KINDS = ["photo", "banner"] as const;
export type ProfileImageKind = (typeof PROFILE_IMAGE_KINDS)[number];

/** The stored size of each image, in pixels. */
export const PROFILE_IMAGE_SIZES: Record<ProfileImageKind, { width: number; height: number }> = {
  photo: { width: 400, height: 600 },
  banner: { width: 1280, height: 720 },
};

export const MAX_IMAGE_MEGABYTES = 8;
export const MAX_IMAGE_MEGAPIXELS = 50;
