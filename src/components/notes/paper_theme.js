import {observer} from 'mobx-react-lite';
import {useMemo} from 'react';
import {ThemeProvider} from 'styled-components/native';
import {createPaperTheme} from '../../theme/paper';
import {useStore} from '../context';

/** Provides `theme.paper`. It changes with the style fields only, not with the text. */
export const PaperTheme = observer(function PaperTheme({
  noteStyle,
  isOpaque = false,
  isFullScreen = false,
  children,
}) {
  const {paperColor, fontId, fontSize, bold, italic} = noteStyle;
  const fontFamily = useStore().fonts.resolveFont(fontId).family;
  const transparency = isOpaque ? 0 : noteStyle.transparency;
  // Easier to tap: full screen has the room, and a locked list is used with one hand.
  const hasTallRows = isFullScreen || noteStyle.locked;
  const theme = useMemo(
    () => ({
      paper: createPaperTheme({
        paperColor,
        transparency,
        hasTallRows,
        fontFamily,
        fontSize,
        bold,
        italic,
      }),
    }),
    [paperColor, transparency, hasTallRows, fontFamily, fontSize, bold, italic],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
});

/** The PaperTheme of a stored note. Renders nothing once the note is deleted. */
export const NotePaperTheme = observer(function NotePaperTheme({
  noteId,
  ...props
}) {
  const note = useStore().notes.getNote(noteId);
  return note ? <PaperTheme {...props} noteStyle={note} /> : null;
});
