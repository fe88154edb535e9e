import { BackHandler } from 'react-native';
import { addBackButtonListener } from './backButton';

it('consumes the back press after calling the listener', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const listener = jest.fn();
  addBackButtonListener(listener);

  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(listener).toHaveBeenCalledTimes(1);
});
