import { isTicket } from "../../domain/shop";
import { useMinute } from "../useClock";
import { useRecordsWhere } from "../useRecords";
import { useRemembered } from "../useRemembered";

/** A child's tickets, newest first. One that has its answer stays until the child puts it away. */
export function useTickets(childId) {
  const now = useMinute();
  const [awayIds, saveAwayIds] = useRemembered(`tickets-put-away.${childId}`, []);
  const all = useRecordsWhere(
    "purchases",
    (purchase) => purchase.childId === childId && isTicket(purchase, now),
  );
  const isAway = (ticket) => awayIds.includes(ticket.id);

  return {
    tickets: all
      .filter((ticket) => !isAway(ticket))
      .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt)),
    putAway: (ticket) => saveAwayIds([...all.filter(isAway), ticket].map(({ id }) => id)),
  };
}
