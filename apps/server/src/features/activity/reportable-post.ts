import type { Queryable } from "#shared/database/connection";
import type { ReportableContent } from "#shared/feature";

type FindPost = (
  database: Queryable,
  id: string,
  viewerId: string,
) => Promise<{ userId: string; body: string } | undefined>;

/** Makes a review, a reply or a Thought reportable by every member who can read it. */
export function createReportablePost(
  targetType: string,
  findPost: FindPost,
  remove: ReportableContent["remove"],
): ReportableContent {
  return {
    targetType,
    find: async (database, id, reporterId) => {
      const post = await findPost(database, id, reporterId);
      return post && { authorId: post.userId, text: post.body };
    },
    remove,
  };
}
