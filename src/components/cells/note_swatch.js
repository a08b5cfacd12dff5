import styled from 'styled-components/native';
import {getPaperColors} from '../../theme/paper';
import {getColor} from '../../theme/selectors';
import {radii} from '../../theme/tokens';
import {Bars3BottomLeftIcon} from '../icons';

const SWATCH_SIZE = 52;
const BAR_HEIGHT = 10;

const Paper = styled.View`
  overflow: hidden;
  align-items: center;
  justify-content: center;
  width: ${SWATCH_SIZE}px;
  height: ${SWATCH_SIZE}px;
  padding-top: ${BAR_HEIGHT / 2}px;
  border: 0.5px solid ${getColor('outline')};
  border-radius: ${radii.note}px;
  border-bottom-right-radius: 16px;
  background-color: ${({$colors}) => $colors.paper};
`;

const Bar = styled.View`
  position: absolute;
  top: 0;
  width: 100%;
  height: ${BAR_HEIGHT}px;
  background-color: ${({$colors}) => $colors.titleBar};
`;

// The swatch has a fixed size, and its row announces the progress.
const Progress = styled.Text.attrs({allowFontScaling: false})`
  font-size: ${({children}) => (children.length > 5 ? 10 : 15)}px;
  font-weight: 700;
  text-align: center;
  color: ${({$colors}) => $colors.text};
`;

export function NoteSwatch({paperColor, crossedOutCount, itemCount}) {
  const colors = getPaperColors(paperColor);
  return (
    <Paper $colors={colors}>
      <Bar $colors={colors} />
      {crossedOutCount > 0 ? (
        <Progress
          $colors={colors}>{`${crossedOutCount}/${itemCount}`}</Progress>
      ) : (
        <Bars3BottomLeftIcon size={20} strokeWidth={2} color={colors.text} />
      )}
    </Paper>
  );
}
