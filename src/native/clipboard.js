import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  async readText() {
    const text = await Clipboard.getString();
    // The library converts a clip without text, such as an image, to "null".
    return text === 'null' ? '' : text;
  },
  writeText: text => Clipboard.setString(text),
};
