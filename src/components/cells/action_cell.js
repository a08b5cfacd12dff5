import {useTheme} from 'styled-components/native';
import {BodyText} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {Row, RowContent} from './row';

/** `color` is the name of a color token. */
export function ActionCell({Icon, label, color, onPress}) {
  const {colors} = useTheme();
  return (
    <Touchable label={label} onPress={onPress}>
      <Row>
        <Icon size={22} color={colors[color ?? 'textMuted']} />
        <RowContent>
          <BodyText $color={color}>{label}</BodyText>
        </RowContent>
      </Row>
    </Touchable>
  );
}
