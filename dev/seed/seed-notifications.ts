import type { SeedContext } from "./seed-context";

/** The other steps create every notification at once. This makes the follows older and read. */
export async function seedNotifications({ context }: SeedContext): Promise<void> {
  await context.database.query(
    `update notifications set is_read = true, created_at = now() - follows.number * interval '9 hours'
     from (select id, row_number() over (partition by user_id order by created_at desc) as number
           from notifications where kind = 'follow') follows
     where notifications.id = follows.id`,
  );
}
