/** The pages that the server renders and the app links to. */
export type LegalPagePath = "/terms" | "/privacy" | "/delete-account";
