function alertFor({ run, routine, child }) {
  return {
    title: `${child.name} finished ${routine.title}`,
    body: "Take a look, and approve it to pay the coins.",
    data: { type: "submitted", runId: run.id, url: "/parent/approvals" },
    collapseId: run.id,
  };
}

export async function alertParents({ store, push, background }, familyId, submits) {
  if (!push) return;
  const devices = await store.devices.listReachable(familyId);

  // A task for each device, so that one that is slow or fails holds up no other.
  for (const device of devices.filter(({ platform }) => push.platforms.includes(platform))) {
    background.run("sending an alert", async () => {
      for (const submit of submits) {
        const outcome = await push.send(device, alertFor(submit));
        if (outcome === "gone") return store.devices.forgetToken(device.pushToken);
      }
    });
  }
}
