import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';
import {useDeviceState} from '../device/use_device_state';

/** Renders only the anchor. The phone's PopupMenu draws the device's `menu`. */
export function createMenu(device) {
  return function Menu({
    ref,
    actions,
    onPressAction,
    isAnchoredToRight,
    style,
    children,
  }) {
    const anchorRef = useRef(null);
    const onPressActionRef = useRef(onPressAction);

    useEffect(() => {
      onPressActionRef.current = onPressAction;
    });

    useEffect(
      () => () => {
        if (device.getState().menu?.anchorRef === anchorRef) {
          device.setState({menu: null});
        }
      },
      [],
    );

    useImperativeHandle(ref, () => ({
      show() {
        device.setState({
          menu: {
            actions,
            anchorRef,
            isAnchoredToRight,
            onSelect: id =>
              onPressActionRef.current({nativeEvent: {event: id}}),
          },
        });
      },
    }));

    // Every note renders a Menu, so this reaches the error boundary of its surface.
    if (useDeviceState(device).isNoteRenderFailing) {
      throw new Error('Simulated failure: isNoteRenderFailing is true');
    }
    return (
      <View ref={anchorRef} style={style}>
        {children}
      </View>
    );
  };
}
