export class FakeEventSource<T> {
  private readonly listeners = new Set<(value: T) => void>();

  get listenerCount() {
    return this.listeners.size;
  }

  subscribe(listener: (value: T) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  protected emit(value: T) {
    [...this.listeners].forEach(listener => listener(value));
  }
}
