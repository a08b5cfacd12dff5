import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScrollView} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {sizes, spacing} from '../../theme/tokens';
import {Header} from '../header/header';

const Background = styled.View`
  flex: 1;
  padding: ${({$insets}) =>
    `${$insets.top}px ${$insets.right}px 0 ${$insets.left}px`};
  background-color: ${getColor('background')};
`;

/** Keeps lines at a readable length on wide screens. */
export const Column = styled.View`
  flex: 1;
  align-self: center;
  width: 100%;
  max-width: ${sizes.maxContentWidth}px;
`;

/** Content may extend behind the gesture bar, and adds the bottom inset itself. */
export function Screen({children}) {
  return (
    <Background $insets={useSafeAreaInsets()}>
      <Column>{children}</Column>
    </Background>
  );
}

export function ScrollScreen({title, children}) {
  const insets = useSafeAreaInsets();
  return (
    <Screen>
      <Header title={title} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal: spacing.l,
          paddingBottom: insets.bottom + spacing.xl,
        }}>
        {children}
      </ScrollView>
    </Screen>
  );
}
