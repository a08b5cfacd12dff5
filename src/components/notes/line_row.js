import {memo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {hasCheckbox, toggleLine} from '../../utils/checklist';
import {getLineEndIndex} from '../../utils/lines';
import {estimateTappedColumn} from '../../utils/text';
import {useStore, useSurfaceId} from '../context';
import {Touchable} from '../controls/touchable';
import {Gutter} from './gutter';
import {LineContent} from './line_content';
import {BODY_PADDING_RIGHT} from './line_text';
import {Swipeable} from './swipeable';

const Row = styled(Touchable)`
  flex-direction: row;
`;

// Screen readers reach its two gestures as actions of the row.
const TextArea = styled(Touchable).attrs({
  accessible: false,
  focusable: false,
  role: 'none',
})`
  flex: 1;
  padding-right: ${BODY_PADDING_RIGHT}px;
`;

export const LineRow = memo(function LineRow({noteId, line, isLocked}) {
  const {t} = useTranslation();
  const {clipboard, editor, history, notes} = useStore();
  const surfaceId = useSurfaceId();
  const textHeightRef = useRef(0);
  const tapYRef = useRef(null);

  function editLine() {
    const lineEnd = getLineEndIndex(notes.getNote(noteId).lines, line.id);
    const heightFraction =
      tapYRef.current === null ? 1 : tapYRef.current / textHeightRef.current;
    const caretIndex =
      lineEnd -
      line.text.length +
      estimateTappedColumn(line.text, heightFraction);
    editor.startEditing(noteId, surfaceId, caretIndex);
  }

  if (!hasCheckbox(line)) {
    return (
      <Row label={t('note.emptyLine')} disabled={isLocked} onPress={editLine}>
        <Gutter hasCheckbox={false} />
      </Row>
    );
  }

  const crossOutLine = () =>
    history.transformLines(noteId, lines => toggleLine(lines, line.id));
  const copyLine = () => clipboard.copyText(line.text, surfaceId);
  const actions = [
    {
      name: 'activate',
      label: t(line.crossedOut ? 'note.uncheckLine' : 'note.crossOutLine'),
    },
    {name: 'longpress', label: t('note.copyLine')},
    ...(isLocked ? [] : [{name: 'edit', label: t('note.editLine')}]),
  ];
  const handlers = {
    activate: crossOutLine,
    longpress: copyLine,
    edit: editLine,
  };

  return (
    <Swipeable onSwipe={crossOutLine}>
      <Row
        role="checkbox"
        label={line.text.trim() || t('note.emptyLine')}
        aria-checked={line.crossedOut}
        accessibilityActions={actions}
        onAccessibilityAction={event =>
          handlers[event.nativeEvent.actionName]()
        }
        onPress={crossOutLine}
        onLongPress={copyLine}>
        <Gutter hasCheckbox isChecked={line.crossedOut} />
        <TextArea
          onLayout={event => {
            textHeightRef.current = event.nativeEvent.layout.height;
          }}
          onPressIn={event => {
            tapYRef.current = event.nativeEvent.locationY;
          }}
          onPress={isLocked ? crossOutLine : editLine}
          onLongPress={copyLine}>
          <LineContent line={line} />
        </TextArea>
      </Row>
    </Swipeable>
  );
});
