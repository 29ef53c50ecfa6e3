import type { ProfileImageKind } from "@draftinee/domain/images";

import type { Queryable, Transaction } from "#shared/database/connection";
import { executeStatement, queryOptionalRow } from "#shared/database/query";

const USER_COLUMNS_BY_KIND = { photo: "photo_image_id", banner: "banner_image_id" };

/** Stores the image and points the user's row at it. */
export async function insertImage(
  transaction: Transaction,
  userId: string,
  kind: ProfileImageKind,
  jpeg: Buffer,
): Promise<void> {
  await executeStatement(
    transaction,
    `with image as (insert into images (user_id, kind, jpeg) values ($1, $2, $3) returning id)
     update users set ${USER_COLUMNS_BY_KIND[kind]} = image.id from image where users.id = $1`,
    [userId, kind, jpeg],
  );
}

export function findImage(
  database: Queryable,
  imageId: string,
): Promise<{ jpeg: Buffer<ArrayBuffer> } | undefined> {
  return queryOptionalRow(database, "select jpeg from images where id = $1", [imageId]);
}

export async function deleteImage(
  transaction: Transaction,
  userId: string,
  kind: ProfileImageKind,
): Promise<void> {
  await executeStatement(transaction, "delete from images where user_id = $1 and kind = $2", [
    userId,
    kind,
  ]);
}

export async function deleteImagesOfUser(transaction: Transaction, userId: string): Promise<void> {
  await executeStatement(transaction, "delete from images where user_id = $1", [userId]);
}
