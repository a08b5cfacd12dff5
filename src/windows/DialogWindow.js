import {observer} from 'mobx-react-lite';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {useStore} from '../components/context';
import {DialogHost} from '../components/dialog_host';
import {Toast} from '../components/toast';
import {spacing} from '../theme/tokens';
import {getInsets} from '../utils/geometry';

const Root = styled.View`
  flex: 1;
`;

export const DialogWindow = observer(function DialogWindow() {
  const insets = getInsets(useStore().device);
  return (
    <SafeAreaInsetsContext value={insets}>
      <Root>
        <DialogHost />
        <Toast bottom={insets.bottom + spacing.xl} />
      </Root>
    </SafeAreaInsetsContext>
  );
});
