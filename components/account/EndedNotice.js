import Info from "lucide-react-native/icons/info";
import { useStore } from "zustand";

import { useDevice } from "../../context/DeviceContext";
import { describeError } from "../../utils/describeError";
import { Banner } from "../ui";

/** Says why the family has left this device, when that was the server's doing. */
export function EndedNotice() {
  const code = useStore(useDevice().account, (account) => account.endedBy);
  return code ? <Banner role="status" icon={Info} message={describeError({ code })} /> : null;
}
