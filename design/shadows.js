export const shadows = {
  resting: "0 1px 3px rgba(43, 38, 34, 0.16)",
  lifted: "0 8px 24px rgba(23, 21, 19, 0.22)",
};
