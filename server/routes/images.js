import { Router } from "express";
import multer from "multer";
import { checkFreeLimit, findListed } from "../../domain/commands/helpers/records.js";
import { LIMITS } from "../../domain/limits.js";
import { idOnly, parseInput } from "../../domain/schemas/fields.js";
import { ApiError } from "../apiError.js";
import { toSquareJpeg } from "../services/squareImage.js";

const readForm = multer({
  limits: { fileSize: LIMITS.imageBytes, files: 1, fields: 10, fieldSize: 1000 },
}).single("image");

function receiveImage(req, res, next) {
  readForm(req, res, (error) => {
    if (error?.code === "LIMIT_FILE_SIZE") return next(new ApiError("image_too_large"));
    next(error || !req.file ? new ApiError("bad_image") : undefined);
  });
}

async function checkEditable(tx, puzzle, now) {
  const family = await tx.get("families", puzzle.familyId);
  const puzzles = await tx.list("puzzles");
  checkFreeLimit("puzzles", puzzles, { record: puzzle, before: puzzle }, { family, now });
}

export function imageRoutes({ store, media, clock, inFamily }) {
  const router = Router();

  router.post("/puzzles/:id/image", inFamily, receiveImage, async (req, res) => {
    const { id } = parseInput(idOnly, req.params);
    const { familyId } = req.parent;
    const jpeg = await toSquareJpeg(req.file.buffer);

    // Written under the family's lock, so that no file arrives after its puzzle or family has gone.
    const { imagePath, replaced } = await store.withFamily(familyId, async (tx) => {
      const puzzle = await findListed(tx, "puzzles", id);
      // A first photo may have waited offline, so only replacing one counts as an edit.
      if (puzzle.imagePath) await checkEditable(tx, puzzle, clock.now().toISOString());
      const saved = await media.save(familyId, jpeg);
      await tx.put("puzzles", { ...puzzle, imagePath: saved });
      return { imagePath: saved, replaced: puzzle.imagePath };
    });
    if (replaced) await media.remove(familyId, replaced);
    res.json({ imagePath });
  });

  router.get("/images/:name", inFamily, async (req, res) => {
    const jpeg = await media.read(req.parent.familyId, req.path);
    if (!jpeg) throw new ApiError("not_found");
    res.type("jpeg").send(jpeg);
  });

  return router;
}
