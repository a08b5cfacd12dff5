import {observer} from 'mobx-react-lite';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {getPaperColor} from '../../theme/selectors';
import {sizes} from '../../theme/tokens';
import {joinLines} from '../../utils/lines';
import {useStore} from '../context';
import {GutterMarks} from './gutter_marks';
import {
  BODY_PADDING_BOTTOM,
  BODY_PADDING_RIGHT,
  BODY_PADDING_TOP,
  TEXT_BREAK_PROPS,
  lineTypography,
} from './line_text';

const CONTENT_STYLE = {
  flexGrow: 1,
  paddingTop: BODY_PADDING_TOP,
  paddingBottom: BODY_PADDING_BOTTOM,
};

const Content = styled.View`
  flex-grow: 1;
`;

// No maxLength: it would truncate a paste silently. The store enforces the limit.
const Input = styled.TextInput.attrs({
  ...TEXT_BREAK_PROPS,
  multiline: true,
  autoFocus: true,
  scrollEnabled: false,
  disableFullscreenUI: true,
  importantForAutofill: 'no',
  underlineColorAndroid: 'transparent',
})`
  ${lineTypography}
  flex-grow: 1;
  margin: 0 ${BODY_PADDING_RIGHT}px 0 ${sizes.checkboxGutter}px;
  color: ${getPaperColor('text')};
  vertical-align: top;
`;

/** The edit mode: one input with a plain value, as Android keyboards require. */
export const NoteInput = observer(function NoteInput({
  note: {lines},
  initialOffset,
  onScroll,
}) {
  const {t} = useTranslation();
  const {colors, paper} = useTheme();
  const {editor} = useStore();
  const {requestedSelection} = editor;
  const [initialSelection, setInitialSelection] = useState(editor.selection);
  const inputRef = useRef(null);
  const scrollRef = useRef(null);
  const initialOffsetRef = useRef(initialOffset);

  // The selection prop serves the mount only: on Android, a change of it resets
  // the text and drops its line height.
  useEffect(() => {
    if (requestedSelection) {
      inputRef.current.setSelection(
        requestedSelection.start,
        requestedSelection.end,
      );
      editor.clearRequestedSelection();
      setInitialSelection(undefined);
    }
  }, [editor, requestedSelection]);

  function restoreScrollOffset() {
    if (initialOffsetRef.current > 0) {
      scrollRef.current.scrollTo({
        y: initialOffsetRef.current,
        animated: false,
      });
      initialOffsetRef.current = 0;
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="always"
      onContentSizeChange={restoreScrollOffset}
      scrollEventThrottle={16}
      onScroll={onScroll}>
      <Content>
        {/* First, so that Android creates it before its selection command runs. */}
        <Input
          ref={inputRef}
          aria-label={t('note.text')}
          placeholder={t('note.placeholder')}
          placeholderTextColor={paper.colors.textMuted}
          cursorColor={paper.colors.text}
          selectionColor={colors.selection}
          value={joinLines(lines)}
          selection={initialSelection}
          onChange={({nativeEvent}) =>
            editor.changeText(nativeEvent.text, nativeEvent.selection.end)
          }
          onSelectionChange={event =>
            editor.setSelection(event.nativeEvent.selection)
          }
        />
        <GutterMarks lines={lines} />
      </Content>
    </ScrollView>
  );
});
