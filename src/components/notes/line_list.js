import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {sizes} from '../../theme/tokens';
import {isEmptyBody, joinLines} from '../../utils/lines';
import {useStore, useSurfaceId} from '../context';
import {Touchable} from '../controls/touchable';
import {LineRow} from './line_row';
import {
  BODY_PADDING_BOTTOM,
  BODY_PADDING_RIGHT,
  BODY_PADDING_TOP,
  LineText,
} from './line_text';

const CONTENT_STYLE = {
  paddingTop: BODY_PADDING_TOP,
  paddingBottom: BODY_PADDING_BOTTOM,
};
const NO_SCROLL_ANCHOR = {disabled: true};

const Placeholder = styled(Touchable)`
  flex: 1;
  padding: ${BODY_PADDING_TOP}px ${BODY_PADDING_RIGHT}px 0
    ${sizes.checkboxGutter}px;
`;

// Receives the taps below the last line.
const Backdrop = styled.Pressable.attrs({accessible: false, focusable: false})`
  flex: 1;
`;

const getLineKey = line => line.id;

/** The view mode. */
export const LineList = observer(function LineList({
  note,
  initialOffset,
  onScroll,
}) {
  const {t} = useTranslation();
  const {editor, scrolling} = useStore();
  const surfaceId = useSurfaceId();
  const listRef = useRef(null);
  const isLoadedRef = useRef(false);
  const {id: noteId, lines, locked} = note;
  const requestedLineId = scrolling.getRequestedLineId(noteId);

  const revealRequestedLine = useCallback(() => {
    if (requestedLineId && isLoadedRef.current) {
      const index = lines.findIndex(line => line.id === requestedLineId);
      listRef.current?.scrollToIndex({
        index,
        viewOffset: -BODY_PADDING_TOP,
        animated: false,
      });
      scrolling.clearRequest();
    }
  }, [lines, requestedLineId, scrolling]);
  useEffect(revealRequestedLine, [revealRequestedLine]);

  function scrollAfterLoad() {
    isLoadedRef.current = true;
    listRef.current?.scrollToOffset({offset: initialOffset, animated: false});
    revealRequestedLine();
  }

  const renderLine = useCallback(
    ({item}) => <LineRow noteId={noteId} line={item} isLocked={locked} />,
    [noteId, locked],
  );

  const editAtEnd = () =>
    editor.startEditing(noteId, surfaceId, joinLines(lines).length);

  if (isEmptyBody(lines)) {
    const text = t(locked ? 'note.emptyAndLocked' : 'note.tapToWrite');
    return (
      <Placeholder label={text} disabled={locked} onPress={editAtEnd}>
        <LineText $isMuted>{text}</LineText>
      </Placeholder>
    );
  }

  return (
    <Backdrop onPress={editAtEnd}>
      <FlashList
        ref={listRef}
        data={lines}
        renderItem={renderLine}
        keyExtractor={getLineKey}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="always"
        onLoad={scrollAfterLoad}
        onScroll={onScroll}
      />
    </Backdrop>
  );
});
