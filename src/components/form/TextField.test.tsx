import { renderComponent, testOnPlatform } from '@test/renderComponent';
import { fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '@/components/FormScrollView';

import { TextField } from './TextField';

async function focusField(props) {
  await renderComponent(
    <Formik initialValues={{ text: '9600' }} onSubmit={() => {}}>
      <FormScrollView testID="form">
        <TextField name="text" label="Text" {...props} />
      </FormScrollView>
    </Formik>,
  );
  const input = screen.UNSAFE_getByType(TextInput).instance;
  input.setSelection = jest.fn();
  fireEvent(screen.getByLabelText('Text'), 'focus');
  return input;
}

/** Focuses a 100-point field at `top`, and shrinks the viewport to 300 points. */
async function openKeyboard(top) {
  const input = await focusField({ multiline: true });
  input.measureLayout = (_ancestor, onSuccess) => onSuccess(0, top, 320, 100);
  const scrollTo = (screen.UNSAFE_getByType(ScrollView).instance.scrollTo = jest.fn());
  fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
  return scrollTo;
}

test('gives its hint to screen readers', async () => {
  await focusField({ hint: 'As the dash shows it' });
  expect(screen.getByHintText('As the dash shows it')).toHaveDisplayValue('9600');
});

testOnPlatform('ios')('selects its text when autoFocus gives it the focus', async () => {
  const input = await focusField({ autoFocus: true, selectTextOnFocus: true });
  expect(input.setSelection).toHaveBeenCalledWith(0, 4);
});

testOnPlatform('ios')('scrolls into view when the keyboard covers it', async () => {
  expect(await openKeyboard(500)).toHaveBeenCalledWith({ y: 340 });
});

testOnPlatform('ios')('does not scroll when it is above the keyboard', async () => {
  expect(await openKeyboard(100)).not.toHaveBeenCalled();
});
