import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { BranchMap, isMapAvailable } from './BranchMap';

const mockAnimateCamera = jest.fn();

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function MapView({ ref, children }) {
    useImperativeHandle(ref, () => ({ animateCamera: mockAnimateCamera }));
    return <View>{children}</View>;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

const markers = [
  { id: 'bakery', title: 'Bäckerei', lat: 51.2, lng: 6.7 },
  { id: 'butcher', title: 'Metzgerei', lat: 51.3, lng: 6.8 },
];

function renderMap({ selectedId = null, onSelect = jest.fn() }) {
  render(
    <BranchMap markers={markers} selectedId={selectedId} onSelect={onSelect} />,
  );
}

it.each([
  { platform: 'ios', apiKey: undefined, expected: true },
  { platform: 'android', apiKey: undefined, expected: false },
  { platform: 'android', apiKey: 'key', expected: true },
])(
  'availability is $expected on $platform with the key $apiKey',
  ({ platform, apiKey, expected }) => {
    jest.replaceProperty(Platform, 'OS', platform);
    Config.GOOGLE_MAPS_API_KEY = apiKey;

    expect(isMapAvailable()).toBe(expected);
  },
);

it('reports the id of a pressed marker', () => {
  const onSelect = jest.fn();
  renderMap({ onSelect });

  fireEvent.press(screen.getByLabelText('Metzgerei'));

  expect(onSelect).toHaveBeenCalledWith('butcher');
});

it('centers on the selected marker', () => {
  renderMap({ selectedId: 'butcher' });

  expect(mockAnimateCamera).toHaveBeenLastCalledWith({
    center: { latitude: 51.3, longitude: 6.8 },
  });
});

it('highlights the selected marker', () => {
  renderMap({ selectedId: 'butcher' });

  expect(screen.getByLabelText('Metzgerei').props.pinColor).not.toBe(
    screen.getByLabelText('Bäckerei').props.pinColor,
  );
});
