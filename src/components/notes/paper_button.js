import {useTheme} from 'styled-components/native';
import {sizes} from '../../theme/tokens';
import {TITLE_BAR_HEIGHT} from '../../utils/geometry';
import {ACTIVITY_SURFACE_ID} from '../../utils/surface_ids';
import {useSurfaceId} from '../context';
import {IconButton} from '../controls/icon_button';

/** A button in a note's title bar, or in the header of the full-screen editor. */
export function PaperButton(props) {
  const {colors} = useTheme().paper;
  const isFullScreen = useSurfaceId() === ACTIVITY_SURFACE_ID;
  return (
    <IconButton
      {...props}
      color={colors.titleText}
      size={isFullScreen ? sizes.touchTarget : TITLE_BAR_HEIGHT}
    />
  );
}
