import type {Services, SharedImage} from '~/services/services';
import {FakeBilling} from '../fakeBilling';
import {FakePush} from '../fakePush';

/** What left the app, and the switches of the stand-ins. Available as `window.preview`. */
export interface PreviewControls {
  isGameInstalled: boolean;
  clipboardText: string;
  openedUrls: string[];
  sharedTexts: string[];
  sharedImages: SharedImage[];
  billing: FakeBilling;
  push: FakePush;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

export function createBrowserServices(): Services {
  const preview: PreviewControls = {
    isGameInstalled: false,
    clipboardText: '',
    openedUrls: [],
    sharedTexts: [],
    sharedImages: [],
    billing: new FakeBilling(),
    push: new FakePush(),
  };
  window.preview = preview;

  function copyText(text: string): void {
    preview.clipboardText = text;
    // Browsers can deny clipboard access; `preview.clipboardText` has the text either way.
    navigator.clipboard.writeText(text).catch(() => {});
  }

  return {
    // Vite proxies the API's paths.
    server: {url: window.location.origin},
    billing: preview.billing,
    push: preview.push,
    clipboard: {
      getText: () =>
        navigator.clipboard.readText().catch(() => preview.clipboardText),
      setText: copyText,
    },
    haptics: {trigger: () => {}},
    linking: {
      canOpenUrl: async () => preview.isGameInstalled,
      async openUrl(url) {
        preview.openedUrls.push(url);
      },
      openSettings: async () => {},
    },
    share: {
      async shareText(text) {
        preview.sharedTexts.push(text);
        copyText(text);
      },
      async shareImage(image) {
        preview.sharedImages.push(image);
        downloadImage(image);
      },
    },
    secrets: {
      getSecret: async key => localStorage.getItem(`secret.${key}`),
      setSecret: async (key, value) =>
        localStorage.setItem(`secret.${key}`, value),
      deleteSecret: async key => localStorage.removeItem(`secret.${key}`),
    },
  };
}

function downloadImage({pngBase64, fileName}: SharedImage): void {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = `${fileName}.png`;
  link.click();
}
