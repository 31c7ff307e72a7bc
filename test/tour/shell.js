export const stops = [
  { name: "pin", path: "/parent", device: { preferences: { isChildMode: true } } },
  { name: "not-found", path: "/nowhere" },
];
