import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useCallback, useEffect, useRef} from 'react';
import styled from 'styled-components/native';
import {joinLines} from '../../utils/lines';
import {useStore, useSurfaceId} from '../context';
import {LineRow} from './line_row';
import {BODY_PADDING_BOTTOM, BODY_PADDING_TOP} from './line_text';

const CONTENT_STYLE = {
  paddingTop: BODY_PADDING_TOP,
  paddingBottom: BODY_PADDING_BOTTOM,
};
const NO_SCROLL_ANCHOR = {disabled: true};

// Receives the taps below the last line.
const Backdrop = styled.Pressable.attrs({accessible: false, focusable: false})`
  flex: 1;
`;

const getLineKey = line => line.id;

/** The view mode of a note with text. */
export const LineList = observer(function LineList({
  note,
  initialOffset,
  onScroll,
}) {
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
