import { use } from "react";

import { InFrontContext } from "../../context/InFrontContext";
import { useNewTrophy } from "../../hooks/trophies/useNewTrophy";
import { useChild } from "../../hooks/useChild";
import { CeremonyStage } from "./CeremonyStage";

/** Presents a new trophy over a screen. The screen counts as covered, so its coins wait their turn. */
export function TrophyCeremony({ children }) {
  const child = useChild();
  const isInFront = use(InFrontContext);
  const { trophy, accept } = useNewTrophy(child.id);
  return (
    <>
      <InFrontContext value={isInFront && !trophy}>{children}</InFrontContext>
      {trophy && <CeremonyStage child={child} threshold={trophy.threshold} onAccept={accept} />}
    </>
  );
}
