export const REPORT_REASONS = [
  "spam",
  "harassment",
  "hate",
  "sexual",
  "violence",
  "impersonation",
  "spoiler",
  "other",
] as const;

export const MAX_REPORT_DETAILS_LENGTH = 1000;
