import { randomUUID } from "node:crypto";
import { dayOf, EVERY_WEEKDAY } from "../domain/days.js";
import { runIdOf } from "../domain/runs.js";
import { fakeIdToken } from "./fakes/identity.js";

/** Plain HTTP calls to a server. Each resolves to `{ status, headers, body, code }`. */
export function apiClient({ url, clock = { now: () => new Date() } }, session = {}) {
  async function request(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson && !Buffer.isBuffer(body) ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { "Content-Type": "application/json" }),
        ...(session.accessToken && { Authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const hasJson = bytes.length > 0 && response.headers.get("Content-Type")?.includes("json");
    const answer = hasJson ? JSON.parse(bytes) : bytes;
    return {
      status: response.status,
      headers: response.headers,
      body: answer,
      code: answer.error?.code,
    };
  }

  const client = {
    ...session,
    request,
    get: (path) => request("GET", path),
    post: (path, body) => request("POST", path, body),
    delete: (path) => request("DELETE", path),
    stamp: () => ({ id: randomUUID(), issuedAt: clock.now().toISOString() }),
    mutation: (type, input) => ({ ...client.stamp(), type, input }),
    send: async (...mutations) => (await client.post("/mutations", { mutations })).body.results,
    sync: async (since) => (await client.get(since ? `/sync?since=${since}` : "/sync")).body,
    records: async (table) => (await client.sync()).changes[table] ?? [],

    /** Runs a command that has to succeed. */
    async run(type, input) {
      const [result] = await client.send(client.mutation(type, input));
      if (result.error) throw new Error(`${type} was refused: ${result.error.message}`);
      return result;
    },

    upload(puzzleId, bytes, field = "image") {
      const form = new FormData();
      form.append(field, new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
      return client.post(`/puzzles/${puzzleId}/image`, form);
    },
  };
  return client;
}

export function newLogin() {
  return { email: `${randomUUID()}@example.com`, password: "a long password" };
}

/** A signed-in parent with no family. Without a password, which spares the slow hash. */
export async function newParent(server, { email = newLogin().email, password } = {}) {
  const idToken = fakeIdToken({ provider: "google", subject: randomUUID(), email });
  const { body } = await (password
    ? apiClient(server).post("/auth/register", { email, password })
    : apiClient(server).post("/auth/google", { idToken }));
  return apiClient(server, body);
}

export async function newCoParent(server, owner) {
  const parent = await newParent(server);
  const { body: invite } = await owner.post("/family/invites");
  await parent.post("/family/join", { code: invite.code });
  return parent;
}

/** The owner of a family in which Ava has a daily "Morning" of three steps and five coins. */
export async function newFamily(server, credentials) {
  const owner = await newParent(server, credentials);
  const { body } = await owner.post("/family", {
    name: "The Larks",
    pinHash: "hash",
    timeZone: "UTC",
  });
  const child = { id: randomUUID(), name: "Ava", avatar: "🦊", color: "teal" };
  const routine = {
    id: randomUUID(),
    title: "Morning",
    childIds: [child.id],
    coinValue: 5,
    days: EVERY_WEEKDAY,
    startTime: "07:00",
    reminderTime: null,
    steps: ["Teeth", "Clothes", "Bag"].map((label, order) => ({
      id: randomUUID(),
      label,
      icon: "⭐",
      order,
    })),
    active: true,
  };
  await owner.run("child.save", child);
  await owner.run("routine.save", routine);

  const date = dayOf(owner.stamp().issuedAt, "UTC");
  const today = { routineId: routine.id, childId: child.id, date };
  const ticks = () =>
    routine.steps.map((step) => owner.mutation("run.tick", { ...today, stepId: step.id }));

  async function save(type, fields) {
    const record = { id: randomUUID(), ...fields };
    await owner.run(type, record);
    return record;
  }

  return {
    ...owner,
    familyId: body.familyId,
    child,
    routine,
    today,
    runId: runIdOf(today),
    ticks,
    submit: () => owner.send(...ticks(), owner.mutation("run.submit", today)),
    give: (amount) => owner.run("coins.adjust", { childId: child.id, amount, reason: "Birthday" }),
    addReward: () =>
      save("reward.save", { title: "Film night", price: 8, emoji: "🎬", active: true }),
    addPuzzle: () => save("puzzle.save", { pieces: 9, price: 4 }),
    balance: async () => (await owner.records("children"))[0].coinBalance,
  };
}
