import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import ActionSheet from 'react-native-actions-sheet';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import styled, {useTheme} from 'styled-components/native';
import {radii, sizes, spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {Button} from '../controls/button';
import {HeadingText} from '../controls/text';

const OPEN_SPRING = {stiffness: 700, damping: 50, overshootClamping: true};
const INDICATOR_STYLE = {width: 36, height: 4, marginTop: 10};

const Root = styled(GestureHandlerRootView)`
  position: absolute;
  top: ${({$top}) => $top}px;
  right: 0;
  bottom: 0;
  left: 0;
`;

const Heading = styled.View`
  flex-direction: row;
  align-items: center;
  padding: 0 ${spacing.s}px 0 ${sizes.sheetPadding}px;
`;

const Title = styled(HeadingText).attrs({role: 'heading', numberOfLines: 1})`
  flex: 1;
`;

/** A bottom sheet that opens on mount and dismisses the current dialog on close. */
export const Sheet = observer(function Sheet({title, closeLabel, children}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device, dialogs} = useStore();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef(null);
  const dialog = dialogs.current;

  useEffect(() => {
    sheetRef.current.show();
  }, []);

  function finishClosing() {
    // Another dialog can open during the closing animation.
    if (dialogs.current === dialog) {
      dialogs.dismissDialog();
    }
  }

  return (
    <Root $top={insets.top}>
      <ActionSheet
        ref={sheetRef}
        // A Modal needs an Activity. DialogHost handles Back, and the surface the keyboard.
        isModal={false}
        closeOnPressBack={false}
        keyboardHandlerEnabled={false}
        drawUnderStatusBar={false}
        gestureEnabled
        animated={!device.isReduceMotionEnabled}
        openAnimationConfig={OPEN_SPRING}
        defaultOverlayOpacity={1}
        overlayColor={colors.scrim}
        backdropProps={{
          accessibilityRole: 'button',
          'aria-label': t('common.dismiss'),
        }}
        indicatorStyle={{...INDICATOR_STYLE, backgroundColor: colors.outline}}
        containerStyle={{
          width: Math.min(device.bounds.width, sizes.maxContentWidth),
          paddingBottom: insets.bottom,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          backgroundColor: colors.surface,
        }}
        onClose={finishClosing}>
        <Heading>
          <Title>{title}</Title>
          <Button
            variant="text"
            label={closeLabel}
            onPress={() => sheetRef.current.hide()}
          />
        </Heading>
        {children}
      </ActionSheet>
    </Root>
  );
});
