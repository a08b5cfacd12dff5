import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {radii, spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {LabelText} from '../controls/text';
import {ExclamationTriangleIcon} from '../icons';

// Above the text, which must not move under a finger when the mark appears.
const Pill = styled.View`
  position: absolute;
  top: ${spacing.xs}px;
  right: ${spacing.xs}px;
  max-width: 92%;
  border-radius: ${radii.card}px;
  pointer-events: none;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: 2px ${spacing.s}px;
  background-color: ${getColor('danger')};
`;

export const NotSavedMark = observer(function NotSavedMark({noteId}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (!useStore().notes.unsavedIds.has(noteId)) {
    return null;
  }
  return (
    <Pill>
      <ExclamationTriangleIcon
        size={14}
        strokeWidth={2}
        color={colors.surface}
      />
      <LabelText $color="surface" numberOfLines={1}>
        {t('note.status.notSaved')}
      </LabelText>
    </Pill>
  );
});
