const SECRET_NAME = "session";

/**
 * The signed-in parent's tokens, and an `api` that speaks as them. `onUserChange(user, endedBy)`
 * runs when the account or its family changes; `endedBy` is the server's code when it ended either.
 */
export async function openSession({ send, secrets, onUserChange }) {
  let current = parseSession(await secrets.getItem(SECRET_NAME));
  let refreshing = null;

  async function replace(next, endedBy = null) {
    const isSame = isSameUser(next, current);
    current = next;
    if (next) await secrets.setItem(SECRET_NAME, JSON.stringify(next));
    if (!isSame) await onUserChange(next?.user ?? null, endedBy);
    // Last, so that a sign-out cut short never leaves a family's data behind with nobody to clear it.
    if (!current) await secrets.removeItem(SECRET_NAME);
  }

  async function refresh(stale) {
    const data = { refreshToken: stale.refreshToken };
    try {
      const next = await send({ method: "post", url: "/auth/refresh", data });
      if (current === stale) await replace(next);
    } catch (error) {
      if (error.status === 401 && current === stale) await replace(null, error.code);
      throw error;
    } finally {
      refreshing = null;
    }
  }

  async function sendAs(session, request) {
    const headers = { ...request.headers };
    if (session) headers.Authorization = `Bearer ${session.accessToken}`;
    try {
      return await send({ ...request, headers });
    } catch (error) {
      if (error.code === "no_family" && current === session) await setFamily(null, error.code);
      throw error;
    }
  }

  async function request(config) {
    const used = current;
    try {
      return await sendAs(used, config);
    } catch (error) {
      if (error.code !== "unauthorized" || !used) throw error;
      if (current === used) await (refreshing ??= refresh(used));
      // One family's request must never go out under another's token.
      if (!isSameUser(used, current)) throw error;
      return sendAs(current, config);
    }
  }

  function setFamily(familyId, endedBy) {
    return replace({ ...current, user: { ...current.user, familyId } }, endedBy);
  }

  const api = {
    get: (url, config) => request({ ...config, method: "get", url }),
    post: (url, data, config) => request({ ...config, method: "post", url, data }),
    delete: (url, config) => request({ ...config, method: "delete", url }),
  };

  return {
    api,
    user: () => current?.user ?? null,
    setFamily,

    /** `path` is any route that answers with a session, such as /auth/login. */
    async signIn(path, data) {
      await replace(await send({ method: "post", url: path, data }));
    },

    async signOut(deviceId) {
      const data = { refreshToken: current.refreshToken, deviceId };
      // Signing out works offline too; the server's side of the session then expires by itself.
      send({ method: "post", url: "/auth/logout", data }).catch(() => {});
      await replace(null);
    },

    async deleteAccount() {
      await api.delete("/account");
      await replace(null);
    },
  };
}

// A damaged one counts as signed out, which keeps unsent changes for the next sign-in.
function parseSession(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function isSameUser(a, b) {
  return a?.user.uid === b?.user.uid && a?.user.familyId === b?.user.familyId;
}
