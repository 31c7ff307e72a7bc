import { randomUUID } from "node:crypto";
import { access, constants, mkdir, readFile, rm } from "node:fs/promises";
import path from "node:path";
import writeFileAtomic from "write-file-atomic";

const IMAGE_PATH = /^\/images\/[0-9a-f-]{36}\.jpg$/;

/** Pictures on disk, a folder for each family. An `imagePath` means nothing outside its family. */
export async function openMedia(root) {
  try {
    await mkdir(root, { recursive: true });
    await access(root, constants.W_OK);
  } catch {
    throw new Error(
      `Pictures cannot be saved in ${root}: set MEDIA_DIR to a folder that can be written.`,
    );
  }

  const folderOf = (familyId) => path.join(root, familyId);
  const fileOf = (familyId, imagePath) => path.join(folderOf(familyId), path.basename(imagePath));

  return {
    async save(familyId, jpeg) {
      const imagePath = `/images/${randomUUID()}.jpg`;
      await mkdir(folderOf(familyId), { recursive: true });
      await writeFileAtomic(fileOf(familyId, imagePath), jpeg);
      return imagePath;
    },

    /** Null when the family has no such picture. */
    async read(familyId, imagePath) {
      if (!IMAGE_PATH.test(imagePath)) return null;
      return readFile(fileOf(familyId, imagePath)).catch((error) => {
        if (error.code === "ENOENT") return null;
        throw error;
      });
    },

    remove: (familyId, imagePath) => rm(fileOf(familyId, imagePath), { force: true }),
    removeFamily: (familyId) => rm(folderOf(familyId), { recursive: true, force: true }),
  };
}
