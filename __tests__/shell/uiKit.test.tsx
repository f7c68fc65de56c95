import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Button} from '~/components/ui/button';
import {Dialog} from '~/components/ui/dialog';
import {RenameDialog} from '~/components/ui/renameDialog';
import {TextField} from '~/components/ui/textField';
import {showToast, showUndoToast} from '~/components/ui/toast';
import {ToastHost} from '~/components/ui/toastHost';

function Providers({children}) {
  return (
    <SafeAreaProvider>
      {children}
      <ToastHost />
    </SafeAreaProvider>
  );
}

function renderPart(element) {
  render(element, {wrapper: Providers});
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', {name}));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('Button', () => {
  it.each([{isDisabled: true}, {isLoading: true}])(
    'ignores presses with %p',
    props => {
      const onPress = jest.fn();
      renderPart(<Button label="Copy" onPress={onPress} {...props} />);

      pressButton('Copy');

      expect(onPress).not.toHaveBeenCalled();
    },
  );
});

describe('TextField', () => {
  it('reveals a password on request', () => {
    renderPart(<TextField label="Password" secureTextEntry />);

    pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('Dialog', () => {
  it('closes on Android back', () => {
    const onClose = jest.fn();
    renderPart(<Dialog isVisible title="Delete deck?" onClose={onClose} />);

    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(onClose).toHaveBeenCalled();
  });
});

describe('RenameDialog', () => {
  function submitName(text) {
    const onSubmit = jest.fn();
    renderPart(
      <RenameDialog
        isVisible
        title="Rename deck"
        initialName="Hog"
        onSubmit={onSubmit}
        onClose={() => {}}
      />,
    );
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    pressButton('Save');
    return onSubmit;
  }

  it('submits a pasted name without stray whitespace', () => {
    expect(submitName('  War\n deck ')).toHaveBeenCalledWith('War deck');
  });

  it('counts an emoji as one character', () => {
    expect(submitName('🐷'.repeat(40))).toHaveBeenCalled();
  });

  it.each([
    ['   ', 'Enter a name.'],
    ['x'.repeat(41), 'Use at most 40 characters.'],
  ])('rejects %p', (text, message) => {
    expect(submitName(text)).not.toHaveBeenCalled();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});

describe('toasts', () => {
  it('runs Undo and closes', () => {
    const onUndo = jest.fn();
    renderPart(<></>);
    act(() => showUndoToast('Deck deleted', onUndo));

    pressButton('Undo');

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deck deleted')).toBeNull();
  });

  it('stays when the dialog in which it was shown closes', () => {
    renderPart(<Dialog isVisible={false} title="Rename" onClose={() => {}} />);
    screen.rerender(<Dialog isVisible title="Rename" onClose={() => {}} />);
    act(() => showToast({title: 'Deck renamed'}));

    screen.rerender(
      <Dialog isVisible={false} title="Rename" onClose={() => {}} />,
    );

    expect(screen.getByText('Deck renamed')).toBeOnTheScreen();
  });
});
