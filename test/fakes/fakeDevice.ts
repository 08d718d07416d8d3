import { createEmitter } from '@/lib/emitter';
import type { Clock, CrashReporter, Lifecycle, Links } from '@/services/device';

export interface FakeClock extends Clock {
  now: Date;
  timeZone: string;
}

export function createFakeClock(): FakeClock {
  const clock: FakeClock = {
    now: new Date('2027-01-10T17:00:00Z'),
    timeZone: 'America/New_York',
    getNow: () => clock.now,
    getTimeZone: () => clock.timeZone,
  };
  return clock;
}

export interface FakeLifecycle extends Lifecycle {
  emitResume(): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const resumes = createEmitter();
  return {
    emitResume: resumes.emit,
    addResumeListener: resumes.addListener,
    hideLaunchScreen: async () => undefined,
  };
}

export interface FakeLinks extends Links {
  emitUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  return {
    emitUrl: urls.emit,
    addUrlListener: urls.addListener,
    openUrl: async () => undefined,
    openAppSettings: async () => undefined,
  };
}

export interface FakeCrashReporter extends CrashReporter {
  events: { error: unknown; operation: string }[];
}

export function createFakeCrashReporter(): FakeCrashReporter {
  let isRecording = true;
  const reporter: FakeCrashReporter = {
    events: [],
    async setEnabled(isEnabled) {
      isRecording = isEnabled;
      if (!isEnabled) reporter.events = [];
    },
    recordError(error, operation) {
      if (isRecording) reporter.events.push({ error, operation });
    },
    readLog: async () => reporter.events.map((event) => event.operation).join('\n'),
  };
  return reporter;
}
