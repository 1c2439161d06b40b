import type {PropsWithChildren} from 'react';
import {PaperProvider} from 'react-native-paper';

import {ThemeVariables} from './ThemeVariables';

export function ThemeProvider({children}: PropsWithChildren) {
  // ThemeVariables is outermost so that it reaches Paper's portals.
  return (
    <ThemeVariables>
      <PaperProvider>{children}</PaperProvider>
    </ThemeVariables>
  );
}
