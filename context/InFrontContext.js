import { createContext } from "react";

/** False inside a screen that another covers. */
export const InFrontContext = createContext(true);
