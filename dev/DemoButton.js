import { useMutation } from "@tanstack/react-query";

import { Banner, Button } from "../components/ui";
import { useSession } from "../context/DeviceContext";
import { describeError } from "../utils/describeError";
import { DEMO_LOGIN, DEMO_PIN } from "./demo/login";

export function DemoButton() {
  const session = useSession();
  const enter = useMutation({ mutationFn: () => session.signIn("/auth/login", DEMO_LOGIN) });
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
