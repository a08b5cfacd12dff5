import {isRightToLeft} from '../../utils/text';
import {LineText, ZERO_WIDTH_SPACE} from './line_text';

export function LineContent({line, ...props}) {
  return (
    <LineText
      {...props}
      $isMuted={line.crossedOut}
      $isCrossedOut={line.crossedOut}
      $isRightToLeft={isRightToLeft(line.text)}>
      {line.text || ZERO_WIDTH_SPACE}
    </LineText>
  );
}
