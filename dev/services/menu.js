import {useEffect, useImperativeHandle, useRef} from 'react';
import {View} from 'react-native';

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

    return (
      <View ref={anchorRef} style={style}>
        {children}
      </View>
    );
  };
}
