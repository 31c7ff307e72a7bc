import CircleAlert from "lucide-react-native/icons/circle-alert";

import { describeError } from "../../utils/describeError";
import { Banner } from "../ui";

/** Why a call to the server failed, if it did. `wording` has better words for a code, here. */
export function RequestFailure({ error, wording }) {
  if (!error) return null;
  const message = wording?.[error.code] ?? describeError(error);
  return <Banner tone="danger" icon={CircleAlert} message={message} />;
}
