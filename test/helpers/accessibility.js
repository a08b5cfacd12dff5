import {isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {getLabel, getText} from './elements';

const CHECKABLE_ROLES = ['checkbox', 'radio', 'switch'];
// Android announces these views by their class.
const INPUT_TYPES = ['TextInput', 'RNCSlider'];
// What i18next shows for a missing key or value.
const UNTRANSLATED_LABEL = /^[a-z]\w*(\.[\w-]+)+$|\{\{/;

function isControl(element) {
  const {accessible, onClick, onAccessibilityAction} = element.props;
  return (
    typeof element.type === 'string' &&
    (INPUT_TYPES.includes(element.type) ||
      (accessible !== false && Boolean(onClick ?? onAccessibilityAction)))
  );
}

function findProblem(control) {
  const {
    accessibilityRole,
    accessibilityState,
    role = accessibilityRole,
  } = control.props;
  const label = getLabel(control);
  if (!label?.trim()) {
    return 'no label';
  }
  if (UNTRANSLATED_LABEL.test(label)) {
    return 'an untranslated label';
  }
  if (!role && !INPUT_TYPES.includes(control.type)) {
    return 'no role';
  }
  const hasState = typeof accessibilityState?.checked === 'boolean';
  return CHECKABLE_ROLES.includes(role) && !hasState
    ? 'no checked state'
    : null;
}

/** The controls that a screen reader can reach. */
export function listControls() {
  return screen.root
    .findAll(isControl)
    .filter(control => !isHiddenFromAccessibility(control));
}

/** Describes each control without a role, a translated label or a required state. */
export function listAccessibilityProblems() {
  return listControls()
    .filter(findProblem)
    .map(
      control =>
        `${control.type} "${getLabel(control) ?? getText(control)}" has ${findProblem(control)}`,
    );
}
