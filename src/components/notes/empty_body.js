import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {sizes} from '../../theme/tokens';
import {useStore, useSurfaceId} from '../context';
import {Touchable} from '../controls/touchable';
import {BODY_PADDING_RIGHT, BODY_PADDING_TOP, LineText} from './line_text';

const Placeholder = styled(Touchable)`
  flex: 1;
  padding: ${BODY_PADDING_TOP}px ${BODY_PADDING_RIGHT}px 0
    ${sizes.checkboxGutter}px;
`;

/** The view mode of a note without text. */
export function EmptyBody({note}) {
  const {t} = useTranslation();
  const {editor} = useStore();
  const surfaceId = useSurfaceId();
  const text = t(note.locked ? 'note.emptyAndLocked' : 'note.tapToWrite');
  return (
    <Placeholder
      label={text}
      disabled={note.locked}
      onPress={() => editor.startEditing(note.id, surfaceId, 0)}>
      <LineText $isMuted>{text}</LineText>
    </Placeholder>
  );
}
