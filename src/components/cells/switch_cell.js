import {useTheme} from 'styled-components/native';
import {SwitchIndicator} from '../controls/switch_indicator';
import {BodyText} from '../controls/text';
import {Touchable} from '../controls/touchable';
import {Row, RowContent} from './row';

export function SwitchCell({Icon, label, isOn, onChange}) {
  const {colors} = useTheme();
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}>
      <Row>
        <Icon size={22} color={colors.textMuted} />
        <RowContent>
          <BodyText>{label}</BodyText>
        </RowContent>
        <SwitchIndicator isOn={isOn} />
      </Row>
    </Touchable>
  );
}
