import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { useTickets } from "../../hooks/shop/useTickets";
import { Emoji, Grid, RoundButton } from "../ui";
import { Refund } from "./Refund";
import { Ticket } from "./Ticket";

export function Tickets({ childId }) {
  const { t } = useTranslation("shop");
  const { tickets, putAway } = useTickets(childId);
  if (tickets.length === 0) return null;

  return (
    <Grid minWidth={300} role="list" aria-label={t("ticket.list")}>
      {tickets.map((ticket) => {
        const { id, emoji, title, status, price } = ticket;
        const message = t(`ticket.${status}`, { count: price });
        const away = { label: t("ticket.putAway", { title }), onPress: () => putAway(ticket) };
        return (
          <Ticket key={id} role="listitem" {...{ emoji, title, status, message }}>
            {status === "pending" && <Emoji emoji="⏳" size={30} />}
            {status === "fulfilled" && <RoundButton size="child" icon={Check} {...away} />}
            {status === "declined" && <Refund amount={price} {...away} />}
          </Ticket>
        );
      })}
    </Grid>
  );
}
