const LINGER_MS = 5000;

// A live region must be on the page before its text is.
const region = document.createElement("div");
region.setAttribute("aria-live", "polite");
region.dataset.testid = "announcements";
region.style.cssText = "position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(text: string): void {
  const line = document.createElement("div");
  line.textContent = text;
  region.append(line);
  setTimeout(() => line.remove(), LINGER_MS);
}
