import type { Pool } from "@draftinee/contract/pools";
import { useState, type ReactNode } from "react";

import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { SegmentedControl } from "@/shared/ui/segmented-control";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";
import { BallotList } from "./ballot-list";
import { LockCard } from "./lock-card";
import { PlayerList } from "./player-list";
import { useBallot } from "./use-ballot";

type Props = { pool: Pool; onInvite: () => void; onRefresh: () => unknown };

export function OpenPool({ pool, onInvite, onRefresh }: Props): ReactNode {
  const ballot = useBallot(pool);
  // A host who has just created the pool starts on the tab that invites friends.
  const isNew = pool.players.length === 1 && !pool.ballot.submittedAt;
  const [tab, setTab] = useState<"ballot" | "players">(isNew ? "players" : "ballot");
  return (
    <>
      <Toolbar>
        <LockCard ballot={ballot} pool={pool} />
        <SegmentedControl
          onChange={setTab}
          segments={[
            { value: "ballot", label: t("tab_ballot") },
            { value: "players", label: t("tab_players", { count: pool.players.length }) },
          ]}
          value={tab}
        />
      </Toolbar>
      {tab === "ballot" ? (
        <BallotList ballot={ballot} onRefresh={onRefresh} pool={pool} />
      ) : (
        <>
          <PlayerList onRefresh={onRefresh} pool={pool} />
          <Footer>
            <Button icon="qrCode" label={t("invite")} onPress={onInvite} />
          </Footer>
        </>
      )}
    </>
  );
}
