import type { ColorName } from "@draftinee/design-tokens";

/** The names in `config/widgets.mts`. */
export const WIDGET_NAMES = ["LeagueWidget", "DiaryWidget"] as const;
export type WidgetName = (typeof WIDGET_NAMES)[number];

export type WidgetRow = {
  /** A rank or an initial, drawn on `gradient`. */
  marker: string;
  gradient: readonly [string, string];
  title: string;
  titleColor: ColorName;
  subtitle: string;
  accessibilityLabel: string;
  url: string;
};

/**
 * What a widget shows, with all text formatted. Omit an absent field: iOS stores the content as a
 * property list, which has no null.
 */
export type WidgetContent = {
  label: string;
  headline: string;
  figure?: string;
  caption: string;
  captionColor: ColorName;
  accessibilityLabel: string;
  url: string;
  addButton?: { accessibilityLabel: string; url: string };
  /** Only the medium size shows them. */
  rows: WidgetRow[];
};

/** A widget without an entry keeps what it shows. */
export type WidgetSnapshot = Partial<Record<WidgetName, WidgetContent>>;
