import type {PropsWithChildren} from 'react';
import {G} from 'react-native-svg';

/** Draws children and their reflection in the line x = 0, with round line ends. */
export function Mirrored({children}: PropsWithChildren) {
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <G>{children}</G>
      <G transform="scale(-1 1)">{children}</G>
    </G>
  );
}
