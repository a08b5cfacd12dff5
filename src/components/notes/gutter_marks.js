import {memo} from 'react';
import styled from 'styled-components/native';
import {splitIntoRuns} from '../../utils/checklist';
import {joinLines} from '../../utils/lines';
import {Gutter} from './gutter';
import {BODY_PADDING_RIGHT, LineText, ZERO_WIDTH_SPACE} from './line_text';

const MAX_RUN_COUNT = 200;

const Layer = styled.View`
  position: absolute;
  top: 0;
  right: ${BODY_PADDING_RIGHT}px;
  left: 0;
  pointer-events: none;
`;

const RunRow = styled.View`
  flex-direction: row;
`;

const InvisibleText = styled(LineText)`
  flex: 1;
  opacity: 0;
`;

const Run = memo(function Run({text, isCrossedOut}) {
  return (
    <RunRow>
      <Gutter hasCheckbox={isCrossedOut} isChecked />
      <InvisibleText>
        {text === '' || text.endsWith('\n') ? text + ZERO_WIDTH_SPACE : text}
      </InvisibleText>
    </RunRow>
  );
});

/**
 * The check marks beside the input. An input cannot report where its lines wrap,
 * so an invisible copy of the text pushes each mark down to its line.
 */
export function GutterMarks({lines}) {
  const runs = splitIntoRuns(lines);
  if (runs.length > MAX_RUN_COUNT) {
    return null;
  }
  return (
    <Layer aria-hidden>
      {runs.map((run, index) => (
        <Run
          key={run[0].id}
          // No mark follows the last run, so its text needs no layout.
          text={index < runs.length - 1 ? joinLines(run) : ''}
          isCrossedOut={run[0].crossedOut}
        />
      ))}
    </Layer>
  );
}
