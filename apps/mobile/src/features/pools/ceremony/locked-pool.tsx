import type { Pool } from "@draftinee/contract/pools";
import { useState, type ReactNode } from "react";

import { useCurrentUser } from "@/shared/session/use-current-user";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Section } from "@/shared/ui/section";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { buildLeaderboard } from "../pool-selectors";
import { t } from "../translator";
import { BallotResults } from "./ballot-results";
import { CeremonyCard } from "./ceremony-card";
import { ChampionCard } from "./champion-card";
import { EveryoneList } from "./everyone-list";
import { HostFooter } from "./host-footer";
import { Leaderboard } from "./leaderboard";

const TABS = ["leaderboard", "ballot", "everyone"] as const;

type Props = { pool: Pool; isLive: boolean; onRefresh: () => unknown };

/** A pool from its lock onwards: during the ceremony, and once it is final. */
export function LockedPool({ pool, isLive, onRefresh }: Props): ReactNode {
  const viewerId = useCurrentUser().id;
  const [tab, setTab] = useState<(typeof TABS)[number]>("leaderboard");
  const entries = buildLeaderboard(pool);
  const viewer = entries.find((entry) => entry.userId === viewerId);
  const isFinal = pool.state === "final";
  if (!viewer) throw new Error(`user ${viewerId} is not a player of pool ${pool.id}`);

  return (
    <>
      <Toolbar>
        {isFinal ? (
          <ChampionCard standings={entries} viewer={viewer} />
        ) : (
          <CeremonyCard isLive={isLive} pool={pool} viewer={viewer} />
        )}
        <SegmentedControl
          onChange={setTab}
          segments={TABS.map((value) => ({ value, label: t(`tab_${value}`) }))}
          value={tab}
        />
      </Toolbar>
      {tab === "leaderboard" && (
        <Leaderboard entries={entries} onRefresh={onRefresh} pool={pool} viewer={viewer} />
      )}
      {tab === "ballot" && (
        <ScrollContent onRefresh={onRefresh}>
          <Section title={t("ballot_locked")}>
            <BallotResults player={viewer} pool={pool} />
          </Section>
        </ScrollContent>
      )}
      {tab === "everyone" && <EveryoneList onRefresh={onRefresh} pool={pool} />}
      {viewerId === pool.hostId && !isFinal && <HostFooter pool={pool} />}
    </>
  );
}
