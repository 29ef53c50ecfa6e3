import type { LegalPagePath } from "@draftinee/domain/legal-pages";
import type { ReactNode } from "react";

import { useServices } from "@/shared/runtime/runtime";
import type { IconName } from "@/shared/ui/icon-symbols";
import { LinkRow } from "@/shared/ui/link-row";

type Props = { title: string; icon: IconName; path: LegalPagePath | `${LegalPagePath}#contact` };

export function LegalPageRow({ path, ...props }: Props): ReactNode {
  const { apiUrl, openWebPage } = useServices();
  return <LinkRow {...props} onPress={() => openWebPage(apiUrl + path)} />;
}
