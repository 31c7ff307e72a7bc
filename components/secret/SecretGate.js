import { use, useState } from "react";

import { ChildIdContext } from "../../context/ChildContext";
import { useFamilyState } from "../../context/FamilyContext";
import { InFrontContext } from "../../context/InFrontContext";
import { SecretScreen } from "./SecretScreen";

/** All of a child's screens are inside this. It shuts again as soon as anything else is in front. */
export function SecretGate({ children }) {
  const childId = use(ChildIdContext);
  const isInFront = use(InFrontContext);
  const hasSecret = useFamilyState(({ tables }) =>
    Boolean(tables.children.get(childId)?.pictureSecret),
  );
  const [hasPassed, setPassed] = useState(false);
  if (hasPassed && !isInFront) setPassed(false);

  if (!hasSecret || hasPassed) return children;
  return isInFront && <SecretScreen onPass={() => setPassed(true)} />;
}
