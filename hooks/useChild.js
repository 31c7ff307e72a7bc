import { use } from "react";

import { ChildIdContext } from "../context/ChildContext";
import { useRecord } from "./useRecords";

/** The child whose screens these are. */
export function useChild() {
  return useRecord("children", use(ChildIdContext));
}
