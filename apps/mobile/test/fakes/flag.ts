import { createStore } from 'zustand';

/** An ObservedFlag that starts true. */
export function createFakeFlag() {
  const store = createStore(() => true);
  return {
    setValue: (value: boolean) => store.setState(value),
    subscribe(listener: (value: boolean) => void) {
      listener(store.getState());
      return store.subscribe((value) => listener(value));
    },
  };
}
