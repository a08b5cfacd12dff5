import {useTranslation} from 'react-i18next';
import Svg, {Path} from 'react-native-svg';
import styled, {useTheme} from 'styled-components/native';
import {RESIZE_HANDLE_SIZE} from '../../utils/geometry';
import {useStore} from '../context';
import {useStepActions} from './use_step_actions';

const RESIZE_STEPS = {
  wider: {width: 1},
  narrower: {width: -1},
  taller: {height: 1},
  shorter: {height: -1},
};

const Handle = styled.View`
  position: absolute;
  right: 0;
  bottom: 0;
`;

/** Only draws the handle: native code runs the resize gesture. */
export function ResizeHandle({noteId}) {
  const {t} = useTranslation();
  const {colors} = useTheme().paper;
  const {frames} = useStore();
  const resizeActions = useStepActions(RESIZE_STEPS, step =>
    frames.stepNoteFrame(noteId, step),
  );
  return (
    <Handle
      {...resizeActions}
      accessible
      role="img"
      aria-label={t('note.resize')}>
      <Svg
        width={RESIZE_HANDLE_SIZE}
        height={RESIZE_HANDLE_SIZE}
        viewBox="0 0 32 32">
        <Path
          d="M26 16L16 26M26 22l-4 4"
          stroke={colors.textMuted}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
      </Svg>
    </Handle>
  );
}
