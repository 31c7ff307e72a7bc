import { randomUUID } from "node:crypto";
import { expect, jest, test } from "@jest/globals";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createAudioPlayer } from "expo-audio";
import { impactAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { useLocalSearchParams } from "expo-router";
import { createStore } from "zustand/vanilla";

import ChecklistScreen from "../../../app/child/[childId]/routine/[routineId]";
import { StepCard } from "../../../components/checklist/StepCard";
import { ChildIdContext } from "../../../context/ChildContext";
import { DeviceContext } from "../../../context/DeviceContext";
import { FamilyProvider } from "../../../context/FamilyContext";
import { ROUTINES } from "../../../dev/demo/household";
import { openPreferences } from "../../../storage/preferences";
import { openFamily } from "../../../sync";
import { avasFamily } from "../../../test/avasFamily";
import { createFakeDisk } from "../../../test/fakes/storage";
import { renderThemed } from "../../../test/render";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-router", () => ({ useLocalSearchParams: jest.fn() }));
jest.mock("react-native-reanimated", () => ({ View: require("react-native").View }));
jest.mock("../../../components/pin", () => ({}));
jest.mock("../../../components/shell", () => require("../../../components/shell/OfflineChip"));
jest.mock("../../../components/checklist/StepCard", () => ({
  StepCard: jest.fn(jest.requireActual("../../../components/checklist/StepCard").StepCard),
}));

async function openMorningOnPhone() {
  const { family: home, ava, morning } = await avasFamily({ routine: ROUTINES.morning });
  const disk = createFakeDisk();
  const family = await openFamily({
    ...disk,
    user: { uid: randomUUID(), familyId: home.familyId },
    newId: randomUUID,
    deviceNow: () => Date.parse(home.now()),
  });
  family.store.setState({ tables: home.tables(), today: home.today() });
  const preferences = await openPreferences(disk.keyValue, randomUUID);
  useLocalSearchParams.mockReturnValue({ routineId: morning.id });

  renderThemed(
    <QueryClientProvider client={new QueryClient()}>
      <DeviceContext value={{ preferences, account: createStore(() => ({ family })) }}>
        <FamilyProvider>
          <ChildIdContext value={ava.id}>
            <ChecklistScreen />
          </ChildIdContext>
        </FamilyProvider>
      </DeviceContext>
    </QueryClientProvider>,
  );
}

test("on a phone, a tick sounds, buzzes and renders that step alone", async () => {
  await openMorningOnPhone();
  expect(useKeepAwake).toHaveBeenCalled();
  jest.clearAllMocks();
  const player = { setPlaybackRate: jest.fn(), seekTo: jest.fn(), play: jest.fn() };
  createAudioPlayer.mockReturnValue(player);

  fireEvent.press(screen.getByRole("checkbox", { name: "Eat breakfast" }));
  await screen.findByRole(
    "checkbox",
    { name: "Eat breakfast", checked: true },
    { timeout: 10_000 },
  );
  await waitFor(() => expect(player.play).toHaveBeenCalledTimes(1));

  expect(impactAsync).toHaveBeenCalledTimes(1);
  const rendered = StepCard.mock.calls.map(([{ step }]) => step.label);
  expect(new Set(rendered)).toEqual(new Set(["Eat breakfast"]));
  // Only the screen's own controller reads the address.
  expect(useLocalSearchParams).not.toHaveBeenCalled();
});
