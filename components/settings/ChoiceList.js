import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";

import { Icon, ListGroup, ListRow } from "../ui";

/** Rows of which one is chosen. An option is `{ value, label, detail?, aside? }`. */
export function ChoiceList({ label, options, value, onChange, bare }) {
  return (
    <ListGroup role="radiogroup" aria-label={label} bare={bare}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <ListRow
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            leading={
              <Icon
                icon={isChosen ? CircleCheck : Circle}
                size={24}
                tone={isChosen ? "accent" : "outline"}
              />
            }
            title={option.label}
            subtitle={option.detail}
            value={option.aside}
            chevron={false}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </ListGroup>
  );
}
