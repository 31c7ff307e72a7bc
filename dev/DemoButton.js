import { useMutation } from "@tanstack/react-query";

import { Banner, Button } from "../components/ui";
import { useSession } from "../context/DeviceContext";
import { useServices } from "../context/ServicesContext";
import { PROPOSED_KEY } from "../services/keys/keyring";
import { describeError } from "../utils/describeError";
import { DEMO_KEY } from "./demo/key";
import { DEMO_LOGIN, DEMO_PIN } from "./demo/login";

export function DemoButton() {
  const session = useSession();
  const { secrets } = useServices();
  const enter = useMutation({
    async mutationFn() {
      // As if this device had made the family: it takes the key up once the family has loaded.
      await secrets.setItem(PROPOSED_KEY, DEMO_KEY.key);
      await session.signIn("/auth/login", DEMO_LOGIN);
    },
    onError: () => secrets.removeItem(PROPOSED_KEY),
  });
  return (
    <>
      {enter.error && <Banner tone="danger" message={describeError(enter.error)} />}
      <Button
        variant="soft"
        label={`Try the demo family (PIN ${DEMO_PIN})`}
        busy={enter.isPending}
        onPress={() => enter.mutate()}
      />
    </>
  );
}
