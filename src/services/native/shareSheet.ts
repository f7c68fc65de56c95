import Share from 'react-native-share';
import type {ShareService} from '../services';

export const shareSheet: ShareService = {
  async shareText(text) {
    await Share.open({message: text, failOnCancel: false});
  },
  async shareImage({pngBase64, fileName, message}) {
    await Share.open({
      url: `data:image/png;base64,${pngBase64}`,
      type: 'image/png',
      filename: fileName,
      message,
      // Android writes the image to the app's cache, which needs no storage permission.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
