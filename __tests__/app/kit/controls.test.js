import { expect, jest, test } from "@jest/globals";
import { act, fireEvent, screen, within } from "@testing-library/react-native";

import {
  Button,
  ConfirmSheet,
  Keypad,
  Page,
  Sheet,
  TabBar,
  ToastHost,
  Toggle,
} from "../../../components/ui";
import { showToast } from "../../../services/toast";
import { renderThemed } from "../../../test/render";

jest.useFakeTimers();

function press(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

test("a double tap counts once, and a later tap counts again", () => {
  const onPress = jest.fn();
  renderThemed(<Page title="Edit routine" actions={<Button label="Save" onPress={onPress} />} />);
  press("Save");
  jest.advanceTimersByTime(200);
  press("Save");
  expect(onPress).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(300);
  press("Save");
  expect(onPress).toHaveBeenCalledTimes(2);
});

test("a busy button takes no presses", () => {
  const onPress = jest.fn();
  renderThemed(<Button busy label="Save" onPress={onPress} />);
  press("Save");
  expect(onPress).not.toHaveBeenCalled();
});

test("the keypad takes the same digit twice running", () => {
  const onDigit = jest.fn();
  renderThemed(<Keypad onDigit={onDigit} />);
  [..."1100"].forEach(press);
  expect(onDigit.mock.calls.join("")).toBe("1100");
});

test("a toggle's whole row is the switch", () => {
  const onChange = jest.fn();
  renderThemed(<Toggle label="Sounds" value onChange={onChange} />);
  fireEvent.press(screen.getByRole("switch", { name: "Sounds", checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test("a tab says how many things wait in it", () => {
  renderThemed(
    <TabBar tabs={[{ name: "shop", label: "Shop", emoji: "🎁", badge: 3 }]} selected="shop" />,
  );
  expect(screen.getByRole("tab", { name: "Shop, 3 waiting", selected: true })).toBeTruthy();
});

test("cancelling a confirmation closes it without confirming", () => {
  const props = {
    title: "Delete?",
    confirmLabel: "Delete",
    onConfirm: jest.fn(),
    onClose: jest.fn(),
  };
  renderThemed(<ConfirmSheet {...props} />);
  press("Cancel");
  expect(props.onClose).toHaveBeenCalledTimes(1);
  expect(props.onConfirm).not.toHaveBeenCalled();

  screen.rerender(<ConfirmSheet {...props} visible={false} />);
  expect(screen.queryByText("Delete?")).toBeNull();
});

test("a toast leaves when its action is taken, or by itself", () => {
  const onPress = jest.fn();
  renderThemed(<ToastHost />);
  act(() => showToast({ message: "Approved", action: { label: "Undo", onPress } }));
  press("Undo");
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText("Approved")).toBeNull();

  act(() => showToast({ message: "Saved" }));
  expect(screen.getByText("Saved")).toBeTruthy();
  act(() => jest.advanceTimersByTime(4000));
  expect(screen.queryByText("Saved")).toBeNull();
});

test("a toast shows once, over an open sheet, and outlives it", () => {
  function Screen({ isOpen }) {
    return (
      <>
        <Sheet visible={isOpen} title="Give coins" />
        <ToastHost />
      </>
    );
  }
  renderThemed(<Screen isOpen />);
  act(() => showToast({ message: "Not saved" }));
  expect(screen.getAllByText("Not saved", { includeHiddenElements: true })).toHaveLength(1);
  expect(within(screen.UNSAFE_getByType(Sheet)).getByText("Not saved")).toBeTruthy();

  screen.rerender(<Screen />);
  expect(screen.queryByText("Give coins")).toBeNull();
  expect(screen.getByText("Not saved")).toBeTruthy();
});
