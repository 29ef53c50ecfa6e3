import type { NotificationService } from "@/shared/services/notification-service";

export function createFakeNotifications(): NotificationService {
  return {};
}
