import { variable, type Variable } from '@crews/app/src/store/watched';

/** A stand-in's state, which outlives a reload as a real device's would. */
export function remembered<Value>(name: string, initial: Value): Variable<Value> {
  const key = `dev.${name}`;
  const stored = localStorage.getItem(key);
  const state = variable(stored === null ? initial : (JSON.parse(stored) as Value));
  state.subscribe(() => localStorage.setItem(key, JSON.stringify(state.get())));
  return state;
}
