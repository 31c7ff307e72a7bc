const LINGER_MS = 3000;

// Screen readers only speak changes to a region that was already in the page.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.dataset.testid = "announcements";
region.style.cssText =
  "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(message) {
  const line = document.createElement("p");
  line.textContent = message;
  region.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}
