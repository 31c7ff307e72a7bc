import { createContext, use } from "react";

export const ServicesContext = createContext(null);

/** What the entry point handed to the app. A service that this platform lacks is null. */
export function useServices() {
  return use(ServicesContext);
}
