import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Component, createContext, use, useState } from 'react';
import { Keyboard, Modal, Platform, TextInput } from 'react-native';

import '@/shell/strings';
import { confirmed, Dialog, Input, OverlayHost, Sheet, Text } from '@/components';
import { phone } from '@/testing/phone';

const show = (children) => render(children, { wrapper: OverlayHost });
const headings = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

function DialogWithSheet() {
  const [depth, setDepth] = useState(2);
  return (
    <>
      <Text role="heading">Board</Text>
      {depth > 0 && (
        <Dialog title="Share" onClose={() => setDepth(0)}>
          {depth > 1 && <Sheet title="Departments" onClose={() => setDepth(1)} />}
        </Dialog>
      )}
    </>
  );
}

it('stacks a dialog, a sheet and a question with no native modal, and exposes only the top', async () => {
  show(<DialogWithSheet />);
  expect(headings()).toEqual(['Departments']);

  let answer;
  act(() => void (answer = confirmed({ title: 'Sure?', action: 'Yes' })));
  expect(headings()).toEqual(['Sure?']);
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0);

  fireEvent.press(screen.getByRole('button', { name: 'Yes' }));
  expect(await answer).toBe(true);
  expect(headings()).toEqual(['Departments']);
});

it('closes one layer at a time on Android’s Back or VoiceOver’s scrub', () => {
  const back = () =>
    Platform.OS === 'android'
      ? act(phone.pressBack)
      : fireEvent(screen.getByRole('heading'), 'accessibilityEscape');
  show(<DialogWithSheet />);
  screen.rerender(<DialogWithSheet />);

  back();
  expect(headings()).toEqual(['Share']);
  back();
  expect(headings()).toEqual(['Board']);
});

it('takes the keyboard from the field underneath, and leaves it to the dialog’s own', () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  show(<Dialog title="Rename" />);
  screen.rerender(<Dialog title="Rename" />);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

it('gives a dialog the context of the place that opened it, as that changes', () => {
  const Place = createContext('nowhere');
  const Reader = () => <Text>{use(Place)}</Text>;
  const nested = (
    <Dialog title="Outer">
      <Sheet title="Inner">
        <Reader />
      </Sheet>
    </Dialog>
  );

  show(<Place value="Sales">{nested}</Place>);
  expect(screen.getByText('Sales')).toBeOnTheScreen();
  screen.rerender(<Place value="Finance">{nested}</Place>);
  expect(screen.getByText('Finance')).toBeOnTheScreen();
});

it('never hands a text box its old text while the new is on its way into the dialog', () => {
  function Search() {
    const [text, setText] = useState('');
    return (
      <Sheet title="People">
        <Input aria-label="Search" value={text} onChangeText={(next) => setText(next.trim())} />
      </Sheet>
    );
  }
  show(<Search />);
  const given = new Set();
  const native = screen.UNSAFE_getByType(TextInput).instance;
  native.componentDidUpdate = () => given.add(native.props.value);

  fireEvent.changeText(screen.getByLabelText('Search'), 'ni');
  expect([...given]).toEqual(['ni']);

  fireEvent.changeText(screen.getByLabelText('Search'), 'ni ');
  expect(screen.getByLabelText('Search').props.value).toBe('ni');
});

it('leaves a dialog that fails to draw to the boundary of its screen', () => {
  class Boundary extends Component {
    state = {};
    static getDerivedStateFromError = ({ message }) => ({ message });
    render = () => (this.state.message ? <Text>{this.state.message}</Text> : this.props.children);
  }
  function Broken() {
    throw new Error('No such column');
  }
  const report = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  show(
    <Boundary>
      <Dialog title="Move">
        <Broken />
      </Dialog>
    </Boundary>,
  );

  report.mockRestore();
  expect(screen.getByText('No such column')).toBeOnTheScreen();
  expect(headings()).toEqual([]);
});
