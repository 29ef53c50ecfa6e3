/** Invented members. The seed is written from Sam's point of view. */
export const DISPLAY_NAMES_BY_HANDLE = {
  sam: "Sam Okafor",
  maya: "Maya Lindqvist",
  priya: "Priya Raman",
  theo: "Theo Marchetti",
  jonas: "Jonas Weber",
  lena: "Lena Kowalska",
  omar: "Omar Haddad",
  yuki: "Yuki Tanabe",
};

export type TestHandle = keyof typeof DISPLAY_NAMES_BY_HANDLE;

export const TEST_HANDLES = Object.keys(DISPLAY_NAMES_BY_HANDLE) as TestHandle[];

export function getTestEmail(handle: TestHandle): string {
  return `${handle}@draftinee.test`;
}
