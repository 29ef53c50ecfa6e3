import type { ReactNode } from "react";

import { ACTIVITY_VIEWS } from "./activity-views";
import { MemberViewsScreen } from "./member-views-screen";

export function MemberActivityScreen(): ReactNode {
  return <MemberViewsScreen views={ACTIVITY_VIEWS} />;
}
