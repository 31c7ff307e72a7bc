/** Makes or joins a family, and opens it. Safe to try again after a lost answer. */
export async function enterFamily(session, path, body) {
  const { familyId } = await session.api.post(path, body).catch((error) => {
    if (error.code === "already_in_family" && error.details.familyId) return error.details;
    throw error;
  });
  await session.setFamily(familyId);
}
