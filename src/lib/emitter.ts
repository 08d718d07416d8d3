export interface Emitter<Event> {
  emit(event: Event): void;
  /** Returns the function that unsubscribes. */
  addListener(listener: (event: Event) => void): () => void;
}

export function createEmitter<Event = void>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    emit(event) {
      listeners.forEach((listener) => listener(event));
    },
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
