import type { League } from "@draftinee/contract/leagues";
import { sortByDraftSlot } from "@draftinee/domain/season";
import type { ReactNode } from "react";

import { Notice } from "@/shared/ui/notice";
import { Section } from "@/shared/ui/section";

import { t } from "../translator";
import { TeamRow } from "./team-row";

/** League home's content during the draft. */
export function DraftOrder({ league }: { league: League }): ReactNode {
  return (
    <>
      <Notice icon="clock" message={t("drafting_message")} title={t("drafting_title")} />
      <Section title={t("draft_order")}>
        {sortByDraftSlot(league.members).map((member, index) => (
          <TeamRow key={member.userId} member={member} position={index + 1} />
        ))}
      </Section>
    </>
  );
}
