import {
  DayPage,
  DayPlan,
  LeadCard,
  RestCard,
  RoutineCard,
} from "../../../../components/childHome";
import { SavingGoal } from "../../../../components/shop";
import { TrophyCeremony } from "../../../../components/trophies";
import { useChildDay } from "../../../../hooks/child/useChildDay";

export default function ChildDayScreen() {
  const { name, partOfDay, streak, today, mood, lead, others, next, open } = useChildDay();
  return (
    <TrophyCeremony>
      <DayPage name={name} partOfDay={partOfDay} streak={streak} withWren={Boolean(lead)}>
        <DayPlan
          main={
            lead ? (
              <LeadCard item={lead} today={today} onOpen={open} />
            ) : (
              <RestCard mood={mood} next={next} today={today} />
            )
          }
          cards={others.map((item) => (
            <RoutineCard key={item.id} item={item} today={today} onOpen={open} />
          ))}
          after={<SavingGoal />}
        />
      </DayPage>
    </TrophyCeremony>
  );
}
