/** A map that is saved in `localStorage` under `storageKey`, so that it survives a reload. */
export class PersistentMap extends Map<string, string> {
  readonly #storageKey: string;
  #isSaveQueued = false;

  constructor(storageKey: string) {
    super();
    this.#storageKey = storageKey;
    const entries: [string, string][] = JSON.parse(localStorage.getItem(storageKey) ?? '[]');
    for (const [key, value] of entries) super.set(key, value);
  }

  override set(key: string, value: string): this {
    this.#queueSave();
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.#queueSave();
    return super.delete(key);
  }

  #queueSave(): void {
    if (this.#isSaveQueued) return;
    this.#isSaveQueued = true;
    queueMicrotask(() => {
      this.#isSaveQueued = false;
      localStorage.setItem(this.#storageKey, JSON.stringify([...this]));
    });
  }
}
