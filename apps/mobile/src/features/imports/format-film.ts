import { t } from "./translator";

/** "Heat (1995)" */
export function formatFilm({ title, year }: { title: string; year: number | null }): string {
  return year ? t("title_with_year", { title, year }) : title;
}
