async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const STEPS = 8;

export async function dragByTouch(from, to) {
  const [start, end] = [await centreOf(from), await centreOf(to)];
  const session = await from.page().context().newCDPSession(from.page());
  const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', start);
  for (let step = 1; step <= STEPS; step++) {
    await touch('touchMove', {
      x: start.x + ((end.x - start.x) * step) / STEPS,
      y: start.y + ((end.y - start.y) * step) / STEPS,
    });
  }
  await touch('touchEnd');
}

export async function dragByMouse(from, to) {
  const end = await centreOf(to);
  await from.hover();
  await from.page().mouse.down();
  await from.page().mouse.move(end.x, end.y, { steps: STEPS });
  await from.page().mouse.up();
}

/** Presses until a sheet opens. */
export async function longPress(locator) {
  await locator.hover();
  await locator.page().mouse.down();
  await locator.page().getByRole('dialog').waitFor();
  await locator.page().mouse.up();
}

/** Counts the taps that the page receives from now on. */
export async function countTaps(page) {
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  return () => page.evaluate(() => window.taps);
}

/** Waits two frames, because gesture-handler enables the drag gesture asynchronously after the render. */
export async function enterPaintMode(app) {
  await app.id('paint').click();
  await app.id('paint-done').waitFor();
  await app.page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
}
