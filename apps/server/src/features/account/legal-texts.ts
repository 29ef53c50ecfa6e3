import type { LegalPagePath } from "@draftinee/domain/legal-pages";

export type LegalText = {
  title: string;
  summary: string;
  /** Paragraphs by heading. */
  sections: Record<string, string>;
};

const DELETED_DATA =
  "Your email address, Google or Apple identifier, profile and pictures, diary, ratings, reviews, replies, Thoughts, likes, lists, watchlist, imports, follows, blocks and messages. This happens at once and can't be undone.";
const RETAINED_DATA =
  "So that nobody else's results change, your draft picks, trades, championships and locked ballots stay under the name “Former member”, and films that you added to other people's lists stay there. Leagues, pools and groups that you ran pass to another member and keep their names. If someone reported something that you wrote, the report keeps a copy of that text.";

const TERMS: LegalText = {
  title: "Terms of use",
  summary: "By signing in to Draftinee, you agree to these terms.",
  sections: {
    "Your account":
      "You must be at least 13, or older where your country's law requires it. You are responsible for what is done with your account.",
    "House rules":
      "We have no tolerance for objectionable content or abusive behavior. Don't harass, threaten or impersonate anyone. Don't post hate speech, sexual content, anything that exploits or endangers children, spam, or anything illegal or that you have no right to share. Mark your spoilers.",
    "Reporting and blocking":
      "You can report any member or anything that they post, and block any member. We review reports, remove content that breaks these rules and suspend the accounts responsible.",
    "Your content":
      "What you write and upload stays yours. You allow us to store it and show it to the people you share it with, until you delete it.",
    "Leagues and pools":
      "Leagues and pools are games between friends. Draftinee takes no stakes and pays no prizes. Film details and scores come from outside sources, and can change or be wrong.",
    "Our service":
      "Draftinee is provided as it is, without warranty, as far as the law allows. We may change the service or these terms. You can delete your account at any time.",
  },
};

const PRIVACY: LegalText = {
  title: "Privacy policy",
  summary: "Draftinee shows no ads, doesn't track you across apps and doesn't sell your data.",
  sections: {
    "What we store":
      "Your email address, the identifier from Google or Apple if you sign in with them, your profile, and what you create or import: diary entries, ratings, reviews, lists, messages, picks, ballots and reports. We use it only to run Draftinee.",
    "What others see":
      "Members can see your profile, follows, diary, ratings, reviews, Thoughts and public lists. Anyone with a share link can see the page that it opens. Leagues, pools and chats are visible only to the people in them. Your email address and the locations in your diary are never shown to other members.",
    "Your photos and location":
      "The app receives only the photo that you choose, and we remove its metadata, including where it was taken. It reads your position only when you tap “Use current location”.",
    "Services that we use":
      "Our mail provider delivers your sign-in codes. Posters load from TMDB, and film and filmmaker searches may be passed to TMDB without your identity. If the app crashes, a report about the failure may go to Sentry.",
    "Your choices":
      "In Settings you can export your data and delete your account. Write to us to correct your data or to object to its use.",
    "What deleting your account removes": DELETED_DATA,
    "What stays": RETAINED_DATA,
  },
};

const ACCOUNT_DELETION: LegalText = {
  title: "Delete your account",
  summary: "You can delete your Draftinee account at any time, with or without the app.",
  sections: {
    "In the app": "Open Profile, then Settings, then Delete account.",
    "Without the app":
      "Write to the address below from the email address that you sign in with, and ask us to delete your account. We reply to confirm before we delete it.",
    "What is deleted": DELETED_DATA,
    "What stays": RETAINED_DATA,
  },
};

export const LEGAL_TEXTS_BY_PATH: Record<LegalPagePath, LegalText> = {
  "/terms": TERMS,
  "/privacy": PRIVACY,
  "/delete-account": ACCOUNT_DELETION,
};
