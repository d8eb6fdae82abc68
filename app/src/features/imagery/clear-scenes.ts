import { type CalendarDate, countDaysBetween } from '@farm/core/calendar/calendar-date';
import type { Scene } from '@farm/core/imagery/schemas';
import { least } from 'd3-array';

export function isClearScene(scene: Scene): boolean {
  return scene.status === 'ready';
}

export function findNearestClearScene(scenes: Scene[], date: CalendarDate): Scene | undefined {
  return least(scenes.filter(isClearScene), ({ capturedAt }) =>
    Math.abs(countDaysBetween(date, capturedAt)),
  );
}
