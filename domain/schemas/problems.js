// A schema's message is a key, with its limit after a colon. The app words it from its locales;
// these are the words the API answers with.
const PROBLEMS = {
  required: "is required",
  tooLong: "is longer than {limit} characters",
  tooShort: "is shorter than {limit} characters",
  atLeast: "must be at least {limit}",
  atMost: "must be at most {limit}",
  wholeNumber: "must be a whole number",
  notZero: "must not be 0",
  pickOne: "needs at least one item",
  noSteps: "needs at least one step",
  tooMany: "has more than {limit} items",
  badText: "holds a character that cannot be stored",
  badEmail: "is not an e-mail address",
  badDate: "is not a day from 2000 to 2099, written YYYY-MM-DD",
  badTime: "is not a time written HH:mm",
  endBeforeStart: "is before the first day",
  invalid: "is not valid",
};

export function describeProblem(field, problem) {
  const [key, limit] = problem.split(":");
  return `${field} ${(PROBLEMS[key] ?? PROBLEMS.invalid).replace("{limit}", limit)}.`;
}
