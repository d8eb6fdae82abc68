import { HOUR_MS } from '@farm/core/calendar/durations';

const POINTS_PER_FIELD = 10;
const POINTS_PER_ACTIVITY = 2;
const MAX_PAID_ACTIVITIES_PER_DAY = 5;
const ISTANBUL_OFFSET_MS = 3 * HOUR_MS;

export interface ModelActivity {
  id: string;
  fieldId: string;
  note: string;
  hasPhoto: boolean;
}

export interface ModelWrite {
  action: 'save' | 'delete' | 'photo';
  activity: ModelActivity;
  enteredAtMs: number;
  isRefused?: boolean;
}

export type ServerModel = ReturnType<typeof createServerModel>;

/** What one account's records and score must be. It shares no code with the product. */
export function createServerModel(initialFieldIds: string[]) {
  const fieldIds = new Set(initialFieldIds);
  const activities = new Map<string, ModelActivity>();
  const paidDayByActivityId = new Map<string, number>();
  const deletedIds = new Set<string>();
  const appliedWrites = new Set<ModelWrite>();

  function payForActivity(id: string, enteredAtMs: number) {
    const day = Math.floor((enteredAtMs + ISTANBUL_OFFSET_MS) / (24 * HOUR_MS));
    const paidCount = [...paidDayByActivityId.values()].filter((paidDay) => paidDay === day).length;
    if (paidCount < MAX_PAID_ACTIVITIES_PER_DAY) paidDayByActivityId.set(id, day);
  }

  function deleteActivity(id: string) {
    activities.delete(id);
    paidDayByActivityId.delete(id);
    deletedIds.add(id);
  }

  function receiveWrite(write: ModelWrite): 'accepted' | 'refused' {
    const { id, fieldId, note } = write.activity;
    if (write.action === 'delete') {
      deleteActivity(id);
      return 'accepted';
    }
    if (deletedIds.has(id) || !fieldIds.has(fieldId)) return 'refused';
    if (appliedWrites.has(write)) return 'accepted';

    appliedWrites.add(write);
    if (!activities.has(id)) payForActivity(id, write.enteredAtMs);
    const stored = activities.get(id) ?? { id, fieldId, note, hasPhoto: false };
    activities.set(
      id,
      write.action === 'photo' ? { ...stored, hasPhoto: true } : { ...stored, note },
    );
    return 'accepted';
  }

  return {
    activities,
    fieldIds,
    receiveWrite,
    deleteField: (fieldId: string) => {
      fieldIds.delete(fieldId);
      for (const activity of activities.values()) {
        if (activity.fieldId === fieldId) deleteActivity(activity.id);
      }
    },
    getPoints: () =>
      POINTS_PER_FIELD * fieldIds.size + POINTS_PER_ACTIVITY * paidDayByActivityId.size,
  };
}
