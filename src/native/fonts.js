import {NativeModules} from 'react-native';

const {PerchFonts} = NativeModules;

export const fonts = {
  registerFont: (family, fileUri) => PerchFonts.registerFont(family, fileUri),
};
