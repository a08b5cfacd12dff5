import {useImperativeHandle, useState} from 'react';
import {Pressable, Text, View} from 'react-native';

export function FakeMenu({ref, actions, onPressAction}) {
  // Like the native popup, it keeps the items that it was opened with.
  const [shownActions, setShownActions] = useState([]);
  useImperativeHandle(ref, () => ({show: () => setShownActions(actions)}));

  function selectAction({id, subactions}) {
    setShownActions(subactions ?? []);
    if (!subactions) {
      onPressAction({nativeEvent: {event: id}});
    }
  }

  return (
    <View>
      {shownActions.map(action => (
        <Pressable
          key={action.id}
          role="menuitem"
          aria-label={action.title}
          aria-selected={action.state === 'on'}
          disabled={action.attributes?.disabled}
          onPress={() => selectAction(action)}>
          <Text>{action.title}</Text>
        </Pressable>
      ))}
    </View>
  );
}
