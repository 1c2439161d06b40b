import {atom} from 'jotai';

export type Toast = {
  kind: 'success' | 'pending' | 'error' | 'info';
  title: string;
  message?: string;
  action?: {label: string; onPress: () => void};
};

export const currentToastAtom = atom<(Toast & {id: number}) | null>(null);

/** Replaces the current toast. Outside React: `store.set(showToastAtom, toast)`. */
export const showToastAtom = atom(null, (get, set, toast: Toast) =>
  set(currentToastAtom, {...toast, id: (get(currentToastAtom)?.id ?? 0) + 1}),
);

/** The summed height of the ToastAnchor views of the focused screen, in pt. */
export const toastOffsetAtom = atom(0);
