const REASONS = {
  invalid_input: [400, "The input is not valid."],
  unknown_command: [400, "There is no such command."],
  free_limit: [402, "The free plan allows {limit} of these: {table}."],
  read_only: [402, "This is beyond the free plan's limit of {limit}, so it is read-only."],
  not_found: [404, "There is no such record."],
  too_many: [409, "The limit is {limit} {table}."],
  not_scheduled: [409, "The routine is not scheduled for that child on that day."],
  future_day: [409, "That day has not come yet."],
  steps_missing: [409, "Not every step is ticked."],
  not_submitted: [409, "The routine is not waiting for a parent."],
  not_approved: [409, "The routine is not approved."],
  already_decided: [409, "A parent has already decided this."],
  too_late_to_undo: [409, "An approval can be undone for 24 hours."],
  too_late_to_mark: [409, "Only today and the 7 days before can be marked done."],
  not_enough_coins: [409, "There are not enough coins."],
  price_raised: [409, "The price has gone up to {price}."],
  not_for_sale: [409, "The reward is switched off."],
  already_unlocked: [409, "The child has already unlocked this puzzle."],
  puzzle_locked: [409, "The child has not unlocked this puzzle."],
  pieces_fixed: [409, "The piece count cannot change once a child has unlocked the puzzle."],
  key_changed: [409, "Another device has already started a new key."],
};

/** A command's "no". It changes nothing, and the app words its code in the reader's language. */
export class Refusal extends Error {
  constructor(code, { message, ...details } = {}) {
    const [status, wording] = REASONS[code];
    super(message ?? wording.replace(/\{(\w+)\}/g, (_, name) => details[name]));
    Object.assign(this, { name: "Refusal", code, status, details });
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}
