import type { ActivityKey } from "@draftinee/contract/activity";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { useSelector } from "react-redux";

type PostState = { isLiked?: boolean; isSavingLike?: boolean; isSpoilerRevealed?: boolean };
type ActivityState = { posts: Record<string, PostState> };

export type ActivityRootState = { activity: ActivityState };

const initialState: ActivityState = { posts: {} };

function serializeKey({ verb, objectId }: ActivityKey): string {
  return `${verb}:${objectId}`;
}

/** What the user did to each post since launch. Every screen that shows the post reads it. */
export const activitySlice = createSlice({
  name: "activity",
  initialState,
  reducers: {
    postChanged: ({ posts }, { payload }: PayloadAction<{ key: ActivityKey } & PostState>) => {
      const { key, ...change } = payload;
      posts[serializeKey(key)] = { ...posts[serializeKey(key)], ...change };
    },
  },
});

export const { postChanged } = activitySlice.actions;

export function selectPostState(
  { activity }: ActivityRootState,
  key: ActivityKey,
): PostState | undefined {
  return activity.posts[serializeKey(key)];
}

export function usePostFlag(key: ActivityKey, flag: keyof PostState): boolean | undefined {
  return useSelector((state: ActivityRootState) => selectPostState(state, key)?.[flag]);
}
