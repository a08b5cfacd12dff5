import {getRoot, types} from 'mobx-state-tree';
import {getBubbleFrame, layOutBubbles} from '../utils/bubble_layout';
import {
  createBubbleDescriptor,
  createDialogDescriptor,
  createNoteDescriptor,
} from '../utils/descriptors';
import {clampNoteFrame, fitAboveKeyboard} from '../utils/geometry';
import {
  ACTIVITY_SURFACE_ID,
  DIALOG_WINDOW_ID,
  getNoteWindowId,
} from '../utils/surface_ids';

/** Derives what is on screen. Clamping here never changes a stored frame. */
export const Layout = types.model('Layout').views(self => ({
  get openNotes() {
    const {windowStates} = getRoot(self).notes;
    return windowStates.filter(({state}) => state === 'open');
  },

  get minimizedNotes() {
    const {windowStates} = getRoot(self).notes;
    return windowStates.filter(({state}) => state === 'minimized');
  },

  get bubblePositions() {
    return layOutBubbles(self.minimizedNotes, getRoot(self).device.bounds);
  },

  /** Callers store the result, so that the bubble stays when a neighbor leaves. */
  findFreeBubblePosition(noteId, preferredPosition) {
    const bubbles = [
      ...self.minimizedNotes.filter(({id}) => id !== noteId),
      {...preferredPosition, id: noteId},
    ];
    return layOutBubbles(bubbles, getRoot(self).device.bounds).get(noteId);
  },

  /** Overlays lie above every Activity, including a picker or the share sheet. */
  get isSystemScreenOpen() {
    const {device, sharing} = getRoot(self);
    return device.isProxyActivityOpen || sharing.isShareSheetOpen;
  },

  get areNotesVisible() {
    const {device, dialogs, navigation, windows} = getRoot(self);
    const isActivityBusy =
      device.isActivityVisible &&
      (!navigation.isOnManager ||
        navigation.isSearching ||
        dialogs.surfaceId === ACTIVITY_SURFACE_ID);
    return (
      device.canDrawOverlays &&
      !windows.areAllHidden &&
      !self.isSystemScreenOpen &&
      !isActivityBusy
    );
  },

  /** Only one window may be focusable, or the app below loses its keyboard and Back. */
  get focusableWindowId() {
    const {clipboard, dialogs, editor} = getRoot(self);
    if (dialogs.surfaceId === DIALOG_WINDOW_ID) {
      return DIALOG_WINDOW_ID;
    }
    return clipboard.readingSurfaceId ?? editor.session?.surfaceId ?? null;
  },

  /** The surface that the user most likely looks at. */
  get activeSurfaceId() {
    const {dialogs} = getRoot(self);
    const topNote = self.openNotes[self.openNotes.length - 1];
    if (dialogs.surfaceId === DIALOG_WINDOW_ID) {
      return DIALOG_WINDOW_ID;
    }
    return topNote && self.areNotesVisible
      ? getNoteWindowId(topNote.id)
      : ACTIVITY_SURFACE_ID;
  },

  getDisplayedFrame(windowState) {
    const {device, editor} = getRoot(self);
    const frame = clampNoteFrame(windowState, device.bounds);
    const isEdited =
      editor.session?.surfaceId === getNoteWindowId(windowState.id);
    return isEdited ? fitAboveKeyboard(frame, device) : frame;
  },

  getDisplayedWidth(noteId) {
    const windowState = self.openNotes.find(({id}) => id === noteId);
    return windowState ? self.getDisplayedFrame(windowState).width : 0;
  },

  createDescriptor(windowState) {
    const {bounds} = getRoot(self).device;
    const {id, state} = windowState;
    if (state === 'open') {
      const frame = self.getDisplayedFrame(windowState);
      return createNoteDescriptor(id, frame, bounds);
    }
    const frame = getBubbleFrame(self.bubblePositions.get(id), bounds);
    return createBubbleDescriptor(id, frame, bounds);
  },

  get descriptors() {
    const {device, dialogs, notes} = getRoot(self);
    if (!device.canDrawOverlays) {
      return [];
    }
    const addFlags = (descriptor, isVisible) => ({
      ...descriptor,
      isVisible,
      isFocusable: isVisible && descriptor.id === self.focusableWindowId,
    });
    const descriptors = notes.windowStates.map(windowState =>
      addFlags(self.createDescriptor(windowState), self.areNotesVisible),
    );
    if (dialogs.surfaceId === DIALOG_WINDOW_ID) {
      const descriptor = createDialogDescriptor(device.screenSize);
      descriptors.push(addFlags(descriptor, !self.isSystemScreenOpen));
    }
    return descriptors;
  },
}));
