import {getLocalDate} from '../../history/calendar/monthGrid';
import type {TripEvent} from '../tripEvent';

export interface EventDay<Event> {
  /** The ISO date in the time zone where the events happened. */
  key: string;
  data: Event[];
}

/** Keeps the order of `events`. */
export function groupEventsByDay<Event extends Pick<TripEvent, 'timestamp' | 'timeZone'>>(
  events: readonly Event[],
): EventDay<Event>[] {
  const days = new Map<string, EventDay<Event>>();
  for (const event of events) {
    const key = getLocalDate(event.timestamp, event.timeZone);
    const day = days.get(key);
    if (day) {
      day.data.push(event);
    } else {
      days.set(key, {key, data: [event]});
    }
  }
  return [...days.values()];
}
