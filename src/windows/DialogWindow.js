import {observer} from 'mobx-react-lite';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useStore} from '../components/context';
import {DialogHost} from '../components/dialog_host';
import {Toast} from '../components/toast';
import {spacing} from '../theme/tokens';
import {getInsets} from '../utils/geometry';

export const DialogWindow = observer(function DialogWindow() {
  const {device} = useStore();
  const insets = getInsets(device);
  // Without initial metrics, the provider renders nothing until it has measured.
  const initialMetrics = {insets, frame: {x: 0, y: 0, ...device.screenSize}};
  return (
    <SafeAreaProvider initialMetrics={initialMetrics}>
      <DialogHost />
      <Toast bottom={insets.bottom + spacing.xl} />
    </SafeAreaProvider>
  );
});
