import {atom} from 'jotai';

import type {Viewport} from '@/domain/camera';
import {BRUSSELS_CENTER} from '@/domain/geometry';

/** The Map screen's viewport, or null until its map is ready. Only that screen writes it. */
export const mapViewportAtom = atom<Viewport | null>(null);

export const mapCenterAtom = atom(
  get => get(mapViewportAtom)?.center ?? BRUSSELS_CENTER,
);
