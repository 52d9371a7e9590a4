/** Every native tab stays mounted. This hides the unselected ones, as the system does on a phone. */
import { View } from 'react-native';
import { Tabs } from 'react-native-screens';

const NativeTabScreen = Tabs.Screen;

Tabs.Screen = function HideableTabScreen(props) {
  return (
    <View aria-hidden={props.pointerEvents === 'none'}>
      <NativeTabScreen {...props} />
    </View>
  );
};
