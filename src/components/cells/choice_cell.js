import {SegmentedControl} from '../controls/segmented_control';
import {BodyText} from '../controls/text';
import {StackedRow} from './row';

export function ChoiceCell(props) {
  return (
    <StackedRow>
      <BodyText>{props.label}</BodyText>
      <SegmentedControl {...props} />
    </StackedRow>
  );
}
