import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";

import { useTickets } from "../../hooks/shop/useTickets";
import { Emoji, Grid, RoundButton } from "../ui";
import { ReturningCoins } from "./ReturningCoins";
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
        return (
          <Ticket key={id} role="listitem" {...{ emoji, title, status, message }}>
            {status === "pending" ? (
              <Emoji emoji="⏳" size={30} />
            ) : (
              <RoundButton
                size="child"
                icon={Check}
                label={t("ticket.putAway", { title })}
                onPress={() => putAway(ticket)}
              />
            )}
            {status === "declined" && <ReturningCoins amount={price} />}
          </Ticket>
        );
      })}
    </Grid>
  );
}
