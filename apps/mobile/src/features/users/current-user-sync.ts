import { useEffect } from "react";

import { isNetworkError } from "@/shared/api/api-error";
import { useGetCurrentUserQuery } from "@/shared/api/generated-api";
import { useAppDispatch } from "@/shared/runtime/runtime";
import { userUpdated } from "@/shared/session/session-slice";
import { showToast } from "@/shared/ui/toast";

import { t } from "./translator";

/** Keeps the cached profile current. While the API is unreachable, the cached one stays in use. */
export function CurrentUserSync(): null {
  const dispatch = useAppDispatch();
  const { data: user, error } = useGetCurrentUserQuery();
  const isUnreachable = isNetworkError(error);

  useEffect(() => {
    if (user) dispatch(userUpdated(user));
  }, [dispatch, user]);

  useEffect(() => {
    if (isUnreachable) showToast(t("showing_saved"), "error");
  }, [isUnreachable]);

  return null;
}
