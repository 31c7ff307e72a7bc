import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { expect, jest, test } from "@jest/globals";
import DateTimePicker from "@react-native-community/datetimepicker";
import { fireEvent, screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod/v3";

import {
  DateField,
  EmojiField,
  Field,
  Stepper,
  TextField,
  TimeField,
} from "../../../components/fields";
import { renderThemed } from "../../../test/render";

jest.useFakeTimers();

const schema = z.object({ coins: z.number({ message: "wholeNumber" }).max(50, "atMost:50") });

function CoinsForm() {
  const { control } = useForm({
    mode: "onChange",
    defaultValues: { coins: 5 },
    resolver: standardSchemaResolver(schema),
  });
  return <Field control={control} name="coins" as={Stepper} label="Coins" min={1} max={50} />;
}

test.each([
  ["2.5", "Enter a whole number.", "1"],
  ["", "Enter a whole number.", "1"],
  ["80", "Enter 50 or less.", "50"],
])("a stepper keeps %j as typed and says what is wrong", async (typed, message, stepped) => {
  renderThemed(<CoinsForm />);
  fireEvent.changeText(screen.getByLabelText("Coins"), typed);
  await screen.findByText(message);
  expect(screen.getByLabelText("Coins").props.value).toBe(typed);

  fireEvent.press(screen.getByRole("button", { name: "Decrease Coins" }));
  await screen.findByDisplayValue(stepped);
  expect(screen.queryByText(message)).toBeNull();
});

test("the counter shows near the limit, and counts an emoji as one", () => {
  renderThemed(<TextField label="Name" limit={10} value="Ava" />);
  expect(screen.queryByText("3/10")).toBeNull();
  screen.rerender(<TextField label="Name" limit={10} value="Ava Rose🦊" />);
  expect(screen.getByText("9/10")).toBeTruthy();
});

test("an emoji from outside the catalogue can be typed and chosen", () => {
  const onChange = jest.fn();
  renderThemed(<EmojiField label="Picture" value="🦊" onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: "Picture: fox" }));
  fireEvent.changeText(screen.getByLabelText("Search pictures"), "🦨");
  fireEvent.press(screen.getByRole("radio", { name: "🦨" }));
  expect(onChange).toHaveBeenCalledWith("🦨");
  expect(screen.queryByLabelText("Search pictures")).toBeNull();
});

test.each([
  ["07:00", "23:45", TimeField],
  ["2027-01-07", "2027-02-03", DateField],
])("the system's picker turns %s into %s", (value, chosen, MomentField) => {
  const onChange = jest.fn();
  renderThemed(<MomentField label="Starts" value={value} onChange={onChange} />);
  fireEvent.press(screen.getByRole("button", { name: /^Starts: 7/ }));
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    "valueChange",
    {},
    new Date(2027, 1, 3, 23, 45),
  );
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  expect(onChange).toHaveBeenCalledWith(chosen);
});
