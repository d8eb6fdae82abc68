import type { Clock } from '@farm/core/calendar/clock';

const OFFSET_KEY = 'clockOffsetMs';

/** The server's clock, read at start and whenever the page regains focus. */
export async function loadControlClock(): Promise<Clock> {
  addEventListener('focus', () => void updateOffset());
  await updateOffset();
  return { now: () => new Date(Date.now() + Number(localStorage.getItem(OFFSET_KEY))) };
}

async function updateOffset(): Promise<void> {
  try {
    const response = await fetch('/control/clock');
    if (!response.ok) throw new Error(`GET /control/clock answered ${response.status}`);
    const { now } = (await response.json()) as { now: string };
    localStorage.setItem(OFFSET_KEY, String(Date.parse(now) - Date.now()));
  } catch (error) {
    console.warn('The clock keeps its last offset.', error);
  }
}
