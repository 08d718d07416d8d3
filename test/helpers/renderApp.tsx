import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { App } from '@/App';
import { readStoredData } from '@/features/storage/storageFormat';

import type { FakeServices } from '../fakes/fakeServices';
import { buildProductPage, SAMPLE_IMAGE_URL, SAMPLE_PRODUCT_URL } from '../fakes/sampleShop';

const DAY_MS = 86_400_000;
const FLUSH_ROUND_COUNT = 7;
const FLUSH_ROUND_MS = 100;

/** React Native reports these as errors; the test renderer and the browser accept them. */
function listStringsOutsideText(node: ReturnType<typeof screen.toJSON> | string): string[] {
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(listStringsOutsideText);
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(listStringsOutsideText);
}

/** Lets pending writes, queries and renders finish. The test file must use fake timers. */
export async function flushTasks() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) {
    await act(() => jest.advanceTimersByTimeAsync(FLUSH_ROUND_MS));
  }
  expect(listStringsOutsideText(screen.toJSON())).toEqual([]);
}

export async function renderApp(services: FakeServices) {
  jest.useFakeTimers();
  render(<App services={services} />);
  await flushTasks();
  return services;
}

export async function restartApp(services: FakeServices) {
  screen.unmount();
  await renderApp(services);
}

/** An open sheet or dialog covers the screen, so only its controls can be reached. */
function getTopLayer() {
  const modal = screen.UNSAFE_queryAllByType(Modal).find(({ props }) => props.visible);
  return modal ? within(modal) : screen;
}

/** Matches `name` as the start of the label. */
export function getControl(name: string, role = 'button') {
  const pattern = new RegExp(`^${name.replace(/[$+.?()]/g, '\\$&')}(,|$| \\d)`);
  return getTopLayer().getAllByRole(role, { name: pattern }).at(-1)!;
}

export async function pressControl(name: string, role?: string) {
  fireEvent.press(getControl(name, role));
  await flushTasks();
}

export async function pressButtons(...names: string[]) {
  for (const name of names) await pressControl(name);
}

export function getField(label: string) {
  return getTopLayer().getByLabelText(label);
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(getField(label), text);
  await flushTasks();
}

export function listCardLabels(): string[] {
  return screen.queryAllByTestId('return-card').map((card) => card.props.accessibilityLabel);
}

export function getCard(title: string) {
  return screen.getByLabelText(new RegExp(`^${title},`));
}

/** Runs a card's accessibility action, which shares its handler with the tap or the swipe. */
export async function runCardAction(
  title: string,
  actionName: 'activate' | 'toggleStatus' | 'delete',
) {
  fireEvent(getCard(title), 'accessibilityAction', { nativeEvent: { actionName } });
  await flushTasks();
}

export async function emitEvent(emit: () => void) {
  act(emit);
  await flushTasks();
}

export async function resumeAfterDays({ clock, lifecycle }: FakeServices, dayCount: number) {
  clock.now = new Date(clock.now.getTime() + dayCount * DAY_MS);
  await emitEvent(lifecycle.emitResume);
}

export function addKettlePage({ http }: FakeServices, url = SAMPLE_PRODUCT_URL) {
  http.pages.set(url, {
    html: buildProductPage({ title: 'Kettle', price: '29.99', imageUrl: SAMPLE_IMAGE_URL }),
  });
  http.images.set(SAMPLE_IMAGE_URL, 'data:image/jpeg;base64,a2V0dGxl');
}

/** From the list: opens Add and taps Paste. */
export async function pasteIntoAdd(services: FakeServices, text = SAMPLE_PRODUCT_URL) {
  services.clipboard.readText = async () => text;
  await pressButtons('Add a return', 'Paste');
}

/** From the list: fills in Add by hand, with a 30-day window, and does not save. */
export async function fillManualReturn(title: string) {
  await pressButtons('Add a return', 'Skip link');
  await fillField('Item', title);
  await pressControl('30 days', 'radio');
}

export async function readItems({ storage }: Pick<FakeServices, 'storage'>) {
  return (await readStoredData(storage)).items;
}

export function listNotificationTimes({ scheduler }: Pick<FakeServices, 'scheduler'>) {
  return scheduler.listNotifications().map(({ date }) => date.toISOString());
}
