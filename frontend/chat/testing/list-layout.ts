const mockBox = (height: number) => () => ({ x: 0, y: 0, width: 400, height });

// Nothing is laid out under jest, and FlashList draws no row until it has measured its window.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: mockBox(900),
  measureFirstChildLayout: mockBox(900),
  measureItemLayout: mockBox(50),
}));
