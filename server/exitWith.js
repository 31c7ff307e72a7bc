/** For the `catch` of an entry point: a fault at start needs its sentence, not a stack. */
export function exitWith(error) {
  console.error(error.message);
  process.exit(1);
}
