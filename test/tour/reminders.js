import { withNotifications } from "../browser/notifications.js";

const banner = { path: "/parent", reach: (page) => page.getByTestId("reminder-banner").waitFor() };

export const stops = [
  { name: "denied", ...banner, device: { permissions: [] } },
  { name: "not-asked", ...banner, device: withNotifications({ permission: "default" }) },
];
