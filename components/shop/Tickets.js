import Check from "lucide-react-native/icons/check";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { useTickets } from "../../hooks/shop/useTickets";
import { Emoji, Grid, RoundButton } from "../ui";
import { Refund } from "./Refund";
import { Ticket } from "./Ticket";

export function Tickets({ childId }) {
  const { t } = useTranslation("shop");
  const { tickets, putAway } = useTickets(childId);
  // Deferred, since a new ticket arrives behind the checkout, which should paint first.
  return useDeferredValue(
    tickets.length > 0 && (
      <Grid minWidth={300} maxColumns={tickets.length} role="list" aria-label={t("ticket.list")}>
        {tickets.map((ticket) => (
          <HeldTicket key={ticket.id} ticket={ticket} onPutAway={() => putAway(ticket)} />
        ))}
      </Grid>
    ),
  );
}

function HeldTicket({ ticket: { emoji, title, status, price }, onPutAway }) {
  const { t } = useTranslation("shop");
  const message = t(`ticket.${status}`, { count: price });
  const away = { label: t("ticket.putAway", { title }), onPress: onPutAway };
  return (
    <Ticket role="listitem" {...{ emoji, title, status, message }}>
      {status === "pending" && <Emoji emoji="⏳" size={30} />}
      {status === "fulfilled" && <RoundButton size="child" icon={Check} {...away} />}
      {status === "declined" && <Refund amount={price} {...away} />}
    </Ticket>
  );
}
