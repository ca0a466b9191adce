export function createFakeLocation() {
  return {};
}

export function createFakeMap() {
  return {};
}
