import {listRowLabels, tapRow} from './manager';
import {floatNotes, launchWithNotes} from './seed';

function showFloatingNote(note, options) {
  return floatNotes([note], options);
}

/** Without the overlay permission, a row opens the full-screen editor. */
export async function showFullScreenNote(note, options) {
  const deviceState = {canDrawOverlays: false};
  const phone = await launchWithNotes([note], {...options, deviceState});
  await tapRow(listRowLabels()[0]);
  return phone;
}

/** For describe.each: both surfaces that show a note, and how to start in each. */
export const NOTE_SURFACES = [
  ['in a floating note', showFloatingNote],
  ['in the full-screen editor', showFullScreenNote],
];
