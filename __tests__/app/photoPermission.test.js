import { expect, jest, test } from "@jest/globals";
import { fireEvent, screen } from "@testing-library/react-native";
import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import { Linking } from "react-native";

import { PermissionNotice } from "../../components/permissions";
import { pickPhoto } from "../../services/photoPicker";
import { renderThemed } from "../../test/render";

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

test.each([
  ["camera", launchCameraAsync],
  ["library", launchImageLibraryAsync],
])(
  "without permission, the %s is not opened and the editor is told why",
  async (source, launch) => {
    expect(await pickPhoto(source)).toEqual({ problem: "denied" });
    expect(launch).not.toHaveBeenCalled();
  },
);

test("a refused permission is explained, with a link to Settings", () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  renderThemed(<PermissionNotice message="The camera is needed." />);
  expect(screen.getByText("The camera is needed.")).toBeOnTheScreen();
  fireEvent.press(screen.getByRole("button", { name: "Open Settings" }));
  expect(openSettings).toHaveBeenCalledTimes(1);
});
