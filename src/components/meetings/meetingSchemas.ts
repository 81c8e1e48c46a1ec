/** The rules of the meeting forms. Dates and times are in the device's timezone. */
import dayjs from 'dayjs';
import { t } from 'i18next';
import { z } from 'zod';

import type { MeetingRead } from '../../api/generated';
import { toCalendarDate } from '../../utils/dates';
import { buildOptionalText } from '../../utils/formRules';

const MAX_URL_LENGTH = 2_000;
const URL_SCHEME = /^[a-z][a-z0-9+.-]*:/i;
const WEB_URL = /^https?:\/\/[^\s/\\@?#]+\.[^\s/\\@?#]+([/?#][^\s\\]*)?$/i;

/** `date` is `YYYY-MM-DD`, and `time` is `HH:mm`. */
export interface MeetingSlot {
  date: string;
  time: string;
  durationMinutes: number;
}

export function getSlotStart({ date, time }: MeetingSlot): Date {
  return dayjs(`${date}T${time}`).toDate();
}

export function toClockTime(instant: Date | string): string {
  return dayjs(instant).format('HH:mm');
}

export function getMeetingSlot({ startsAt, endsAt }: MeetingRead): MeetingSlot {
  return {
    date: toCalendarDate(startsAt),
    time: toClockTime(startsAt),
    durationMinutes: dayjs(endsAt).diff(startsAt, 'minute'),
  };
}

export function toMeetingTimes(slot: MeetingSlot) {
  return {
    startsAt: getSlotStart(slot).toISOString(),
    durationMinutes: slot.durationMinutes,
  };
}

/** Adds the scheme that a link copied from a call's window lacks. An empty field is null. */
export function toCallUrl(text: string): string | null {
  if (!text) {
    return null;
  }
  return URL_SCHEME.test(text) ? text : `https://${text}`;
}

export const slotSchema = z
  .object({ date: z.string(), time: z.string(), durationMinutes: z.number() })
  .refine(
    slot =>
      dayjs(getSlotStart(slot))
        .add(slot.durationMinutes, 'minute')
        .isAfter(dayjs()),
    {
      error: () => t('errors.time_in_past'),
    },
  );

export const callUrlSchema = buildOptionalText(MAX_URL_LENGTH).refine(
  text => {
    const url = toCallUrl(text);
    return url === null || WEB_URL.test(url);
  },
  { error: () => t('errors.invalid_call_url') },
);
