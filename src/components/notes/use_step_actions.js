import {useTranslation} from 'react-i18next';

/**
 * Returns the props that offer a drag as screen reader actions. `steps` maps a
 * key under `windowActions` to the value that `onStep` receives.
 */
export function useStepActions(steps, onStep) {
  const {t} = useTranslation();
  return {
    accessibilityActions: Object.keys(steps).map(name => ({
      name,
      label: t(`windowActions.${name}`),
    })),
    onAccessibilityAction: event => onStep(steps[event.nativeEvent.actionName]),
  };
}
