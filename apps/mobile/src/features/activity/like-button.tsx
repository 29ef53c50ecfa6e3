import type { ActivityKey, LikeState } from "@draftinee/contract/activity";
import type { ReactNode } from "react";
import { Path, Svg } from "react-native-svg";

import { useLikeActivityMutation, useUnlikeActivityMutation } from "@/shared/api/generated-api";
import { useAction } from "@/shared/hooks/use-action";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { useColors } from "@/shared/theme/theme";

import { postChanged, usePostState } from "./activity-slice";
import { COUNT_ICON_SIZE, CountButton } from "./count-button";
import { t } from "./translator";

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

/** A press shows at once on every screen, and reverts with a toast if the request fails. */
export function LikeButton({ activityKey: key, serverState }: Props): ReactNode {
  const dispatch = useAppDispatch();
  const [likeActivity] = useLikeActivityMutation();
  const [unlikeActivity] = useUnlikeActivityMutation();
  const isLiked = usePostState(key)?.isLiked ?? serverState.isLiked;
  const count = serverState.likeCount - Number(serverState.isLiked) + Number(isLiked);

  const [toggleLike] = useAction(async () => {
    dispatch(postChanged({ key, isLiked: !isLiked }));
    const { error } = await (isLiked ? unlikeActivity(key) : likeActivity(key));
    if (!error) return;
    dispatch(postChanged({ key, isLiked }));
    throw error;
  });

  return (
    <CountButton
      count={count}
      icon={<HeartIcon isFilled={isLiked} />}
      label={t(isLiked ? "unlike" : "like", { count })}
      onPress={toggleLike}
    />
  );
}
