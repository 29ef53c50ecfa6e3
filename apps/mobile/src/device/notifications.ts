import type { NotificationService } from "@/shared/services/notification-service";

export const notifications: NotificationService = {};
