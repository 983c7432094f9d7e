import { Linking } from 'react-native';
import { callPhoneNumber } from './openLink';

it.each([
  ['0211 / 12 34-56', 'tel:0211123456'],
  ['(0)211 123456', 'tel:0211123456'],
  ['+49 (0) 211 123456', 'tel:+49211123456'],
  ['0049 (0)211 123456', 'tel:0049211123456'],
])('dials "%s" as %s', (phone, expected) => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);

  callPhoneNumber(phone);

  expect(openUrl).toHaveBeenLastCalledWith(expected);
});
