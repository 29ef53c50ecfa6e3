import {
  MAX_IMAGE_MEGAPIXELS,
  PROFILE_IMAGE_SIZES,
  type ProfileImageKind,
} from "@draftinee/domain/images";
import sharp from "sharp";

import { BadRequestError, PayloadTooLargeError } from "#shared/http/errors";

const ACCEPTED_FORMATS = new Set(["jpeg", "png", "webp"]);

function refuseFile(): never {
  throw new BadRequestError("That file isn't a picture we can read. Use a JPEG, PNG or WebP.");
}

/** Returns an upright JPEG of the size for `kind`. sharp writes no EXIF or other metadata. */
export async function convertProfileImage(file: File, kind: ProfileImageKind): Promise<Buffer> {
  if (file.size === 0) refuseFile();
  // The pixel limit is checked below, so that it has a message of its own.
  const image = sharp(await file.bytes(), { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseFile);
  if (!ACCEPTED_FORMATS.has(format)) refuseFile();
  if (width * height > MAX_IMAGE_MEGAPIXELS * 1_000_000) {
    throw new PayloadTooLargeError(`Choose a picture under ${MAX_IMAGE_MEGAPIXELS} megapixels`);
  }
  return image.autoOrient().resize(PROFILE_IMAGE_SIZES[kind]).jpeg().toBuffer().catch(refuseFile);
}
