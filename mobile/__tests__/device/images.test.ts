import { nativeImages } from "@/lib/device/images";

const mockContext = { resize: jest.fn(), renderAsync: async () => ({ saveAsync: async () => ({ uri: "file:///b" }) }) };
jest.mock("expo-image-manipulator", () => ({ ImageManipulator: { manipulate: () => mockContext }, SaveFormat: {} }));

beforeEach(() => mockContext.resize.mockClear());

test.each([
  [4000, 3000, [[{ width: 1600 }]]],
  [3000, 4000, [[{ height: 1600 }]]],
  [800, 600, []],
])("a %i x %i image is resized with %j", async (width, height, expectedCalls) => {
  await nativeImages.resize({ uri: "file:///a", width, height }, { format: "jpeg", maxSidePixels: 1600 });

  expect(mockContext.resize.mock.calls).toEqual(expectedCalls);
});
