import type { Page } from "@playwright/test";

/** Presses the 26-letter Caesar wheel, `radius` from its axle and at a letter's place, and holds on. */
export async function holdWheel(page: Page, radius: number, place: number) {
  const wheel = page.getByRole("slider", { name: "Shift wheel" });
  await wheel.scrollIntoViewIfNeeded();
  const { x, y, width } = await wheel.boundingBox();
  let at = place;
  const move = () => {
    const angle = (at / 26) * 2 * Math.PI;
    return page.mouse.move(
      x + width / 2 + radius * Math.sin(angle),
      y + width / 2 - radius * Math.cos(angle),
    );
  };
  await move();
  await page.mouse.down();
  return {
    /** Clockwise, in thirds of a shift. */
    async turnBy(shifts: number) {
      for (let third = 0; third < 3 * Math.abs(shifts); third++) {
        at += Math.sign(shifts) / 3;
        await move();
      }
    },
  };
}
