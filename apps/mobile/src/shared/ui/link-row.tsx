import type { ReactNode } from "react";

import { Icon } from "./icon";
import type { IconName } from "./icon-symbols";
import { ListRow, type ListRowProps } from "./list-row";

/** A row that opens another screen or a web page. */
export function LinkRow({ icon, ...props }: ListRowProps & { icon?: IconName }): ReactNode {
  return (
    <ListRow
      leading={icon && <Icon color={props.titleColor} name={icon} />}
      trailing={<Icon color="textSecondary" name="forward" size={18} />}
      {...props}
    />
  );
}
