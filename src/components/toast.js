import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import styled from 'styled-components/native';
import {getColor} from '../theme/selectors';
import {radii, spacing} from '../theme/tokens';
import {useStore, useSurfaceId} from './context';
import {SecondaryText} from './controls/text';
import {Appear} from './layout/appear';

const Anchor = styled.View`
  position: absolute;
  right: ${spacing.s}px;
  bottom: ${({$bottom}) => $bottom}px;
  left: ${spacing.s}px;
  align-items: center;
  pointer-events: none;
`;

const Pill = styled(Appear)`
  padding: ${spacing.s}px ${spacing.m}px;
  border-radius: ${radii.card}px;
  background-color: ${getColor('text')};
`;

const Message = styled(SecondaryText)`
  color: ${getColor('background')};
  text-align: center;
`;

/** Shows the current toast if it belongs to this surface. */
export const Toast = observer(function Toast({bottom}) {
  const {t} = useTranslation();
  const {current} = useStore().toasts;
  const isOwnToast = useSurfaceId() === current?.surfaceId;
  const message = isOwnToast ? t(current.key, current.values) : null;

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [current, message]);

  return (
    message && (
      <Anchor $bottom={bottom}>
        <Pill>
          <Message role="alert" numberOfLines={4}>
            {message}
          </Message>
        </Pill>
      </Anchor>
    )
  );
});
