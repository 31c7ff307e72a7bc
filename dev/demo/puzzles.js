export async function addDemoPuzzles() {
  return {};
}
