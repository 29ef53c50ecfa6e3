import type { LeagueMember, LeagueSummary } from "@draftinee/contract/leagues";
import { buildAppUrl } from "@draftinee/domain/links";
import { differenceInHours } from "date-fns/differenceInHours";

import { findDraftLeague, findStandingsLeague } from "@/features/shortcuts/find-league";
import { formatMonthDay, formatOrdinal, formatScore, formatTime } from "@/shared/i18n/format";
import type { WidgetContent, WidgetRow } from "@/shared/services/widget-snapshot";
import { getArtwork } from "@/shared/ui/artwork";

import { buildTextContent, MAX_ROW_COUNT } from "./text-content";
import { t } from "./translator";

const DRAFT_PRIORITY_HOURS = 48;

export type LeagueData = {
  /** Undefined when the user has no league. */
  league: LeagueSummary | undefined;
  /** In rank order. */
  members: LeagueMember[];
  userId: string;
  loadedAt: Date;
};

/** A live or imminent draft takes the widget from another league's standings. */
export function findFeaturedLeague(leagues: LeagueSummary[], now: Date): LeagueSummary | undefined {
  const draftLeague = findDraftLeague(leagues);
  const standingsLeague = findStandingsLeague(leagues);
  if (!draftLeague || standingsLeague?.state !== "active") return draftLeague ?? standingsLeague;

  const { state, startFailure, draftAt } = draftLeague;
  const isImminent = !startFailure && differenceInHours(draftAt, now) < DRAFT_PRIORITY_HOURS;
  return state === "drafting" || isImminent ? draftLeague : standingsLeague;
}

function buildDraftContent(league: LeagueSummary): WidgetContent {
  const { id, name: label, state, startFailure, draftAt, memberCount, teamCount } = league;
  if (state === "drafting") {
    const texts = { label, headline: t("draft_live_headline"), caption: t("draft_live_caption") };
    return buildTextContent(`/leagues/${id}/draft`, texts);
  }
  if (startFailure) {
    const headline = t("draft_missed_headline");
    return buildTextContent(`/leagues/${id}`, {
      label,
      headline,
      caption: t("draft_missed_caption"),
    });
  }
  return buildTextContent(`/leagues/${id}/draft`, {
    label,
    headline: t("draft_headline", { date: formatMonthDay(draftAt) }),
    figure: formatTime(draftAt),
    caption: t("draft_caption", { memberCount, teamCount }),
  });
}

/** Lists the leaders. The user takes the last row when ranked below them. */
function buildStandingsRows(leagueId: string, { members, userId }: LeagueData): WidgetRow[] {
  const topOpponents = members
    .filter((member) => member.userId !== userId)
    .slice(0, MAX_ROW_COUNT - 1);
  return members
    .filter((member) => member.userId === userId || topOpponents.includes(member))
    .map(({ user, rank, points }) => {
      const title = user.id === userId ? t("you") : user.displayName;
      const subtitle = t("points", { points: formatScore(points) });
      return {
        marker: String(rank),
        gradient: getArtwork(user.id).gradient,
        title,
        titleColor: user.id === userId ? "accent" : "textPrimary",
        subtitle,
        accessibilityLabel: [formatOrdinal(rank), title, subtitle].join(", "),
        url: buildAppUrl(`/leagues/${leagueId}`),
      };
    });
}

function getDirection(change: number): "up" | "down" | "none" {
  if (change === 0) return "none";
  return change > 0 ? "up" : "down";
}

function buildStandingContent(league: LeagueSummary, data: LeagueData): WidgetContent {
  const { id, name: label, state, teamCount, dailyChange, championId } = league;
  const rank = t("rank", { rank: formatOrdinal(league.rank), teamCount });
  const texts = { label, headline: rank, figure: formatScore(league.points) };
  if (state === "complete") {
    const headline = championId === data.userId ? t("champion") : rank;
    return buildTextContent(`/leagues/${id}`, {
      ...texts,
      headline,
      caption: t("season_complete"),
    });
  }

  // The widget cannot fetch, so the change is dated instead of being called today's.
  const change = {
    points: formatScore(Math.abs(dailyChange)),
    date: formatMonthDay(data.loadedAt),
  };
  const direction = getDirection(dailyChange);
  const spokenTexts = { ...texts, caption: t(`change_${direction}_label`, change) };
  return {
    ...buildTextContent(`/leagues/${id}`, spokenTexts),
    caption: t(`change_${direction}`, change),
    captionColor: ({ up: "success", down: "error", none: "textSecondary" } as const)[direction],
  };
}

export function buildLeagueContent(data: LeagueData): WidgetContent {
  const { league } = data;
  if (!league) {
    return buildTextContent("/leagues", {
      label: t("league"),
      headline: t("league_empty_headline"),
      caption: t("league_empty_caption"),
    });
  }
  if (league.state === "setup" || league.state === "drafting") return buildDraftContent(league);
  return { ...buildStandingContent(league, data), rows: buildStandingsRows(league.id, data) };
}
