import type { ActivityKey, LikeState } from "@draftinee/contract/activity";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { useColors } from "@/shared/theme/theme";

import { COUNT_ICON_SIZE, CountButton } from "./count-button";
import { t } from "./translator";
import { useLike } from "./use-like";

const HEART_PATH =
  "M12 20.5C6 16 2.5 12.6 2.5 8.6A5 5 0 0 1 12 6.4a5 5 0 0 1 9.5 2.2c0 4-3.5 7.4-9.5 11.9z";

/** Drawn, because Android's symbol font has no filled variant. */
function HeartIcon({ isFilled }: { isFilled: boolean }): ReactNode {
  const { accent, textSecondary } = useColors();
  return (
    <Svg height={COUNT_ICON_SIZE} viewBox="0 0 24 24" width={COUNT_ICON_SIZE}>
      <Path
        d={HEART_PATH}
        fill={isFilled ? accent : "none"}
        stroke={isFilled ? accent : textSecondary}
        strokeLinejoin="round"
        strokeWidth={2}
      />
    </Svg>
  );
}

type Props = { activityKey: ActivityKey; serverState: LikeState };

export function LikeButton({ activityKey, serverState }: Props): ReactNode {
  const { isLiked, likeCount, toggleLike } = useLike(activityKey, serverState);

  return (
    <CountButton
      count={likeCount}
      icon={<HeartIcon isFilled={isLiked} />}
      label={t(isLiked ? "unlike" : "like", { count: likeCount })}
      onPress={toggleLike}
    />
  );
}
