import { MAX_LIST_DESCRIPTION_LENGTH, MAX_LIST_TITLE_LENGTH } from "@draftinee/domain/lists";
import { z } from "zod";

import { createPageSchema, createTextSchema, idSchema, timestampSchema } from "./common";
import { movieSummarySchema } from "./movies";
import { editedAtSchema, editTimeSchema } from "./sync";
import { userSummarySchema } from "./users";

const MAX_MOVE_COUNT = 1000;
const MAX_SORT_KEY_MAGNITUDE = 1e14;

export const listSettingsSchema = z.object({
  title: createTextSchema(MAX_LIST_TITLE_LENGTH, "Give your list a title"),
  description: z
    .string()
    .trim()
    .max(MAX_LIST_DESCRIPTION_LENGTH, `Use ${MAX_LIST_DESCRIPTION_LENGTH} characters or fewer`)
    .default(""),
  ranked: z.boolean().default(false),
  collaborative: z.boolean().default(false),
  visibility: z.enum(["private", "public", "link"]).default("private"),
});
export type ListSettings = z.infer<typeof listSettingsSchema>;

export const listEditSchema = listSettingsSchema.extend({
  id: idSchema.optional(),
  editedAt: editedAtSchema,
});
export type ListEdit = z.infer<typeof listEditSchema>;

export const shareSlugSchema = z.string().regex(/^[0-9a-f]{32}$/);

/** A share slug in place of the id also grants access to a `link` list. */
export const listReferenceSchema = z.object({
  id: z.union([idSchema, shareSlugSchema], "List not found"),
});
export const listItemParamsSchema = z.object({ id: idSchema, movieId: idSchema });
export const collaboratorParamsSchema = z.object({ id: idSchema, userId: idSchema });

const moveSchema = z.object({
  movieId: idSchema,
  sortKey: z.number().min(-MAX_SORT_KEY_MAGNITUDE).max(MAX_SORT_KEY_MAGNITUDE),
});
export const listReorderSchema = editTimeSchema.extend({
  moves: z.array(moveSchema).min(1).max(MAX_MOVE_COUNT),
});

const listSummarySchema = z
  .object({
    id: idSchema,
    ownerId: idSchema,
    owner: userSummarySchema,
    title: z.string(),
    description: z.string(),
    ranked: z.boolean(),
    collaborative: z.boolean(),
    visibility: listSettingsSchema.shape.visibility.unwrap(),
    shareSlug: z.string(),
    itemCount: z.int(),
    /** The first few movies. */
    previewMovies: z.array(movieSummarySchema.pick({ id: true, title: true, posterUrl: true })),
    createdAt: timestampSchema,
  })
  .meta({ id: "ListSummary" });
export type ListSummary = z.infer<typeof listSummarySchema>;

export const listSummaryPageSchema = createPageSchema(listSummarySchema);

/** Null answers an edit of a deleted list. */
export const savedListSchema = z.union([listSummarySchema, z.null()]);

const listItemSchema = z
  .object({
    movieId: idSchema,
    movie: movieSummarySchema,
    /** 1-based. */
    position: z.int(),
    sortKey: z.number(),
    /** Both are null when the viewer and that user have a block between them. */
    addedBy: idSchema.nullable(),
    addedByName: z.string().nullable(),
    /** Whether the viewer has logged, rated or marked the movie. */
    isWatched: z.boolean(),
  })
  .meta({ id: "ListItem" });
export type ListItem = z.infer<typeof listItemSchema>;

/** A list with one page of its items. */
export const listSchema = z
  .object({
    ...listSummarySchema.shape,
    ...createPageSchema(listItemSchema).shape,
    /** The key of the next page's first item, which bounds a move to the end of this page. */
    nextSortKey: z.number().nullable(),
    /** The items on all pages that the viewer has watched. */
    watchedCount: z.int(),
    /** Whether the viewer can add and reorder items. */
    canEdit: z.boolean(),
    /** Empty unless `canEdit`, so that an invite does not put a member's name on a public list. */
    collaborators: z.array(userSummarySchema),
  })
  .meta({ id: "List" });
export type List = z.infer<typeof listSchema>;

/** The lists that the user can edit and that contain one movie. */
export const movieMembershipsSchema = z.object({
  memberships: z.array(z.object({ listId: idSchema, canRemove: z.boolean() })),
});
export type MovieMemberships = z.infer<typeof movieMembershipsSchema>;
