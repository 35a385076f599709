// The system's notifications, with the faults of both platforms at once.
const IOS_LIMIT = 64;

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = {
  DATE: 'date',
  DAILY: 'daily',
  WEEKLY: 'weekly',
  MONTHLY: 'monthly',
};

const freshInstall = () => ({
  permission: 'undetermined',
  /** What the user says when asked. */
  answer: 'granted',
  isAppInFront: false,
  channels: new Map(),
  /** By identifier. `armedAt` is fixed when it is set, so a change of time zone does not move it. */
  pending: new Map(),
  shown: [],
  lastResponse: null,
});

const listeners = new Set<(response) => void>();
let handler;

/** A repeat has no start date, and skips a month that lacks its day. */
function nextMatch({ type, date, weekday, day, hour, minute }, after: number) {
  if (type === 'date') return date > after ? date : undefined;
  const from = new Date(after);
  for (let days = 0; ; days++) {
    const at = new Date(from.getFullYear(), from.getMonth(), from.getDate() + days, hour, minute);
    const fits = { daily: true, weekly: at.getDay() + 1 === weekday, monthly: at.getDate() === day }[type];
    if (fits && at.getTime() > after) return at.getTime();
  }
}

const soonestFirst = () =>
  [...system.pending.values()].sort((first, second) => first.armedAt - second.armedAt);

export const system = {
  ...freshInstall(),

  async deliverUntil(end: number) {
    for (let [due] = soonestFirst(); due?.armedAt <= end; [due] = soonestFirst()) {
      const { request, armedAt: date } = due;
      due.armedAt = nextMatch(request.trigger, date);
      if (!due.armedAt) system.pending.delete(request.identifier);
      const isHidden = system.isAppInFront && !(await handler?.handleNotification())?.shouldShowBanner;
      if (system.permission === 'granted' && !isHidden) system.shown.push({ date, request });
    }
  },

  tapLatest() {
    const response = (system.lastResponse = { notification: system.shown.at(-1) });
    listeners.forEach((listener) => listener(response));
  },

  /** Android drops the alarms of a stopped app, and the library goes on listing them. */
  forceStop() {
    system.pending.forEach((alarm) => (alarm.armedAt = Infinity));
  },
};

export function reinstall() {
  Object.assign(system, freshInstall());
}

export const scheduleNotificationAsync = jest.fn(async (request) => {
  const { identifier, trigger } = request;
  if (system.permission === 'denied') throw new Error('Notifications are not allowed for this application');
  const armedAt = nextMatch(trigger, Date.now());
  if (!armedAt) throw new Error('time interval must be greater than 0');
  system.pending.set(identifier, { request: JSON.parse(JSON.stringify(request)), armedAt });
  for (const dropped of soonestFirst().slice(IOS_LIMIT)) system.pending.delete(dropped.request.identifier);
  return identifier;
});

export const cancelScheduledNotificationAsync = async (id: string) => void system.pending.delete(id);
export const getAllScheduledNotificationsAsync = async () => soonestFirst().map(({ request }) => request);

export async function setNotificationChannelAsync(id: string, channel) {
  system.channels.set(id, { ...channel, ...system.channels.get(id) });
  return system.channels.get(id);
}

export const getPermissionsAsync = async () => ({
  status: system.permission,
  granted: system.permission === 'granted',
});

export function requestPermissionsAsync() {
  if (system.permission === 'undetermined') system.permission = system.answer;
  return getPermissionsAsync();
}

export const setNotificationHandler = (given) => void (handler = given);
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => void (system.lastResponse = null);

export function addNotificationResponseReceivedListener(listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}
