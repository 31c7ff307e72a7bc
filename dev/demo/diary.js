export async function addDemoDiary() {
  return {};
}
