import {getEnv, getRoot, types} from 'mobx-state-tree';
import {ACTIVITY_SURFACE_ID, DIALOG_WINDOW_ID} from '../utils/surface_ids';
import {createTitle} from '../utils/text';

/** One dialog or sheet at a time, in the Activity or in the dialog window. */
export const Dialogs = types
  .model('Dialogs')
  .volatile(() => ({
    current: null,
    // The text in the title dialog, once the user has changed it.
    titleDraft: null,
  }))
  .views(self => ({
    get surfaceId() {
      return self.current?.surfaceId ?? null;
    },

    get isDismissible() {
      return self.current?.name !== 'restoreProgress';
    },
  }))
  .actions(self => ({
    /** `originSurfaceId` is the surface in which the user asked for the dialog. */
    openDialog(name, props, originSurfaceId) {
      const {device, editor} = getRoot(self);
      editor.stopEditing();
      self.saveTitleDraft();
      const usesWindow =
        originSurfaceId !== ACTIVITY_SURFACE_ID && device.canDrawOverlays;
      const surfaceId = usesWindow ? DIALOG_WINDOW_ID : ACTIVITY_SURFACE_ID;
      self.current = {name, props, surfaceId};
    },

    showMessage(titleKey, messageKey, values, originSurfaceId) {
      const props = {titleKey, messageKey, values};
      self.openDialog('message', props, originSurfaceId);
    },

    /** Shows errors.<operation>.<error.code>, or `other` for an unexpected code. */
    showError(operation, error, originSurfaceId) {
      // A failed save has shown a toast that the message would repeat.
      getRoot(self).toasts.hideToast();
      const codeKey = `errors.${operation}.${error.code}`;
      self.showMessage(
        `errors.${operation}.title`,
        getEnv(self).i18n.exists(codeKey)
          ? codeKey
          : `errors.${operation}.other`,
        error.messageValues,
        originSurfaceId,
      );
    },

    setTitleDraft(text) {
      // A keyboard can deliver its last change after the dialog has closed.
      if (self.current?.name === 'editTitle') {
        self.titleDraft = text;
      }
    },

    saveTitleDraft() {
      if (self.titleDraft !== null) {
        const title = createTitle(self.titleDraft);
        getRoot(self).notes.editNote(self.current.props.noteId, {title});
        self.titleDraft = null;
      }
    },

    /** Closes the dialog and keeps typed text, which dismissDialog discards. */
    saveAndDismissDialog() {
      self.saveTitleDraft();
      self.dismissDialog();
    },

    dismissDialog() {
      if (self.current && self.isDismissible) {
        self.current = null;
        self.titleDraft = null;
        getEnv(self).autosave.flush();
      }
    },
  }));
