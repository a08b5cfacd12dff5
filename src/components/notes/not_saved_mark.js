import {observer} from 'mobx-react-lite';
import {useTranslation} from 'react-i18next';
import styled, {useTheme} from 'styled-components/native';
import {getColor} from '../../theme/selectors';
import {spacing} from '../../theme/tokens';
import {useStore} from '../context';
import {LabelText} from '../controls/text';
import {ExclamationTriangleIcon} from '../icons';

const Strip = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  padding: 2px ${spacing.m}px;
  background-color: ${getColor('danger')};
`;

export const NotSavedMark = observer(function NotSavedMark({noteId}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  if (!useStore().notes.unsavedIds.has(noteId)) {
    return null;
  }
  return (
    <Strip>
      <ExclamationTriangleIcon
        size={14}
        strokeWidth={2}
        color={colors.surface}
      />
      <LabelText $color="surface" numberOfLines={1}>
        {t('note.status.notSaved')}
      </LabelText>
    </Strip>
  );
});
