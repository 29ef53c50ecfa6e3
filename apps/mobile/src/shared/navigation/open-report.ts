import { router } from "expo-router";

type ReportTargetType =
  "user" | "review" | "reply" | "thought" | "list" | "message" | "group" | "league" | "pool";

export function openReport(targetType: ReportTargetType, targetId: string): void {
  router.navigate({ pathname: "/report", params: { targetType, targetId } });
}
