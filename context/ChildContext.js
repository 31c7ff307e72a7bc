import { createContext } from "react";

export const ChildIdContext = createContext(null);
