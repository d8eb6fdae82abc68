import { expect, type Locator, type Page } from '@playwright/test';
import { decode } from 'fast-png';

/** In pixels, with y growing downwards. */
type Offset = readonly [x: number, y: number];

type Color = readonly [red: number, green: number, blue: number];

export const SIGNAL_YELLOW = [255, 196, 0] as const;
export const ZONE_RED = [229, 0, 31] as const;
/** The overlay's colour for an index of 0.75. */
export const HEALTHY_GREEN = [19, 115, 88] as const;

const BASE_MAP_COLOR: Color = [111, 112, 88];
/** The smoothed edges of shapes and text can have the base map's color too. */
const MIN_BASE_MAP_PIXEL_COUNT = 5000;
const COLOR_TOLERANCE = 6;
const DRAG_STEP_COUNT = 3;

function getMapCanvas(page: Page) {
  return page.getByTestId('map').locator('canvas').filter({ visible: true });
}

/** Taps `offset` away from the map's center. Needs the `hasTouch` option. */
export async function tapMap(page: Page, [x, y]: Offset) {
  const canvas = getMapCanvas(page);
  const { width, height } = await getBox(canvas);
  await canvas.tap({ position: { x: width / 2 + x, y: height / 2 + y } });
}

/** Drags one finger from the center of `target`. Playwright's own touchscreen can only tap. */
export async function dragFinger(target: Locator, [x, y]: Offset) {
  const box = await getBox(target);
  const session = await target.page().context().newCDPSession(target.page());
  for (let step = 0; step <= DRAG_STEP_COUNT; step++) {
    const fraction = step / DRAG_STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: box.x + box.width / 2 + x * fraction, y: box.y + box.height / 2 + y * fraction },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Counts the pixels of `color` in a screenshot of the map. */
export async function countMapPixels(page: Page, color: Color) {
  const map = page.getByTestId('map').filter({ visible: true });
  const { data, channels } = decode(await map.screenshot());
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += channels) {
    const isMatch = color.every(
      (value, channel) => Math.abs(data[offset + channel] - value) <= COLOR_TOLERANCE,
    );
    if (isMatch) pixelCount++;
  }
  return pixelCount;
}

/** The renderer restarts when the base map's style arrives, and misses a tap meanwhile. */
export async function waitForBaseMap(page: Page) {
  await expect
    .poll(() => countMapPixels(page, BASE_MAP_COLOR))
    .toBeGreaterThan(MIN_BASE_MAP_PIXEL_COUNT);
}

async function getBox(locator: Locator) {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} is not visible`);
  return box;
}
