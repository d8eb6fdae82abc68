import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativeMapRenderer } from './native-map-renderer';

const mockJumpTo = jest.fn();
const mockFiles = new Map<string, string>();

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: 'Map',
  GeoJSONSource: 'GeoJSONSource',
  ImageSource: 'ImageSource',
  Layer: 'Layer',
  Camera: ({ ref }) => {
    jest.requireActual('react').useImperativeHandle(ref, () => ({ jumpTo: mockJumpTo }));
    return null;
  },
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory: string, name: string) => {
    const uri = `${directory}/${name}`;
    return {
      uri,
      exists: true,
      write: (content: string) => mockFiles.set(uri, content),
      delete: () => mockFiles.delete(uri),
    };
  }),
}));

const props = {
  mapStyle: { version: 8, sources: {}, layers: [] },
  viewport: { center: [32.8, 37.6], zoom: 15 },
  shapes: [],
  onViewportChange: jest.fn(),
};
const image = {
  pngBase64: 'cG5n',
  corners: [
    [32, 38],
    [33, 38],
    [33, 37],
    [32, 37],
  ],
};
const movedViewport = { center: [33, 38], zoom: 16 };

function emitEvent(componentName: string, eventName: string, nativeEvent: object) {
  const event = { nativeEvent, stopPropagation: jest.fn() };
  fireEvent(screen.UNSAFE_getByType(componentName), eventName, event);
  return event;
}

beforeEach(() => jest.clearAllMocks());

test('an image reaches the engine as a file URL', () => {
  render(<NativeMapRenderer {...props} image={image} />);

  expect(mockFiles.get(screen.UNSAFE_getByType('ImageSource').props.url)).toBe('cG5n');
});

test("an image's file is deleted with the map", () => {
  render(<NativeMapRenderer {...props} image={image} />);

  screen.unmount();

  expect(mockFiles.size).toBe(0);
});

test('the camera jumps to a viewport that the app sets', () => {
  render(<NativeMapRenderer {...props} />);

  screen.rerender(<NativeMapRenderer {...props} viewport={movedViewport} />);

  expect(mockJumpTo).toHaveBeenLastCalledWith(movedViewport);
});

test('a jump made before the style has loaded is repeated after it', () => {
  render(<NativeMapRenderer {...props} />);
  screen.rerender(<NativeMapRenderer {...props} viewport={movedViewport} />);
  mockJumpTo.mockClear();

  emitEvent('Map', 'didFinishLoadingStyle', {});

  expect(mockJumpTo.mock.calls).toEqual([[movedViewport]]);
});

test('the camera does not jump to a viewport that it reported', () => {
  render(<NativeMapRenderer {...props} />);

  screen.rerender(
    <NativeMapRenderer {...props} viewport={{ ...movedViewport, isReported: true }} />,
  );

  expect(mockJumpTo).not.toHaveBeenCalledWith(movedViewport);
});

test('the viewport is reported only from the first gesture on', () => {
  render(<NativeMapRenderer {...props} />);

  emitEvent('Map', 'regionDidChange', { center: [0, 0], zoom: 0 });
  emitEvent('Map', 'regionWillChange', { userInteraction: true });
  emitEvent('Map', 'regionDidChange', movedViewport);

  expect(props.onViewportChange.mock.calls).toEqual([[movedViewport]]);
});

test('a press on a shape with an id does not bubble to the map', () => {
  const onShapePress = jest.fn();
  render(<NativeMapRenderer {...props} onShapePress={onShapePress} />);

  const features = [{ properties: {} }, { properties: { id: 'zone' } }];
  const event = emitEvent('GeoJSONSource', 'press', { features });

  expect(onShapePress).toHaveBeenCalledWith('zone');
  expect(event.stopPropagation).toHaveBeenCalled();
});
