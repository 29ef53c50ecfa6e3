import { usePathname } from "expo-router";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { api, useRegisterDeviceMutation } from "@/shared/api/generated-api";
import { useIsForeground } from "@/shared/hooks/use-is-foreground";
import { openPath } from "@/shared/navigation/open-path";
import { useUserTopic } from "@/shared/realtime/use-topic";
import { useAppDispatch, useRuntime, useServices } from "@/shared/runtime/runtime";
import { selectToken } from "@/shared/session/session-slice";
import { showToast } from "@/shared/ui/toast";

import { DETAILS_BY_KIND } from "./notification-kinds";
import { permissionChanged, selectPermission } from "./permission-slice";

/** The user can change the permission in the system's settings while the app is in the background. */
function usePermissionSync(): void {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    void notifications
      .getPermission()
      .then((permission) => dispatch(permissionChanged(permission)));
  }, [dispatch, isForeground, notifications]);
}

function useDeviceRegistration(): void {
  const { notifications } = useServices();
  const [registerDevice, { isSuccess: isRegistered }] = useRegisterDeviceMutation();
  const isPermitted = useSelector(selectPermission) === "granted";
  const isOffline = useSelector(selectIsOffline);
  useEffect(() => {
    if (!isPermitted || isOffline || isRegistered) return;
    void notifications.getDeviceToken().then((token) => token && registerDevice({ body: token }));
  }, [isOffline, isPermitted, isRegistered, notifications, registerDevice]);
}

/** Android also unmounts the app when it destroys the activity, and reminders must outlive that. */
function useResetAtSignOut(): void {
  const { services, store } = useRuntime();
  useEffect(
    () => () => {
      if (!selectToken(store.getState())) void services.notifications.resetDevice();
    },
    [services, store],
  );
}

/** Connects the session to the server's notification events and to the phone's notifications. */
export function NotificationsSync(): null {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const isPermitted = useSelector(selectPermission) === "granted";
  usePermissionSync();
  useDeviceRegistration();
  useResetAtSignOut();

  useEffect(() => notifications.watchTaps(openPath), [notifications]);

  useUserTopic({
    onEvent: (event) => {
      if (event.type !== "notification") return;
      const { kind, title, body, path } = event;
      dispatch(api.util.invalidateTags(["notifications"]));
      if (!DETAILS_BY_KIND[kind].isUrgent || path === pathname) return;
      if (isPermitted) void notifications.showNotification({ title, body, path });
      else showToast(title);
    },
  });
  return null;
}
