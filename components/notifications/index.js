export { NotificationSettings } from "./NotificationSettings";
export { ReminderBanner } from "./ReminderBanner";
