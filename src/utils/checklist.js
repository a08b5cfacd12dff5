import {createLine} from './lines';
import {isBlank} from './text';

export function hasCheckbox(line) {
  return line.crossedOut || !isBlank(line.text);
}

export function countProgress(lines) {
  return {
    crossedOutCount: lines.filter(line => line.crossedOut).length,
    itemCount: lines.filter(hasCheckbox).length,
  };
}

export function toggleLine(lines, lineId) {
  const index = lines.findIndex(line => line.id === lineId);
  if (index === -1) {
    return lines;
  }
  const toggledLines = lines.slice();
  toggledLines[index] = {...lines[index], crossedOut: !lines[index].crossedOut};
  return toggledLines;
}

export function uncheckAll(lines) {
  return lines.map(line =>
    line.crossedOut ? {...line, crossedOut: false} : line,
  );
}

export function removeCrossedOut(lines) {
  const remainingLines = lines.filter(line => !line.crossedOut);
  return remainingLines.length > 0 ? remainingLines : [createLine('')];
}

/** Blank lines at the end stay there, so that no gap opens inside the list. */
export function moveCrossedOutDown(lines) {
  const listLength = lines.map(hasCheckbox).lastIndexOf(true) + 1;
  const listLines = lines.slice(0, listLength);
  return [
    ...listLines.filter(line => !line.crossedOut),
    ...listLines.filter(line => line.crossedOut),
    ...lines.slice(listLength),
  ];
}

/** Splits `lines` before each crossed-out line. */
export function splitIntoRuns(lines) {
  const runs = [];
  lines.forEach((line, index) => {
    if (index === 0 || line.crossedOut) {
      runs.push([]);
    }
    runs[runs.length - 1].push(line);
  });
  return runs;
}
