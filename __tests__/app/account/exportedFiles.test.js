import { expect, jest, test } from "@jest/globals";
import { act, renderHook } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createStore } from "zustand/vanilla";

import { DeviceContext } from "../../../context/DeviceContext";
import { ServicesContext } from "../../../context/ServicesContext";
import { useQuietWithoutFamily } from "../../../hooks/notifications/useQuietWithoutFamily";
import { shareFile } from "../../../services/shareFile";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

function openApp(user) {
  const device = { account: createStore(() => ({ user })) };
  function Providers({ children }) {
    return (
      <ServicesContext value={{}}>
        <DeviceContext value={device}>{children}</DeviceContext>
      </ServicesContext>
    );
  }
  renderHook(useQuietWithoutFamily, { wrapper: Providers });
  return device;
}

async function exportHistory() {
  await shareFile({ name: "history.csv", text: "Ava,Morning,5", mimeType: "text/csv" });
  return new File(shareAsync.mock.lastCall[0]);
}

test.each([
  ["signs out", null],
  ["is removed from the family", { uid: "sam", familyId: null }],
])("an exported file stays on the phone until its parent %s", async (_, user) => {
  const file = await exportHistory();
  const { account } = openApp({ uid: "sam", familyId: "larks" });
  expect(file.exists).toBe(true);

  await act(async () => account.setState({ user }));
  expect(file.exists).toBe(false);
});

test("a file left by a sign-out that was cut short goes at the next start", async () => {
  const file = await exportHistory();
  openApp(null);
  expect(file.exists).toBe(false);
});
