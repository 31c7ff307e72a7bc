import { ApiError } from "../apiError.js";

// SQLSTATE classes 22 and 23: a value that its column or a constraint will never accept.
const UNSTORABLE = /^2[23]...$/;

export function familyMutations({ query, familyId, known }) {
  let hasSavepoint = false;

  return {
    findResults(ids) {
      return query(
        "SELECT id, status, error FROM mutations WHERE family_id = $1 AND id = ANY($2)",
        [familyId, ids],
      );
    },

    async saveResults(results) {
      await query(
        `INSERT INTO mutations (family_id, id, status, error)
         SELECT $1, * FROM unnest($2::uuid[], $3::smallint[], $4::json[])`,
        [familyId, ...["id", "status", "error"].map((key) => results.map((result) => result[key]))],
      );
    },

    /** Undoes the writes of `work` when it throws, and leaves the transaction usable. */
    async atomically(work) {
      await query(hasSavepoint ? "RELEASE command; SAVEPOINT command" : "SAVEPOINT command");
      hasSavepoint = true;
      try {
        return await work();
      } catch (error) {
        await query("ROLLBACK TO command");
        known.clear();
        // As a 5xx this would be sent again for ever, and block the commands behind it.
        throw UNSTORABLE.test(error.code) ? new ApiError("invalid_input", {}, error) : error;
      }
    },
  };
}
