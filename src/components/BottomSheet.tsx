import {Modal} from 'react-native';

import {ThemeVariables} from '@/theme/ThemeVariables';

import {BottomSheetPanel, type BottomSheetPanelProps} from './BottomSheetPanel';

type Props = BottomSheetPanelProps & {isVisible: boolean};

/** A modal sheet. The scrim, the close button and Android's back button call onClose. */
export function BottomSheet({isVisible, ...panelProps}: Props) {
  if (!isVisible) {
    return null;
  }
  // Modal has no animation: iOS cannot present a picker or a sheet during a dismissal.
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={panelProps.title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={panelProps.onClose}>
      <ThemeVariables>
        <BottomSheetPanel {...panelProps} />
      </ThemeVariables>
    </Modal>
  );
}
