import {
  moveCrossedOutDown,
  removeCrossedOut,
  uncheckAll,
} from '../../utils/checklist';
import {isEmptyBody} from '../../utils/lines';

const STYLE_SECTIONS = [
  'paperColor',
  'font',
  'fontSize',
  'fontStyle',
  'transparency',
];

/** The flags on which the menu depends. Most keystrokes change none of them. */
export function getMenuState({editor, history, notes}, noteId, surfaceId) {
  const {lines, locked} = notes.getNote(noteId);
  const isEditing = editor.isEditing(noteId, surfaceId);
  return {
    isEditing,
    isLocked: locked,
    hasSelection: isEditing && editor.hasSelection,
    hasText: !isEmptyBody(lines),
    hasCrossedOut: lines.some(line => line.crossedOut),
    canUndo: history.canUndo(noteId),
    canRedo: history.canRedo(noteId),
  };
}

/** Returns the menu's items. Each id is a handler's name and a key under `menu`. */
export function listMenuItems(state, hasWindowItems) {
  const {isEditing, isLocked, hasSelection, hasText, hasCrossedOut} = state;
  const pasteItem = {id: 'paste', isEnabled: !isLocked};
  const selectionItems = [
    {id: 'selectAll', isEnabled: hasText},
    {id: 'cut', isEnabled: hasSelection},
    {id: 'copy', isEnabled: hasSelection},
    pasteItem,
  ];
  return [
    ...(isEditing ? selectionItems : []),
    ...(hasWindowItems ? [{id: 'minimize'}, {id: 'close'}] : []),
    {id: 'editTitle'},
    ...STYLE_SECTIONS.map(id => ({id})),
    {id: 'copyAll', isEnabled: hasText},
    ...(isEditing ? [] : [pasteItem]),
    {id: 'share'},
    {
      id: 'more',
      items: [
        {id: 'undo', isEnabled: state.canUndo},
        {id: 'redo', isEnabled: state.canRedo},
        {id: 'uncheckAll', isEnabled: hasCrossedOut},
        {id: 'removeCrossedOut', isEnabled: hasCrossedOut},
        {id: 'moveCrossedOutDown', isEnabled: hasCrossedOut},
        {id: 'lockText', isChecked: isLocked},
        {id: 'importText', isEnabled: !isLocked},
      ],
    },
    {id: 'delete', isDestructive: true},
  ];
}

export function createMenuHandlers(store, noteId, surfaceId) {
  const {clipboard, dialogs, editor, history, notes, sharing, windows} = store;
  const openDialog = (name, props) =>
    dialogs.openDialog(name, {noteId, ...props}, surfaceId);
  // The popup keeps its items when the edit mode ends, as it does on screen-off.
  const requireEditMode = action => () => {
    if (editor.isEditing(noteId, surfaceId)) {
      action();
    }
  };
  const styleHandlers = STYLE_SECTIONS.map(section => [
    section,
    () => openDialog('noteStyle', {section}),
  ]);
  return {
    ...Object.fromEntries(styleHandlers),
    selectAll: requireEditMode(editor.selectAll),
    cut: requireEditMode(clipboard.cutSelection),
    copy: requireEditMode(clipboard.copySelection),
    paste: () => clipboard.pasteText(noteId, surfaceId),
    minimize: () => windows.minimizeNote(noteId),
    close: () => windows.closeNote(noteId),
    editTitle: () => openDialog('editTitle'),
    copyAll: () => clipboard.copyNote(noteId, surfaceId),
    share: () => sharing.shareNote(noteId, surfaceId),
    undo: () => history.undo(noteId),
    redo: () => history.redo(noteId),
    uncheckAll: () => history.transformLines(noteId, uncheckAll),
    removeCrossedOut: () => history.transformLines(noteId, removeCrossedOut),
    moveCrossedOutDown: () =>
      history.transformLines(noteId, moveCrossedOutDown),
    lockText: () => editor.setLocked(noteId, !notes.getNote(noteId).locked),
    importText: () => sharing.importIntoNote(noteId, surfaceId),
    delete: () => openDialog('deleteNote'),
  };
}
