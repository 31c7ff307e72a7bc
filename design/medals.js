/** Each trophy's metal, by its number of days. The same in light and dark. */
export const medals = {
  3: { rim: "#C98249", face: "#F2C498", ink: "#4A2E14" },
  7: { rim: "#97A4B2", face: "#E2E8EF", ink: "#333D49" },
  14: { rim: "#E3A011", face: "#FFD75E", ink: "#5C3B00" },
  30: { rim: "#8E6BE0", face: "#E4D8FF", ink: "#3A2378" },
};

export const medalShine = "#FFFFFF";
