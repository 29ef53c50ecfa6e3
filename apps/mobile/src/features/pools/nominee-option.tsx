import type { Pool, PoolMovie, PoolNominee } from "@draftinee/contract/pools";
import { splitNomineeName } from "@draftinee/domain/pool-text";
import type { ReactNode } from "react";

import { joinDetails } from "@/shared/i18n/format";
import { CheckMark } from "@/shared/ui/check-mark";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { NomineePoster } from "./nominee-poster";
import { t } from "./translator";

const POSTER_WIDTH = 30;

type Props = {
  pool: Pool;
  nominee: PoolNominee;
  role?: "radio" | "checkbox";
  /** Says whether the user has seen this film. */
  movie?: PoolMovie;
  isChecked: boolean;
  onPress: () => void;
};

function describeViewing({ isWatched, isOnWatchlist }: PoolMovie): string {
  if (isWatched) return t("seen");
  return t(isOnWatchlist ? "on_watchlist" : "not_seen");
}

export function NomineeOption({
  pool,
  nominee,
  role = "radio",
  movie,
  isChecked,
  onPress,
}: Props): ReactNode {
  const [headline, detail] = splitNomineeName(nominee.name);
  const subtitle = joinDetails(detail, movie && describeViewing(movie));
  return (
    <Touchable aria-checked={isChecked} onPress={onPress} role={role}>
      <ListRow
        leading={<NomineePoster nominee={nominee} pool={pool} width={POSTER_WIDTH} />}
        subtitle={
          movie?.isWatched ? (
            <Text color="success" variant="caption">
              {subtitle}
            </Text>
          ) : (
            subtitle
          )
        }
        title={headline}
        titleColor={isChecked ? "accent" : "textPrimary"}
        trailing={<CheckMark isChecked={isChecked} />}
      />
    </Touchable>
  );
}
