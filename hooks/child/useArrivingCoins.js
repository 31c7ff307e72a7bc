import { use, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { InFrontContext } from "../../context/InFrontContext";
import { freshApprovals, unseenCoins } from "../../domain/goodNews";
import { announce } from "../../services/announce";
import { useToday } from "../useClock";
import { useFeedback } from "../useFeedback";
import { useRecordsWhere } from "../useRecords";
import { useRemembered } from "../useRemembered";

const FLIGHT_MS = 650;
const SHOW_MS = 2000;

/** Newly approved coins as { amount, hasLanded } while they fly in, once on this device; else null. */
export function useArrivingCoins(childId) {
  const { t } = useTranslation("child");
  const play = useFeedback();
  const today = useToday();
  const isInFront = use(InFrontContext);
  const [since] = useRemembered("newsSince");
  const [seen, saveSeen] = useRemembered(`seenApprovals.${childId}`, []);
  const approvals = useRecordsWhere("runs", freshApprovals({ childId, since, today }));
  const [flight, setFlight] = useState(null);
  const [landed, setLanded] = useState(null);

  const amount = isInFront && since !== null ? unseenCoins(approvals, seen) : 0;
  if (amount > 0 && !flight) setFlight({ amount, runIds: approvals.map((run) => run.id) });

  useEffect(() => {
    if (!flight) return;
    saveSeen(flight.runIds);
    announce(t("earned", { count: flight.amount }));
    const landing = setTimeout(() => {
      setLanded(flight);
      play("coins");
    }, FLIGHT_MS);
    const ending = setTimeout(() => setFlight(null), SHOW_MS);
    return () => [landing, ending].forEach(clearTimeout);
  }, [flight, saveSeen, play, t]);

  return flight && { amount: flight.amount, hasLanded: landed === flight };
}
