import { buildAppUrl } from "@draftinee/domain/links";

import type { WidgetContent } from "@/shared/services/widget-snapshot";

export const MAX_ROW_COUNT = 3;

type Texts = Pick<WidgetContent, "label" | "headline" | "figure" | "caption">;

/** Builds a widget that shows `texts` and opens the route `path`. */
export function buildTextContent(path: string, texts: Texts): WidgetContent {
  const { label, headline, figure, caption } = texts;
  return {
    ...texts,
    captionColor: "textSecondary",
    accessibilityLabel: [label, headline, figure, caption].filter(Boolean).join(", "),
    url: buildAppUrl(path),
    rows: [],
  };
}
